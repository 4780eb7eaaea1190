/**
 * The sum over `power` of centuries^power × Σ amplitude × cos(phase + frequency × centuries).
 * `series[power]` is a flat list of (amplitude, phase in radians, frequency in radians per century) triples, which
 * Hermes loads as one buffer.
 */
export type PoissonSeries = number[][];

export interface ValueAndRate {
  value: number;
  /** The derivative of `value` per Julian century. */
  rate: number;
}

const NUMBERS_PER_TERM = 3;
/** A term with a smaller rate, per century, is left out of the derivative. This saves most of the sines. */
const MIN_TERM_RATE = 0.001;

/** Evaluates the series and its derivative by Horner's method. */
export function evaluatePoissonSeries(series: PoissonSeries, centuries: number): ValueAndRate {
  // Hermes interprets bytecode, so it would look up the global `Math` for every term.
  const { abs, cos, sin } = Math;
  let value = 0;
  let rate = 0;
  for (let power = series.length - 1; power >= 0; power--) {
    rate = rate * centuries + value;
    value *= centuries;
    const terms = series[power];
    const numberCount = terms.length;
    for (let index = 0; index < numberCount; index += NUMBERS_PER_TERM) {
      const amplitude = terms[index];
      const frequency = terms[index + 2];
      const angle = terms[index + 1] + frequency * centuries;
      value += amplitude * cos(angle);
      const peakRate = amplitude * frequency;
      if (abs(peakRate) >= MIN_TERM_RATE) rate -= peakRate * sin(angle);
    }
  }
  return { value, rate };
}
