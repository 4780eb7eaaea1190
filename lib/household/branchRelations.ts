import type { Rating } from "@/lib/almanac/rating";
import { getOppositeBranch } from "@/lib/calendar/stemBranch";

/** Tam hợp, lục hợp, lục xung, lục hại, hình and phá. */
export const BRANCH_RELATIONS = ["trine", "harmony", "clash", "harm", "punishment", "break"] as const;
export type BranchRelation = (typeof BRANCH_RELATIONS)[number];

export const BRANCH_RELATION_RATINGS: Record<BranchRelation, Rating> = {
  trine: "good",
  harmony: "good",
  clash: "bad",
  harm: "bad",
  punishment: "bad",
  break: "bad",
};

// Each table gives the partner of the branch at that index.
const HARMONY_PARTNERS = [1, 0, 11, 10, 9, 8, 7, 6, 5, 4, 3, 2];
const HARM_PARTNERS = [7, 6, 5, 4, 3, 2, 1, 0, 11, 10, 9, 8];
const BREAK_PARTNERS = [9, 4, 11, 6, 1, 8, 3, 10, 5, 0, 7, 2];
/** Tý with Mão; any two of Dần Tỵ Thân; any two of Sửu Mùi Tuất; Thìn, Ngọ, Dậu and Hợi each with itself. */
const PUNISHMENT_PARTNERS = [[3], [7, 10], [5, 8], [0], [4], [2, 8], [6], [1, 10], [2, 5], [9], [1, 7], [11]];

/** Returns 0 for Thân Tý Thìn, 1 for Tỵ Dậu Sửu, 2 for Dần Ngọ Tuất and 3 for Hợi Mão Mùi. */
export function getTrineIndex(branch: number): number {
  return branch % 4;
}

/** Returns every relation that holds, because they overlap: Tỵ and Thân are a harmony, a punishment and a break. */
export function findBranchRelations(firstBranch: number, secondBranch: number): BranchRelation[] {
  const holds: Record<BranchRelation, boolean> = {
    trine: firstBranch !== secondBranch && getTrineIndex(firstBranch) === getTrineIndex(secondBranch),
    harmony: HARMONY_PARTNERS[firstBranch] === secondBranch,
    clash: getOppositeBranch(firstBranch) === secondBranch,
    harm: HARM_PARTNERS[firstBranch] === secondBranch,
    punishment: PUNISHMENT_PARTNERS[firstBranch].includes(secondBranch),
    break: BREAK_PARTNERS[firstBranch] === secondBranch,
  };
  return BRANCH_RELATIONS.filter((relation) => holds[relation]);
}
