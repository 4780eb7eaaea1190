import { useState } from "react";

import { useProfiles, useSelectedProfile } from "@/hooks/useProfiles";

import { type PersonInputState, usePersonInput } from "../usePersonInput";

/** Starts with the selected profile and the oldest other one. Choosing a partner leaves that selection unchanged. */
export function useCoupleInputs(): [PersonInputState, PersonInputState] {
  const profiles = useProfiles();
  const selectedProfile = useSelectedProfile();
  const [firstProfileId, setFirstProfileId] = useState<string | null>(null);
  const [secondProfileId, setSecondProfileId] = useState<string | null>(null);

  const firstInput = usePersonInput({
    profile: profiles.find(({ id }) => id === firstProfileId) ?? selectedProfile,
    onSelectProfile: setFirstProfileId,
  });
  const firstProfile = firstInput.person?.profile;
  const otherProfile = profiles.find((profile) => profile !== selectedProfile && profile !== firstProfile);
  const unusedSelectedProfile = selectedProfile === firstProfile ? null : selectedProfile;
  const secondInput = usePersonInput({
    profile: profiles.find(({ id }) => id === secondProfileId) ?? otherProfile ?? unusedSelectedProfile,
    onSelectProfile: setSecondProfileId,
    defaultGender: firstInput.person?.gender === "female" ? "male" : "female",
  });
  return [firstInput, secondInput];
}
