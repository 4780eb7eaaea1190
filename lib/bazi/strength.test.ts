import { assertForAllBirths } from "@/tests/support/birthArbitraries";
import { parsePillars } from "@/tests/support/pillars";

import { computeBaZiChart } from "./baZiChart";
import { computeDayMasterStrength } from "./strength";

/** The worked example of china-testing/bazi. */
const PUBLISHED_PILLARS = parsePillars("Đinh Tỵ, Kỷ Dậu, Quý Mùi, Nhâm Tuất");

describe("computeDayMasterStrength", () => {
  test("returns the element points of the published example", () => {
    const { elementPoints } = computeDayMasterStrength(PUBLISHED_PILLARS);

    expect(elementPoints).toEqual({ wood: 1, fire: 13, earth: 17, metal: 19, water: 10 });
  });

  test.each([
    ["Đinh Tỵ, Kỷ Dậu, Quý Mùi, Kỷ Mùi", 22, "weak", false],
    ["Đinh Tỵ, Kỷ Dậu, Quý Mùi, Nhâm Tuất", 29, "weak", true],
    ["Đinh Tỵ, Kỷ Dậu, Quý Mùi, Quý Sửu", 30, "strong", true],
    ["Đinh Tỵ, Kỷ Dậu, Quý Mùi, Quý Hợi", 32, "strong", true],
    ["Đinh Tỵ, Kỷ Dậu, Quý Tỵ, Quý Hợi", 33, "strong", false],
  ])("rates %s, with %i support points, as %s", (names, supportPoints, level, isNearBalance) => {
    expect(computeDayMasterStrength(parsePillars(names))).toMatchObject({ supportPoints, level, isNearBalance });
  });

  test("requires 24 of 47 points without the hour pillar", () => {
    const strength = computeDayMasterStrength({ ...PUBLISHED_PILLARS, hour: null });

    expect(strength).toMatchObject({ strongThreshold: 24, totalPoints: 47 });
  });

  test("distributes 60 points for any supported birth", () => {
    assertForAllBirths((birthData) => {
      expect(computeDayMasterStrength(computeBaZiChart(birthData).pillars).totalPoints).toBe(60);
    });
  });
});
