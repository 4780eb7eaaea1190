import { convertDayNumberToDate, convertMillisToDayNumber, MILLIS_PER_MINUTE } from "@/lib/calendar/solarDate";

export interface Clock {
  getNowMillis: () => number;
  /** The device's current offset from UTC, positive to the east. */
  getUtcOffsetMinutes: () => number;
}

/** Returns the device's wall-clock time as if it were a UTC instant. */
export function getLocalMillis(clock: Clock): number {
  return clock.getNowMillis() + clock.getUtcOffsetMinutes() * MILLIS_PER_MINUTE;
}

/** Returns the device's date in its current zone. */
export function getLocalDate(clock: Clock): string {
  return convertDayNumberToDate(convertMillisToDayNumber(getLocalMillis(clock)));
}
