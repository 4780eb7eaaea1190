import { VIETNAM_OFFSET_HOURS } from "@/lib/calendar/calendarEvents";
import { convertMillisToDayNumber, MILLIS_PER_MINUTE } from "@/lib/calendar/solarDate";
import { getHourBranch } from "@/lib/calendar/stemBranch";
import { resolveBirthInstant } from "@/lib/timezone/birthInstant";
import { isVietnamZone } from "@/lib/timezone/vietnamZones";

import type { BirthData } from "./birthData";

/** The rules of the chart clock on which schools differ. */
const CLOCK_CONVENTIONS = ["vietnamTime", "birthplaceTime", "dstRemoved", "lateRatHour"] as const;
type ClockConvention = (typeof CLOCK_CONVENTIONS)[number];

/** A birth as Zi Wei and BaZi read it. */
export interface ChartClock {
  utcMillis: number;
  /** UTC+7 in Vietnam in every period; elsewhere the birthplace's standard time. There is no longitude correction. */
  offsetMinutes: number;
  /** The Julian day number that the chart is cast for. The day starts at 23:00, with the Tý hour. */
  dayNumber: number;
  hourBranch: number;
  /** The conventions that affect this birth. */
  conventions: ClockConvention[];
}

const VIETNAM_OFFSET_MINUTES = VIETNAM_OFFSET_HOURS * 60;
const DAY_START_HOUR = 23;

/**
 * Reads a birth on the chart clock. An unknown time is read as local noon.
 * @throws RangeError when `birthDate` is outside 1900–2100.
 */
export function computeChartClock(birthData: BirthData): ChartClock {
  const instant = resolveBirthInstant(birthData);
  const isInVietnam = isVietnamZone(birthData.zoneId);
  const offsetMinutes = isInVietnam ? VIETNAM_OFFSET_MINUTES : instant.standardOffsetMinutes;
  const clockMillis = instant.utcMillis + offsetMinutes * MILLIS_PER_MINUTE;
  const hour = new Date(clockMillis).getUTCHours();

  const isAdjusted = offsetMinutes !== instant.offsetMinutes;
  const applies: Record<ClockConvention, boolean> = {
    vietnamTime: isInVietnam && isAdjusted,
    birthplaceTime: offsetMinutes !== VIETNAM_OFFSET_MINUTES,
    dstRemoved: !isInVietnam && isAdjusted,
    lateRatHour: hour === DAY_START_HOUR,
  };
  return {
    utcMillis: instant.utcMillis,
    offsetMinutes,
    dayNumber: convertMillisToDayNumber(clockMillis) + (applies.lateRatHour ? 1 : 0),
    hourBranch: getHourBranch(hour),
    conventions: CLOCK_CONVENTIONS.filter((convention) => applies[convention]),
  };
}
