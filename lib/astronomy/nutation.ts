import { RADIANS_PER_ARCSECOND, RADIANS_PER_DEGREE } from "./angles";
import { evaluatePoissonSeries, type PoissonSeries, type ValueAndRate } from "./poissonSeries";

/**
 * The nine largest terms of the IAU 2000 nutation: `longitude` × sin(argument) and `obliquity` × cos(argument), in
 * arcseconds, where argument = `phase` + `frequency` × centuries, in degrees. In the comments Ω is the Moon's node,
 * L a mean longitude and M a mean anomaly.
 */
const NUTATION_TERMS = [
  { longitude: -17.2064, obliquity: 9.2052, phase: 125.0446, frequency: -1934.1363 }, // Ω
  { longitude: -1.3171, obliquity: 0.573, phase: 200.9329, frequency: 72001.5395 }, // 2 L(Sun)
  { longitude: -0.2276, obliquity: 0.0978, phase: 76.6333, frequency: 962535.7624 }, // 2 L(Moon)
  { longitude: 0.2075, obliquity: -0.0897, phase: 250.0891, frequency: -3868.2725 }, // 2 Ω
  { longitude: 0.1476, obliquity: 0.0074, phase: 357.5291, frequency: 35999.0503 }, // M(Sun)
  { longitude: 0.0711, obliquity: -0.0007, phase: 134.9634, frequency: 477198.8676 }, // M(Moon)
  { longitude: -0.0517, obliquity: 0.0224, phase: 198.462, frequency: 108000.5898 }, // 2 L(Sun) + M(Sun)
  { longitude: -0.0387, obliquity: 0.0201, phase: 311.5887, frequency: 964469.8987 }, // 2 L(Moon) − Ω
  { longitude: -0.0301, obliquity: 0.0129, phase: 211.5967, frequency: 1439734.63 }, // 2 L(Moon) + M(Moon)
];

function createTerm(amplitudeArcseconds: number, phaseDegrees: number, frequencyDegrees: number): number[] {
  return [
    amplitudeArcseconds * RADIANS_PER_ARCSECOND,
    phaseDegrees * RADIANS_PER_DEGREE,
    frequencyDegrees * RADIANS_PER_DEGREE,
  ];
}

// sin(argument) = cos(argument − 90°).
const LONGITUDE_SERIES: PoissonSeries = [
  NUTATION_TERMS.flatMap((term) => createTerm(term.longitude, term.phase - 90, term.frequency)),
];
const OBLIQUITY_SERIES: PoissonSeries = [
  NUTATION_TERMS.flatMap((term) => createTerm(term.obliquity, term.phase, term.frequency)),
];

/** Returns the angle, in radians, that refers a longitude from the mean equinox of date to the true one. */
export function computeNutationInLongitude(centuries: number): ValueAndRate {
  return evaluatePoissonSeries(LONGITUDE_SERIES, centuries);
}

/** Adds the rate too: without it, the stations of the outer planets move by up to 100 minutes. */
export function applyNutation(longitude: ValueAndRate, nutation: ValueAndRate): ValueAndRate {
  return { value: longitude.value + nutation.value, rate: longitude.rate + nutation.rate };
}

/** Returns the angle between the ecliptic and the true equator, in radians (IAU 2006 mean obliquity plus nutation). */
export function computeTrueObliquity(centuries: number): number {
  const meanArcseconds = 84381.406 - 46.836769 * centuries;
  return meanArcseconds * RADIANS_PER_ARCSECOND + evaluatePoissonSeries(OBLIQUITY_SERIES, centuries).value;
}
