import type { Rating } from "@/lib/almanac/rating";
import type { Gender } from "@/lib/birth/birthData";
import { type Element, type ElementRelation, getElementRelation } from "@/lib/calendar/elements";
import { getNaYinElement, getNaYinIndex } from "@/lib/calendar/naYin";
import { getYearStemBranch, type StemBranch } from "@/lib/calendar/stemBranch";

import { BRANCH_RELATION_RATINGS, type BranchRelation, findBranchRelations } from "./branchRelations";
import { computeEightMansions, getMansionAt, getMansionRating, type MansionId } from "./eightMansions";

/** Giáp–Kỷ, Ất–Canh, Bính–Tân, Đinh–Nhâm and Mậu–Quý combine, and form these elements in that order. */
const STEM_COMBINATION_DISTANCE = 5;
const COMBINED_ELEMENTS: readonly Element[] = ["earth", "metal", "water", "wood", "fire"];
/** Giáp–Canh, Ất–Tân, Bính–Nhâm and Đinh–Quý clash. */
const STEM_CLASH_DISTANCE = 6;

const ELEMENT_RELATION_RATINGS: Record<ElementRelation, Rating> = {
  same: "neutral",
  generates: "good",
  generatedBy: "good",
  controls: "bad",
  controlledBy: "bad",
};

export interface Partner {
  birthLunarYear: number;
  gender: Gender;
}

/** The attributes of a partner's birth year that are compared. */
export interface PartnerSigns extends StemBranch {
  naYinIndex: number;
  /** The element of the Na Yin. */
  element: Element;
  trigramIndex: number;
}

interface StemComparison {
  relation: "combination" | "clash" | "none";
  rating: Rating;
  /** Null unless `relation` is "combination". */
  combinedElement: Element | null;
}

export interface Compatibility {
  first: PartnerSigns;
  second: PartnerSigns;
  /** Empty when the branches are neutral (bình hòa). */
  branches: { relation: BranchRelation; rating: Rating }[];
  stems: StemComparison;
  /** How the first partner's element acts on the second's. */
  elements: { relation: ElementRelation; rating: Rating };
  trigrams: { mansion: MansionId; rating: Rating };
  /** Whether good relations, bad relations or both are present. The relations are not weighted or totalled. */
  summary: "harmonious" | "contrasting" | "mixed";
}

function computePartnerSigns({ birthLunarYear, gender }: Partner): PartnerSigns {
  const { stem, branch } = getYearStemBranch(birthLunarYear);
  const naYinIndex = getNaYinIndex({ stem, branch });
  const { trigramIndex } = computeEightMansions(birthLunarYear, gender);
  return { stem, branch, naYinIndex, element: getNaYinElement(naYinIndex), trigramIndex };
}

function compareStems(firstStem: number, secondStem: number): StemComparison {
  const distance = Math.abs(firstStem - secondStem);
  if (distance === STEM_COMBINATION_DISTANCE) {
    const combinedElement = COMBINED_ELEMENTS[Math.min(firstStem, secondStem)];
    return { relation: "combination", rating: "good", combinedElement };
  }
  if (distance === STEM_CLASH_DISTANCE) return { relation: "clash", rating: "bad", combinedElement: null };
  return { relation: "none", rating: "neutral", combinedElement: null };
}

function summarizeComparisons(comparisons: { rating: Rating }[]): Compatibility["summary"] {
  if (!comparisons.some(({ rating }) => rating === "bad")) return "harmonious";
  return comparisons.some(({ rating }) => rating === "good") ? "mixed" : "contrasting";
}

export function computeCompatibility(firstPartner: Partner, secondPartner: Partner): Compatibility {
  const first = computePartnerSigns(firstPartner);
  const second = computePartnerSigns(secondPartner);
  const elementRelation = getElementRelation(first.element, second.element);
  const mansion = getMansionAt(first.trigramIndex, second.trigramIndex);

  const branches = findBranchRelations(first.branch, second.branch).map((relation) => ({
    relation,
    rating: BRANCH_RELATION_RATINGS[relation],
  }));
  const stems = compareStems(first.stem, second.stem);
  const elements = { relation: elementRelation, rating: ELEMENT_RELATION_RATINGS[elementRelation] };
  const trigrams = { mansion, rating: getMansionRating(mansion) };
  const summary = summarizeComparisons([...branches, stems, elements, trigrams]);
  return { first, second, branches, stems, elements, trigrams, summary };
}
