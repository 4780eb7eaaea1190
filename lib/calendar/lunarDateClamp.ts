import {
  convertLunarToDayNumber,
  convertSolarToLunar,
  getLeapMonth,
  getLunarMonthDayCount,
  type LunarDate,
} from "./lunarCalendar";
import { convertDayNumberToDate, MAX_DATE, MIN_DATE } from "./solarDate";

/** Returns the closest date that exists and is supported. `year` is 1899..2100, `month` 1..12 and `day` 1..30. */
export function clampLunarDate({ year, month, day, leap }: LunarDate): LunarDate {
  const lunarMonth = { year, month, leap: leap && getLeapMonth(year) === month };
  const lunarDate = { ...lunarMonth, day: Math.min(day, getLunarMonthDayCount(lunarMonth)) };
  const date = convertDayNumberToDate(convertLunarToDayNumber(lunarDate));
  if (date < MIN_DATE) return convertSolarToLunar(MIN_DATE);
  return date > MAX_DATE ? convertSolarToLunar(MAX_DATE) : lunarDate;
}
