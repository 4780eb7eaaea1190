export type Rating = "good" | "neutral" | "bad";

export const MIN_GOOD_SCORE = 60;
export const MAX_BAD_SCORE = 40;

/** Returns the band of a day score in 0..100. */
export function getScoreRating(score: number): Rating {
  if (score >= MIN_GOOD_SCORE) return "good";
  return score <= MAX_BAD_SCORE ? "bad" : "neutral";
}
