/** A Gregorian date. `month` is 1..12. Modules pass a date as a `YYYY-MM-DD` string. */
export interface SolarDate {
  year: number;
  month: number;
  day: number;
}

export type DateError = "malformed" | "outOfRange";

export const MIN_YEAR = 1900;
export const MAX_YEAR = 2100;
export const MIN_DATE = `${MIN_YEAR}-01-01`;
export const MAX_DATE = `${MAX_YEAR}-12-31`;

export const MILLIS_PER_MINUTE = 60_000;
export const MILLIS_PER_HOUR = 3_600_000;
export const MILLIS_PER_DAY = 86_400_000;

/** The Julian day number of 1970-01-01. */
const UNIX_EPOCH_DAY_NUMBER = 2_440_588;
const DATE_PATTERN = /^\d{4}-\d{2}-\d{2}$/;
const COMMON_YEAR_MONTH_DAY_COUNTS = [31, 28, 31, 30, 31, 30, 31, 31, 30, 31, 30, 31];

export const MIN_DAY_NUMBER = convertDateToDayNumber(MIN_DATE);
export const MAX_DAY_NUMBER = convertDateToDayNumber(MAX_DATE);

export function getSolarMonthDayCount(year: number, month: number): number {
  const isLeapYear = year % 4 === 0 && (year % 100 !== 0 || year % 400 === 0);
  return month === 2 && isLeapYear ? 29 : COMMON_YEAR_MONTH_DAY_COUNTS[month - 1];
}

/** Splits a well-formed `YYYY-MM-DD` string. Validate external input with `findDateError` first. */
export function parseSolarDate(date: string): SolarDate {
  return { year: Number(date.slice(0, 4)), month: Number(date.slice(5, 7)), day: Number(date.slice(8, 10)) };
}

export function formatSolarDate({ year, month, day }: SolarDate): string {
  return `${year}-${formatTwoDigits(month)}-${formatTwoDigits(day)}`;
}

export function formatTwoDigits(value: number): string {
  return value < 10 ? `0${value}` : `${value}`;
}

/** Returns why `date` is not a supported `YYYY-MM-DD` date, or null when it is. */
export function findDateError(date: string): DateError | null {
  if (!DATE_PATTERN.test(date)) return "malformed";
  const { year, month, day } = parseSolarDate(date);
  if (month < 1 || month > 12 || day < 1 || day > getSolarMonthDayCount(year, month)) return "malformed";
  return year < MIN_YEAR || year > MAX_YEAR ? "outOfRange" : null;
}

/** @throws RangeError when `date` is malformed or outside 1900–2100. */
export function assertSupportedDate(date: string): void {
  if (findDateError(date) !== null) {
    throw new RangeError(`date must be YYYY-MM-DD in ${MIN_DATE}..${MAX_DATE}; received "${date}"`);
  }
}

/** Returns the Julian day number of a date: 2000-01-01 is 2451545. */
export function convertDateToDayNumber(date: string): number {
  const { year, month, day } = parseSolarDate(date);
  return convertMillisToDayNumber(Date.UTC(year, month - 1, day));
}

export function convertDayNumberToDate(dayNumber: number): string {
  const midnight = new Date(convertDayNumberToMillis(dayNumber));
  return formatSolarDate({
    year: midnight.getUTCFullYear(),
    month: midnight.getUTCMonth() + 1,
    day: midnight.getUTCDate(),
  });
}

/** Returns the Julian day number that contains `epochMillis`. Add a UTC offset first to get a local day. */
export function convertMillisToDayNumber(epochMillis: number): number {
  return Math.floor(epochMillis / MILLIS_PER_DAY) + UNIX_EPOCH_DAY_NUMBER;
}

/** Returns 00:00 UTC of a Julian day number. */
export function convertDayNumberToMillis(dayNumber: number): number {
  return (dayNumber - UNIX_EPOCH_DAY_NUMBER) * MILLIS_PER_DAY;
}

export function addDays(date: string, dayCount: number): string {
  return convertDayNumberToDate(convertDateToDayNumber(date) + dayCount);
}

/** Returns `endDate` − `startDate` in days; negative when `endDate` is earlier. */
export function countDaysBetween(startDate: string, endDate: string): number {
  return convertDateToDayNumber(endDate) - convertDateToDayNumber(startDate);
}

/** Returns 0 for Monday up to 6 for Sunday. */
export function getWeekdayIndex(date: string): number {
  return convertDateToDayNumber(date) % 7;
}
