import { TIME_PATTERN } from "@/lib/birth/birthTime";
import { assertSupportedDate } from "@/lib/calendar/solarDate";

import { findRuleIndex, getZoneRules, type ZoneRule } from "./zoneRules";

/** A local time is `ambiguous` when the clocks were set back over it and `nonexistent` when they skipped it. */
type LocalTimeKind = "unique" | "ambiguous" | "nonexistent";

export interface LocalTimeResolution {
  kind: LocalTimeKind;
  /** One offset for a unique time; otherwise the offsets before and after the transition. */
  offsetsMinutes: number[];
}

interface RuleMatch {
  kind: LocalTimeKind;
  /** One rule for a unique time; otherwise the rules before and after the transition. */
  rules: ZoneRule[];
}

/**
 * Returns a wall-clock reading as epoch milliseconds, as if the clock showed UTC.
 * @throws RangeError when `date` is outside 1900–2100 or either argument is malformed.
 */
export function parseLocalMillis(date: string, time: string): number {
  assertSupportedDate(date);
  if (!TIME_PATTERN.test(time)) throw new RangeError(`time must be HH:mm in 00:00..23:59; received "${time}"`);
  return Date.parse(`${date}T${time}:00Z`);
}

/** Finds the rules that can apply to `localMillis`, a result of `parseLocalMillis`. */
export function matchZoneRules(zoneId: string, localMillis: number): RuleMatch {
  const rules = getZoneRules(zoneId);
  const index = findRuleIndex(rules, "localEndMillis", localMillis);
  const rule = rules[index];
  if (localMillis < rule.localStartMillis) {
    return { kind: "nonexistent", rules: [rules[index - 1], rule] };
  }
  if (index < rules.length - 1 && localMillis >= rules[index + 1].localStartMillis) {
    return { kind: "ambiguous", rules: [rule, rules[index + 1]] };
  }
  return { kind: "unique", rules: [rule] };
}

/**
 * Returns the UTC offsets that can apply to `localTime` (`YYYY-MM-DDTHH:mm`). It reads only the bundled rules, because
 * a phone's zone data lacks `Asia/Hanoi` and much of the history before 1970.
 * @throws RangeError when `zoneId` is not bundled, or `localTime` is malformed or outside 1900–2100.
 */
export function resolveLocalTime(zoneId: string, localTime: string): LocalTimeResolution {
  const [date, time] = localTime.split("T");
  const { kind, rules } = matchZoneRules(zoneId, parseLocalMillis(date, time));
  return { kind, offsetsMinutes: rules.map((rule) => rule.offsetMinutes) };
}
