import { wrapIndex } from "@/lib/math/wrapIndex";

/**
 * The 28 mansions (nhị thập bát tú) from Giác to Chẩn, one quadrant of the sky per row.
 * They are identified by their English names, because Vĩ and Vị have the same ASCII spelling.
 */
// prettier-ignore
export const LUNAR_MANSION_IDS = [
  "horn", "neck", "root", "room", "heart", "tail", "basket",
  "dipper", "ox", "girl", "emptiness", "rooftop", "encampment", "wall",
  "legs", "bond", "stomach", "hairyHead", "net", "beak", "threeStars",
  "well", "ghost", "willow", "star", "extendedNet", "wings", "chariot",
] as const;

export type LunarMansionId = (typeof LUNAR_MANSION_IDS)[number];

// prettier-ignore
const AUSPICIOUS_MANSION_IDS: readonly LunarMansionId[] = [
  "horn", "room", "tail", "basket",
  "dipper", "encampment", "wall",
  "bond", "stomach", "net", "threeStars",
  "well", "extendedNet", "chariot",
];

/** The Julian day number of 2026-05-28, a day of Giác. */
const EPOCH_DAY_NUMBER = 2_461_189;

/** Returns the index into `LUNAR_MANSION_IDS` for a Julian day number. */
export function getLunarMansionIndex(dayNumber: number): number {
  return wrapIndex(dayNumber - EPOCH_DAY_NUMBER, LUNAR_MANSION_IDS.length);
}

export function getLunarMansionRating(mansionId: LunarMansionId): "good" | "bad" {
  return AUSPICIOUS_MANSION_IDS.includes(mansionId) ? "good" : "bad";
}
