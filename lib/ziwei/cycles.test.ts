import { buildBirthData } from "@/tests/support/birthData";

import { computeAnnualCycle, findDecadeCycle } from "./cycles";
import { computeZiWeiChart } from "./ziWeiChart";

/** The first reference chart: born before Tết, so in lunar year 1976, with bureau 2. */
const chart = computeZiWeiChart(buildBirthData({ birthDate: "1977-02-13", birthTime: "18:09" }));

describe("findDecadeCycle", () => {
  test.each([
    [1977, { branch: 4, startAge: 2, endAge: 11, startYear: 1977, endYear: 1986 }],
    [1986, { branch: 4, startAge: 2, endAge: 11, startYear: 1977, endYear: 1986 }],
    [1987, { branch: 5, startAge: 12, endAge: 21, startYear: 1987, endYear: 1996 }],
  ])("returns the cycle that contains lunar year %i", (lunarYear, expected) => {
    expect(findDecadeCycle(chart, lunarYear)).toEqual(expected);
  });

  test.each([1976, 2097])("returns null for lunar year %i, outside the twelve cycles", (lunarYear) => {
    expect(findDecadeCycle(chart, lunarYear)).toBeNull();
  });
});

describe("computeAnnualCycle", () => {
  test("throws RangeError when lunarYear precedes the birth", () => {
    expect(() => computeAnnualCycle(chart, 1975)).toThrow("lunarYear must be at least 1976; received 1975");
  });
});
