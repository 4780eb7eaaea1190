import { findAngleCrossing } from "./angleCrossing";
import { convertRadiansToLongitude } from "./angles";
import { evaluateChebyshevOrbit } from "./chebyshevOrbit";
import { getEphemerisTables } from "./ephemerisTables";
import { computeMoonLongitude, computeSunLongitude } from "./luminaries";
import { applyNutation, computeNutationInLongitude } from "./nutation";
import type { LuminaryId, PlanetPosition, PlanetPositions } from "./planets";
import { evaluatePoissonSeries, type ValueAndRate } from "./poissonSeries";
import {
  computeGeocentricLongitude,
  convertEarthToSunLongitude,
  evaluateOrbitSeries,
  type StateVector,
} from "./stateVector";
import { assertSupportedInstant, convertMillisToCenturies } from "./timeScales";

const LONGITUDE_FUNCTIONS: Record<LuminaryId, (centuries: number) => ValueAndRate> = {
  sun: (centuries) => computeSunLongitude(getEphemerisTables().earth.longitude, centuries),
  moon: (centuries) => computeMoonLongitude(getEphemerisTables().moon, centuries),
};

function createPosition(geocentricLongitude: ValueAndRate, nutation: ValueAndRate): PlanetPosition {
  const { value, rate } = applyNutation(geocentricLongitude, nutation);
  return { longitude: convertRadiansToLongitude(value), retrograde: rate < 0 };
}

/**
 * Returns the apparent longitudes of the ten bodies, each within 5″ of JPL DE431, and their direction of motion.
 * @throws RangeError when `utcMillis` is more than two months outside 1900–2100.
 */
export function computePlanetPositions(utcMillis: number): PlanetPositions {
  assertSupportedInstant(utcMillis);
  const tables = getEphemerisTables();
  const centuries = convertMillisToCenturies(utcMillis);
  const nutation = computeNutationInLongitude(centuries);
  const earth = evaluateOrbitSeries(tables.earth, centuries);

  const computePosition = (body: StateVector): PlanetPosition =>
    createPosition(computeGeocentricLongitude(body, earth), nutation);

  return {
    sun: createPosition(convertEarthToSunLongitude(earth.longitude), nutation),
    moon: createPosition(evaluatePoissonSeries(tables.moon, centuries), nutation),
    mercury: computePosition(evaluateOrbitSeries(tables.mercury, centuries)),
    venus: computePosition(evaluateOrbitSeries(tables.venus, centuries)),
    mars: computePosition(evaluateOrbitSeries(tables.mars, centuries)),
    jupiter: computePosition(evaluateChebyshevOrbit(tables.jupiter, centuries)),
    saturn: computePosition(evaluateChebyshevOrbit(tables.saturn, centuries)),
    uranus: computePosition(evaluateChebyshevOrbit(tables.uranus, centuries)),
    neptune: computePosition(evaluateChebyshevOrbit(tables.neptune, centuries)),
    pluto: computePosition(evaluateChebyshevOrbit(tables.pluto, centuries)),
  };
}

/** Returns the same longitude as `computePlanetPositions`, without computing the other nine bodies. */
export function computeLuminaryLongitude(luminary: LuminaryId, utcMillis: number): number {
  assertSupportedInstant(utcMillis);
  return convertRadiansToLongitude(LONGITUDE_FUNCTIONS[luminary](convertMillisToCenturies(utcMillis)).value);
}

/** Returns the instant nearest `estimateUtcMillis` at which the Sun or Moon reaches `longitude`. */
export function findLuminaryCrossing(luminary: LuminaryId, longitude: number, estimateUtcMillis: number): number {
  assertSupportedInstant(estimateUtcMillis);
  return findAngleCrossing(LONGITUDE_FUNCTIONS[luminary], longitude, estimateUtcMillis);
}
