/** Reads the generated instants of new moons and solar terms. An event index is a position in one of the two lists. */
import calendarEvents from "@/data/generated/calendarEvents.json";

import { convertDayNumberToMillis, convertMillisToDayNumber, MILLIS_PER_HOUR } from "./solarDate";

/** Ascending instants, in seconds since the Unix epoch. */
type EventList = readonly number[];

/** The Vietnamese calendar is defined by civil days at UTC+7. */
export const VIETNAM_OFFSET_HOURS = 7;
export const TERMS_PER_YEAR = 24;

export const FIRST_EVENT_YEAR: number = calendarEvents.firstYear;
export const LAST_EVENT_YEAR: number = calendarEvents.lastYear;
export const NEW_MOONS: EventList = calendarEvents.newMoonSeconds;
/** 24 for each Gregorian year, from Tiểu hàn (285°) to Đông chí (270°). Even indexes are sectional, odd ones major. */
export const SOLAR_TERMS: EventList = calendarEvents.solarTermSeconds;

export function getEventMillis(events: EventList, eventIndex: number): number {
  return events[eventIndex] * 1000;
}

/** Returns the Julian day number of the civil day, at UTC+`offsetHours`, that contains the event. */
export function getEventDayNumber(events: EventList, eventIndex: number, offsetHours: number): number {
  return convertMillisToDayNumber(getEventMillis(events, eventIndex) + offsetHours * MILLIS_PER_HOUR);
}

/**
 * Returns the index of the last event at or before `utcMillis`. The following event always exists.
 * @throws RangeError when the list has no event on one side of `utcMillis`.
 */
export function findLatestEventIndex(events: EventList, utcMillis: number): number {
  const seconds = utcMillis / 1000;
  let lowIndex = 0;
  let highIndex = events.length - 1;
  const isCovered = seconds >= events[lowIndex] && seconds < events[highIndex];
  if (!isCovered) {
    throw new RangeError(
      `utcMillis must be in the years ${FIRST_EVENT_YEAR}..${LAST_EVENT_YEAR}; received ${utcMillis}`,
    );
  }
  while (highIndex - lowIndex > 1) {
    const middleIndex = (lowIndex + highIndex) >> 1;
    if (events[middleIndex] <= seconds) lowIndex = middleIndex;
    else highIndex = middleIndex;
  }
  return lowIndex;
}

/** Returns the index of the last event on or before the civil day `dayNumber` at UTC+`offsetHours`. */
export function findLatestEventIndexByDay(events: EventList, dayNumber: number, offsetHours: number): number {
  const nextMidnightMillis = convertDayNumberToMillis(dayNumber + 1) - offsetHours * MILLIS_PER_HOUR;
  return findLatestEventIndex(events, nextMidnightMillis - 1);
}

/** Returns the index in `SOLAR_TERMS` of the first term of a Gregorian year. */
export function getFirstTermEventIndex(year: number): number {
  return (year - FIRST_EVENT_YEAR) * TERMS_PER_YEAR;
}
