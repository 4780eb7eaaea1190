import type { ChebyshevOrbit } from "@/lib/astronomy/chebyshevOrbit";
import { convertMillisToCenturies, EPHEMERIS_END_MILLIS, EPHEMERIS_START_MILLIS } from "@/lib/astronomy/timeScales";
import { createRange } from "@/lib/math/range";

import { roundToTolerance } from "./numericJson";

/** Returns heliocentric coordinates in au, in the mean ecliptic and equinox of date. */
export type PositionFunction = (centuries: number) => { x: number; y: number; z: number };

interface FitOptions {
  segmentCount: number;
  /** The number of coefficients for each of x and y. */
  coefficientCount: number;
}

const XY_TOLERANCE_AU = 1e-6;
/** z affects a longitude only through the light time. */
const Z_COEFFICIENT_COUNT = 3;
const Z_TOLERANCE_AU = 0.01;
/** Far more nodes than coefficients, so that short-period perturbations average out. */
const NODE_COUNT = 128;
const NODE_ANGLES = createRange(0, NODE_COUNT - 1).map((index) => (Math.PI * (index + 0.5)) / NODE_COUNT);

/** Returns the least-squares Chebyshev coefficients of `samples`, which are taken at the cosines of `NODE_ANGLES`. */
function fitCoefficients(samples: number[], coefficientCount: number, tolerance: number): number[] {
  return createRange(0, coefficientCount - 1).map((degree) => {
    const projection = samples.reduce((sum, sample, index) => sum + sample * Math.cos(degree * NODE_ANGLES[index]), 0);
    return roundToTolerance(((degree === 0 ? 1 : 2) * projection) / NODE_COUNT, tolerance);
  });
}

export function fitChebyshevOrbit(computePosition: PositionFunction, options: FitOptions): ChebyshevOrbit {
  const startCenturies = convertMillisToCenturies(EPHEMERIS_START_MILLIS);
  const segmentCenturies = (convertMillisToCenturies(EPHEMERIS_END_MILLIS) - startCenturies) / options.segmentCount;

  const segments = createRange(0, options.segmentCount - 1).map((segmentIndex) => {
    const positions = NODE_ANGLES.map((angle) =>
      computePosition(startCenturies + (segmentIndex + (1 + Math.cos(angle)) / 2) * segmentCenturies),
    );
    const listSamples = (axis: "x" | "y" | "z"): number[] => positions.map((position) => position[axis]);
    return {
      x: fitCoefficients(listSamples("x"), options.coefficientCount, XY_TOLERANCE_AU),
      y: fitCoefficients(listSamples("y"), options.coefficientCount, XY_TOLERANCE_AU),
      z: fitCoefficients(listSamples("z"), Z_COEFFICIENT_COUNT, Z_TOLERANCE_AU),
    };
  });
  return { startCenturies, segmentCenturies, segments };
}
