import { MILLIS_PER_MINUTE } from "@/lib/calendar/solarDate";
import type { LocalDateTime } from "@/lib/timezone/utcOffset";

export interface Clock {
  getNowMillis: () => number;
  /** The device's current offset from UTC, positive to the east. */
  getUtcOffsetMinutes: () => number;
}

/** Returns the device's date and time. `convertUtcToLocalTime` is not used, because it would load luxon at startup. */
export function readLocalTime(clock: Clock): LocalDateTime {
  const localMillis = clock.getNowMillis() + clock.getUtcOffsetMinutes() * MILLIS_PER_MINUTE;
  const [date, isoTime] = new Date(localMillis).toISOString().split("T");
  return { date, time: isoTime.slice(0, "HH:mm".length) };
}
