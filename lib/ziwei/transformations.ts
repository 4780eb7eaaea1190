import type { StarId, TransformationId } from "./stars";

export type Transformations = Record<TransformationId, StarId>;

/** Indexed by year stem. Schools differ on the Canh and Nhâm rows; these follow Tử Vi Đẩu Số Tân Biên. */
const TRANSFORMATIONS_BY_STEM: readonly Transformations[] = [
  { hoaLoc: "liemTrinh", hoaQuyen: "phaQuan", hoaKhoa: "vuKhuc", hoaKy: "thaiDuong" },
  { hoaLoc: "thienCo", hoaQuyen: "thienLuong", hoaKhoa: "tuVi", hoaKy: "thaiAm" },
  { hoaLoc: "thienDong", hoaQuyen: "thienCo", hoaKhoa: "vanXuong", hoaKy: "liemTrinh" },
  { hoaLoc: "thaiAm", hoaQuyen: "thienDong", hoaKhoa: "thienCo", hoaKy: "cuMon" },
  { hoaLoc: "thamLang", hoaQuyen: "thaiAm", hoaKhoa: "huuBat", hoaKy: "thienCo" },
  { hoaLoc: "vuKhuc", hoaQuyen: "thamLang", hoaKhoa: "thienLuong", hoaKy: "vanKhuc" },
  { hoaLoc: "thaiDuong", hoaQuyen: "vuKhuc", hoaKhoa: "thaiAm", hoaKy: "thienDong" },
  { hoaLoc: "cuMon", hoaQuyen: "thaiDuong", hoaKhoa: "vanKhuc", hoaKy: "vanXuong" },
  { hoaLoc: "thienLuong", hoaQuyen: "tuVi", hoaKhoa: "taPhu", hoaKy: "vuKhuc" },
  { hoaLoc: "phaQuan", hoaQuyen: "cuMon", hoaKhoa: "thaiAm", hoaKy: "thamLang" },
];

/** Returns the star that each transformation marks. A transformation is in the palace of its star. */
export function getTransformations(yearStem: number): Transformations {
  return TRANSFORMATIONS_BY_STEM[yearStem];
}
