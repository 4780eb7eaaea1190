import { convertSolarToLunar } from "@/lib/calendar/lunarCalendar";
import { convertDateToDayNumber, convertDayNumberToDate, MAX_DATE, MIN_DATE } from "@/lib/calendar/solarDate";
import { createRange } from "@/lib/math/range";

/** Includes both ends. The functions here ignore any part of it that is outside 1900–2100. */
export interface DateRange {
  startDate: string;
  endDate: string;
}

/** Returns the closest date in 1900–2100. */
export function clampDate(date: string): string {
  if (date < MIN_DATE) return MIN_DATE;
  return date > MAX_DATE ? MAX_DATE : date;
}

/** Orders `YYYY-MM-DD` dates. `localeCompare` would call the operating system's collator for each pair on Hermes. */
export function compareDates(firstDate: string, secondDate: string): number {
  if (firstDate === secondDate) return 0;
  return firstDate < secondDate ? -1 : 1;
}

export function containsDate({ startDate, endDate }: DateRange, date: string): boolean {
  return date >= startDate && date <= endDate && date === clampDate(date);
}

export function listDates(range: DateRange): string[] {
  return createRange(convertDateToDayNumber(range.startDate), convertDateToDayNumber(range.endDate))
    .map(convertDayNumberToDate)
    .filter((date) => containsDate(range, date));
}

/** Returns the lunar years that overlap the range. */
export function listLunarYears({ startDate, endDate }: DateRange): number[] {
  return createRange(convertSolarToLunar(clampDate(startDate)).year, convertSolarToLunar(clampDate(endDate)).year);
}
