/** Returns Pearson's statistic for `samples`, where each sample is an index into `probabilities`. */
export function computeChiSquare(samples: readonly number[], probabilities: readonly number[]): number {
  const observedCounts = probabilities.map(() => 0);
  samples.forEach((sample) => observedCounts[sample]++);
  return probabilities.reduce((sum, probability, index) => {
    const expectedCount = probability * samples.length;
    return sum + (observedCounts[index] - expectedCount) ** 2 / expectedCount;
  }, 0);
}

/** Upper critical values at significance 0.001 by degrees of freedom, from the standard chi-square table. */
export const CHI_SQUARE_CRITICAL_VALUES = { 1: 10.83, 3: 16.27, 63: 103.44, 77: 121.1 };
