import { wrapIndex } from "@/lib/math/wrapIndex";

export const RADIANS_PER_DEGREE = Math.PI / 180;
export const RADIANS_PER_ARCSECOND = RADIANS_PER_DEGREE / 3600;

/** Returns the equivalent angle in [0, 360). */
export function normalizeDegrees(degrees: number): number {
  // Wrapping rounds the last bits, so an angle that is already in range is returned as it is.
  return degrees >= 0 && degrees < 360 ? degrees : wrapIndex(degrees, 360);
}

/** Returns the shorter rotation from `fromDegrees` to `toDegrees`, in [−180, 180); positive in zodiac order. */
export function computeSignedArc(fromDegrees: number, toDegrees: number): number {
  const forwardArc = normalizeDegrees(toDegrees - fromDegrees);
  return forwardArc < 180 ? forwardArc : forwardArc - 360;
}

/** Returns the angle between two longitudes, in [0, 180]. The argument order does not affect the result. */
export function computeSeparation(firstDegrees: number, secondDegrees: number): number {
  const arc = Math.abs(firstDegrees - secondDegrees) % 360;
  return Math.min(arc, 360 - arc);
}

/** Converts any angle in radians to degrees in [0, 360). */
export function convertRadiansToLongitude(radians: number): number {
  return normalizeDegrees(radians / RADIANS_PER_DEGREE);
}
