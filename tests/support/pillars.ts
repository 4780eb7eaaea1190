import type { Pillars } from "@/lib/bazi/pillars";
import type { StemBranch } from "@/lib/calendar/stemBranch";

const STEM_NAMES = ["Giáp", "Ất", "Bính", "Đinh", "Mậu", "Kỷ", "Canh", "Tân", "Nhâm", "Quý"];
const BRANCH_NAMES = ["Tý", "Sửu", "Dần", "Mão", "Thìn", "Tỵ", "Ngọ", "Mùi", "Thân", "Dậu", "Tuất", "Hợi"];

/** Parses a Vietnamese name such as "Giáp Thìn". */
export function parseStemBranch(name: string): StemBranch {
  const [stemName, branchName] = name.split(" ");
  return { stem: STEM_NAMES.indexOf(stemName), branch: BRANCH_NAMES.indexOf(branchName) };
}

/** Parses comma-separated names in the order year, month, day and, optionally, hour. */
export function parsePillars(names: string): Pillars {
  const [year, month, day, hour = null] = names.split(", ").map(parseStemBranch);
  return { year, month, day, hour };
}
