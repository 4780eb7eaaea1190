import type { Rating } from "@/lib/almanac/rating";
import { MAX_YEAR } from "@/lib/calendar/solarDate";
import { getOppositeBranch, getYearStemBranch } from "@/lib/calendar/stemBranch";
import { createRange } from "@/lib/math/range";

import { checkHoangOc, type HoangOcResult } from "./hoangOc";
import { checkKimLau, type KimLauResult } from "./kimLau";
import { computeLunarAge } from "./lunarAge";
import { checkTamTai, type TamTaiResult } from "./tamTai";

const NEXT_GOOD_YEAR_COUNT = 3;
const MIN_LENDER_LUNAR_AGE = 20;
const MAX_LENDER_LUNAR_AGE = 80;

/** `kimLau`, `hoangOc` and `rating` are null below `MIN_RULE_LUNAR_AGE`. */
interface HouseBuildingCheck {
  lunarAge: number;
  kimLau: KimLauResult | null;
  hoangOc: HoangOcResult | null;
  tamTai: TamTaiResult;
  /** "good" passes all three rules. "neutral" fails only Tam Tai, which some schools tolerate. */
  rating: Rating | null;
}

/** A birth year whose age the owner can borrow (mượn tuổi). A clash is lục xung between year branches. */
export interface AgeLender {
  birthLunarYear: number;
  lunarAge: number;
  clashesWithOwner: boolean;
  clashesWithYear: boolean;
}

function rateYear(kimLau: KimLauResult, hoangOc: HoangOcResult, tamTai: TamTaiResult): Rating {
  if (!kimLau.passed || !hoangOc.passed) return "bad";
  return tamTai.passed ? "good" : "neutral";
}

export function checkHouseBuildingAge(birthLunarYear: number, targetLunarYear: number): HouseBuildingCheck {
  const lunarAge = computeLunarAge(birthLunarYear, targetLunarYear);
  const kimLau = checkKimLau(lunarAge);
  const hoangOc = checkHoangOc(lunarAge);
  const tamTai = checkTamTai(birthLunarYear, targetLunarYear);
  const rating = kimLau && hoangOc ? rateYear(kimLau, hoangOc, tamTai) : null;
  return { lunarAge, kimLau, hoangOc, tamTai, rating };
}

function isGoodYear(birthLunarYear: number, targetLunarYear: number): boolean {
  return checkHouseBuildingAge(birthLunarYear, targetLunarYear).rating === "good";
}

/** Returns the first three good years after `targetLunarYear`, or fewer when `MAX_YEAR` is reached. */
export function findNextGoodYears(birthLunarYear: number, targetLunarYear: number): number[] {
  const goodYears: number[] = [];
  for (let year = targetLunarYear + 1; year <= MAX_YEAR && goodYears.length < NEXT_GOOD_YEAR_COUNT; year++) {
    if (isGoodYear(birthLunarYear, year)) goodYears.push(year);
  }
  return goodYears;
}

function hasBranchClash(firstYear: number, secondYear: number): boolean {
  return getOppositeBranch(getYearStemBranch(firstYear).branch) === getYearStemBranch(secondYear).branch;
}

/** Returns the birth years of lunar ages 20 to 80 that pass all three rules in `targetLunarYear`, oldest first. */
export function findAgeLenders(ownerBirthLunarYear: number, targetLunarYear: number): AgeLender[] {
  return createRange(targetLunarYear - MAX_LENDER_LUNAR_AGE + 1, targetLunarYear - MIN_LENDER_LUNAR_AGE + 1)
    .filter((birthLunarYear) => isGoodYear(birthLunarYear, targetLunarYear))
    .map((birthLunarYear) => ({
      birthLunarYear,
      lunarAge: computeLunarAge(birthLunarYear, targetLunarYear),
      clashesWithOwner: hasBranchClash(birthLunarYear, ownerBirthLunarYear),
      clashesWithYear: hasBranchClash(birthLunarYear, targetLunarYear),
    }));
}
