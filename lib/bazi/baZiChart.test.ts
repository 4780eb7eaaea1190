import { LIFE_STAGE_IDS } from "@/lib/calendar/lifeStages";
import { getNaYinIndex } from "@/lib/calendar/naYin";
import { getCycleIndex, getCycleStemBranch } from "@/lib/calendar/stemBranch";
import { cases } from "@/tests/fixtures/easternCharts/bazi-charts.json";
import { assertForAllBirths } from "@/tests/support/birthArbitraries";
import { buildBirthData } from "@/tests/support/birthData";
import { parsePillars, parseStemBranch } from "@/tests/support/pillars";

import { computeBaZiChart } from "./baZiChart";
import { getHiddenStems } from "./hiddenStems";
import { getLifeStage } from "./lifeStage";
import { listLuckPillars } from "./luckPillars";
import { listKnownPillars } from "./pillars";
import { getTenGod } from "./tenGods";

const TERM_TOLERANCE_MS = 120_000;

describe.each(cases)("reference chart of $input.solarDate $input.clockTime ($kind)", ({ input, expected }) => {
  const birthData = buildBirthData({ gender: input.gender, birthDate: input.solarDate, birthTime: input.clockTime });
  const chart = computeBaZiChart(birthData);
  const pillars = listKnownPillars(chart.pillars);
  const dayMaster = chart.pillars.day.stem;
  const hiddenStems = pillars.map(({ branch }) => getHiddenStems(branch).map(({ stem }) => stem));

  test("has the expected pillars", () => {
    expect(pillars.map(({ stem, branch }) => [stem, branch])).toEqual(expected.pillars);
  });

  test("has the expected attributes on each pillar", () => {
    const { tenGods, hiddenTenGods, lifeStages, naYin } = expected;

    expect({
      tenGods: pillars.map(({ id, stem }) => (id === "day" ? null : getTenGod(dayMaster, stem))),
      hiddenStems,
      hiddenTenGods: hiddenStems.map((stems) => stems.map((stem) => getTenGod(dayMaster, stem))),
      lifeStages: pillars.map(({ branch }) => LIFE_STAGE_IDS.indexOf(getLifeStage(dayMaster, branch))),
      naYin: pillars.map(getNaYinIndex),
    }).toEqual({ tenGods, hiddenStems: expected.hiddenStems, hiddenTenGods, lifeStages, naYin });
  });

  test("has the expected luck direction and start age", () => {
    expect(chart.luck).toMatchObject({ direction: expected.luck.direction, startAge: expected.luck.start });
  });

  test("has the luck term within 120 seconds of the expected instant", () => {
    expect(Math.abs(chart.luck.termUtcMillis - Date.parse(expected.luck.termUtc))).toBeLessThan(TERM_TOLERANCE_MS);
  });

  test("has the expected first luck pillar", () => {
    const [{ stem, branch }] = listLuckPillars(chart);

    expect([stem, branch]).toEqual(expected.luck.firstPillar);
  });
});

describe("computeBaZiChart", () => {
  test.each([
    ["15:20", "Quý Mão, Ất Sửu, Mậu Tuất, Canh Thân"],
    ["15:35", "Giáp Thìn, Bính Dần, Mậu Tuất, Canh Thân"],
  ])("changes the year and month at the instant of Lập Xuân: 2024-02-04 %s", (birthTime, expected) => {
    const { pillars } = computeBaZiChart(buildBirthData({ birthDate: "2024-02-04", birthTime }));

    expect(pillars).toEqual(parsePillars(expected));
  });

  test("keeps the old year between Tết and Lập Xuân", () => {
    const { pillars } = computeBaZiChart(buildBirthData({ birthDate: "2025-01-31", birthTime: "10:00" }));

    expect(pillars.year).toEqual(parseStemBranch("Giáp Thìn"));
  });

  test("takes the year and month of a birth abroad from its UTC instant", () => {
    const birthData = buildBirthData({ zoneId: "America/Los_Angeles", birthDate: "2024-02-04", birthTime: "00:35" });

    expect(computeBaZiChart(birthData).pillars).toEqual(parsePillars("Giáp Thìn, Bính Dần, Mậu Tuất, Nhâm Tý"));
  });

  test.each([
    [undefined, "Quý Mão, Ất Sửu, Mậu Tuất"],
    ["before", "Quý Mão, Ất Sửu, Mậu Tuất"],
    ["after", "Giáp Thìn, Bính Dần, Mậu Tuất"],
  ])("returns three pillars for termSide %s when birthTime is null", (termSide, expected) => {
    const { pillars } = computeBaZiChart(buildBirthData({ birthDate: "2024-02-04", birthTime: null }), termSide);

    expect(pillars).toEqual(parsePillars(expected));
  });

  test("ignores termSide when birthTime is known", () => {
    const birthData = buildBirthData({ birthDate: "2024-02-04", birthTime: "15:20" });

    expect(computeBaZiChart(birthData, "after")).toEqual(computeBaZiChart(birthData));
  });
});

describe("the chart of any supported birth", () => {
  test("has four pairs of the 60-pair cycle", () => {
    assertForAllBirths((birthData) => {
      const pillars = Object.values(computeBaZiChart(birthData).pillars);

      expect(pillars.map(getCycleIndex).map(getCycleStemBranch)).toEqual(pillars);
    });
  });

  test("starts its first luck pillar by age 10", () => {
    assertForAllBirths((birthData) => {
      expect(computeBaZiChart(birthData).luck.startAge.years).toBeLessThanOrEqual(10);
    });
  });

  test("has noon's first three pillars when birthTime is null", () => {
    assertForAllBirths((birthData) => {
      const noonPillars = computeBaZiChart({ ...birthData, birthTime: "12:00" }).pillars;

      expect(computeBaZiChart({ ...birthData, birthTime: null }).pillars).toEqual({ ...noonPillars, hour: null });
    });
  });
});
