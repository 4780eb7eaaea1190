import {
  getVoidBranches,
  LOC_BRANCH_BY_STEM,
  STAR_BRANCH_BY_TRINE,
  STAR_BRANCH_BY_YEAR,
} from "@/lib/birth/sharedStars";
import { getPolarity } from "@/lib/calendar/polarity";
import type { StemBranch } from "@/lib/calendar/stemBranch";

import { listKnownPillars, type Pillar, type PillarId, type Pillars } from "./pillars";

// prettier-ignore
const SYMBOLIC_STAR_IDS = [
  "thienAt", "thienDuc", "nguyetDuc", "vanXuong", "locThan", "tuongTinh", "daoHoa", "dichMa",
  "hoaCai", "duongNhan", "kiepSat", "vongThan", "coThan", "quaTu", "khongVong",
] as const;
type SymbolicStarId = (typeof SYMBOLIC_STAR_IDS)[number];

interface SymbolicStar {
  id: SymbolicStarId;
  pillarIds: PillarId[];
}

/** Returns whether `pillar`, one of `pillars`, carries the star. */
type StarRule = (pillar: Pillar, pillars: Pillars) => boolean;

// prettier-ignore
const THIEN_AT_BRANCHES_BY_STEM = [[1, 7], [0, 8], [11, 9], [11, 9], [1, 7], [0, 8], [1, 7], [6, 2], [3, 5], [3, 5]];
const VAN_XUONG_BRANCH_BY_STEM = [5, 6, 8, 9, 8, 9, 11, 0, 2, 3];
const VONG_THAN_BRANCH_BY_TRINE = [11, 8, 5, 2];
const TUONG_TINH_BRANCH_BY_TRINE = [0, 9, 6, 3];
const NGUYET_DUC_STEM_BY_TRINE = [8, 6, 2, 0];

/** Indexed by month branch. Thiên Đức is a branch in the four cardinal months and a stem in the others. */
// prettier-ignore
const THIEN_DUC_TARGETS: readonly Partial<StemBranch>[] = [
  { branch: 5 }, { stem: 6 }, { stem: 3 }, { branch: 8 }, { stem: 8 }, { stem: 7 },
  { branch: 11 }, { stem: 0 }, { stem: 9 }, { branch: 2 }, { stem: 2 }, { stem: 1 },
];

/** The star is looked up from the branch of each source pillar and sought in the other pillars. */
function createTrineRule(branchByTrine: number[], sourceIds: ("year" | "day")[]): StarRule {
  return ({ id, branch }, pillars) =>
    sourceIds.some((sourceId) => sourceId !== id && branch === branchByTrine[pillars[sourceId].branch % 4]);
}

const STAR_RULES: Record<SymbolicStarId, StarRule> = {
  thienAt: ({ branch }, { year, day }) =>
    [year, day].some(({ stem }) => THIEN_AT_BRANCHES_BY_STEM[stem].includes(branch)),
  thienDuc: ({ stem, branch }, { month }) =>
    stem === THIEN_DUC_TARGETS[month.branch].stem || branch === THIEN_DUC_TARGETS[month.branch].branch,
  nguyetDuc: ({ stem }, { month }) => stem === NGUYET_DUC_STEM_BY_TRINE[month.branch % 4],
  vanXuong: ({ branch }, { year, day }) => [year, day].some(({ stem }) => branch === VAN_XUONG_BRANCH_BY_STEM[stem]),
  locThan: ({ branch }, { day }) => branch === LOC_BRANCH_BY_STEM[day.stem],
  tuongTinh: createTrineRule(TUONG_TINH_BRANCH_BY_TRINE, ["day"]),
  daoHoa: createTrineRule(STAR_BRANCH_BY_TRINE.daoHoa, ["year", "day"]),
  dichMa: createTrineRule(STAR_BRANCH_BY_TRINE.thienMa, ["year", "day"]),
  hoaCai: createTrineRule(STAR_BRANCH_BY_TRINE.hoaCai, ["year", "day"]),
  // Schools disagree on Dương Nhận for yin day masters, so only yang ones have it.
  duongNhan: ({ branch }, { day }) => getPolarity(day.stem) === "yang" && branch === LOC_BRANCH_BY_STEM[day.stem] + 1,
  kiepSat: createTrineRule(STAR_BRANCH_BY_TRINE.kiepSat, ["year", "day"]),
  vongThan: createTrineRule(VONG_THAN_BRANCH_BY_TRINE, ["year", "day"]),
  coThan: ({ branch }, { year }) => branch === STAR_BRANCH_BY_YEAR.coThan[year.branch],
  quaTu: ({ branch }, { year }) => branch === STAR_BRANCH_BY_YEAR.quaTu[year.branch],
  khongVong: ({ branch }, { day }) => getVoidBranches(day).includes(branch),
};

/** Returns the symbolic stars (thần sát) that occur in the chart, the favourable ones first. */
export function findSymbolicStars(pillars: Pillars): SymbolicStar[] {
  const knownPillars = listKnownPillars(pillars);
  return SYMBOLIC_STAR_IDS.map((id) => ({
    id,
    pillarIds: knownPillars.filter((pillar) => STAR_RULES[id](pillar, pillars)).map((pillar) => pillar.id),
  })).filter((star) => star.pillarIds.length > 0);
}
