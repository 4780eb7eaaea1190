import { CHI_SQUARE_CRITICAL_VALUES, computeChiSquare } from "@/tests/support/chiSquare";
import { createScriptedRandomBytes, createSeededRandomBytes } from "@/tests/support/randomBytes";

import { castLines } from "./casting";
import { getKingWenNumber } from "./hexagram";

const getRandomBytes = createSeededRandomBytes(1);
const casts = Array.from({ length: 4000 }, () => castLines(getRandomBytes));

test("sums three coins per line, with heads as 3 and tails as 2", () => {
  const tosses = [
    [0, 0, 0],
    [1, 0, 0],
    [1, 1, 0],
    [1, 1, 1],
    [0, 0, 1],
    [0, 1, 1],
  ];

  expect(castLines(createScriptedRandomBytes(tosses.flat()))).toEqual([6, 7, 8, 9, 7, 8]);
});

test("casts 6, 7, 8 and 9 with probabilities 1/8, 3/8, 3/8 and 1/8", () => {
  const samples = casts.flat().map((line) => line - 6);

  expect(computeChiSquare(samples, [1 / 8, 3 / 8, 3 / 8, 1 / 8])).toBeLessThan(CHI_SQUARE_CRITICAL_VALUES[3]);
});

test("casts all 64 primary hexagrams with equal probability", () => {
  const samples = casts.map((lines) => getKingWenNumber(lines) - 1);

  expect(computeChiSquare(samples, new Array(64).fill(1 / 64))).toBeLessThan(CHI_SQUARE_CRITICAL_VALUES[63]);
});
