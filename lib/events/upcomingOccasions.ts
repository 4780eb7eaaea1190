import { addDays } from "@/lib/calendar/solarDate";

import type { LunarEvent } from "./lunarEvent";
import { type EventOccasion, listEventOccasions, listOccasions, type Occasion } from "./occasions";

/** Exceeds the longest interval between two festivals, which runs from 1 June to 27 July. */
const UPCOMING_DAY_COUNT = 60;
const NEAREST_OCCASION_COUNT = 4;
/** The length of the longest run of 13 lunar months. */
const MAX_ANNIVERSARY_INTERVAL_DAYS = 385;

/** Returns the nearest occasions after `date`: at most one moon day, and always the next event within 60 days. */
export function listUpcomingOccasions(events: LunarEvent[], date: string): Occasion[] {
  const occasions = listOccasions(events, { startDate: addDays(date, 1), endDate: addDays(date, UPCOMING_DAY_COUNT) });
  const nextMoonDay = occasions.find(({ type }) => type === "moonDay");
  const nextEvent = occasions.find(({ type }) => type === "event");
  return occasions
    .filter((occasion) => occasion.type !== "moonDay" || occasion === nextMoonDay)
    .filter((occasion, index) => index < NEAREST_OCCASION_COUNT || occasion === nextEvent);
}

/** Returns the first occurrence of each event on or after `startDate`, nearest first. None falls after 2100. */
export function listNextEventOccasions(events: LunarEvent[], startDate: string): EventOccasion[] {
  const endDate = addDays(startDate, MAX_ANNIVERSARY_INTERVAL_DAYS);
  const occasionsByEventId = new Map<string, EventOccasion>();
  for (const occasion of listEventOccasions(events, { startDate, endDate })) {
    if (!occasionsByEventId.has(occasion.id)) occasionsByEventId.set(occasion.id, occasion);
  }
  return [...occasionsByEventId.values()];
}
