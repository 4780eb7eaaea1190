import { MIN_RULE_LUNAR_AGE } from "./lunarAge";

/** Whom the year is said to burden: Thân, Thê, Tử or Lục Súc. */
export type KimLauKind = "self" | "spouse" | "children" | "livestock";

export type KimLauResult = { passed: true; kind: null } | { passed: false; kind: KimLauKind };

/** Keyed by the lunar age modulo 9. */
const KINDS_BY_REMAINDER: Partial<Record<number, KimLauKind>> = {
  1: "self",
  3: "spouse",
  6: "children",
  8: "livestock",
};

/** Checks the age of a house's owner or of a bride. Returns null below `MIN_RULE_LUNAR_AGE`. */
export function checkKimLau(lunarAge: number): KimLauResult | null {
  if (lunarAge < MIN_RULE_LUNAR_AGE) return null;
  const kind = KINDS_BY_REMAINDER[lunarAge % 9];
  return kind ? { passed: false, kind } : { passed: true, kind: null };
}
