import { drawBoolean, type GetRandomBytes } from "@/lib/random/randomDraws";

import { LINE_COUNT, type LineValue } from "./lines";

const COIN_COUNT = 3;

/** Heads count 3 and tails 2. */
const LINE_VALUES_BY_HEAD_COUNT: readonly LineValue[] = [6, 7, 8, 9];

function castLine(getRandomBytes: GetRandomBytes): LineValue {
  const tosses = Array.from({ length: COIN_COUNT }, () => drawBoolean(getRandomBytes));
  const headCount = tosses.filter((isHeads) => isHeads).length;
  return LINE_VALUES_BY_HEAD_COUNT[headCount];
}

/** Casts six lines, bottom first, by the three-coin method: 6 and 9 have probability 1/8 each, 7 and 8 have 3/8. */
export function castLines(getRandomBytes: GetRandomBytes): LineValue[] {
  return Array.from({ length: LINE_COUNT }, () => castLine(getRandomBytes));
}
