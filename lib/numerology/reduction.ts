export type Digit = 1 | 2 | 3 | 4 | 5 | 6 | 7 | 8 | 9;

export const MASTER_NUMBERS = [11, 22, 33] as const;
export type DigitOrMasterNumber = Digit | (typeof MASTER_NUMBERS)[number];

/** A sum and its repeated digit sums. 29 + 8 has `terms` [29, 8], `sums` [37, 10, 1] and `value` 1. */
export interface Reduction<Value extends number = number> {
  terms: number[];
  sums: number[];
  value: Value;
}

/** Returns the decimal digits of a non-negative integer, most significant first. */
export function splitDigits(value: number): number[] {
  return String(value).split("").map(Number);
}

function addTerms(terms: number[]): number {
  return terms.reduce((sum, term) => sum + term, 0);
}

/** Adds `terms`, whose sum must be positive, then sums the digits until one digit or one of `stopValues` remains. */
export function reduceTerms<StopValue extends number = never>(
  terms: number[],
  stopValues: readonly StopValue[] = [],
): Reduction<Digit | StopValue> {
  let sum = addTerms(terms);
  const sums = [sum];
  while (sum > 9 && !stopValues.includes(sum as StopValue)) {
    sum = addTerms(splitDigits(sum));
    sums.push(sum);
  }
  return { terms, sums, value: sum as Digit | StopValue };
}
