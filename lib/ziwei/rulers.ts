import type { StarId } from "./stars";

/** Mệnh chủ, indexed by year branch. Chinese schools index it by the life palace's branch instead. */
// prettier-ignore
export const LIFE_RULERS: readonly StarId[] = [
  "thamLang", "cuMon", "locTon", "vanKhuc", "liemTrinh", "vuKhuc",
  "phaQuan", "vuKhuc", "liemTrinh", "vanKhuc", "locTon", "cuMon",
];

/** Thân chủ, indexed by year branch. */
// prettier-ignore
export const BODY_RULERS: readonly StarId[] = [
  "linhTinh", "thienTuong", "thienLuong", "thienDong", "vanXuong", "thienCo",
  "hoaTinh", "thienTuong", "thienLuong", "thienDong", "vanXuong", "thienCo",
];
