import { convertRadiansToLongitude, normalizeDegrees, RADIANS_PER_DEGREE } from "@/lib/astronomy/angles";
import { computeEarthOrientation } from "@/lib/astronomy/earthOrientation";
import { assertSupportedInstant } from "@/lib/astronomy/timeScales";

interface Coordinates {
  /** Degrees north. */
  lat: number;
  /** Degrees east. */
  lon: number;
}

type HouseSystem = "placidus" | "porphyry";

export const HOUSE_NUMBERS = [1, 2, 3, 4, 5, 6, 7, 8, 9, 10, 11, 12] as const;
export type HouseNumber = (typeof HOUSE_NUMBERS)[number];

export const CHART_ANGLE_IDS = ["ascendant", "midheaven"] as const;

/** Longitudes are in degrees in [0, 360). */
export interface Houses {
  system: HouseSystem;
  /** Twelve longitudes; index 0 starts house 1. */
  cusps: number[];
  ascendant: number;
  midheaven: number;
}

/** The observer's orientation, in radians. */
interface ObserverFrame {
  /** The right ascension of the meridian. */
  localSiderealTime: number;
  latitude: number;
  obliquity: number;
}

/** The cusps that depend on the house system. Cusps 5, 6, 8 and 9 are opposite them. */
type IntermediateCusps = [cusp11: number, cusp12: number, cusp2: number, cusp3: number];

const CONVERGENCE_RADIANS = 1e-9;

/** Returns the longitude of the point of the ecliptic that has `rightAscension`. */
function convertRightAscensionToLongitude(rightAscension: number, obliquity: number): number {
  return convertRadiansToLongitude(
    Math.atan2(Math.sin(rightAscension), Math.cos(rightAscension) * Math.cos(obliquity)),
  );
}

function computeAscendant({ localSiderealTime, latitude, obliquity }: ObserverFrame, midheaven: number): number {
  const horizonLongitude = convertRadiansToLongitude(
    Math.atan2(
      Math.cos(localSiderealTime),
      -Math.sin(localSiderealTime) * Math.cos(obliquity) - Math.tan(latitude) * Math.sin(obliquity),
    ),
  );
  // Inside the polar circles, the formula gives the descendant for part of the day.
  const followsMidheaven = normalizeDegrees(horizonLongitude - midheaven) < 180;
  return followsMidheaven ? horizonLongitude : normalizeDegrees(horizonLongitude + 180);
}

/**
 * A Placidus cusp has completed a fixed fraction of its own arc between horizon and meridian. Its right ascension
 * exceeds the meridian's by `equatorOffsetDegrees` plus `arcFraction` of its ascensional difference, which in turn
 * depends on the right ascension. Outside the polar circles each iteration removes at least a third of the error.
 */
function computePlacidusCusp(frame: ObserverFrame, equatorOffsetDegrees: number, arcFraction: number): number {
  const rightAscensionAtEquator = frame.localSiderealTime + equatorOffsetDegrees * RADIANS_PER_DEGREE;
  const tangentProduct = Math.tan(frame.latitude) * Math.tan(frame.obliquity);
  let rightAscension = rightAscensionAtEquator;
  let previousRightAscension: number;
  do {
    previousRightAscension = rightAscension;
    const ascensionalDifference = Math.asin(tangentProduct * Math.sin(rightAscension));
    rightAscension = rightAscensionAtEquator + arcFraction * ascensionalDifference;
  } while (Math.abs(rightAscension - previousRightAscension) > CONVERGENCE_RADIANS);
  return convertRightAscensionToLongitude(rightAscension, frame.obliquity);
}

function computePlacidusCusps(frame: ObserverFrame): IntermediateCusps {
  return [
    computePlacidusCusp(frame, 30, 1 / 3),
    computePlacidusCusp(frame, 60, 2 / 3),
    computePlacidusCusp(frame, 120, 2 / 3),
    computePlacidusCusp(frame, 150, 1 / 3),
  ];
}

/** Divides each quadrant between the angles into three equal arcs of longitude. */
function computePorphyryCusps(ascendant: number, midheaven: number): IntermediateCusps {
  const upperHouseDegrees = normalizeDegrees(ascendant - midheaven) / 3;
  const lowerHouseDegrees = 60 - upperHouseDegrees;
  return [
    normalizeDegrees(midheaven + upperHouseDegrees),
    normalizeDegrees(midheaven + 2 * upperHouseDegrees),
    normalizeDegrees(ascendant + lowerHouseDegrees),
    normalizeDegrees(ascendant + 2 * lowerHouseDegrees),
  ];
}

/**
 * Returns Placidus houses, or Porphyry houses inside the polar circles, where part of the ecliptic never rises and
 * Placidus is undefined.
 * @throws RangeError when `utcMillis` is more than two months outside 1900–2100.
 */
export function computeHouses(utcMillis: number, { lat, lon }: Coordinates): Houses {
  assertSupportedInstant(utcMillis);
  const { siderealTime, obliquity } = computeEarthOrientation(utcMillis);
  const frame: ObserverFrame = {
    localSiderealTime: siderealTime + lon * RADIANS_PER_DEGREE,
    latitude: lat * RADIANS_PER_DEGREE,
    obliquity,
  };
  const midheaven = convertRightAscensionToLongitude(frame.localSiderealTime, obliquity);
  const ascendant = computeAscendant(frame, midheaven);

  const system = Math.abs(frame.latitude) < Math.PI / 2 - obliquity ? "placidus" : "porphyry";
  const [cusp11, cusp12, cusp2, cusp3] =
    system === "placidus" ? computePlacidusCusps(frame) : computePorphyryCusps(ascendant, midheaven);
  const cusps4To9 = [midheaven, cusp11, cusp12, ascendant, cusp2, cusp3].map((cusp) => normalizeDegrees(cusp + 180));
  return { system, cusps: [ascendant, cusp2, cusp3, ...cusps4To9, midheaven, cusp11, cusp12], ascendant, midheaven };
}

/** Returns the house, 1..12, that contains `longitude`. A house includes its own cusp and excludes the next. */
export function findHouseNumber(longitude: number, cusps: number[]): HouseNumber {
  const arcsFromCusps = cusps.map((cusp) => normalizeDegrees(longitude - cusp));
  return HOUSE_NUMBERS[arcsFromCusps.lastIndexOf(Math.min(...arcsFromCusps))];
}
