import { convertRadiansToLongitude } from "./angles";
import { computeNutationInLongitude } from "./nutation";
import { evaluatePoissonSeries, type PoissonSeries } from "./poissonSeries";
import { computeGeocentricLongitude, evaluateOrbitSeries, type OrbitSeries, SUN_STATE } from "./stateVector";
import { convertMillisToCenturies } from "./timeScales";

/** The mean time in which the Sun's longitude advances by 360°. */
export const TROPICAL_YEAR_MILLIS = 31_556_925_187;

/** Returns the Sun's apparent longitude in degrees. The terms kept in `earthOrbit` determine the accuracy. */
export function computeSunLongitude(earthOrbit: OrbitSeries, utcMillis: number): number {
  const centuries = convertMillisToCenturies(utcMillis);
  const longitude = computeGeocentricLongitude(SUN_STATE, evaluateOrbitSeries(earthOrbit, centuries));
  return convertRadiansToLongitude(longitude.value + computeNutationInLongitude(centuries).value);
}

/** Returns the Moon's apparent longitude in degrees. The terms kept in `moonSeries` determine the accuracy. */
export function computeMoonLongitude(moonSeries: PoissonSeries, utcMillis: number): number {
  const centuries = convertMillisToCenturies(utcMillis);
  const longitude = evaluatePoissonSeries(moonSeries, centuries);
  return convertRadiansToLongitude(longitude.value + computeNutationInLongitude(centuries).value);
}
