import { getYearStemBranch } from "@/lib/calendar/stemBranch";
import { computeLunarAge } from "@/lib/household/lunarAge";
import { createRange } from "@/lib/math/range";

import { BRANCH, wrapBranch } from "./branches";
import { placeRing } from "./starPlacement";
import { THAI_TUE_RING } from "./stars";
import { placeYearBranchStars, placeYearStemStars } from "./yearStars";
import type { ZiWeiChart } from "./ziWeiChart";

/** A ten-year period (đại hạn). Ages are lunar ages, years are lunar years, and both ranges are inclusive. */
export interface DecadeCycle {
  branch: number;
  startAge: number;
  endAge: number;
  startYear: number;
  endYear: number;
}

/** The annual stars (sao lưu) follow their natal rules, applied to the viewed year. */
// prettier-ignore
export const ANNUAL_STAR_IDS = [
  "thaiTue", "tangMon", "bachHo", "thienKhoc", "thienHu", "locTon", "kinhDuong", "daLa", "thienMa",
] as const;

export interface AnnualCycle {
  lunarAge: number;
  /** The branch of the annual palace (tiểu hạn). */
  annualPalace: number;
  starBranches: Record<(typeof ANNUAL_STAR_IDS)[number], number>;
}

const YEARS_PER_DECADE = 10;

/** The annual palace at lunar age 1, indexed by `birthYearBranch % 4`. */
const FIRST_ANNUAL_PALACES = [BRANCH.dog, BRANCH.goat, BRANCH.dragon, BRANCH.buffalo];

/** Unlike the decades, the annual palace takes its direction from the gender alone. */
const ANNUAL_PALACE_DIRECTIONS = { male: 1, female: -1 };

/** Returns the twelve cycles in order of age. The first is the life palace, from the age `bureau`. */
export function listDecadeCycles({ lifePalace, direction, bureau, lunarDate }: ZiWeiChart): DecadeCycle[] {
  return createRange(0, 11).map((decadeIndex) => {
    const startAge = bureau + YEARS_PER_DECADE * decadeIndex;
    const endAge = startAge + YEARS_PER_DECADE - 1;
    return {
      branch: wrapBranch(lifePalace + direction * decadeIndex),
      startAge,
      endAge,
      startYear: lunarDate.year + startAge - 1,
      endYear: lunarDate.year + endAge - 1,
    };
  });
}

/** Returns null in the years before the first cycle and after the last. */
export function findDecadeCycle(chart: ZiWeiChart, lunarYear: number): DecadeCycle | null {
  return listDecadeCycles(chart).find((cycle) => cycle.startYear <= lunarYear && lunarYear <= cycle.endYear) ?? null;
}

/** Returns the lunar years that a chart can be viewed for: from the birth to the end of the last cycle. */
export function getCycleYearRange(chart: ZiWeiChart): { firstYear: number; lastYear: number } {
  const endYears = listDecadeCycles(chart).map((cycle) => cycle.endYear);
  return { firstYear: chart.lunarDate.year, lastYear: Math.max(...endYears) };
}

/** Returns the branch of the years whose annual palace is at `palaceBranch`. */
export function getAnnualYearBranch({ year, gender }: ZiWeiChart, palaceBranch: number): number {
  const elapsedYears = ANNUAL_PALACE_DIRECTIONS[gender] * (palaceBranch - FIRST_ANNUAL_PALACES[year.branch % 4]);
  return wrapBranch(year.branch + elapsedYears);
}

/** @throws RangeError when `lunarYear` precedes the lunar birth year. */
export function computeAnnualCycle(chart: ZiWeiChart, lunarYear: number): AnnualCycle {
  const birthYear = chart.lunarDate.year;
  if (lunarYear < birthYear) throw new RangeError(`lunarYear must be at least ${birthYear}; received ${lunarYear}`);

  const lunarAge = computeLunarAge(birthYear, lunarYear);
  const direction = ANNUAL_PALACE_DIRECTIONS[chart.gender];
  const { stem, branch } = getYearStemBranch(lunarYear);
  const { thaiTue, tangMon, bachHo } = placeRing(THAI_TUE_RING, branch, 1);
  const { thienKhoc, thienHu, thienMa } = placeYearBranchStars(branch);
  const { locTon, kinhDuong, daLa } = placeYearStemStars(stem);
  return {
    lunarAge,
    annualPalace: wrapBranch(FIRST_ANNUAL_PALACES[chart.year.branch % 4] + direction * (lunarAge - 1)),
    starBranches: { thaiTue, tangMon, bachHo, thienKhoc, thienHu, locTon, kinhDuong, daLa, thienMa },
  };
}
