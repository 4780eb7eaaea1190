import { findNextAnniversaryDate } from "@/lib/calendar/anniversary";
import { compareDates } from "@/lib/calendar/dateRange";
import { addDays, MAX_DATE } from "@/lib/calendar/solarDate";

import type { LunarEvent } from "./lunarEvent";
import { listOccasions, type Occasion } from "./occasions";

export interface NextOccurrence {
  event: LunarEvent;
  /** Null when the event next falls after 2100. */
  date: string | null;
}

/** Exceeds the longest interval between two festivals, which runs from 1 June to 27 July. */
const UPCOMING_DAY_COUNT = 60;
const NEAREST_OCCASION_COUNT = 4;

/** Returns the nearest occasions after `date`: at most one moon day, and always the next event within 60 days. */
export function listUpcomingOccasions(events: LunarEvent[], date: string): Occasion[] {
  const occasions = listOccasions(events, { startDate: addDays(date, 1), endDate: addDays(date, UPCOMING_DAY_COUNT) });
  const nextMoonDay = occasions.find(({ type }) => type === "moonDay");
  const nextEvent = occasions.find(({ type }) => type === "event");
  return occasions
    .filter((occasion) => occasion.type !== "moonDay" || occasion === nextMoonDay)
    .filter((occasion, index) => index < NEAREST_OCCASION_COUNT || occasion === nextEvent);
}

/** Returns the first occurrence of each event on or after `startDate`, nearest first. */
export function listNextOccurrences(events: LunarEvent[], startDate: string): NextOccurrence[] {
  return events
    .map((event) => ({ event, date: findNextAnniversaryDate(event, startDate) }))
    .sort((first, second) => compareDates(first.date ?? MAX_DATE, second.date ?? MAX_DATE));
}
