import type { SolarDate } from "@/lib/calendar/solarDate";

import { listDateDigits } from "./dateNumbers";
import type { Digit } from "./reduction";

const DIGITS: Digit[] = [1, 2, 3, 4, 5, 6, 7, 8, 9];

/** David Phillips's layout, top row first. It is not the Lo Shu square. */
export const GRID_ROWS = [
  { plane: "mind", digits: [3, 6, 9] },
  { plane: "soul", digits: [2, 5, 8] },
  { plane: "body", digits: [1, 4, 7] },
] as const;

/**
 * A `full` arrow needs all three digits in the date, and an `empty` arrow none of them.
 * 1-2-3 is never empty, because every supported year starts with 1 or 2.
 */
const ARROWS = [
  { id: "planning", kind: "full", digits: [1, 2, 3] },
  { id: "will", kind: "full", digits: [4, 5, 6] },
  { id: "activity", kind: "full", digits: [7, 8, 9] },
  { id: "practicality", kind: "full", digits: [1, 4, 7] },
  { id: "emotionalBalance", kind: "full", digits: [2, 5, 8] },
  { id: "intellect", kind: "full", digits: [3, 6, 9] },
  { id: "determination", kind: "full", digits: [1, 5, 9] },
  { id: "spirituality", kind: "full", digits: [3, 5, 7] },
  { id: "frustration", kind: "empty", digits: [4, 5, 6] },
  { id: "passivity", kind: "empty", digits: [7, 8, 9] },
  { id: "disorder", kind: "empty", digits: [1, 4, 7] },
  { id: "sensitivity", kind: "empty", digits: [2, 5, 8] },
  { id: "shortMemory", kind: "empty", digits: [3, 6, 9] },
  { id: "procrastination", kind: "empty", digits: [1, 5, 9] },
  { id: "scepticism", kind: "empty", digits: [3, 5, 7] },
] as const;

export type Arrow = (typeof ARROWS)[number];

export interface BirthGrid {
  /** Occurrences in the date, indexed by digit. The grid has no cell for index 0. */
  digitCounts: number[];
  presentDigits: Digit[];
  missingDigits: Digit[];
  /** Full arrows first. */
  arrows: Arrow[];
}

export function computeBirthGrid(birthDate: SolarDate): BirthGrid {
  const digitCounts = new Array<number>(10).fill(0);
  for (const digit of listDateDigits(birthDate)) digitCounts[digit] += 1;

  const isPresent = (digit: Digit): boolean => digitCounts[digit] > 0;
  const isMissing = (digit: Digit): boolean => digitCounts[digit] === 0;
  return {
    digitCounts,
    presentDigits: DIGITS.filter(isPresent),
    missingDigits: DIGITS.filter(isMissing),
    arrows: ARROWS.filter(({ kind, digits }) => digits.every(kind === "full" ? isPresent : isMissing)),
  };
}
