import { LOC_BRANCH_BY_STEM, STAR_BRANCH_BY_TRINE, STAR_BRANCH_BY_YEAR } from "@/lib/birth/sharedStars";

import { BRANCH, wrapBranch } from "./branches";

// prettier-ignore
type YearStemStarId =
  | "locTon" | "kinhDuong" | "daLa" | "luuNienVanTinh" | "duongPhu" | "quocAn" | keyof typeof STAR_BRANCH_BY_STEM;

// prettier-ignore
type YearBranchStarId =
  | "longTri" | "phuongCac" | "giaiThan" | "thienKhoc" | "thienHu" | "hongLoan" | "thienHy" | "thienDuc" | "nguyetDuc"
  | "thienKhong" | "thienMa" | "hoaCai" | "kiepSat" | "daoHoa" | "phaToai" | "coThan" | "quaTu";

const STAR_BRANCH_BY_STEM = {
  thienKhoi: [1, 0, 11, 11, 1, 0, 6, 6, 3, 3],
  thienViet: [7, 8, 9, 9, 7, 8, 2, 2, 5, 5],
  thienQuan: [7, 4, 5, 2, 3, 9, 11, 9, 10, 6],
  thienPhuc: [9, 8, 0, 11, 3, 2, 6, 5, 6, 5],
  luuHa: [9, 10, 7, 4, 5, 6, 8, 3, 11, 2],
  thienTru: [5, 6, 0, 5, 6, 8, 2, 6, 9, 10],
};

/** Indexed by `yearBranch % 3`. */
const PHA_TOAI_BRANCHES = [BRANCH.snake, BRANCH.buffalo, BRANCH.rooster];

/** Five stars keep a fixed distance from Lộc Tồn: in a Giáp year it is at Dần, between Đà La and Kình Dương. */
export function placeYearStemStars(yearStem: number): Record<YearStemStarId, number> {
  const locTon = LOC_BRANCH_BY_STEM[yearStem];
  return {
    locTon,
    kinhDuong: wrapBranch(locTon + 1),
    daLa: wrapBranch(locTon - 1),
    luuNienVanTinh: wrapBranch(locTon + 3),
    duongPhu: wrapBranch(locTon + 5),
    quocAn: wrapBranch(locTon + 8),
    thienKhoi: STAR_BRANCH_BY_STEM.thienKhoi[yearStem],
    thienViet: STAR_BRANCH_BY_STEM.thienViet[yearStem],
    thienQuan: STAR_BRANCH_BY_STEM.thienQuan[yearStem],
    thienPhuc: STAR_BRANCH_BY_STEM.thienPhuc[yearStem],
    luuHa: STAR_BRANCH_BY_STEM.luuHa[yearStem],
    thienTru: STAR_BRANCH_BY_STEM.thienTru[yearStem],
  };
}

/** A counted star is at the named branch in a Tý year and moves one palace a year, forward (+) or backward (−). */
export function placeYearBranchStars(yearBranch: number): Record<YearBranchStarId, number> {
  const trineIndex = yearBranch % 4;
  return {
    longTri: wrapBranch(BRANCH.dragon + yearBranch),
    phuongCac: wrapBranch(BRANCH.dog - yearBranch),
    giaiThan: wrapBranch(BRANCH.dog - yearBranch),
    thienKhoc: wrapBranch(BRANCH.horse - yearBranch),
    thienHu: wrapBranch(BRANCH.horse + yearBranch),
    hongLoan: wrapBranch(BRANCH.cat - yearBranch),
    thienHy: wrapBranch(BRANCH.rooster - yearBranch),
    thienDuc: wrapBranch(BRANCH.rooster + yearBranch),
    nguyetDuc: wrapBranch(BRANCH.snake + yearBranch),
    thienKhong: wrapBranch(BRANCH.buffalo + yearBranch),
    thienMa: STAR_BRANCH_BY_TRINE.thienMa[trineIndex],
    hoaCai: STAR_BRANCH_BY_TRINE.hoaCai[trineIndex],
    kiepSat: STAR_BRANCH_BY_TRINE.kiepSat[trineIndex],
    daoHoa: STAR_BRANCH_BY_TRINE.daoHoa[trineIndex],
    phaToai: PHA_TOAI_BRANCHES[yearBranch % 3],
    coThan: STAR_BRANCH_BY_YEAR.coThan[yearBranch],
    quaTu: STAR_BRANCH_BY_YEAR.quaTu[yearBranch],
  };
}
