import fc from "fast-check";

import { createRange } from "@/lib/math/range";

import { checkHouseBuildingAge, findAgeLenders, findNextGoodYears } from "./houseBuilding";

describe("checkHouseBuildingAge", () => {
  // Published by CafeF, Akisa and Phong Thủy Vượng Tài.
  test.each([
    [1966, 2026, 61, true, true, true],
    [1984, 2026, 43, true, true, true],
    [1988, 2026, 39, false, false, true],
    [1947, 2021, 75, false, false, true],
  ])("agrees with the published check of birth year %i in %i", (birthYear, year, lunarAge, kimLau, hoangOc, tamTai) => {
    expect(checkHouseBuildingAge(birthYear, year)).toMatchObject({
      lunarAge,
      kimLau: { passed: kimLau },
      hoangOc: { passed: hoangOc },
      tamTai: { passed: tamTai },
    });
  });

  test.each([
    ["good", "no rule", 1984],
    ["neutral", "only Tam Tai", 1987],
    ["bad", "only Kim Lâu", 1990],
    ["bad", "only Hoang Ốc", 1989],
  ])("rates a year %s when %s fails", (expected, _, birthYear) => {
    expect(checkHouseBuildingAge(birthYear, 2026).rating).toBe(expected);
  });

  test("applies only Tam Tai below lunar age 10", () => {
    expect(checkHouseBuildingAge(2019, 2026)).toMatchObject({
      kimLau: null,
      hoangOc: null,
      tamTai: { passed: false },
      rating: null,
    });
  });
});

describe("findNextGoodYears", () => {
  test("returns the next three years that pass every rule", () => {
    expect(findNextGoodYears(1990, 2026)).toEqual([2032, 2038, 2047]);
  });

  test("excludes a targetLunarYear that is itself good", () => {
    expect(findNextGoodYears(1990, 2032)[0]).toBe(2038);
  });

  test("stops at 2100", () => {
    expect(findNextGoodYears(2050, 2086)).toEqual([2092, 2098]);
  });

  test("skips no good year", () => {
    fc.assert(
      fc.property(fc.integer({ min: 1899, max: 1980 }), fc.integer({ min: 0, max: 70 }), (birthYear, elapsedYears) => {
        const targetYear = birthYear + elapsedYears;
        const goodYears = findNextGoodYears(birthYear, targetYear);
        const scannedYears = createRange(targetYear + 1, goodYears[2]);
        expect(scannedYears.filter((year) => checkHouseBuildingAge(birthYear, year).rating === "good")).toEqual(
          goodYears,
        );
      }),
      { seed: 2027 },
    );
  });
});

describe("findAgeLenders", () => {
  const lenders = findAgeLenders(1987, 2026);
  const listBirthYears = (items) => items.map((lender) => lender.birthLunarYear);

  test("includes the birth years published as good for 2026", () => {
    expect(listBirthYears(lenders)).toEqual(expect.arrayContaining([1950, 1957, 1966, 1968, 1984, 1996, 2002]));
  });

  test("flags the Dậu years for an owner born in Mão", () => {
    expect(listBirthYears(lenders.filter((lender) => lender.clashesWithOwner))).toEqual([1957, 1969, 1993, 2005]);
  });

  test("flags the Tý years in a Ngọ year", () => {
    expect(listBirthYears(lenders.filter((lender) => lender.clashesWithYear))).toEqual([1948, 1960, 1984, 1996]);
  });

  test("returns only lunar ages from 20 to 80", () => {
    expect(lenders.filter(({ lunarAge }) => lunarAge < 20 || lunarAge > 80)).toEqual([]);
  });

  test("returns only birth years that pass every rule", () => {
    fc.assert(
      fc.property(fc.integer({ min: 1900, max: 2100 }), (targetYear) => {
        const birthYears = listBirthYears(findAgeLenders(targetYear - 30, targetYear));
        const ratings = birthYears.map((birthYear) => checkHouseBuildingAge(birthYear, targetYear).rating);
        expect(new Set(ratings)).toEqual(new Set(["good"]));
      }),
      { seed: 2027 },
    );
  });
});
