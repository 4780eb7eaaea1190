import { computeSignedArc, RADIANS_PER_DEGREE } from "./angles";
import type { ValueAndRate } from "./poissonSeries";
import { convertMillisToCenturies, MILLIS_PER_CENTURY } from "./timeScales";

/** Newton's method converges quadratically: for the Sun and Moon, a step this small leaves less than 0.01″ of error. */
const FINAL_STEP_DEGREES = 0.02;

/**
 * Returns the instant nearest `estimateUtcMillis` at which an angle equals `targetDegrees`, in whole milliseconds.
 * `computeAngle` returns radians, and must always increase.
 */
export function findAngleCrossing(
  computeAngle: (centuries: number) => ValueAndRate,
  targetDegrees: number,
  estimateUtcMillis: number,
): number {
  let utcMillis = estimateUtcMillis;
  let stepDegrees: number;
  do {
    const angle = computeAngle(convertMillisToCenturies(utcMillis));
    stepDegrees = computeSignedArc(angle.value / RADIANS_PER_DEGREE, targetDegrees);
    utcMillis += ((stepDegrees * RADIANS_PER_DEGREE) / angle.rate) * MILLIS_PER_CENTURY;
  } while (Math.abs(stepDegrees) > FINAL_STEP_DEGREES);
  return Math.round(utcMillis);
}
