import attributesById from "@/data/ziWeiStars.json";
import { createRange } from "@/lib/math/range";

import { getStarAttributes, getStarBrightness, MAJOR_STAR_IDS, STAR_IDS, TRANSFORMATION_IDS } from "./stars";

describe("the star table", () => {
  test("has 105 distinct stars", () => {
    expect(new Set(STAR_IDS).size).toBe(105);
  });

  test("has attributes for exactly the stars and the transformations", () => {
    expect(Object.keys(attributesById).sort()).toEqual([...STAR_IDS, ...TRANSFORMATION_IDS].sort());
  });

  test.each(MAJOR_STAR_IDS)("grades the major star %s once at every branch", (starId) => {
    const gradedBranches = Object.values(getStarAttributes(starId).brightness).flat();

    expect(gradedBranches.sort((first, second) => first - second)).toEqual(createRange(0, 11));
  });

  test("omits nature only for major stars and life stages", () => {
    const starsWithoutNature = STAR_IDS.map(getStarAttributes).filter((star) => star.nature === undefined);

    expect(new Set(starsWithoutNature.map((star) => star.category))).toEqual(new Set(["major", "lifeStage"]));
  });
});

describe("getStarBrightness", () => {
  test.each([
    ["thaiDuong", 6, "mieu"],
    ["thaiDuong", 0, "ham"],
    ["thaiAm", 0, "vuong"],
    ["tuVi", 3, "binh"],
    ["kinhDuong", 4, "dac"],
    ["hoaKy", 1, "dac"],
    ["hoaKy", 2, null],
    ["taPhu", 4, null],
  ])("grades %s at branch %i as %s", (starId, branch, expected) => {
    expect(getStarBrightness(starId, branch)).toBe(expected);
  });
});
