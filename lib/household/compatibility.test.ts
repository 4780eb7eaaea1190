import fc from "fast-check";

import { computeCompatibility } from "./compatibility";

function compareYears(maleYear, femaleYear) {
  return computeCompatibility(
    { birthLunarYear: maleYear, gender: "male" },
    { birthLunarYear: femaleYear, gender: "female" },
  );
}

describe("computeCompatibility", () => {
  test("returns every branch relation of Tỵ and Thân", () => {
    expect(compareYears(1989, 1992).branches).toEqual([
      { relation: "harmony", rating: "good" },
      { relation: "punishment", rating: "bad" },
      { relation: "break", rating: "bad" },
    ]);
  });

  test.each([
    ["Giáp and Kỷ", "earth", 1984, 1989],
    ["Ất and Canh", "metal", 1985, 1990],
    ["Bính and Tân", "water", 1986, 1991],
    ["Đinh and Nhâm", "wood", 1987, 1992],
    ["Quý and Mậu", "fire", 1983, 1988],
  ])("combines the stems %s into %s", (_, combinedElement, maleYear, femaleYear) => {
    expect(compareYears(maleYear, femaleYear).stems).toEqual({
      relation: "combination",
      rating: "good",
      combinedElement,
    });
  });

  test.each([
    ["Giáp and Canh", "clash", 1984, 1990],
    ["Quý and Đinh", "clash", 1983, 1987],
    ["Mậu and Giáp", "none", 1988, 1994],
    ["Canh and Canh", "none", 1990, 1990],
  ])("gives the stems %s the relation %s", (_, expected, maleYear, femaleYear) => {
    expect(compareYears(maleYear, femaleYear).stems.relation).toBe(expected);
  });

  test.each([
    ["Kiếm Phong Kim", 1992, { relation: "generates", rating: "good" }],
    ["Đại Lâm Mộc", 1988, { relation: "controlledBy", rating: "bad" }],
    ["Lộ Bàng Thổ", 1991, { relation: "same", rating: "neutral" }],
  ])("relates the element of Lộ Bàng Thổ to that of %s", (_, femaleYear, expected) => {
    expect(compareYears(1990, femaleYear).elements).toEqual(expected);
  });

  test("pairs the trigrams Đoài and Ly as Ngũ Quỷ", () => {
    expect(compareYears(1984, 1985).trigrams).toEqual({ mansion: "nguQuy", rating: "bad" });
  });

  test.each([
    ["harmonious", "no relation is bad", 1990, 1998],
    ["contrasting", "no relation is good", 1990, 1999],
    ["mixed", "good and bad relations hold", 1989, 1992],
  ])("returns the summary %s when %s", (expected, _, maleYear, femaleYear) => {
    expect(compareYears(maleYear, femaleYear).summary).toBe(expected);
  });

  test("gives the same ratings when the partners are swapped", () => {
    const partnerArbitrary = fc.record({
      birthLunarYear: fc.integer({ min: 1899, max: 2100 }),
      gender: fc.constantFrom("male", "female"),
    });
    const listRatings = ({ branches, stems, elements, trigrams }) =>
      [...branches, stems, elements, trigrams].map(({ rating }) => rating);
    fc.assert(
      fc.property(partnerArbitrary, partnerArbitrary, (first, second) => {
        expect(listRatings(computeCompatibility(second, first))).toEqual(
          listRatings(computeCompatibility(first, second)),
        );
      }),
      { seed: 2027, numRuns: 500 },
    );
  });
});
