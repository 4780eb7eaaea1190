import { getVoidBranches } from "@/lib/birth/sharedStars";
import type { StemBranch } from "@/lib/calendar/stemBranch";

import { BRANCH } from "./branches";

export const VOID_IDS = ["tuan", "triet"] as const;
export type VoidId = (typeof VOID_IDS)[number];

/**
 * Returns the two adjacent branches that each void covers, the even one first. Triệt is at Thân–Dậu in Giáp and Kỷ
 * years and moves back one pair per stem.
 */
export function placeVoids(year: StemBranch): Record<VoidId, number[]> {
  const trietBranch = BRANCH.monkey - 2 * (year.stem % 5);
  return { tuan: getVoidBranches(year), triet: [trietBranch, trietBranch + 1] };
}
