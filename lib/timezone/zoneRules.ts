import zoneIds from "@/data/generated/zoneIds.json";

/** One period of a zone's history. It starts where the previous rule ends. */
export interface ZoneRule {
  zoneId: string;
  /** The exclusive end of the period in epoch milliseconds; Infinity on a zone's last rule. */
  untilUtc: number;
  /** The wall-clock start (inclusive) and end (exclusive) of the period, from the unrounded offset. */
  localStartMillis: number;
  localEndMillis: number;
  /** Minutes east of UTC, DST included. Local mean times are rounded to the minute. */
  offsetMinutes: number;
  /** `offsetMinutes` without DST. */
  standardOffsetMinutes: number;
  dst: boolean;
}

/** A zone's rules in data/generated/zoneRules.json. */
export interface PackedZone {
  /** The zone's distinct `[offsetSeconds, standardOffsetSeconds]` pairs. */
  offsetPairs: number[][];
  /** One index into `offsetPairs` per rule. */
  pairIndexes: number[];
  /** Each rule's end, counted from the previous rule's end (the first from the epoch). The last rule has none. */
  untilDeltaSeconds: number[];
}

const rulesByZoneId = new Map<string, ZoneRule[]>();

function decodeZone(zoneId: string): ZoneRule[] {
  if (!zoneIds.includes(zoneId)) throw new RangeError(`zoneId must be a bundled zone; received "${zoneId}"`);
  const packedZones: Record<string, PackedZone> = require("@/data/generated/zoneRules.json");
  const packedZone = packedZones[zoneId];

  let untilUtc = 0;
  return packedZone.pairIndexes.map((pairIndex, ruleIndex) => {
    const [offsetSeconds, standardOffsetSeconds] = packedZone.offsetPairs[pairIndex];
    const fromUtc = ruleIndex === 0 ? -Infinity : untilUtc;
    untilUtc += (packedZone.untilDeltaSeconds[ruleIndex] ?? Infinity) * 1000;
    return {
      zoneId,
      untilUtc,
      localStartMillis: fromUtc + offsetSeconds * 1000,
      localEndMillis: untilUtc + offsetSeconds * 1000,
      offsetMinutes: Math.round(offsetSeconds / 60),
      standardOffsetMinutes: Math.round(standardOffsetSeconds / 60),
      dst: offsetSeconds !== standardOffsetSeconds,
    };
  });
}

/**
 * Returns a zone's rules in chronological order, decoding them on first use.
 * @throws RangeError when `zoneId` is not bundled.
 */
export function getZoneRules(zoneId: string): ZoneRule[] {
  let rules = rulesByZoneId.get(zoneId);
  if (rules === undefined) {
    rules = decodeZone(zoneId);
    rulesByZoneId.set(zoneId, rules);
  }
  return rules;
}

/** Returns, by binary search, the index of the first rule whose `endField` is greater than `millis`. */
export function findRuleIndex(rules: ZoneRule[], endField: "untilUtc" | "localEndMillis", millis: number): number {
  let lowIndex = 0;
  let highIndex = rules.length - 1;
  while (lowIndex < highIndex) {
    const middleIndex = (lowIndex + highIndex) >> 1;
    if (rules[middleIndex][endField] > millis) highIndex = middleIndex;
    else lowIndex = middleIndex + 1;
  }
  return lowIndex;
}

/** Returns the zone's offset at a UTC instant, in minutes east of UTC with DST included. */
export function getZoneOffsetMinutes(zoneId: string, utcMillis: number): number {
  const rules = getZoneRules(zoneId);
  return rules[findRuleIndex(rules, "untilUtc", utcMillis)].offsetMinutes;
}
