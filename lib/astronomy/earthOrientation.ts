import { MILLIS_PER_DAY } from "@/lib/calendar/solarDate";

import { RADIANS_PER_ARCSECOND } from "./angles";
import { computeNutationInLongitude, computeTrueObliquity } from "./nutation";
import { convertMillisToCenturies, J2000_MILLIS } from "./timeScales";

/** Both angles are in radians. */
interface EarthOrientation {
  /** Greenwich apparent sidereal time (IAU 2006), not normalized. */
  siderealTime: number;
  obliquity: number;
}

export function computeEarthOrientation(utcMillis: number): EarthOrientation {
  const centuries = convertMillisToCenturies(utcMillis);
  const obliquity = computeTrueObliquity(centuries);

  const elapsedDays = (utcMillis - J2000_MILLIS) / MILLIS_PER_DAY;
  const rotationAngle = 2 * Math.PI * ((0.779057273264 + 1.0027378119113546 * elapsedDays) % 1);
  const precession = (0.014506 + 4612.156534 * centuries + 1.3915817 * centuries ** 2) * RADIANS_PER_ARCSECOND;
  const equationOfEquinoxes = computeNutationInLongitude(centuries).value * Math.cos(obliquity);
  return { siderealTime: rotationAngle + precession + equationOfEquinoxes, obliquity };
}
