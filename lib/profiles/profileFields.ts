import type { BirthData } from "@/lib/birth/birthData";

/** The fields of a profile that the user edits. */
export interface ProfileFields extends BirthData {
  name: string;
  /** True exactly when `birthTime` is null. */
  timeUnknown: boolean;
  /** The id of the city that supplied `lat`, `lon` and `zoneId`. */
  placeId: string;
}

export type Birthplace = Pick<ProfileFields, "placeId" | "lat" | "lon" | "zoneId">;
