/**
 * Writes the instant of every new moon and solar term. Some fall within seconds of midnight, so they are computed
 * here with far more terms than the runtime ephemeris keeps.
 */
import earthTheory from "astronomia/data/vsop87Dearth";

import { findAngleCrossing } from "@/lib/astronomy/angleCrossing";
import { computeMoonLongitude, computeSunLongitude } from "@/lib/astronomy/luminaries";
import type { ValueAndRate } from "@/lib/astronomy/poissonSeries";
import { TROPICAL_YEAR_MILLIS } from "@/lib/astronomy/timeScales";
import { MAX_YEAR, MILLIS_PER_DAY, MIN_YEAR } from "@/lib/calendar/solarDate";
import { createRange } from "@/lib/math/range";

import { buildMoonLongitudeSeries, buildPreciseOrbitSeries } from "./support/astronomySeries";
import { writeNumericJson } from "./support/numericJson";

/** Engines read one lunar year past each end of the range, and a lunar year depends on the solstices around it. */
const MARGIN_YEARS = 3;
const FIRST_YEAR = MIN_YEAR - MARGIN_YEARS;
const LAST_YEAR = MAX_YEAR + MARGIN_YEARS;

const SYNODIC_MONTH_MILLIS = 29.530589 * MILLIS_PER_DAY;
const MOON_MIN_AMPLITUDE_ARCSECONDS = 0.001;
/** Tiểu hàn, near 5 January, is the first solar term of a Gregorian year. */
const FIRST_TERM = { longitude: 285, januaryDay: 5 };
const DEGREES_PER_TERM = 15;

const earthLongitudeSeries = buildPreciseOrbitSeries(earthTheory).longitude;
const moonSeries = buildMoonLongitudeSeries(MOON_MIN_AMPLITUDE_ARCSECONDS);

function computeMoonElongation(centuries: number): ValueAndRate {
  const moon = computeMoonLongitude(moonSeries, centuries);
  const sun = computeSunLongitude(earthLongitudeSeries, centuries);
  return { value: moon.value - sun.value, rate: moon.rate - sun.rate };
}

function findNewMoon(estimateUtcMillis: number): number {
  return findAngleCrossing(computeMoonElongation, 0, estimateUtcMillis);
}

function findNewMoons(): number[] {
  const firstUtcMillis = findNewMoon(Date.UTC(FIRST_YEAR, 0, 1));
  const monthCount = Math.ceil((Date.UTC(LAST_YEAR + 1, 0, 1) - firstUtcMillis) / SYNODIC_MONTH_MILLIS);
  return createRange(0, monthCount).map((index) => findNewMoon(firstUtcMillis + index * SYNODIC_MONTH_MILLIS));
}

function findSolarTerms(year: number): number[] {
  return createRange(0, 360 / DEGREES_PER_TERM - 1).map((index) => {
    const arcDegrees = index * DEGREES_PER_TERM;
    return findAngleCrossing(
      (centuries) => computeSunLongitude(earthLongitudeSeries, centuries),
      FIRST_TERM.longitude + arcDegrees,
      Date.UTC(year, 0, FIRST_TERM.januaryDay) + (arcDegrees / 360) * TROPICAL_YEAR_MILLIS,
    );
  });
}

function convertMillisToSeconds(utcMillis: number): number {
  return Math.round(utcMillis / 1000);
}

writeNumericJson("data/generated/calendarEvents.json", {
  firstYear: FIRST_YEAR,
  lastYear: LAST_YEAR,
  newMoonSeconds: findNewMoons().map(convertMillisToSeconds),
  solarTermSeconds: createRange(FIRST_YEAR, LAST_YEAR).flatMap(findSolarTerms).map(convertMillisToSeconds),
});
