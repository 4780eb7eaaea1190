import { DateTime, FixedOffsetZone } from "luxon";

import { MILLIS_PER_MINUTE } from "@/lib/calendar/solarDate";

export interface LocalDateTime {
  /** `YYYY-MM-DD`. */
  date: string;
  /** `HH:mm`; seconds are dropped. */
  time: string;
}

/** Returns the UTC instant of `localMillis`, a wall-clock reading expressed as if the clock showed UTC. */
export function convertLocalToUtcMillis(localMillis: number, offsetMinutes: number): number {
  return localMillis - FixedOffsetZone.instance(offsetMinutes).offset(localMillis) * MILLIS_PER_MINUTE;
}

export function convertUtcToLocalTime(utcMillis: number, offsetMinutes: number): LocalDateTime {
  // Without an explicit locale, luxon reads the system's through Intl and may format with non-Latin digits.
  const dateTime = DateTime.fromMillis(utcMillis, { zone: FixedOffsetZone.instance(offsetMinutes), locale: "en-US" });
  return { date: dateTime.toFormat("yyyy-MM-dd"), time: dateTime.toFormat("HH:mm") };
}

/** Formats minutes east of UTC as "UTC+8", "UTC-3:30" or "UTC+0". */
export function formatUtcOffset(offsetMinutes: number): string {
  const narrowOffset = FixedOffsetZone.instance(offsetMinutes).formatOffset(0, "narrow");
  // luxon's narrow format does not pad minutes: Saigon's local mean time would read "+7:7".
  return `UTC${narrowOffset.replace(/:(\d)$/, ":0$1")}`;
}
