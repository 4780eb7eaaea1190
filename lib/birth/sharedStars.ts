// The stars that Zi Wei and BaZi locate by the same rule. Every value is a branch index.

import type { StemBranch } from "@/lib/calendar/stemBranch";
import { wrapIndex } from "@/lib/math/wrapIndex";

/** Lộc Tồn in Zi Wei and Lộc Thần in BaZi, indexed by stem. */
export const LOC_BRANCH_BY_STEM = [2, 3, 5, 6, 5, 6, 8, 9, 11, 0];

/** Indexed by `branch % 4`, which identifies the branch's trine. Thiên Mã is Dịch Mã in BaZi. */
export const STAR_BRANCH_BY_TRINE = {
  thienMa: [2, 11, 8, 5],
  hoaCai: [4, 1, 10, 7],
  kiepSat: [5, 2, 11, 8],
  daoHoa: [9, 6, 3, 0],
};

/** Indexed by year branch. */
export const STAR_BRANCH_BY_YEAR = {
  coThan: [2, 2, 5, 5, 5, 8, 8, 8, 11, 11, 11, 2],
  quaTu: [10, 10, 1, 1, 1, 4, 4, 4, 7, 7, 7, 10],
};

/** Tuần in Zi Wei and Không Vong in BaZi: the two branches that get no stem in the pair's Giáp-to-Quý sequence. */
export function getVoidBranches({ stem, branch }: StemBranch): number[] {
  const firstBranch = wrapIndex(branch - stem + 10, 12);
  return [firstBranch, firstBranch + 1];
}
