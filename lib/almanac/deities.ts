import { wrapIndex } from "@/lib/math/wrapIndex";

/** The twelve deities that rule days and hours in turn. The auspicious six are hoàng đạo, the others hắc đạo. */
export const DEITIES = [
  { id: "thanhLong", auspicious: true },
  { id: "minhDuong", auspicious: true },
  { id: "thienHinh", auspicious: false },
  { id: "chuTuoc", auspicious: false },
  { id: "kimQuy", auspicious: true },
  { id: "kimDuong", auspicious: true },
  { id: "bachHo", auspicious: false },
  { id: "ngocDuong", auspicious: true },
  { id: "thienLao", auspicious: false },
  { id: "huyenVu", auspicious: false },
  { id: "tuMenh", auspicious: true },
  { id: "cauTran", auspicious: false },
] as const;

/**
 * Returns the index into `DEITIES` for a day within its lunar month, or an hour within its day.
 * Thanh Long is at Tý when `parentBranch` is Dần, and advances two branches for each later `parentBranch`.
 */
export function getDeityIndex(branch: number, parentBranch: number): number {
  const thanhLongBranch = 2 * (parentBranch - 2);
  return wrapIndex(branch - thanhLongBranch, DEITIES.length);
}
