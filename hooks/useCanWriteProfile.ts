import { canWriteProfile } from "@/lib/premium/profileLimit";

import { useEntitlement } from "./useEntitlement";
import { useProfiles } from "./useProfiles";

/** Returns whether the tier allows editing `profileId`, or adding a profile without one. True while loading. */
export function useCanWriteProfile(profileId?: string): boolean {
  const { tier } = useEntitlement();
  return canWriteProfile(useProfiles(), tier !== "free", profileId);
}
