import { convertDayNumberToLunar, getLunarMonthDayCount, type LunarDate } from "@/lib/calendar/lunarCalendar";
import { convertDateToDayNumber } from "@/lib/calendar/solarDate";
import { getSolarTermOnDay, type SolarTerm, type SolarTermId } from "@/lib/calendar/solarTerms";

/** The position of one day in the solar and lunar calendars: the input of the taboo day and festival rules. */
export interface CalendarDay {
  date: string;
  /** Julian day number. */
  dayNumber: number;
  lunarDate: LunarDate;
  isLastDayOfLunarMonth: boolean;
  /** The term in effect. A term applies to the whole UTC+7 day that contains its instant. */
  solarTerm: SolarTerm;
  termStartingToday: SolarTermId | null;
  termStartingTomorrow: SolarTermId | null;
}

const SHORT_MONTH_DAY_COUNT = 29;

/** `date` must be well formed. It may lie up to two months outside 1900–2100, as in the margins of a month grid. */
export function createCalendarDay(date: string): CalendarDay {
  const dayNumber = convertDateToDayNumber(date);
  const lunarDate = convertDayNumberToLunar(dayNumber);
  const solarTerm = getSolarTermOnDay(dayNumber);
  const nextDayTerm = getSolarTermOnDay(dayNumber + 1);
  return {
    date,
    dayNumber,
    lunarDate,
    isLastDayOfLunarMonth: lunarDate.day >= SHORT_MONTH_DAY_COUNT && lunarDate.day === getLunarMonthDayCount(lunarDate),
    solarTerm,
    termStartingToday: solarTerm.startDayNumber === dayNumber ? solarTerm.id : null,
    termStartingTomorrow: nextDayTerm.id === solarTerm.id ? null : nextDayTerm.id,
  };
}
