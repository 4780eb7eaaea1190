/** Converts the VSOP87D and ELP/MPP02 tables of `astronomia` to truncated `PoissonSeries`. */
import moonTheory from "astronomia/data/elpMppDeFull";

import { RADIANS_PER_ARCSECOND } from "@/lib/astronomy/angles";
import type { PoissonSeries } from "@/lib/astronomy/poissonSeries";
import type { OrbitSeries } from "@/lib/astronomy/stateVector";
import { createRange } from "@/lib/math/range";

import { roundToTolerance } from "./numericJson";

/** centuries^`power` × `amplitude` × cos(`phase` + `frequency` × centuries). */
interface SeriesTerm {
  power: number;
  amplitude: number;
  phase: number;
  frequency: number;
}

/** Rows of coefficients, keyed by the power of time. */
type SourceTable = Record<string, number[][]>;

export interface Vsop87Theory {
  L: SourceTable;
  B: SourceTable;
  R: SourceTable;
}

const CENTURIES_PER_MILLENNIUM = 10;

/** The IAU 2006 precession rate minus the IAU 1976 rate, which VSOP87D and `astronomia` use. */
export const PRECESSION_CORRECTION_ARCSECONDS_PER_CENTURY = -0.3;

// The following three are polynomials in centuries, lowest power first.
/** Refers VSOP87D longitudes to the equinox of the IAU 2006 precession. */
const EQUINOX_CORRECTION_ARCSECONDS = [-0.09, PRECESSION_CORRECTION_ARCSECONDS_PER_CENTURY];
/** Refers ELP/MPP02 longitudes from the equinox of J2000.0 to that of date. */
const PRECESSION_ARCSECONDS = [0, 5028.79695, 1.112];
/** The Moon's motion during the 1.28 s that its light travels. */
const MOON_LIGHT_TIME_ARCSECONDS = [-0.704];

/** The rounding error of one number, as a fraction of the smallest amplitude that is kept. */
const ROUNDING_FRACTION = 0.02;

function createPolynomialTerms(coefficients: number[], radiansPerUnit: number): SeriesTerm[] {
  return coefficients.map((value, power) => ({ power, amplitude: value * radiansPerUnit, phase: 0, frequency: 0 }));
}

/** Packs `terms`, each with only the digits that matter at `minAmplitude`. In 1900–2100, |centuries| is about 1 at most. */
function packSeries(terms: SeriesTerm[], minAmplitude: number): PoissonSeries {
  const tolerance = minAmplitude * ROUNDING_FRACTION;
  const maxPower = Math.max(0, ...terms.map((term) => term.power));
  return createRange(0, maxPower).map((power) =>
    terms
      .filter((term) => term.power === power)
      .flatMap(({ amplitude, phase, frequency }) => [
        roundToTolerance(amplitude, tolerance),
        roundToTolerance(phase, tolerance / Math.abs(amplitude)),
        roundToTolerance(frequency, tolerance / Math.abs(amplitude)),
      ]),
  );
}

function dropSmallTerms(terms: SeriesTerm[], minAmplitude: number): SeriesTerm[] {
  // The comparison also drops the four NaN rows of the Uranus and Neptune tables.
  return terms.filter((term) => Math.abs(term.amplitude) >= minAmplitude);
}

function readVsop87Terms(table: SourceTable, minAmplitude: number): SeriesTerm[] {
  const terms = Object.entries(table).flatMap(([powerKey, rows]) =>
    rows.map(([amplitude, phase, frequency]) => ({
      power: Number(powerKey),
      amplitude: amplitude / CENTURIES_PER_MILLENNIUM ** Number(powerKey),
      phase,
      frequency: frequency / CENTURIES_PER_MILLENNIUM,
    })),
  );
  return dropSmallTerms(terms, minAmplitude);
}

/** `minAmplitudes` holds the smallest amplitude to keep in each coordinate: radians for angles, au for the radius. */
export function buildOrbitSeries(theory: Vsop87Theory, minAmplitudes: Record<keyof OrbitSeries, number>): OrbitSeries {
  const longitudeTerms = [
    ...readVsop87Terms(theory.L, minAmplitudes.longitude),
    ...createPolynomialTerms(EQUINOX_CORRECTION_ARCSECONDS, RADIANS_PER_ARCSECOND),
  ];
  return {
    longitude: packSeries(longitudeTerms, minAmplitudes.longitude),
    latitude: packSeries(readVsop87Terms(theory.B, minAmplitudes.latitude), minAmplitudes.latitude),
    radius: packSeries(readVsop87Terms(theory.R, minAmplitudes.radius), minAmplitudes.radius),
  };
}

/** Keeps every term of at least 0.001″ (at 1 au), for generators, whose speed does not matter. */
export function buildPreciseOrbitSeries(theory: Vsop87Theory): OrbitSeries {
  const minAmplitude = 0.001 * RADIANS_PER_ARCSECOND;
  return buildOrbitSeries(theory, { longitude: minAmplitude, latitude: minAmplitude, radius: minAmplitude });
}

/**
 * Returns the Moon's geocentric longitude in radians from the mean equinox of date, corrected for light time.
 *
 * An ELP/MPP02 term is A sin(angle + acceleration × T²), where angle is linear in T. The quadratic part is small, so
 * the term equals A cos(angle − 90°) + A × acceleration × T² × cos(angle): two terms of a Poisson series.
 */
export function buildMoonLongitudeSeries(minAmplitudeArcseconds: number): PoissonSeries {
  const periodicTerms = Object.entries<number[][]>(moonTheory.L).flatMap(([powerKey, rows]) =>
    rows.flatMap(([amplitudeArcseconds, phase, frequency, acceleration]) => {
      const power = Number(powerKey);
      const amplitude = amplitudeArcseconds * RADIANS_PER_ARCSECOND;
      return [
        { power, amplitude, phase: phase - Math.PI / 2, frequency },
        { power: power + 2, amplitude: amplitude * acceleration, phase, frequency },
      ];
    }),
  );
  const terms = [
    ...createPolynomialTerms(moonTheory.W1, 1),
    ...createPolynomialTerms(PRECESSION_ARCSECONDS, RADIANS_PER_ARCSECOND),
    ...createPolynomialTerms(MOON_LIGHT_TIME_ARCSECONDS, RADIANS_PER_ARCSECOND),
    ...periodicTerms,
  ];
  const minAmplitude = minAmplitudeArcseconds * RADIANS_PER_ARCSECOND;
  return packSeries(dropSmallTerms(terms, minAmplitude), minAmplitude);
}
