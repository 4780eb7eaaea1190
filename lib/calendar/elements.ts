import { wrapIndex } from "@/lib/math/wrapIndex";

/** In generating order: each element generates the next and controls the one after that. */
export const ELEMENTS = ["wood", "fire", "earth", "metal", "water"] as const;
export type Element = (typeof ELEMENTS)[number];

/** Indexed by the distance from the first element to the second in `ELEMENTS`. */
const ELEMENT_RELATIONS = ["same", "generates", "controls", "controlledBy", "generatedBy"] as const;
export type ElementRelation = (typeof ELEMENT_RELATIONS)[number];

// prettier-ignore
const BRANCH_ELEMENTS: readonly Element[] = [
  "water", "earth", "wood", "wood", "earth", "fire", "fire", "earth", "metal", "metal", "earth", "water",
];

export function getStemElement(stem: number): Element {
  return ELEMENTS[Math.floor(stem / 2)];
}

export function getBranchElement(branch: number): Element {
  return BRANCH_ELEMENTS[branch];
}

/** Returns how `source` acts on `target`: wood "generates" fire and is "controlledBy" metal. */
export function getElementRelation(source: Element, target: Element): ElementRelation {
  return ELEMENT_RELATIONS[wrapIndex(ELEMENTS.indexOf(target) - ELEMENTS.indexOf(source), ELEMENTS.length)];
}
