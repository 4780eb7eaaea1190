import { useState } from "react";

import { useSelectedProfile } from "@/hooks/useProfiles";
import { selectProfile } from "@/stores/profileStore";

interface FormValues {
  fullName: string;
  birthDate: string | null;
}

export interface NumerologyFormState extends FormValues {
  /** The profile that the values describe, or null once another birth date has been entered. */
  profileId: string | null;
  updateValues: (changes: Partial<FormValues>) => void;
  fillFromProfile: (profileId: string) => void;
}

/** The selected profile supplies the values until the user edits them. Edits never change the stored profile. */
export function useNumerologyForm(): NumerologyFormState {
  const profile = useSelectedProfile();
  const [draft, setDraft] = useState<{ sourceProfileId?: string; values: FormValues } | null>(null);
  const isDraftCurrent = draft !== null && draft.sourceProfileId === profile?.id;
  const values = isDraftCurrent
    ? draft.values
    : { fullName: profile?.name ?? "", birthDate: profile?.birthDate ?? null };

  return {
    ...values,
    profileId: profile?.birthDate === values.birthDate ? profile.id : null,
    updateValues: (changes) => setDraft({ sourceProfileId: profile?.id, values: { ...values, ...changes } }),
    fillFromProfile: (profileId) => {
      selectProfile(profileId);
      setDraft(null);
    },
  };
}
