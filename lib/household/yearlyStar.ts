import type { Gender } from "@/lib/birth/birthData";
import { wrapIndex } from "@/lib/math/wrapIndex";

import { computeDecadeCount } from "./decadeCount";
import { computeLunarAge, MIN_RULE_LUNAR_AGE } from "./lunarAge";

/** The nine stars (Cửu Diệu), in a man's order from lunar age 10. */
export const YEARLY_STARS = [
  { id: "laHau", rating: "bad" },
  { id: "thoTu", rating: "neutral" },
  { id: "thuyDieu", rating: "neutral" },
  { id: "thaiBach", rating: "bad" },
  { id: "thaiDuong", rating: "good" },
  { id: "vanHon", rating: "neutral" },
  { id: "keDo", rating: "bad" },
  { id: "thaiAm", rating: "good" },
  { id: "mocDuc", rating: "good" },
] as const;

/** Indexes into `YEARLY_STARS` for lunar ages 10 to 18. The order repeats every nine years. */
const STAR_ORDERS: Record<Gender, readonly number[]> = {
  male: [0, 1, 2, 3, 4, 5, 6, 7, 8],
  female: [6, 5, 8, 7, 1, 0, 4, 3, 2],
};

// prettier-ignore
export const AFFLICTION_IDS = [
  "huynhTuyen", "tamKheo", "nguMo", "thienTinh", "toanTan", "thienLa", "diaVong", "diemVuong",
] as const;

/** Men count forward from Huỳnh Tuyền, and women count backward from Toán Tận. */
const AFFLICTION_COUNTS: Record<Gender, { startIndex: number; step: number }> = {
  male: { startIndex: 0, step: 1 },
  female: { startIndex: 4, step: -1 },
};

interface YearlyStar {
  /** The index into `YEARLY_STARS`. */
  starIndex: number;
  /** The index into `AFFLICTION_IDS`. */
  afflictionIndex: number;
}

/** Returns the star (sao chiếu mệnh) and affliction (hạn) of a year, or null below `MIN_RULE_LUNAR_AGE`. */
export function computeYearlyStar(birthLunarYear: number, targetLunarYear: number, gender: Gender): YearlyStar | null {
  const lunarAge = computeLunarAge(birthLunarYear, targetLunarYear);
  if (lunarAge < MIN_RULE_LUNAR_AGE) return null;
  const { startIndex, step } = AFFLICTION_COUNTS[gender];
  return {
    starIndex: STAR_ORDERS[gender][(lunarAge - MIN_RULE_LUNAR_AGE) % YEARLY_STARS.length],
    afflictionIndex: wrapIndex(startIndex + step * computeDecadeCount(lunarAge), AFFLICTION_IDS.length),
  };
}

/** Returns the star indexes of nine consecutive years, the first of which has `firstStarIndex`. */
export function listStarCycle(firstStarIndex: number, gender: Gender): number[] {
  const order = STAR_ORDERS[gender];
  const offset = order.indexOf(firstStarIndex);
  return [...order.slice(offset), ...order.slice(0, offset)];
}
