import type { Element } from "@/lib/calendar/elements";
import { getNaYinElement, getNaYinIndex } from "@/lib/calendar/naYin";
import { getMonthStemBranch, getOppositeBranch } from "@/lib/calendar/stemBranch";

import { BRANCH, wrapBranch } from "./branches";

/** Forward from the life palace, for both genders. */
// prettier-ignore
export const PALACE_IDS = [
  "life", "parents", "fortune", "property", "career", "friends",
  "travel", "health", "wealth", "children", "spouse", "siblings",
] as const;
export type PalaceId = (typeof PALACE_IDS)[number];

/** The body palace is an even number of branches from the life palace, so it shares one of these six. */
const BODY_PALACE_IDS = ["life", "fortune", "career", "travel", "wealth", "spouse"] as const;

/** The bureau is also the lunar age at which the first decade cycle starts. */
export const BUREAU_BY_ELEMENT: Record<Element, number> = { water: 2, wood: 3, metal: 4, earth: 5, fire: 6 };

/** From Dần, count forward to the birth month (1..12), then backward to the birth hour. */
export function locateLifePalace(month: number, hourBranch: number): number {
  return wrapBranch(BRANCH.tiger + (month - 1) - hourBranch);
}

/** From Dần, count forward to the birth month (1..12), then forward to the birth hour. */
export function locateBodyPalace(month: number, hourBranch: number): number {
  return wrapBranch(BRANCH.tiger + (month - 1) + hourBranch);
}

/** The bureau's element is the Na Yin element of the life palace's stem and branch. */
export function getBureauElement(yearStem: number, lifePalace: number): Element {
  return getNaYinElement(getNaYinIndex(getMonthStemBranch(yearStem, lifePalace)));
}

export function getPalaceId(lifePalace: number, branch: number): PalaceId {
  return PALACE_IDS[wrapBranch(branch - lifePalace)];
}

/** Returns the palace that the body palace shares ("Thân cư …"). */
export function getBodyPalaceId(lifePalace: number, bodyPalace: number): (typeof BODY_PALACE_IDS)[number] {
  return BODY_PALACE_IDS[wrapBranch(bodyPalace - lifePalace) / 2];
}

/** Returns the branches that a palace is read with: its opposite (xung chiếu) and its two trines (tam hợp). */
export function getRelatedBranches(branch: number): { opposite: number; trines: number[] } {
  return { opposite: getOppositeBranch(branch), trines: [wrapBranch(branch + 4), wrapBranch(branch - 4)] };
}
