import { clampNumber } from "@/lib/math/clamp";

import { type DayStar, getDayStarsById } from "./dayStars";
import { MIN_GOOD_SCORE, type Rating } from "./rating";

/** Signed points that add up to the day's score. */
export interface ScoreBreakdown {
  base: number;
  deity: number;
  officer: number;
  goodStars: number;
  badStars: number;
  tabooDays: number;
  /** The correction that keeps the score in 0..100, and below the good band on a taboo day. */
  limit: number;
}

interface ScoreFactors {
  isDeityAuspicious: boolean;
  officerRating: Rating;
  stars: readonly DayStar[];
  isTabooDay: boolean;
}

export const MAX_SCORE = 100;
export const MAX_TABOO_SCORE = MIN_GOOD_SCORE - 1;

const BASE_POINTS = 50;
const DEITY_POINTS = 12;
const OFFICER_POINTS: Record<Rating, number> = { good: 6, neutral: 0, bad: -6 };
const POINTS_PER_STAR_WEIGHT: Record<DayStar["polarity"], number> = { good: 2, bad: -2 };
const TABOO_DAY_POINTS = -10;

/** Stars that custom treats as taboo days: they limit the score in the same way. */
const TABOO_STARS = getDayStarsById(["satChu", "thoTu"]);
const [THO_TU_STAR] = getDayStarsById(["thoTu"]);

/** Tradition defines no numeric score. This formula and the star weights are the app's own, and model-labelled. */
export function computeDayScore(factors: ScoreFactors): { score: number; breakdown: ScoreBreakdown } {
  const deity = factors.isDeityAuspicious ? DEITY_POINTS : -DEITY_POINTS;
  const officer = OFFICER_POINTS[factors.officerRating];
  const stars = selectEffectiveStars(factors.stars);
  const goodStars = sumStarPoints(stars, "good");
  const badStars = sumStarPoints(stars, "bad");
  const tabooDays = factors.isTabooDay ? TABOO_DAY_POINTS : 0;
  const total = BASE_POINTS + deity + officer + goodStars + badStars + tabooDays;

  const hasTaboo = factors.isTabooDay || TABOO_STARS.some((star) => stars.includes(star));
  const score = clampNumber(total, 0, hasTaboo ? MAX_TABOO_SCORE : MAX_SCORE);
  return {
    score,
    breakdown: { base: BASE_POINTS, deity, officer, goodStars, badStars, tabooDays, limit: score - total },
  };
}

/** Hoạt Điệu has no good effect on a Thọ Tử day. */
function selectEffectiveStars(stars: readonly DayStar[]): readonly DayStar[] {
  return stars.includes(THO_TU_STAR) ? stars.filter((star) => star.id !== "hoatDieu") : stars;
}

function sumStarPoints(stars: readonly DayStar[], polarity: DayStar["polarity"]): number {
  let points = 0;
  for (const star of stars) {
    if (star.polarity === polarity) points += POINTS_PER_STAR_WEIGHT[polarity] * star.weight;
  }
  return points;
}
