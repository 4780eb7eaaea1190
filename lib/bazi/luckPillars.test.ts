import { buildBirthData } from "@/tests/support/birthData";
import { parseStemBranch } from "@/tests/support/pillars";

import { computeBaZiChart } from "./baZiChart";
import { findLuckPillar, listLuckPillars } from "./luckPillars";

/** A reference chart: month Đinh Mùi, running backward from the age of 1 year, 7 months and 8 days. */
const chart = computeBaZiChart(buildBirthData({ birthDate: "1977-07-12", birthTime: "08:33" }));

describe("listLuckPillars", () => {
  test("steps from the month pillar every ten years", () => {
    expect(listLuckPillars(chart).slice(0, 2)).toEqual([
      { ...parseStemBranch("Bính Ngọ"), startAgeYears: 1, startDate: "1979-02-20", endDate: "1989-02-20" },
      { ...parseStemBranch("Ất Tỵ"), startAgeYears: 11, startDate: "1989-02-20", endDate: "1999-02-20" },
    ]);
  });

  test("clamps to the last day of the month before it adds the days", () => {
    const monthEndChart = computeBaZiChart(buildBirthData({ birthDate: "1977-07-31" }));

    const [firstPillar] = listLuckPillars({ ...monthEndChart, luck: chart.luck });

    expect(firstPillar.startDate).toBe("1979-03-08");
  });
});

describe("findLuckPillar", () => {
  const luckPillars = listLuckPillars(chart);

  test.each([
    ["1979-02-20", 0],
    ["1989-02-19", 0],
    ["1989-02-20", 1],
  ])("on %s returns the pillar at index %i", (date, expectedIndex) => {
    expect(findLuckPillar(luckPillars, date)).toBe(luckPillars[expectedIndex]);
  });

  test.each(["1979-02-19", "2079-02-20"])("returns null on %s, outside the listed pillars", (date) => {
    expect(findLuckPillar(luckPillars, date)).toBeNull();
  });
});
