import { router } from "expo-router";
import { useEffect, useState } from "react";

import { openPremium } from "@/components/premium/openPremium";
import { useAsyncAction } from "@/hooks/useAsyncAction";
import { ProfileLimitError } from "@/lib/premium/profileLimit";
import type { ProfileFields } from "@/lib/profiles/profileFields";
import { useServices } from "@/providers/ServicesContext";
import { type Profile, saveProfile } from "@/stores/profileStore";

interface ProfileSave {
  saveFields: (fields: ProfileFields) => Promise<void>;
  isSaving: boolean;
  isSaved: boolean;
  hasFailed: boolean;
}

/** Saves over `storedProfile`, or creates a profile when it is null, and then closes the editor. */
export function useProfileSave(storedProfile: Profile | null): ProfileSave {
  const { clock, randomSource } = useServices();
  // One id per editor, so that a repeated save cannot create a second profile.
  const [id] = useState(() => storedProfile?.id ?? randomSource.createUuid());
  const [isSaved, setIsSaved] = useState(false);

  const { run, isRunning, hasFailed } = useAsyncAction(async (fields: ProfileFields) => {
    const updatedAt = new Date(clock.getNowMillis()).toISOString();
    try {
      await saveProfile({ ...fields, id, createdAt: storedProfile?.createdAt ?? updatedAt, updatedAt });
      setIsSaved(true);
    } catch (error) {
      if (!(error instanceof ProfileLimitError)) throw error;
      // Premium ended while the editor was open. The form stays beneath, to be saved after a purchase.
      openPremium();
    }
  });

  // Navigation waits for the render that turns off the editor's `UnsavedChangesGuard`.
  useEffect(() => {
    if (isSaved) router.back();
  }, [isSaved]);

  return { saveFields: run, isSaving: isRunning, isSaved, hasFailed };
}
