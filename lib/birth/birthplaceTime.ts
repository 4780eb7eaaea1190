import { convertUtcToLocalTime, type LocalDateTime } from "@/lib/timezone/utcOffset";
import { getZoneOffsetMinutes } from "@/lib/timezone/zoneRules";

import type { BirthData } from "./birthData";

/** Reads an instant of the birth date on the birthplace's wall clock, at the user's chosen offset if there is one. */
export function convertUtcToBirthplaceTime(utcMillis: number, birthData: BirthData): LocalDateTime {
  const offsetMinutes = birthData.utcOffsetOverrideMinutes ?? getZoneOffsetMinutes(birthData.zoneId, utcMillis);
  return convertUtcToLocalTime(utcMillis, offsetMinutes);
}
