import { wrapIndex } from "@/lib/math/wrapIndex";

/** `stem` is 0 (Giáp) to 9 (Quý); `branch` is 0 (Tý) to 11 (Hợi). Even indexes are yang. */
export interface StemBranch {
  stem: number;
  branch: number;
}

export const STEM_IDS = ["giap", "at", "binh", "dinh", "mau", "ky", "canh", "tan", "nham", "quy"] as const;

/** Branches are identified by their animals, because Tý and Tỵ have the same ASCII spelling. */
// prettier-ignore
export const BRANCH_IDS = [
  "rat", "buffalo", "tiger", "cat", "dragon", "snake", "horse", "goat", "monkey", "rooster", "dog", "pig",
] as const;

/** Returns the pair at `cycleIndex` of the 60-pair cycle, where 0 is Giáp Tý. Any integer is accepted. */
export function getCycleStemBranch(cycleIndex: number): StemBranch {
  return { stem: wrapIndex(cycleIndex, 10), branch: wrapIndex(cycleIndex, 12) };
}

/** Returns the index 0..59 of a pair in the cycle. */
export function getCycleIndex({ stem, branch }: StemBranch): number {
  return wrapIndex(6 * stem - 5 * branch, 60);
}

/** The caller chooses the boundary of `year`: Tết for the calendar and Zi Wei, Lập Xuân for BaZi. */
export function getYearStemBranch(year: number): StemBranch {
  return getCycleStemBranch(year - 4);
}

/** Returns the pair of the month, or Zi Wei palace, at `branch`. The year's first month is Dần. */
export function getMonthStemBranch(yearStem: number, branch: number): StemBranch {
  return { stem: (2 * yearStem + 2 + wrapIndex(branch - 2, 12)) % 10, branch };
}

/** `dayNumber` is a Julian day number: 2451545 (2000-01-01) is Mậu Ngọ. */
export function getDayStemBranch(dayNumber: number): StemBranch {
  return getCycleStemBranch(dayNumber + 49);
}

/** Returns the two-hour period that contains `hour` (0..23). Tý covers 23:00 to 00:59. */
export function getHourBranch(hour: number): number {
  return Math.floor((hour + 1) / 2) % 12;
}

/** Returns the clock hour (1, 3, … 23) at which the period of `branch` starts. */
export function getBranchStartHour(branch: number): number {
  return wrapIndex(2 * branch - 1, 24);
}

export function getHourStemBranch(dayStem: number, branch: number): StemBranch {
  return { stem: (2 * dayStem + branch) % 10, branch };
}

export function getOppositeBranch(branch: number): number {
  return (branch + 6) % 12;
}
