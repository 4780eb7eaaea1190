import { LIFE_STAGE_IDS } from "@/lib/calendar/lifeStages";
import { getYearStemBranch } from "@/lib/calendar/stemBranch";
import { cases } from "@/tests/fixtures/easternCharts/ziwei-charts.json";
import { assertForAllBirths } from "@/tests/support/birthArbitraries";
import { buildBirthData } from "@/tests/support/birthData";
import { parseStemBranch } from "@/tests/support/pillars";

import { computeAnnualCycle, getAnnualYearBranch, listDecadeCycles } from "./cycles";
import { listPalaces } from "./palaceContents";
import { BAC_SI_RING, STAR_IDS, THAI_TUE_RING } from "./stars";
import { computeZiWeiChart, getBirthStemBranches, listZiWeiConventions } from "./ziWeiChart";

function computePalaces(birthData) {
  const chart = computeZiWeiChart(birthData);
  return listPalaces(chart, computeAnnualCycle(chart, chart.lunarDate.year));
}

describe.each(cases)("reference chart of $input.solarDate $input.clockTime", ({ input, expected }) => {
  const birthData = buildBirthData({ gender: input.gender, birthDate: input.solarDate, birthTime: input.clockTime });
  const chart = computeZiWeiChart(birthData);

  test("has the expected palaces, bureau, rulers, transformations and voids", () => {
    const { lifePalace, bodyPalace, bureau, lifeRuler, bodyRuler, transformations, tuan, triet } = expected;
    const voids = { tuan, triet };

    expect(chart).toMatchObject({ lifePalace, bodyPalace, bureau, lifeRuler, bodyRuler, transformations, voids });
  });

  test("has every star at the expected branch", () => {
    expect(chart.starBranches).toEqual(expected.stars);
  });

  test("has the expected palace stems", () => {
    expect(computePalaces(birthData).map((palace) => palace.stem)).toEqual(expected.palaceStems);
  });

  test("has the expected decade start ages", () => {
    const cyclesByBranch = listDecadeCycles(chart).sort((first, second) => first.branch - second.branch);

    expect(cyclesByBranch.map((cycle) => cycle.startAge)).toEqual(expected.decadeStartAges);
  });

  test("has the expected annual palace and stars", () => {
    const { lunarYear, age, palace, stars } = expected.annual;

    expect(computeAnnualCycle(chart, lunarYear)).toEqual({ lunarAge: age, annualPalace: palace, starBranches: stars });
  });

  test("labels the expected annual palace with the branch of its year", () => {
    const { lunarYear, palace } = expected.annual;

    expect(getAnnualYearBranch(chart, palace)).toBe(getYearStemBranch(lunarYear).branch);
  });
});

describe("computeZiWeiChart", () => {
  test.each([
    ["Saigon's UTC+8 clock", "Asia/Ho_Chi_Minh", "1970-06-15", "09:30", 2, 5, 1],
    ["DST abroad", "America/Los_Angeles", "1995-07-04", "13:30", 1, 6, 10],
    ["23:30 on the eve of Tết", "Asia/Hanoi", "2024-02-09", "23:30", 2, 6, 9],
    ["day 15 of a leap month", "Asia/Hanoi", "2020-06-06", "08:00", 1, 6, 1],
    ["day 16 of a leap month", "Asia/Hanoi", "2020-06-07", "08:00", 2, 5, 9],
    ["a month that differs from China's", "Asia/Hanoi", "1985-01-25", "08:00", 10, 5, 2],
  ])("applies the rule for %s", (_rule, zoneId, birthDate, birthTime, lifePalace, bureau, tuVi) => {
    const chart = computeZiWeiChart(buildBirthData({ zoneId, birthDate, birthTime }));

    expect(chart).toMatchObject({ lifePalace, bureau, starBranches: { tuVi } });
  });

  test("throws RangeError when birthTime is null", () => {
    expect(() => computeZiWeiChart(buildBirthData({ birthTime: null }))).toThrow(RangeError);
  });
});

describe("getBirthStemBranches", () => {
  test("names the lunar month, and the day that starts at 23:00", () => {
    const chart = computeZiWeiChart(buildBirthData({ birthDate: "2024-02-09", birthTime: "23:30" }));

    expect(getBirthStemBranches(chart)).toEqual({
      month: parseStemBranch("Bính Dần"),
      day: parseStemBranch("Giáp Thìn"),
      hour: parseStemBranch("Giáp Tý"),
    });
  });

  test.each([
    ["2020-06-06", "Tân Tỵ"],
    ["2020-06-07", "Nhâm Ngọ"],
  ])("casts %s, in leap month 4, in the month %s", (birthDate, expected) => {
    const chart = computeZiWeiChart(buildBirthData({ birthDate }));

    expect(getBirthStemBranches(chart).month).toEqual(parseStemBranch(expected));
  });
});

describe("listZiWeiConventions", () => {
  test.each([
    ["1991-05-15", []],
    ["1990-05-15", ["canhTransformations"]],
    ["1992-05-15", ["nhamTransformations"]],
    ["2023-04-10", ["leapMonth"]],
  ])("for a birth on %s returns %j", (birthDate, expected) => {
    expect(listZiWeiConventions(computeZiWeiChart(buildBirthData({ birthDate })))).toEqual(expected);
  });
});

describe("the chart of any supported birth", () => {
  test("has each of the 105 stars in exactly one palace", () => {
    const expectedIds = [...STAR_IDS].sort();
    assertForAllBirths((birthData) => {
      const stars = computePalaces(birthData).flatMap((palace) => [...palace.majorStars, ...palace.otherStars]);

      expect(stars.map((star) => star.id).sort()).toEqual(expectedIds);
    });
  });

  test.each([
    ["Thái Tuế", THAI_TUE_RING],
    ["Bác Sĩ", BAC_SI_RING],
    ["Tràng Sinh", LIFE_STAGE_IDS],
  ])("fills all 12 palaces with the %s ring", (_name, ring) => {
    assertForAllBirths((birthData) => {
      const { starBranches } = computeZiWeiChart(birthData);

      expect(new Set(ring.map((starId) => starBranches[starId])).size).toBe(12);
    });
  });

  test("has at most two major stars in a palace", () => {
    assertForAllBirths((birthData) => {
      const majorStarCounts = computePalaces(birthData).map((palace) => palace.majorStars.length);

      expect(Math.max(...majorStarCounts)).toBeLessThanOrEqual(2);
    });
  });

  test("has the body palace an even number of branches from the life palace", () => {
    assertForAllBirths((birthData) => {
      const { lifePalace, bodyPalace } = computeZiWeiChart(birthData);

      expect(bodyPalace % 2).toBe(lifePalace % 2);
    });
  });
});
