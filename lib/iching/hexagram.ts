import { HEXAGRAM_IDS, type HexagramId } from "./hexagramIds";
import { isLineValue, isYangLine, LINE_COUNT, type LineValue } from "./lines";
import { TRIGRAM_PATTERNS } from "./trigrams";

export interface Hexagram {
  id: HexagramId;
  /** 1..64. */
  kingWenNumber: number;
  lowerTrigramIndex: number;
  upperTrigramIndex: number;
  /** Stable lines (7 or 8), bottom first. */
  lines: readonly LineValue[];
}

const TRIGRAM_LINE_COUNT = 3;

/** Rows are the lower trigram and columns the upper trigram, both in the order of `TRIGRAM_IDS`. */
const KING_WEN_NUMBERS: readonly (readonly number[])[] = [
  [29, 4, 40, 59, 64, 7, 47, 6],
  [39, 52, 62, 53, 56, 15, 31, 33],
  [3, 27, 51, 42, 21, 24, 17, 25],
  [48, 18, 32, 57, 50, 46, 28, 44],
  [63, 22, 55, 37, 30, 36, 49, 13],
  [8, 23, 16, 20, 35, 2, 45, 12],
  [60, 41, 54, 61, 38, 19, 58, 10],
  [5, 26, 34, 9, 14, 11, 43, 1],
];

function createHexagram(kingWenNumber: number, lowerTrigramIndex: number, upperTrigramIndex: number): Hexagram {
  const pattern = TRIGRAM_PATTERNS[lowerTrigramIndex] + TRIGRAM_PATTERNS[upperTrigramIndex];
  return {
    id: HEXAGRAM_IDS[kingWenNumber - 1],
    kingWenNumber,
    lowerTrigramIndex,
    upperTrigramIndex,
    lines: [...pattern].map((bit) => (bit === "1" ? 7 : 8)),
  };
}

/** All 64 hexagrams in King Wen order. */
export const HEXAGRAMS: readonly Hexagram[] = KING_WEN_NUMBERS.flatMap((row, lowerTrigramIndex) =>
  row.map((kingWenNumber, upperTrigramIndex) => createHexagram(kingWenNumber, lowerTrigramIndex, upperTrigramIndex)),
).sort((first, second) => first.kingWenNumber - second.kingWenNumber);

function getTrigramIndex(lines: readonly number[]): number {
  return TRIGRAM_PATTERNS.indexOf(lines.map((line) => (isYangLine(line) ? "1" : "0")).join(""));
}

/** Returns the King Wen number, 1..64, of six line values in 6..9, bottom first, before any line changes. */
export function getKingWenNumber(lines: readonly number[]): number {
  if (lines.length !== LINE_COUNT || !lines.every(isLineValue)) {
    throw new RangeError(`lines must be ${LINE_COUNT} integers in 6..9; received [${lines.join(", ")}]`);
  }
  const lowerTrigramIndex = getTrigramIndex(lines.slice(0, TRIGRAM_LINE_COUNT));
  const upperTrigramIndex = getTrigramIndex(lines.slice(TRIGRAM_LINE_COUNT));
  return KING_WEN_NUMBERS[lowerTrigramIndex][upperTrigramIndex];
}

export function getHexagram(lines: readonly LineValue[]): Hexagram {
  return HEXAGRAMS[getKingWenNumber(lines) - 1];
}
