import { drawBoolean, drawSample, type GetRandomBytes } from "@/lib/random/randomDraws";

import { TAROT_CARD_IDS } from "./deck";

/** In A. E. Waite's dealing order, without his significator. */
export const SPREAD_POSITION_IDS = [
  "present",
  "obstacle",
  "aim",
  "foundation",
  "recentPast",
  "nearFuture",
  "self",
  "environment",
  "hopesAndFears",
  "outcome",
] as const;

export type SpreadPositionId = (typeof SPREAD_POSITION_IDS)[number];

export interface DealtCard {
  /** Index into `TAROT_CARD_IDS`. */
  index: number;
  reversed: boolean;
  /** Index into `SPREAD_POSITION_IDS`. */
  position: number;
}

/** Deals ten distinct cards of the 78 in position order, each reversed with probability 1/2. */
export function dealCelticCross(getRandomBytes: GetRandomBytes): DealtCard[] {
  const cardIndexes = drawSample([...TAROT_CARD_IDS.keys()], SPREAD_POSITION_IDS.length, getRandomBytes);
  return cardIndexes.map((index, position) => ({ index, reversed: drawBoolean(getRandomBytes), position }));
}
