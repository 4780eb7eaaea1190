import { computeDecadeCount } from "./decadeCount";
import { MIN_RULE_LUNAR_AGE } from "./lunarAge";

/** In counting order. */
const HOANG_OC_RESULTS = [
  { kind: "nhatCat", passed: true },
  { kind: "nhiNghi", passed: true },
  { kind: "tamDiaSat", passed: false },
  { kind: "tuTanTai", passed: true },
  { kind: "nguThoTu", passed: false },
  { kind: "lucHoangOc", passed: false },
] as const;

export type HoangOcResult = (typeof HOANG_OC_RESULTS)[number];

/** Returns null below `MIN_RULE_LUNAR_AGE`. */
export function checkHoangOc(lunarAge: number): HoangOcResult | null {
  if (lunarAge < MIN_RULE_LUNAR_AGE) return null;
  return HOANG_OC_RESULTS[computeDecadeCount(lunarAge) % HOANG_OC_RESULTS.length];
}
