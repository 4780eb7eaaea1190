import { createRange } from "@/lib/math/range";

import { convertSolarToLunar } from "./lunarCalendar";
import {
  convertDateToDayNumber,
  convertDayNumberToDate,
  MAX_DATE,
  MAX_DAY_NUMBER,
  MIN_DATE,
  MIN_DAY_NUMBER,
} from "./solarDate";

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

export function listDates({ startDate, endDate }: DateRange): string[] {
  const firstDayNumber = Math.max(convertDateToDayNumber(startDate), MIN_DAY_NUMBER);
  const lastDayNumber = Math.min(convertDateToDayNumber(endDate), MAX_DAY_NUMBER);
  return createRange(firstDayNumber, lastDayNumber).map(convertDayNumberToDate);
}

/** Returns the lunar years that overlap the range. */
export function listLunarYears({ startDate, endDate }: DateRange): number[] {
  return createRange(convertSolarToLunar(clampDate(startDate)).year, convertSolarToLunar(clampDate(endDate)).year);
}
