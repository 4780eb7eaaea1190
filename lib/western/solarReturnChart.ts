import type { BirthData } from "@/lib/birth/birthData";
import { MAX_YEAR, parseSolarDate } from "@/lib/calendar/solarDate";
import { resolveBirthInstant } from "@/lib/timezone/birthInstant";
import { convertUtcToLocalTime } from "@/lib/timezone/utcOffset";
import { getZoneOffsetMinutes } from "@/lib/timezone/zoneRules";

import { findSolarReturn } from "./solarReturn";
import { computeWesternChart, type WesternChart } from "./westernChart";

export interface SolarReturnChart extends WesternChart {
  /** `YYYY-MM-DD` at the birthplace. For a birthday near New Year it can be in the adjacent year, 2101 included. */
  localDate: string;
  /** `HH:mm`, or null when the birth time is unknown, which leaves the instant uncertain by 12 hours either way. */
  localTime: string | null;
  /** The birthplace's offset at the return, in minutes east of UTC. */
  offsetMinutes: number;
}

/**
 * Casts the solar return nearest the birthday in `year`, at the birthplace.
 * @throws RangeError when `year` is before the birth year or after 2100.
 */
export function computeSolarReturnChart(birthData: BirthData, year: number): SolarReturnChart {
  const birthUtcMillis = resolveBirthInstant(birthData).utcMillis;
  const birthYear = parseSolarDate(birthData.birthDate).year;
  if (!Number.isInteger(year) || year < birthYear || year > MAX_YEAR) {
    throw new RangeError(`year must be in ${birthYear}..${MAX_YEAR}; received ${year}`);
  }

  const utcMillis = findSolarReturn(birthUtcMillis, year - birthYear);
  const offsetMinutes = getZoneOffsetMinutes(birthData.zoneId, utcMillis);
  const { date, time } = convertUtcToLocalTime(utcMillis, offsetMinutes);
  return {
    ...computeWesternChart(utcMillis, birthData),
    localDate: date,
    localTime: birthData.birthTime === null ? null : time,
    offsetMinutes,
  };
}
