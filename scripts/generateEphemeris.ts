/** Writes the coefficient tables of the runtime ephemeris, from VSOP87D, ELP/MPP02 and Meeus' series for Pluto. */
import { Ecliptic } from "astronomia/coord";
import earthTheory from "astronomia/data/vsop87Dearth";
import jupiterTheory from "astronomia/data/vsop87Djupiter";
import marsTheory from "astronomia/data/vsop87Dmars";
import mercuryTheory from "astronomia/data/vsop87Dmercury";
import neptuneTheory from "astronomia/data/vsop87Dneptune";
import saturnTheory from "astronomia/data/vsop87Dsaturn";
import uranusTheory from "astronomia/data/vsop87Duranus";
import venusTheory from "astronomia/data/vsop87Dvenus";
import { heliocentric } from "astronomia/pluto";
import { EclipticPrecessor } from "astronomia/precess";

import { RADIANS_PER_ARCSECOND } from "@/lib/astronomy/angles";
import type { EphemerisTables } from "@/lib/astronomy/ephemerisTables";
import { evaluateOrbitSeries, type OrbitSeries } from "@/lib/astronomy/stateVector";
import { DAYS_PER_CENTURY } from "@/lib/astronomy/timeScales";

import {
  buildMoonLongitudeSeries,
  buildOrbitSeries,
  buildPreciseOrbitSeries,
  PRECESSION_CORRECTION_ARCSECONDS_PER_CENTURY,
  type Vsop87Theory,
} from "./support/astronomySeries";
import { fitChebyshevOrbit, type PositionFunction } from "./support/chebyshevFit";
import { writeNumericJson } from "./support/numericJson";

/** A term is kept when it can move a geocentric longitude by at least this much. */
const PLANET_MIN_EFFECT_ARCSECONDS = 0.3;
/** Lower for Earth, because 1″ of solar longitude moves a solar return by 24 s. */
const EARTH_MIN_EFFECT_ARCSECONDS = 0.18;
const MOON_MIN_EFFECT_ARCSECONDS = 0.15;
/** A latitude error reaches the longitude scaled by the sine of the latitude, which is below this for every orbit. */
const MAX_LATITUDE_SINE = 0.125;
const J2000_JULIAN_DATE = 2_451_545;

/** At closest approach the body is `sunDistanceAu` from the Sun and `observerDistanceAu` from the other body. */
function truncateOrbit(
  theory: Vsop87Theory,
  minEffectArcseconds: number,
  approach: { sunDistanceAu: number; observerDistanceAu: number },
): OrbitSeries {
  const minDisplacementAu = minEffectArcseconds * RADIANS_PER_ARCSECOND * approach.observerDistanceAu;
  const minAngle = minDisplacementAu / approach.sunDistanceAu;
  return buildOrbitSeries(theory, {
    longitude: minAngle,
    latitude: minAngle / MAX_LATITUDE_SINE,
    radius: minDisplacementAu,
  });
}

function createPositionFunction(theory: Vsop87Theory): PositionFunction {
  const orbit = buildPreciseOrbitSeries(theory);
  return (centuries) => evaluateOrbitSeries(orbit, centuries);
}

const computePlutoPosition: PositionFunction = (centuries) => {
  const j2000Position = heliocentric(J2000_JULIAN_DATE + centuries * DAYS_PER_CENTURY);
  const precessor = new EclipticPrecessor(2000, 2000 + 100 * centuries);
  const { lon, lat } = precessor.precess(new Ecliptic(j2000Position.lon, j2000Position.lat));
  const longitude = lon + PRECESSION_CORRECTION_ARCSECONDS_PER_CENTURY * centuries * RADIANS_PER_ARCSECOND;
  const projectedRadius = j2000Position.range * Math.cos(lat);
  return {
    x: projectedRadius * Math.cos(longitude),
    y: projectedRadius * Math.sin(longitude),
    z: j2000Position.range * Math.sin(lat),
  };
};

const tables: EphemerisTables = {
  moon: buildMoonLongitudeSeries(MOON_MIN_EFFECT_ARCSECONDS),
  // An error in Earth's position shows most in the longitude of Venus.
  earth: truncateOrbit(earthTheory, EARTH_MIN_EFFECT_ARCSECONDS, { sunDistanceAu: 1, observerDistanceAu: 0.26 }),
  mercury: truncateOrbit(mercuryTheory, PLANET_MIN_EFFECT_ARCSECONDS, {
    sunDistanceAu: 0.47,
    observerDistanceAu: 0.55,
  }),
  venus: truncateOrbit(venusTheory, PLANET_MIN_EFFECT_ARCSECONDS, { sunDistanceAu: 0.72, observerDistanceAu: 0.26 }),
  mars: truncateOrbit(marsTheory, PLANET_MIN_EFFECT_ARCSECONDS, { sunDistanceAu: 1.38, observerDistanceAu: 0.37 }),
  jupiter: fitChebyshevOrbit(createPositionFunction(jupiterTheory), { segmentCount: 16, coefficientCount: 18 }),
  saturn: fitChebyshevOrbit(createPositionFunction(saturnTheory), { segmentCount: 8, coefficientCount: 20 }),
  uranus: fitChebyshevOrbit(createPositionFunction(uranusTheory), { segmentCount: 8, coefficientCount: 16 }),
  neptune: fitChebyshevOrbit(createPositionFunction(neptuneTheory), { segmentCount: 8, coefficientCount: 14 }),
  pluto: fitChebyshevOrbit(computePlutoPosition, { segmentCount: 8, coefficientCount: 14 }),
};

writeNumericJson("data/generated/ephemeris.json", tables);
