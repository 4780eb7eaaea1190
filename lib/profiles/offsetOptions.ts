import { MAX_OFFSET_MINUTES, MIN_OFFSET_MINUTES } from "@/lib/birth/birthTime";
import { createRange } from "@/lib/math/range";
import { DEFAULT_BIRTH_TIME } from "@/lib/timezone/birthInstant";
import { resolveLocalTime } from "@/lib/timezone/localTime";
import { isVietnamZone } from "@/lib/timezone/vietnamZones";

/**
 * The offsets that the user can choose from. Without a default, the user must choose.
 * A `disputed` time is a unique one in a period when parts of Vietnam kept different clocks.
 */
export type OffsetOptions =
  | { kind: "unique" | "disputed"; offsetsMinutes: number[]; defaultOffsetMinutes: number }
  | { kind: "ambiguous" | "nonexistent"; offsetsMinutes: number[]; defaultOffsetMinutes: null };

/** French-controlled areas used UTC+8 in this period. The rest presumably kept UTC+7, but IANA has no zone for them. */
const DISPUTED_PERIOD = { firstDate: "1947-04-01", lastDate: "1955-06-30", offsetsMinutes: [420, 480] };

/** The common civil offsets that are not whole hours. */
const FRACTIONAL_OFFSETS_HOURS = [
  -10.5, -9.5, -4.5, -3.5, -2.5, 3.5, 4.5, 5.5, 5.75, 6.5, 7.5, 8.5, 8.75, 9.5, 10.5, 11.5, 12.75,
];

/** Offered beside a unique offset, because before 1970 a zone describes only its main city. */
const MANUAL_OFFSETS_MINUTES = [
  ...createRange(MIN_OFFSET_MINUTES / 60, MAX_OFFSET_MINUTES / 60),
  ...FRACTIONAL_OFFSETS_HOURS,
].map((hours) => hours * 60);

/** `birthTime` is null when unknown. */
export function listOffsetOptions(zoneId: string, birthDate: string, birthTime: string | null): OffsetOptions {
  const { kind, offsetsMinutes } = resolveLocalTime(zoneId, `${birthDate}T${birthTime ?? DEFAULT_BIRTH_TIME}`);
  if (kind !== "unique") return { kind, offsetsMinutes, defaultOffsetMinutes: null };

  const [defaultOffsetMinutes] = offsetsMinutes;
  if (isVietnamZone(zoneId) && birthDate >= DISPUTED_PERIOD.firstDate && birthDate <= DISPUTED_PERIOD.lastDate) {
    return { kind: "disputed", offsetsMinutes: DISPUTED_PERIOD.offsetsMinutes, defaultOffsetMinutes };
  }
  const allOffsetsMinutes = Array.from(new Set([defaultOffsetMinutes, ...MANUAL_OFFSETS_MINUTES]));
  return { kind, offsetsMinutes: allOffsetsMinutes.sort((first, second) => first - second), defaultOffsetMinutes };
}
