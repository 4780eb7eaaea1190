import { convertDayNumberToLunar, type LunarDate } from "@/lib/calendar/lunarCalendar";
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

/** `date` must be well formed. It may lie up to two months outside 1900–2100, as in the margins of a month grid. */
export function createCalendarDay(date: string): CalendarDay {
  const dayNumber = convertDateToDayNumber(date);
  const solarTerm = getSolarTermOnDay(dayNumber);
  const nextDayTerm = getSolarTermOnDay(dayNumber + 1);
  return {
    date,
    dayNumber,
    lunarDate: convertDayNumberToLunar(dayNumber),
    isLastDayOfLunarMonth: convertDayNumberToLunar(dayNumber + 1).day === 1,
    solarTerm,
    termStartingToday: solarTerm.startDayNumber === dayNumber ? solarTerm.id : null,
    termStartingTomorrow: nextDayTerm.id === solarTerm.id ? null : nextDayTerm.id,
  };
}
