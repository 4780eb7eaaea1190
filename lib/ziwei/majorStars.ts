import { BRANCH, wrapBranch } from "./branches";
import type { MajorStarId } from "./stars";

/**
 * Pad `lunarDay` up to a multiple of `bureau` and count the quotient forward, with Dần as 1. Then move by the padding:
 * forward when it is even, backward when it is odd.
 *
 * Example: day 12 in bureau 5 is padded by 3 to 15. The quotient 3 reaches Thìn, and 3 backward is Sửu.
 */
function locateTuVi(lunarDay: number, bureau: number): number {
  const quotient = Math.ceil(lunarDay / bureau);
  const padding = quotient * bureau - lunarDay;
  return wrapBranch(BRANCH.tiger + (quotient - 1) + (padding % 2 === 0 ? padding : -padding));
}

/** Tử Vi leads five stars backward. Thiên Phủ mirrors it across the Dần–Thân axis and leads seven stars forward. */
export function placeMajorStars(lunarDay: number, bureau: number): Record<MajorStarId, number> {
  const tuVi = locateTuVi(lunarDay, bureau);
  const thienPhu = wrapBranch(2 * BRANCH.tiger - tuVi);
  return {
    tuVi,
    thienCo: wrapBranch(tuVi - 1),
    thaiDuong: wrapBranch(tuVi - 3),
    vuKhuc: wrapBranch(tuVi - 4),
    thienDong: wrapBranch(tuVi - 5),
    liemTrinh: wrapBranch(tuVi - 8),
    thienPhu,
    thaiAm: wrapBranch(thienPhu + 1),
    thamLang: wrapBranch(thienPhu + 2),
    cuMon: wrapBranch(thienPhu + 3),
    thienTuong: wrapBranch(thienPhu + 4),
    thienLuong: wrapBranch(thienPhu + 5),
    thatSat: wrapBranch(thienPhu + 6),
    phaQuan: wrapBranch(thienPhu + 10),
  };
}
