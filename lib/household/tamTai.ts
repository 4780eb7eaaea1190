import { BRANCH_IDS, getYearStemBranch } from "@/lib/calendar/stemBranch";
import { wrapIndex } from "@/lib/math/wrapIndex";

import { getTrineIndex } from "./branchRelations";

/** The three consecutive years of a Tam Tai period. */
const TAM_TAI_KINDS = ["first", "second", "third"] as const;

/**
 * The branch of the period's first year, by the trine of the birth year: Dần for Thân Tý Thìn, Hợi for Tỵ Dậu Sửu,
 * Thân for Dần Ngọ Tuất and Tỵ for Hợi Mão Mùi.
 */
const FIRST_BRANCH_BY_TRINE = [2, 11, 8, 5];

export interface TamTaiResult {
  passed: boolean;
  /** Null exactly when `passed` is true. */
  kind: (typeof TAM_TAI_KINDS)[number] | null;
  /** The lunar years of the period that contains the target year, or of the next period when `passed` is true. */
  period: { firstYear: number; lastYear: number };
}

/** Compares year branches, so the rule has no minimum age. */
export function checkTamTai(birthLunarYear: number, targetLunarYear: number): TamTaiResult {
  const firstBranch = FIRST_BRANCH_BY_TRINE[getTrineIndex(getYearStemBranch(birthLunarYear).branch)];
  const elapsedYears = wrapIndex(getYearStemBranch(targetLunarYear).branch - firstBranch, BRANCH_IDS.length);
  const passed = elapsedYears >= TAM_TAI_KINDS.length;
  const firstYear = targetLunarYear - elapsedYears + (passed ? BRANCH_IDS.length : 0);
  return {
    passed,
    kind: passed ? null : TAM_TAI_KINDS[elapsedYears],
    period: { firstYear, lastYear: firstYear + TAM_TAI_KINDS.length - 1 },
  };
}
