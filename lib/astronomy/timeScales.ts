import { MILLIS_PER_DAY } from "@/lib/calendar/solarDate";
import { clampNumber } from "@/lib/math/clamp";

/** The epoch J2000.0: 2000-01-01 at 12:00. */
export const J2000_MILLIS = 946_728_000_000;
export const DAYS_PER_CENTURY = 36_525;
export const MILLIS_PER_CENTURY = DAYS_PER_CENTURY * MILLIS_PER_DAY;
/** The mean time in which the Sun's longitude advances by 360°. */
export const TROPICAL_YEAR_MILLIS = 365.24219 * MILLIS_PER_DAY;

/** The ephemeris covers 1900–2100 and two months past each end. The end is excluded. */
export const EPHEMERIS_START_MILLIS = Date.UTC(1899, 10, 1);
export const EPHEMERIS_END_MILLIS = Date.UTC(2101, 2, 1);

const DELTA_T_FIRST_YEAR = 1895;
const DELTA_T_STEP_YEARS = 5;

/** ΔT every five years from 1895 to 2105: observed up to 2020, predicted afterwards. */
const DELTA_T_SECONDS = [
  -5.03, -1.99, 4.91, 11.13, 17.47, 21.61, 23.78, 24.42, 24.16, 24.42, 27.05, 28.93, 31.07, 33.15, 35.73, 40.18, 45.48,
  50.54, 54.34, 56.86, 60.79, 63.83, 64.69, 66.07, 67.64, 69.36, 69.0, 69.28, 70.51, 71.8, 73.16, 74.58, 76.07, 77.64,
  79.29, 81.01, 82.81, 84.7, 86.68, 88.76, 90.92, 93.18, 95.54,
];

/** @throws RangeError when the ephemeris does not cover `utcMillis`. */
export function assertSupportedInstant(utcMillis: number): void {
  const isCovered = utcMillis >= EPHEMERIS_START_MILLIS && utcMillis < EPHEMERIS_END_MILLIS;
  if (!isCovered) throw new RangeError(`utcMillis must be in 1899-11-01..2101-02-28; received ${utcMillis}`);
}

/** Returns ΔT = TT − UT in seconds, by linear interpolation. The first and last intervals extend past the table. */
export function computeDeltaTSeconds(utcMillis: number): number {
  const year = 2000 + (100 * (utcMillis - J2000_MILLIS)) / MILLIS_PER_CENTURY;
  const position = (year - DELTA_T_FIRST_YEAR) / DELTA_T_STEP_YEARS;
  const index = clampNumber(Math.floor(position), 0, DELTA_T_SECONDS.length - 2);
  return DELTA_T_SECONDS[index] + (position - index) * (DELTA_T_SECONDS[index + 1] - DELTA_T_SECONDS[index]);
}

/**
 * Returns Julian centuries of Terrestrial Time since J2000.0, the `centuries` argument of every series.
 * UTC is treated as UT1; the two differ by less than 0.9 s.
 */
export function convertMillisToCenturies(utcMillis: number): number {
  return (utcMillis + 1000 * computeDeltaTSeconds(utcMillis) - J2000_MILLIS) / MILLIS_PER_CENTURY;
}
