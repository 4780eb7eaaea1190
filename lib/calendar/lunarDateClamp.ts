import { clampDate } from "./dateRange";
import {
  convertLunarToDayNumber,
  convertSolarToLunar,
  getLeapMonth,
  getLunarMonthDayCount,
  type LunarDate,
} from "./lunarCalendar";
import { convertDayNumberToDate } from "./solarDate";

/** Returns the closest date that exists and is supported. `year` is 1899..2100, `month` 1..12 and `day` 1..30. */
export function clampLunarDate({ year, month, day, leap }: LunarDate): LunarDate {
  const lunarMonth = { year, month, leap: leap && getLeapMonth(year) === month };
  const lunarDate = { ...lunarMonth, day: Math.min(day, getLunarMonthDayCount(lunarMonth)) };
  return convertSolarToLunar(clampDate(convertDayNumberToDate(convertLunarToDayNumber(lunarDate))));
}
