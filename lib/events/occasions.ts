/** An occasion is one dated entry of the calendar: a user's event, a festival, or a moon day (mùng 1 or rằm). */
import { createCalendarDay } from "@/lib/almanac/calendarDay";
import { type FestivalId, findFestivals } from "@/lib/almanac/festivals";
import { findAnniversaryDate } from "@/lib/calendar/anniversary";
import { VIETNAM_OFFSET_HOURS } from "@/lib/calendar/calendarEvents";
import { compareDates, containsDate, type DateRange, listDates, listLunarYears } from "@/lib/calendar/dateRange";
import { getLunarMonths } from "@/lib/calendar/lunarMonths";
import { convertDayNumberToDate } from "@/lib/calendar/solarDate";

import type { LunarEvent } from "./lunarEvent";

export const MOON_DAYS = [
  { id: "newMoon", lunarDay: 1 },
  { id: "fullMoon", lunarDay: 15 },
] as const;
export type MoonDayId = (typeof MOON_DAYS)[number]["id"];

interface EventOccasion {
  type: "event";
  /** The id of `event`. */
  id: string;
  date: string;
  event: LunarEvent;
}

interface FestivalOccasion {
  type: "festival";
  id: FestivalId;
  date: string;
}

interface MoonDayOccasion {
  type: "moonDay";
  id: MoonDayId;
  date: string;
}

export type Occasion = EventOccasion | FestivalOccasion | MoonDayOccasion;

/** Each of these festivals is the name of a moon day, which is therefore not listed beside it. */
const MOON_DAY_FESTIVALS: FestivalId[] = ["tetFirstDay", "nguyenTieu", "vesak", "vuLan", "midAutumn", "haNguyen"];

/** Returns a key that is unique among all occasions. */
export function getOccasionKey({ type, id, date }: Occasion): string {
  return `${type}:${id}:${date}`;
}

/** Returns every occurrence of `events` in `range`, unsorted. */
export function listEventOccasions(events: LunarEvent[], range: DateRange): EventOccasion[] {
  const occasions = listLunarYears(range).flatMap((lunarYear) =>
    events.map((event): EventOccasion => ({
      type: "event",
      id: event.id,
      date: findAnniversaryDate(event, lunarYear),
      event,
    })),
  );
  return occasions.filter(({ date }) => containsDate(range, date));
}

/** Returns days 1 and 15 of every lunar month in `range`, leap months included, in date order. */
export function listMoonDayOccasions(range: DateRange): MoonDayOccasion[] {
  return listLunarYears(range)
    .flatMap((lunarYear) => getLunarMonths(lunarYear, VIETNAM_OFFSET_HOURS))
    .flatMap(({ firstDayNumber }) =>
      MOON_DAYS.map(({ id, lunarDay }): MoonDayOccasion => ({
        type: "moonDay",
        id,
        date: convertDayNumberToDate(firstDayNumber + lunarDay - 1),
      })),
    )
    .filter(({ date }) => containsDate(range, date));
}

function listFestivalOccasions(range: DateRange): FestivalOccasion[] {
  return listDates(range).flatMap((date) =>
    findFestivals(createCalendarDay(date)).map((id): FestivalOccasion => ({ type: "festival", id, date })),
  );
}

/** Returns all occasions in `range` in date order. On one date, the user's events come first. */
export function listOccasions(events: LunarEvent[], range: DateRange): Occasion[] {
  const festivals = listFestivalOccasions(range);
  const namedMoonDates = festivals.filter(({ id }) => MOON_DAY_FESTIVALS.includes(id)).map(({ date }) => date);
  const moonDays = listMoonDayOccasions(range).filter(({ date }) => !namedMoonDates.includes(date));
  const occasions = [...listEventOccasions(events, range), ...festivals, ...moonDays];
  return occasions.sort((first, second) => compareDates(first.date, second.date));
}
