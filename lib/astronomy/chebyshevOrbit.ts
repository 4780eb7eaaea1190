import type { ValueAndRate } from "./poissonSeries";
import type { StateVector } from "./stateVector";

/** Heliocentric coordinates in au, as Chebyshev coefficients over consecutive time segments of equal length. */
export interface ChebyshevOrbit {
  startCenturies: number;
  segmentCenturies: number;
  segments: { x: number[]; y: number[]; z: number[] }[];
}

/** Evaluates one coordinate by Clenshaw's recurrence. `argument` runs from −1 to 1 over the segment. */
function evaluateCoordinate(coefficients: number[], argument: number, segmentCenturies: number): ValueAndRate {
  let sum = 0;
  let previousSum = 0;
  let derivative = 0;
  let previousDerivative = 0;
  for (let degree = coefficients.length - 1; degree >= 1; degree--) {
    const nextDerivative = 2 * sum + 2 * argument * derivative - previousDerivative;
    previousDerivative = derivative;
    derivative = nextDerivative;
    const nextSum = coefficients[degree] + 2 * argument * sum - previousSum;
    previousSum = sum;
    sum = nextSum;
  }
  return {
    value: coefficients[0] + argument * sum - previousSum,
    rate: (sum + argument * derivative - previousDerivative) * (2 / segmentCenturies),
  };
}

/** `centuries` must lie within the orbit's segments. */
export function evaluateChebyshevOrbit(orbit: ChebyshevOrbit, centuries: number): StateVector {
  const elapsedSegments = (centuries - orbit.startCenturies) / orbit.segmentCenturies;
  const segmentIndex = Math.floor(elapsedSegments);
  const segment = orbit.segments[segmentIndex];
  const argument = 2 * (elapsedSegments - segmentIndex) - 1;

  const alongX = evaluateCoordinate(segment.x, argument, orbit.segmentCenturies);
  const alongY = evaluateCoordinate(segment.y, argument, orbit.segmentCenturies);
  const alongZ = evaluateCoordinate(segment.z, argument, orbit.segmentCenturies);
  return { x: alongX.value, y: alongY.value, z: alongZ.value, velocityX: alongX.rate, velocityY: alongY.rate };
}
