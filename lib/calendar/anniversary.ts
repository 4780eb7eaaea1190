import { clampDate, containsDate } from "./dateRange";
import {
  convertLunarToDayNumber,
  convertSolarToLunar,
  getLunarMonthDayCount,
  MAX_LUNAR_DAY,
  MIN_LUNAR_YEAR,
} from "./lunarCalendar";
import { convertDayNumberToDate, MAX_DATE, MAX_YEAR } from "./solarDate";

/** A lunar date that recurs every year. */
export interface Anniversary {
  /** 1..12. */
  month: number;
  /** 1..30. */
  day: number;
}

/**
 * Returns the solar date on which an anniversary is observed in `lunarYear`. A year that repeats the month uses the
 * base month, never the leap month, and day 30 falls on day 29 in a short month.
 * The lunar years 1899 and 2100 extend beyond the solar years 1900–2100, and so can their results.
 * @throws RangeError when `lunarYear` is outside 1899–2100, `month` outside 1..12 or `day` outside 1..30.
 */
export function findAnniversaryDate({ month, day }: Anniversary, lunarYear: number): string {
  if (lunarYear < MIN_LUNAR_YEAR || lunarYear > MAX_YEAR) {
    throw new RangeError(`lunarYear must be in ${MIN_LUNAR_YEAR}..${MAX_YEAR}; received ${lunarYear}`);
  }
  const lunarDate = { year: lunarYear, month, day, leap: false };
  if (day === MAX_LUNAR_DAY) lunarDate.day = getLunarMonthDayCount(lunarDate);
  return convertDayNumberToDate(convertLunarToDayNumber(lunarDate));
}

/** Returns the first date of an anniversary on or after `startDate`, or null when that would be after 2100. */
export function findNextAnniversaryDate(anniversary: Anniversary, startDate: string): string | null {
  const { year } = convertSolarToLunar(clampDate(startDate));
  const dates = [year, Math.min(year + 1, MAX_YEAR)].map((lunarYear) => findAnniversaryDate(anniversary, lunarYear));
  return dates.find((date) => containsDate({ startDate, endDate: MAX_DATE }, date)) ?? null;
}
