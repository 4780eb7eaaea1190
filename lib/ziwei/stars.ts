import type { Element } from "@/lib/calendar/elements";
import { LIFE_STAGE_IDS } from "@/lib/calendar/lifeStages";

// prettier-ignore
export const MAJOR_STAR_IDS = [
  "tuVi", "liemTrinh", "thienDong", "vuKhuc", "thaiDuong", "thienCo",
  "thienPhu", "thaiAm", "thamLang", "cuMon", "thienTuong", "thienLuong", "thatSat", "phaQuan",
] as const;

/** The seven assistants, then the six malefics (lục sát). */
// prettier-ignore
const AUXILIARY_STAR_IDS = [
  "taPhu", "huuBat", "vanXuong", "vanKhuc", "thienKhoi", "thienViet", "locTon",
  "kinhDuong", "daLa", "hoaTinh", "linhTinh", "diaKhong", "diaKiep",
] as const;

/** In ring order. `quanPhuThaiTue` is Quan Phù (官符). */
// prettier-ignore
export const THAI_TUE_RING = [
  "thaiTue", "thieuDuong", "tangMon", "thieuAm", "quanPhuThaiTue", "tuPhu",
  "tuePha", "longDuc", "bachHo", "phucDuc", "dieuKhach", "trucPhu",
] as const;

/** In ring order. `quanPhuBacSi` is Quan Phủ (官府). */
// prettier-ignore
export const BAC_SI_RING = [
  "bacSi", "lucSi", "thanhLong", "tieuHao", "tuongQuan", "tauThu",
  "phiLiem", "hyThan", "benhPhu", "daiHao", "phucBinh", "quanPhuBacSi",
] as const;

// prettier-ignore
const OTHER_MINOR_STAR_IDS = [
  "longTri", "phuongCac", "giaiThan", "tamThai", "batToa", "anQuang", "thienQuy", "thienKhoc", "thienHu",
  "thienDuc", "nguyetDuc", "thienHinh", "thienRieu", "thienY", "quocAn", "duongPhu", "daoHoa", "hongLoan",
  "thienHy", "thienGiai", "diaGiai", "thaiPhu", "phongCao", "thienTai", "thienTho", "thienThuong", "thienSu",
  "thienLa", "diaVong", "coThan", "quaTu", "thienMa", "phaToai", "thienQuan", "thienPhuc", "luuHa",
  "thienTru", "kiepSat", "hoaCai", "luuNienVanTinh", "dauQuan", "thienKhong",
] as const;

/** All 105 stars, in the order in which a palace lists them. */
export const STAR_IDS = [
  ...MAJOR_STAR_IDS,
  ...AUXILIARY_STAR_IDS,
  ...THAI_TUE_RING,
  ...BAC_SI_RING,
  ...OTHER_MINOR_STAR_IDS,
  ...LIFE_STAGE_IDS,
] as const;

export const TRANSFORMATION_IDS = ["hoaLoc", "hoaQuyen", "hoaKhoa", "hoaKy"] as const;

/** From brightest to dimmest. */
const BRIGHTNESS_LEVELS = ["mieu", "vuong", "dac", "binh", "ham"] as const;

export type MajorStarId = (typeof MAJOR_STAR_IDS)[number];
export type StarId = (typeof STAR_IDS)[number];
export type TransformationId = (typeof TRANSFORMATION_IDS)[number];
export type Brightness = (typeof BRIGHTNESS_LEVELS)[number];

export interface StarAttributes {
  category: "major" | "auxiliary" | "minor" | "lifeStage" | "transformation";
  element: Element;
  /** Absent for major stars and life stages. */
  nature?: "benefic" | "malefic";
  /** The branches at each level. Absent for a star that the tradition does not grade. */
  brightness?: Partial<Record<Brightness, number[]>>;
}

/** The Vietnamese school treats the four transformations as stars, so they have attributes too. */
export function getStarAttributes(starId: StarId | TransformationId): StarAttributes {
  const attributesById: Record<StarId | TransformationId, StarAttributes> = require("@/data/ziWeiStars.json");
  return attributesById[starId];
}

/** Returns null when the star is not graded at `branch`. */
export function getStarBrightness(starId: StarId | TransformationId, branch: number): Brightness | null {
  const { brightness } = getStarAttributes(starId);
  return BRIGHTNESS_LEVELS.find((level) => brightness?.[level]?.includes(branch)) ?? null;
}
