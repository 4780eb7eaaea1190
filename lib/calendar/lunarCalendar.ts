/**
 * Converts between solar and lunar dates. `calendarOffsetHours` selects the meridian that defines the calendar:
 * 7 for today's Vietnamese calendar, 8 for the one used before 1968, and in the South until 1975.
 */
import { VIETNAM_OFFSET_HOURS } from "./calendarEvents";
import { getLunarMonths, type LunarMonth, MONTHS_PER_COMMON_YEAR } from "./lunarMonths";
import {
  assertSupportedDate,
  convertDateToDayNumber,
  convertDayNumberToDate,
  convertDayNumberToMillis,
  type DateError,
  MAX_DATE,
  MAX_DAY_NUMBER,
  MAX_YEAR,
  MIN_DATE,
  MIN_DAY_NUMBER,
  MIN_YEAR,
} from "./solarDate";

export interface LunarDate {
  /** The Gregorian year in which this lunar year starts. */
  year: number;
  /** 1..12. */
  month: number;
  /** 1..30. */
  day: number;
  /** True in the leap month (tháng nhuận) that follows the regular month of the same number. */
  leap: boolean;
}

type LunarMonthKey = Omit<LunarDate, "day">;

type LunarDateError = DateError | "nonexistentLeapMonth" | "nonexistentDay";

export const MAX_LUNAR_DAY = 30;
/** January 1900 belongs to the lunar year 1899. */
export const MIN_LUNAR_YEAR = MIN_YEAR - 1;

function isOrdinal(value: number, maxValue: number): boolean {
  return Number.isInteger(value) && value >= 1 && value <= maxValue;
}

function isSupportedDayNumber(dayNumber: number): boolean {
  return dayNumber >= MIN_DAY_NUMBER && dayNumber <= MAX_DAY_NUMBER;
}

function findLunarMonth({ year, month, leap }: LunarMonthKey, calendarOffsetHours: number): LunarMonth | undefined {
  return getLunarMonths(year, calendarOffsetHours).find(
    (candidate) => candidate.month === month && candidate.leap === leap,
  );
}

function describeMonth({ year, month, leap }: LunarMonthKey): string {
  return `${leap ? "leap month" : "month"} ${month} of ${year}`;
}

function getLunarMonth(monthKey: LunarMonthKey, calendarOffsetHours: number): LunarMonth {
  const lunarMonth = findLunarMonth(monthKey, calendarOffsetHours);
  if (!lunarMonth) throw new RangeError(`lunarMonth must exist in its year; received ${describeMonth(monthKey)}`);
  return lunarMonth;
}

/** Converts a Julian day number. Unlike `convertSolarToLunar`, it accepts all of the lunar years 1899 to 2101. */
export function convertDayNumberToLunar(
  dayNumber: number,
  calendarOffsetHours: number = VIETNAM_OFFSET_HOURS,
): LunarDate {
  const solarYear = new Date(convertDayNumberToMillis(dayNumber)).getUTCFullYear();
  let months = getLunarMonths(solarYear, calendarOffsetHours);
  if (dayNumber < months[0].firstDayNumber) months = getLunarMonths(solarYear - 1, calendarOffsetHours);

  let monthIndex = months.length - 1;
  while (months[monthIndex].firstDayNumber > dayNumber) monthIndex--;
  const { year, month, leap, firstDayNumber } = months[monthIndex];
  return { year, month, day: dayNumber - firstDayNumber + 1, leap };
}

/**
 * Returns the Julian day number. Unlike `convertLunarToSolar`, it accepts all of the lunar years 1899 to 2101.
 * @throws RangeError when `lunarDate` does not exist.
 */
export function convertLunarToDayNumber(
  lunarDate: LunarDate,
  calendarOffsetHours: number = VIETNAM_OFFSET_HOURS,
): number {
  const { firstDayNumber, dayCount } = getLunarMonth(lunarDate, calendarOffsetHours);
  if (!isOrdinal(lunarDate.day, dayCount)) {
    throw new RangeError(
      `lunarDay must be in 1..${dayCount} for ${describeMonth(lunarDate)}; received ${lunarDate.day}`,
    );
  }
  return firstDayNumber + lunarDate.day - 1;
}

/** @throws RangeError when `date` is malformed or outside 1900–2100. */
export function convertSolarToLunar(date: string, calendarOffsetHours: number = VIETNAM_OFFSET_HOURS): LunarDate {
  assertSupportedDate(date);
  return convertDayNumberToLunar(convertDateToDayNumber(date), calendarOffsetHours);
}

/** @throws RangeError when `lunarDate` does not exist, or its solar date is outside 1900–2100. */
export function convertLunarToSolar(lunarDate: LunarDate, calendarOffsetHours: number = VIETNAM_OFFSET_HOURS): string {
  const dayNumber = convertLunarToDayNumber(lunarDate, calendarOffsetHours);
  const date = convertDayNumberToDate(dayNumber);
  if (!isSupportedDayNumber(dayNumber)) {
    throw new RangeError(`lunarDate must fall in ${MIN_DATE}..${MAX_DATE}; received one that falls on ${date}`);
  }
  return date;
}

/** Returns why `convertLunarToSolar` would reject `lunarDate`, or null when it would not. Never throws. */
export function findLunarDateError(
  lunarDate: LunarDate,
  calendarOffsetHours: number = VIETNAM_OFFSET_HOURS,
): LunarDateError | null {
  const { year, month, day } = lunarDate;
  if (!Number.isInteger(year) || !isOrdinal(month, MONTHS_PER_COMMON_YEAR) || !isOrdinal(day, MAX_LUNAR_DAY)) {
    return "malformed";
  }
  if (year < MIN_LUNAR_YEAR || year > MAX_YEAR) return "outOfRange";

  const lunarMonth = findLunarMonth(lunarDate, calendarOffsetHours);
  if (!lunarMonth) return "nonexistentLeapMonth";
  if (day > lunarMonth.dayCount) return "nonexistentDay";
  return isSupportedDayNumber(lunarMonth.firstDayNumber + day - 1) ? null : "outOfRange";
}

/**
 * Returns 29 or 30.
 * @throws RangeError when the month does not exist.
 */
export function getLunarMonthDayCount(
  monthKey: LunarMonthKey,
  calendarOffsetHours: number = VIETNAM_OFFSET_HOURS,
): number {
  return getLunarMonth(monthKey, calendarOffsetHours).dayCount;
}

/** Returns the number of the month that `lunarYear` repeats, or null in a year of 12 months. */
export function getLeapMonth(lunarYear: number, calendarOffsetHours: number = VIETNAM_OFFSET_HOURS): number | null {
  return getLunarMonths(lunarYear, calendarOffsetHours).find((month) => month.leap)?.month ?? null;
}
