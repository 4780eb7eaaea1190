export const RATINGS = ["good", "neutral", "bad"] as const;
export type Rating = (typeof RATINGS)[number];

export const MIN_GOOD_SCORE = 60;
export const MAX_BAD_SCORE = 40;

/** Returns the band of a day score in 0..100. */
export function getScoreRating(score: number): Rating {
  if (score >= MIN_GOOD_SCORE) return "good";
  return score <= MAX_BAD_SCORE ? "bad" : "neutral";
}
