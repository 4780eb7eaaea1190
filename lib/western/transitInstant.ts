import { MAX_DATE, MIN_DATE } from "@/lib/calendar/solarDate";
import { clampNumber } from "@/lib/math/clamp";
import { parseLocalMillis } from "@/lib/timezone/localTime";
import { convertLocalToUtcMillis } from "@/lib/timezone/utcOffset";

/** Returns noon of `chosenDate` at the device's `offsetMinutes`; without a date, `nowMillis` clamped to 1900–2100. */
export function resolveTransitInstant(chosenDate: string | null, nowMillis: number, offsetMinutes: number): number {
  const parseUtcMillis = (date: string, time: string): number =>
    convertLocalToUtcMillis(parseLocalMillis(date, time), offsetMinutes);

  if (chosenDate !== null) return parseUtcMillis(chosenDate, "12:00");
  return clampNumber(nowMillis, parseUtcMillis(MIN_DATE, "00:00"), parseUtcMillis(MAX_DATE, "23:59"));
}
