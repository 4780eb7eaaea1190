import { computeLuminaryLongitude, findLuminaryCrossing } from "@/lib/astronomy/ephemeris";
import { TROPICAL_YEAR_MILLIS } from "@/lib/astronomy/timeScales";

/**
 * Returns the UTC instant at which the Sun regains its natal longitude. `ageYears` is the chosen year minus the local
 * birth year. For a birthday near New Year, the instant can fall just outside the chosen year.
 * @throws RangeError when `ageYears` is not a non-negative integer, or either instant is outside the ephemeris.
 */
export function findSolarReturn(birthUtcMillis: number, ageYears: number): number {
  if (!Number.isInteger(ageYears) || ageYears < 0) {
    throw new RangeError(`ageYears must be a non-negative integer; received ${ageYears}`);
  }
  const natalLongitude = computeLuminaryLongitude("sun", birthUtcMillis);
  return findLuminaryCrossing("sun", natalLongitude, birthUtcMillis + ageYears * TROPICAL_YEAR_MILLIS);
}
