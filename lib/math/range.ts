/** Returns the integers from `first` to `last`, both included; empty when `last` is less than `first`. */
export function createRange(first: number, last: number): number[] {
  return Array.from({ length: last - first + 1 }, (_, index) => first + index);
}
