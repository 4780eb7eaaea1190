import { z } from "zod/v3";
import { create } from "zustand";

import zoneIds from "@/data/generated/zoneIds.json";
import { GENDERS } from "@/lib/birth/birthData";
import { MAX_OFFSET_MINUTES, MIN_OFFSET_MINUTES, TIME_PATTERN } from "@/lib/birth/birthTime";
import { findDateError } from "@/lib/calendar/solarDate";
import { isPremiumActive } from "@/lib/premium/entitlement";
import { canWriteProfile, ProfileLimitError } from "@/lib/premium/profileLimit";
import type { ProfileFields } from "@/lib/profiles/profileFields";
import { findNameError } from "@/lib/profiles/profileName";

import { computeInputHash, removeCachedCharts } from "./chartCacheStore";
import { useEntitlementStore } from "./entitlementStore";
import { createCollectionStore } from "./storage/collectionStore";
import { waitUntilLoaded } from "./storage/loadState";

export interface Profile extends ProfileFields {
  id: string;
  /** An ISO 8601 instant in UTC, like `updatedAt`. */
  createdAt: string;
  updatedAt: string;
}

const profileSchema = z
  .object({
    id: z.string().min(1),
    name: z.string().refine((name) => findNameError(name) === null),
    gender: z.enum(GENDERS),
    birthDate: z.string().refine((date) => findDateError(date) === null),
    birthTime: z.string().regex(TIME_PATTERN).nullable(),
    timeUnknown: z.boolean(),
    placeId: z.string(),
    lat: z.number().min(-90).max(90),
    lon: z.number().min(-180).max(180),
    zoneId: z.string().refine((zoneId) => zoneIds.includes(zoneId)),
    utcOffsetOverrideMinutes: z.number().int().min(MIN_OFFSET_MINUTES).max(MAX_OFFSET_MINUTES).nullable(),
    createdAt: z.string().datetime(),
    updatedAt: z.string().datetime(),
  })
  .refine((profile) => profile.timeUnknown === (profile.birthTime === null));

/** Profiles, oldest first. Write through `saveProfile` and `deleteProfile`, which keep the chart cache consistent. */
export const useProfileStore = createCollectionStore<Profile>(
  { name: "profile", version: 1, schema: profileSchema },
  (first, second) => (first.createdAt + first.id < second.createdAt + second.id ? -1 : 1),
);

/** The profile that charts and lookups show. It is not persisted. */
export const useProfileSelectionStore = create<{ profileId: string | null }>(() => ({ profileId: null }));

export function selectProfile(profileId: string): void {
  useProfileSelectionStore.setState({ profileId });
}

function hasBirthDataChanged(profile: Profile): boolean {
  const storedProfile = useProfileStore.getState().items.find((item) => item.id === profile.id);
  return storedProfile !== undefined && computeInputHash(storedProfile) !== computeInputHash(profile);
}

/** Applies the tier in effect at `profile.updatedAt`, which is the time of the write. */
async function assertWithinProfileLimit(profile: Profile): Promise<void> {
  await Promise.all([waitUntilLoaded(useProfileStore.getState), useEntitlementStore.getState().load()]);
  const isPremium = isPremiumActive(useEntitlementStore.getState().value, Date.parse(profile.updatedAt));
  const { items } = useProfileStore.getState();
  if (!canWriteProfile(items, isPremium, profile.id)) throw new ProfileLimitError(profile.id);
}

/**
 * Rejects when the storage fails, and with `ProfileLimitError` beyond the free tier's limit.
 * The cache goes first, so that a failure leaves the stored profile unchanged.
 */
export async function saveProfile(profile: Profile): Promise<void> {
  await assertWithinProfileLimit(profile);
  if (hasBirthDataChanged(profile)) await removeCachedCharts(profile.id);
  await useProfileStore.getState().save(profile);
}

/** Rejects when the storage fails. The cache goes first, so that a failure leaves no chart without its profile. */
export async function deleteProfile(profileId: string): Promise<void> {
  await removeCachedCharts(profileId);
  await useProfileStore.getState().remove(profileId);
}
