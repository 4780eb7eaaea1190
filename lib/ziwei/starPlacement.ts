import type { CycleDirection } from "@/lib/birth/cycleDirection";
import type { Element } from "@/lib/calendar/elements";
import { LIFE_STAGE_IDS } from "@/lib/calendar/lifeStages";
import type { StemBranch } from "@/lib/calendar/stemBranch";

import { BRANCH, wrapBranch } from "./branches";
import { placeMajorStars } from "./majorStars";
import { BUREAU_BY_ELEMENT, PALACE_IDS } from "./palaces";
import { BAC_SI_RING, type StarId, THAI_TUE_RING } from "./stars";
import { placeDayStars, placeFireStars, placeHourStars, placeMonthStars } from "./timeStars";
import { placeYearBranchStars, placeYearStemStars } from "./yearStars";

interface PlacementInput {
  year: StemBranch;
  /** 1..12, after the leap-month rule. */
  month: number;
  /** 1..30. */
  day: number;
  hourBranch: number;
  direction: CycleDirection;
  lifePalace: number;
  bodyPalace: number;
  bureauElement: Element;
}

const TRANG_SINH_BRANCH_BY_ELEMENT: Record<Element, number> = {
  wood: BRANCH.pig,
  fire: BRANCH.tiger,
  earth: BRANCH.monkey,
  metal: BRANCH.snake,
  water: BRANCH.monkey,
};

/** Puts one star of `ring` in each palace, the first at `startBranch`. */
export function placeRing<Id extends StarId>(
  ring: readonly Id[],
  startBranch: number,
  direction: CycleDirection,
): Record<Id, number> {
  const branches = {} as Record<Id, number>;
  ring.forEach((starId, index) => {
    branches[starId] = wrapBranch(startBranch + direction * index);
  });
  return branches;
}

/** Returns the branch of each of the 105 stars. */
export function placeStars(input: PlacementInput): Record<StarId, number> {
  const { year, month, day, hourBranch, direction, lifePalace, bodyPalace, bureauElement } = input;
  const yearStemStars = placeYearStemStars(year.stem);
  const monthStars = placeMonthStars(month);
  const hourStars = placeHourStars(hourBranch);
  return {
    thienTai: wrapBranch(lifePalace + year.branch),
    thienTho: wrapBranch(bodyPalace + year.branch),
    dauQuan: wrapBranch(year.branch - (month - 1) + hourBranch),
    thienThuong: wrapBranch(lifePalace + PALACE_IDS.indexOf("friends")),
    thienSu: wrapBranch(lifePalace + PALACE_IDS.indexOf("health")),
    thienLa: BRANCH.dragon,
    diaVong: BRANCH.dog,
    ...placeMajorStars(day, BUREAU_BY_ELEMENT[bureauElement]),
    ...yearStemStars,
    ...placeYearBranchStars(year.branch),
    ...monthStars,
    ...hourStars,
    ...placeDayStars(day, monthStars, hourStars),
    ...placeFireStars(year.branch, hourBranch, direction),
    ...placeRing(THAI_TUE_RING, year.branch, 1),
    ...placeRing(BAC_SI_RING, yearStemStars.locTon, direction),
    ...placeRing(LIFE_STAGE_IDS, TRANG_SINH_BRANCH_BY_ELEMENT[bureauElement], direction),
  };
}
