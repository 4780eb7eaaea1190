import { MILLIS_PER_MINUTE } from "@/lib/calendar/solarDate";

export interface Clock {
  getNowMillis: () => number;
  /** The device's current offset from UTC, positive to the east. */
  getUtcOffsetMinutes: () => number;
}

/** Returns the device's wall-clock time as if it were a UTC instant. */
export function getLocalMillis(clock: Clock): number {
  return clock.getNowMillis() + clock.getUtcOffsetMinutes() * MILLIS_PER_MINUTE;
}
