import type { Profile } from "@/stores/profileStore";

import { buildBirthData } from "./birthData";

export const SAIGON = { placeId: "vn-ho-chi-minh-city", lat: 10.823, lon: 106.6296, zoneId: "Asia/Ho_Chi_Minh" };
export const SAN_JOSE = { placeId: "gn-5392171", lat: 37.3394, lon: -121.895, zoneId: "America/Los_Angeles" };

/** A profile with the birth of `buildBirthData`. `id` derives from `name`, and `timeUnknown` from `birthTime`. */
export function buildProfile(overrides: Partial<Profile> = {}): Profile {
  const name = overrides.name ?? "Minh";
  return {
    ...buildBirthData(),
    id: `id-${name}`,
    name,
    timeUnknown: overrides.birthTime === null,
    placeId: "vn-hanoi",
    createdAt: "2026-01-01T00:00:00.000Z",
    updatedAt: "2026-01-01T00:00:00.000Z",
    ...overrides,
  };
}
