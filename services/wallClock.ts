import type { LocalDateTime } from "@/lib/timezone/utcOffset";

import { type Clock, getLocalMillis } from "./clock";

/** Returns the device's date and time. `convertUtcToLocalTime` is not used, because it would load luxon at startup. */
export function readWallClock(clock: Clock): LocalDateTime {
  const [date, isoTime] = new Date(getLocalMillis(clock)).toISOString().split("T");
  return { date, time: isoTime.slice(0, "HH:mm".length) };
}
