import { selectEffectiveStars, type DayStar, type DayStarId } from "./dayStars";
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
const TABOO_STAR_IDS: readonly DayStarId[] = ["satChu", "thoTu"];

/** Tradition defines no numeric score. This formula and the star weights are the app's own, and model-labelled. */
export function computeDayScore(factors: ScoreFactors): { score: number; breakdown: ScoreBreakdown } {
  const deity = factors.isDeityAuspicious ? DEITY_POINTS : -DEITY_POINTS;
  const officer = OFFICER_POINTS[factors.officerRating];
  const { good: goodStars, bad: badStars } = sumStarPoints(factors.stars);
  const tabooDays = factors.isTabooDay ? TABOO_DAY_POINTS : 0;
  const total = BASE_POINTS + deity + officer + goodStars + badStars + tabooDays;

  const hasTaboo = factors.isTabooDay || factors.stars.some((star) => TABOO_STAR_IDS.includes(star.id));
  const score = Math.max(0, Math.min(total, hasTaboo ? MAX_TABOO_SCORE : MAX_SCORE));
  return {
    score,
    breakdown: { base: BASE_POINTS, deity, officer, goodStars, badStars, tabooDays, limit: score - total },
  };
}

function sumStarPoints(stars: readonly DayStar[]): Record<DayStar["polarity"], number> {
  const points = { good: 0, bad: 0 };
  for (const { polarity, weight } of selectEffectiveStars(stars)) {
    points[polarity] += POINTS_PER_STAR_WEIGHT[polarity] * weight;
  }
  return points;
}
