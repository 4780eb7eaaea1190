/** Returns `value` modulo `length` in 0..length − 1. Unlike `%`, the result is never negative. */
export function wrapIndex(value: number, length: number): number {
  return ((value % length) + length) % length;
}
