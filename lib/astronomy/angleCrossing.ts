import { computeSignedArc } from "./angles";

interface AngleCrossingSearch {
  /** An angle in degrees that always increases, at a rate within 25% of its mean. */
  computeDegrees: (utcMillis: number) => number;
  /** The mean time in which the angle advances by 360°. */
  periodMillis: number;
  targetDegrees: number;
  estimateUtcMillis: number;
}

const TOLERANCE_MILLIS = 10;

/** Returns the instant nearest `estimateUtcMillis` at which the angle equals `targetDegrees`, in whole milliseconds. */
export function findAngleCrossing(search: AngleCrossingSearch): number {
  let utcMillis = search.estimateUtcMillis;
  let correctionMillis: number;
  do {
    const remainingDegrees = computeSignedArc(search.computeDegrees(utcMillis), search.targetDegrees);
    correctionMillis = (remainingDegrees / 360) * search.periodMillis;
    utcMillis += correctionMillis;
  } while (Math.abs(correctionMillis) > TOLERANCE_MILLIS);
  return Math.round(utcMillis);
}
