import type { BirthData } from "@/lib/birth/birthData";

import { matchZoneRules, parseLocalMillis } from "./localTime";
import { convertLocalToUtcMillis } from "./utcOffset";

export interface BirthInstant {
  utcMillis: number;
  /** The offset applied to the recorded time, in minutes east of UTC. */
  offsetMinutes: number;
  /** `offsetMinutes` without DST. */
  standardOffsetMinutes: number;
}

type BirthClock = Pick<BirthData, "birthDate" | "birthTime" | "zoneId" | "utcOffsetOverrideMinutes">;

/** The local time that replaces an unknown birth time. */
export const DEFAULT_BIRTH_TIME = "12:00";

/**
 * Converts a recorded birth to UTC. Without an override, an ambiguous or nonexistent time takes the offset before the
 * transition. An override that matches no rule of that moment is taken as standard time.
 * @throws RangeError when `zoneId` is not bundled, or the date or time is malformed or outside 1900–2100.
 */
export function resolveBirthInstant(birthData: BirthClock): BirthInstant {
  const localMillis = parseLocalMillis(birthData.birthDate, birthData.birthTime ?? DEFAULT_BIRTH_TIME);
  const { rules } = matchZoneRules(birthData.zoneId, localMillis);
  const offsetMinutes = birthData.utcOffsetOverrideMinutes ?? rules[0].offsetMinutes;
  const appliedRule = rules.find((rule) => rule.offsetMinutes === offsetMinutes);
  return {
    utcMillis: convertLocalToUtcMillis(localMillis, offsetMinutes),
    offsetMinutes,
    standardOffsetMinutes: appliedRule?.standardOffsetMinutes ?? offsetMinutes,
  };
}
