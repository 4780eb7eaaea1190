import { wrapIndex } from "@/lib/math/wrapIndex";

/** Branch indexes by name, for the starting points of the counting rules. */
// prettier-ignore
export const BRANCH = {
  rat: 0, buffalo: 1, tiger: 2, cat: 3, dragon: 4, snake: 5, horse: 6, goat: 7, monkey: 8, rooster: 9, dog: 10, pig: 11,
} as const;

/** Reduces a count around the chart to a branch index in 0..11. */
export function wrapBranch(position: number): number {
  return wrapIndex(position, 12);
}
