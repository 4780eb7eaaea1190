import { rateDay } from "@/lib/almanac/ratedDay";
import type { Rating } from "@/lib/almanac/rating";
import { containsDate, type DateRange, listDates } from "@/lib/calendar/dateRange";
import type { LunarDate } from "@/lib/calendar/lunarCalendar";
import {
  addDays,
  formatSolarDate,
  getSolarMonthDayCount,
  getWeekdayIndex,
  MAX_YEAR,
  MIN_YEAR,
  type SolarDate,
} from "@/lib/calendar/solarDate";
import { createRange } from "@/lib/math/range";

import type { LunarEvent } from "./lunarEvent";
import { listOccasions, MOON_DAYS, type Occasion } from "./occasions";

export type SolarMonth = Omit<SolarDate, "day">;

export interface GridDay {
  date: string;
  lunarDate: LunarDate;
  rating: Rating;
  /** False for the days of the adjacent months that complete the first and the last week. */
  isInMonth: boolean;
  isMoonDay: boolean;
  occasions: Occasion[];
}

interface MonthGrid {
  monthRange: DateRange;
  /** Four to six weeks from Monday to Sunday, except that the last week of 2100 ends on Friday 31 December. */
  weeks: GridDay[][];
  /** The occasions of the month itself, in date order. */
  occasions: Occasion[];
}

export const DAYS_PER_WEEK = 7;
export const MONTHS_PER_YEAR = 12;
export const SUPPORTED_MONTH_COUNT = (MAX_YEAR - MIN_YEAR + 1) * MONTHS_PER_YEAR;

/** Returns the number of months since January 1900. */
export function convertMonthToIndex({ year, month }: SolarMonth): number {
  return (year - MIN_YEAR) * MONTHS_PER_YEAR + month - 1;
}

export function convertIndexToMonth(monthIndex: number): SolarMonth {
  return { year: MIN_YEAR + Math.floor(monthIndex / MONTHS_PER_YEAR), month: (monthIndex % MONTHS_PER_YEAR) + 1 };
}

export function computeMonthGrid({ year, month }: SolarMonth, events: LunarEvent[]): MonthGrid {
  const monthRange = {
    startDate: formatSolarDate({ year, month, day: 1 }),
    endDate: formatSolarDate({ year, month, day: getSolarMonthDayCount(year, month) }),
  };
  const gridRange = {
    startDate: addDays(monthRange.startDate, -getWeekdayIndex(monthRange.startDate)),
    endDate: addDays(monthRange.endDate, DAYS_PER_WEEK - 1 - getWeekdayIndex(monthRange.endDate)),
  };
  const occasions = listOccasions(events, gridRange);

  const days = listDates(gridRange).map((date): GridDay => {
    const { calendarDay, rating } = rateDay(date);
    const { lunarDate } = calendarDay;
    return {
      date,
      lunarDate,
      rating,
      isInMonth: containsDate(monthRange, date),
      isMoonDay: MOON_DAYS.some(({ lunarDay }) => lunarDay === lunarDate.day),
      occasions: occasions.filter((occasion) => occasion.date === date),
    };
  });

  const weekCount = Math.ceil(days.length / DAYS_PER_WEEK);
  return {
    monthRange,
    weeks: createRange(0, weekCount - 1).map((index) => days.slice(index * DAYS_PER_WEEK, (index + 1) * DAYS_PER_WEEK)),
    occasions: occasions.filter(({ date }) => containsDate(monthRange, date)),
  };
}
