import { type Profile, useProfileSelectionStore, useProfileStore } from "@/stores/profileStore";

import { useLoadedStore } from "./useLoadedStore";

/** Returns the saved profiles, oldest first. The list is empty until they have loaded. */
export function useProfiles(): Profile[] {
  return useLoadedStore(useProfileStore).items;
}

/** Returns the profile last passed to `selectProfile`, or the oldest one when that profile does not exist. */
export function useSelectedProfile(): Profile | null {
  const profiles = useProfiles();
  const { profileId } = useProfileSelectionStore();
  return profiles.find((profile) => profile.id === profileId) ?? profiles[0] ?? null;
}
