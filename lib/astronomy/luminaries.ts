/** Apparent longitudes in radians. The series are parameters, so that generators can pass longer ones than the app. */
import { applyNutation, computeNutationInLongitude } from "./nutation";
import { evaluatePoissonSeries, type PoissonSeries, type ValueAndRate } from "./poissonSeries";
import { computeGeocentricLongitude, evaluateOrbitSeries, type OrbitSeries, SUN_STATE } from "./stateVector";

export function computeSunLongitude(earthOrbit: OrbitSeries, centuries: number): ValueAndRate {
  const longitude = computeGeocentricLongitude(SUN_STATE, evaluateOrbitSeries(earthOrbit, centuries));
  return applyNutation(longitude, computeNutationInLongitude(centuries));
}

export function computeMoonLongitude(moonSeries: PoissonSeries, centuries: number): ValueAndRate {
  return applyNutation(evaluatePoissonSeries(moonSeries, centuries), computeNutationInLongitude(centuries));
}
