import type { Element } from "./elements";
import { getCycleIndex, type StemBranch } from "./stemBranch";

/** In cycle order. Each Na Yin covers two consecutive stem-branch pairs, starting at Giáp Tý (1984). */
// prettier-ignore
export const NA_YIN_IDS = [
  "haiTrungKim", "luTrungHoa", "daiLamMoc", "loBangTho", "kiemPhongKim",
  "sonDauHoa", "gianHaThuy", "thanhDauTho", "bachLapKim", "duongLieuMoc",
  "tuyenTrungThuy", "ocThuongTho", "tichLichHoa", "tungBachMoc", "truongLuuThuy",
  "saTrungKim", "sonHaHoa", "binhDiaMoc", "bichThuongTho", "kimBachKim",
  "phuDangHoa", "thienHaThuy", "daiTrachTho", "thoaXuyenKim", "tangDoMoc",
  "daiKheThuy", "saTrungTho", "thienThuongHoa", "thachLuuMoc", "daiHaiThuy",
] as const;

/** Na Yin indexes `i` and `i + 15` share an element. */
// prettier-ignore
const NA_YIN_ELEMENTS: readonly Element[] = [
  "metal", "fire", "wood", "earth", "metal",
  "fire", "water", "earth", "metal", "wood",
  "water", "earth", "fire", "wood", "water",
];

/** Returns the index 0..29 into `NA_YIN_IDS`. */
export function getNaYinIndex(stemBranch: StemBranch): number {
  // `>> 1` halves and rounds down. On Hermes a call of `Math.floor` costs more than the rest of the function.
  return getCycleIndex(stemBranch) >> 1;
}

/** Returns the index 0..29 for a lunar year, counted in 60-year cycles from the Giáp Tý year 4. */
export function getYearNaYinIndex(lunarYear: number): number {
  return ((lunarYear - 4) % 60) >> 1;
}

export function getNaYinElement(naYinIndex: number): Element {
  return NA_YIN_ELEMENTS[naYinIndex % NA_YIN_ELEMENTS.length];
}
