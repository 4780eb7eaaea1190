import { DAY_STAR_INDEXES, DAY_STAR_ROWS } from "@/data/generated/almanacTables";

import { createActivityEffect, type ActivityEffect, type ActivityList } from "./activities";

type DayStarRow = (typeof DAY_STAR_ROWS)[number];
export type DayStarId = DayStarRow["id"];

export interface DayStar extends ActivityEffect {
  id: DayStarId;
  polarity: "good" | "bad";
  /** 1 for a minor star up to 3 for a major one. */
  weight: 1 | 2 | 3;
}

function omitGeneralVerdict(activities: ActivityList): ActivityList {
  return activities.filter((activity) => activity !== "all");
}

/**
 * Stars conflict on almost every day, and counting every warning would leave about 18 wedding days a year.
 * A low-weight star therefore loses its general verdict, and a bad star of weight 1 affects only the score.
 */
function createStarEffect({ polarity, weight, favours, avoids }: DayStarRow): ActivityEffect {
  const favoursByWeight = { 1: omitGeneralVerdict(favours), 2: favours, 3: favours };
  const avoidsByWeight = { 1: [], 2: omitGeneralVerdict(avoids), 3: avoids };
  return createActivityEffect(
    polarity === "good" ? { favours: favoursByWeight[weight] } : { avoids: avoidsByWeight[weight] },
  );
}

/** The 50 good and 55 bad stars of Ngọc Hạp Thông Thư. */
export const DAY_STARS: readonly DayStar[] = DAY_STAR_ROWS.map((row) => ({
  id: row.id,
  polarity: row.polarity,
  weight: row.weight,
  ...createStarEffect(row),
}));

/** `lunarMonth` is 1..12, and a leap month uses its base number. `dayCycleIndex` is 0..59. */
export function findDayStars(lunarMonth: number, dayCycleIndex: number): DayStar[] {
  return DAY_STAR_INDEXES[lunarMonth - 1][dayCycleIndex].map((starIndex) => DAY_STARS[starIndex]);
}

/** Returns the stars that have the given ids, in table order. */
export function getDayStarsById(starIds: readonly DayStarId[]): DayStar[] {
  return DAY_STARS.filter((star) => starIds.includes(star.id));
}
