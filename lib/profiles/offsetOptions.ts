import { MAX_OFFSET_MINUTES, MIN_OFFSET_MINUTES } from "@/lib/birth/birthTime";
import { createRange } from "@/lib/math/range";
import { DEFAULT_BIRTH_TIME } from "@/lib/timezone/birthInstant";
import { type LocalTimeKind, resolveLocalTime } from "@/lib/timezone/localTime";
import { isVietnamZone } from "@/lib/timezone/vietnamZones";

export interface OffsetOptions {
  /** `disputed` is a unique time in a period when parts of Vietnam kept different clocks. */
  kind: LocalTimeKind | "disputed";
  /** One offset for a unique time, otherwise two. */
  offsetsMinutes: number[];
  /** The offset that applies without a choice; null when the user must choose. */
  defaultOffsetMinutes: number | null;
}

/** French-controlled areas used UTC+8 in this period. The rest presumably kept UTC+7, but IANA has no zone for them. */
const DISPUTED_PERIOD = { firstDate: "1947-04-01", lastDate: "1955-06-30", offsetsMinutes: [420, 480] };

/** The common civil offsets that are not whole hours. */
const FRACTIONAL_OFFSETS_HOURS = [
  -10.5, -9.5, -4.5, -3.5, -2.5, 3.5, 4.5, 5.5, 5.75, 6.5, 7.5, 8.5, 8.75, 9.5, 10.5, 11.5, 12.75,
];

/** The offsets offered for a town whose clocks differed from its zone's, in ascending order. */
export const MANUAL_OFFSETS_MINUTES = [
  ...createRange(MIN_OFFSET_MINUTES / 60, MAX_OFFSET_MINUTES / 60),
  ...FRACTIONAL_OFFSETS_HOURS,
]
  .map((hours) => hours * 60)
  .sort((first, second) => first - second);

/** `birthTime` is null when unknown. */
export function listOffsetOptions(zoneId: string, birthDate: string, birthTime: string | null): OffsetOptions {
  const { kind, offsetsMinutes } = resolveLocalTime(zoneId, `${birthDate}T${birthTime ?? DEFAULT_BIRTH_TIME}`);
  if (kind !== "unique") return { kind, offsetsMinutes, defaultOffsetMinutes: null };

  const [defaultOffsetMinutes] = offsetsMinutes;
  const isDisputed =
    isVietnamZone(zoneId) && birthDate >= DISPUTED_PERIOD.firstDate && birthDate <= DISPUTED_PERIOD.lastDate;
  return isDisputed
    ? { kind: "disputed", offsetsMinutes: DISPUTED_PERIOD.offsetsMinutes, defaultOffsetMinutes }
    : { kind, offsetsMinutes, defaultOffsetMinutes };
}
