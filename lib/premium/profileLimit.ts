export const FREE_PROFILE_LIMIT = 2;

/**
 * The free tier may write only its oldest `FREE_PROFILE_LIMIT` profiles. `profiles` is ordered oldest first, and a
 * `profileId` that is not in it denotes a new profile.
 */
export function canWriteProfile(profiles: { id: string }[], isPremium: boolean, profileId?: string): boolean {
  if (isPremium || profiles.length < FREE_PROFILE_LIMIT) return true;
  return profiles.slice(0, FREE_PROFILE_LIMIT).some((profile) => profile.id === profileId);
}

export class ProfileLimitError extends Error {
  constructor(profileId: string) {
    super(`profileId must be among the ${FREE_PROFILE_LIMIT} oldest on the free tier; received ${profileId}`);
  }
}
