/** Apparent longitudes in radians. The series are parameters, so that generators can pass longer ones than the app. */
import { applyNutation, computeNutationInLongitude } from "./nutation";
import { evaluatePoissonSeries, type PoissonSeries, type ValueAndRate } from "./poissonSeries";
import { convertEarthToSunLongitude } from "./stateVector";

export function computeSunLongitude(earthLongitudeSeries: PoissonSeries, centuries: number): ValueAndRate {
  const longitude = convertEarthToSunLongitude(evaluatePoissonSeries(earthLongitudeSeries, centuries));
  return applyNutation(longitude, computeNutationInLongitude(centuries));
}

export function computeMoonLongitude(moonSeries: PoissonSeries, centuries: number): ValueAndRate {
  return applyNutation(evaluatePoissonSeries(moonSeries, centuries), computeNutationInLongitude(centuries));
}
