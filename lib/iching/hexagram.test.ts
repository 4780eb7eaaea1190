import { createRange } from "@/lib/math/range";

import { getKingWenNumber, HEXAGRAMS } from "./hexagram";
import { TRIGRAM_IDS } from "./trigrams";

const COMPLEMENTARY_PAIR_STARTS = [1, 27, 29, 61];
const PAIR_STARTS = createRange(1, 32).map((pairNumber) => 2 * pairNumber - 1);

function getBits(kingWenNumber) {
  return HEXAGRAMS[kingWenNumber - 1].lines.map((line) => line % 2);
}

describe("HEXAGRAMS", () => {
  test("lists King Wen numbers 1 to 64 in order", () => {
    expect(HEXAGRAMS.map((hexagram) => hexagram.kingWenNumber)).toEqual(createRange(1, 64));
  });

  test("holds each 6-bit pattern once", () => {
    const patterns = createRange(1, 64).map((kingWenNumber) => getBits(kingWenNumber).join(""));

    expect(patterns.sort()).toEqual(createRange(0, 63).map((value) => value.toString(2).padStart(6, "0")));
  });

  test("has 64 distinct ids", () => {
    expect(new Set(HEXAGRAMS.map((hexagram) => hexagram.id)).size).toBe(64);
  });

  test.each(PAIR_STARTS.filter((start) => !COMPLEMENTARY_PAIR_STARTS.includes(start)))(
    "follows hexagram %i with its lines in reverse order",
    (kingWenNumber) => {
      expect(getBits(kingWenNumber + 1)).toEqual(getBits(kingWenNumber).reverse());
    },
  );

  test.each(COMPLEMENTARY_PAIR_STARTS)("follows the symmetric hexagram %i with its complement", (kingWenNumber) => {
    expect(getBits(kingWenNumber + 1)).toEqual(getBits(kingWenNumber).map((bit) => 1 - bit));
  });

  test.each([
    [3, "100010"],
    [11, "111000"],
    [63, "101010"],
  ])("gives hexagram %i the pattern %s, bottom first", (kingWenNumber, expectedPattern) => {
    expect(getBits(kingWenNumber).join("")).toBe(expectedPattern);
  });

  test.each([
    [3, "water", "thunder"],
    [22, "mountain", "fire"],
    [61, "wind", "lake"],
  ])("builds hexagram %i from %s over %s", (kingWenNumber, expectedUpper, expectedLower) => {
    const { upperTrigramIndex, lowerTrigramIndex } = HEXAGRAMS[kingWenNumber - 1];

    expect([TRIGRAM_IDS[upperTrigramIndex], TRIGRAM_IDS[lowerTrigramIndex]]).toEqual([expectedUpper, expectedLower]);
  });
});

describe("getKingWenNumber", () => {
  test("returns the number of every hexagram from its lines", () => {
    expect(HEXAGRAMS.map((hexagram) => getKingWenNumber(hexagram.lines))).toEqual(createRange(1, 64));
  });

  test("reads a changing line with its polarity before the change", () => {
    expect(getKingWenNumber([9, 9, 9, 6, 6, 6])).toBe(11);
  });

  test.each([[[]], [[7, 7, 7, 7, 7]], [[7, 7, 7, 7, 7, 7, 7]], [[7, 7, 7, 7, 7, 5]], [[7, 7, 7, 7, 7, 7.5]]])(
    "throws RangeError for lines %j",
    (lines) => {
      expect(() => getKingWenNumber(lines)).toThrow(RangeError);
    },
  );
});
