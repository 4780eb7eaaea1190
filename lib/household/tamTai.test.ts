import fc from "fast-check";

import { createRange } from "@/lib/math/range";

import { checkTamTai } from "./tamTai";

describe("checkTamTai", () => {
  test.each([
    ["Thân Tý Thìn", [1980, 1984, 1988], [2022, 2023, 2024]],
    ["Hợi Mão Mùi", [1983, 1987, 1991], [2025, 2026, 2027]],
    ["Dần Ngọ Tuất", [1986, 1990, 1994], [2028, 2029, 2030]],
    ["Tỵ Dậu Sửu", [1989, 1993, 1997], [2031, 2032, 2033]],
  ])("fails three years of twelve for births in %s", (_, birthYears, expected) => {
    for (const birthYear of birthYears) {
      expect(createRange(2022, 2033).filter((year) => !checkTamTai(birthYear, year).passed)).toEqual(expected);
    }
  });

  test("numbers the years of a period that crosses from Hợi to Tý", () => {
    const kinds = createRange(2030, 2034).map((year) => checkTamTai(1989, year).kind);
    expect(kinds).toEqual([null, "first", "second", "third", null]);
  });

  test("returns the next period for a year that passes", () => {
    expect(checkTamTai(1984, 2025).period).toEqual({ firstYear: 2034, lastYear: 2036 });
  });

  test("fails exactly when period contains targetLunarYear", () => {
    const yearArbitrary = fc.integer({ min: 1899, max: 2100 });
    fc.assert(
      fc.property(yearArbitrary, yearArbitrary, (birthYear, targetYear) => {
        const { passed, period } = checkTamTai(birthYear, targetYear);
        expect(period.firstYear <= targetYear && targetYear <= period.lastYear).toBe(!passed);
      }),
      { seed: 2027 },
    );
  });
});
