import { createRange } from "@/lib/math/range";
import { CHI_SQUARE_CRITICAL_VALUES, computeChiSquare } from "@/tests/support/chiSquare";
import { createSeededRandomBytes } from "@/tests/support/randomBytes";

import { dealCelticCross } from "./celticCross";

const getRandomBytes = createSeededRandomBytes(1);
const spreads = Array.from({ length: 4000 }, () => dealCelticCross(getRandomBytes));

test("fills positions 0 to 9 in order", () => {
  expect(spreads[0].map((card) => card.position)).toEqual(createRange(0, 9));
});

test("never repeats a card within a spread", () => {
  const distinctCardCounts = spreads.map((cards) => new Set(cards.map((card) => card.index)).size);

  expect(new Set(distinctCardCounts)).toEqual(new Set([10]));
});

test.each(createRange(0, 9))("deals all 78 cards to position %i with equal probability", (position) => {
  const samples = spreads.map((cards) => cards[position].index);

  expect(computeChiSquare(samples, new Array(78).fill(1 / 78))).toBeLessThan(CHI_SQUARE_CRITICAL_VALUES[77]);
});

test("reverses a card with probability 1/2", () => {
  const samples = spreads.flat().map((card) => Number(card.reversed));

  expect(computeChiSquare(samples, [1 / 2, 1 / 2])).toBeLessThan(CHI_SQUARE_CRITICAL_VALUES[1]);
});
