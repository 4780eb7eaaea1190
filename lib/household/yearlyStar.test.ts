import fc from "fast-check";

import { createRange } from "@/lib/math/range";

import { AFFLICTION_IDS, computeYearlyStar, listStarCycle, YEARLY_STARS } from "./yearlyStar";

function computeNineYears(birthYear, firstYear, gender) {
  return createRange(firstYear, firstYear + 8).map((year) => computeYearlyStar(birthYear, year, gender).starIndex);
}

describe("computeYearlyStar", () => {
  // Published by Ngày Đẹp and Lịch Ngày Tốt.
  test.each([
    [1946, "female", 2027, "keDo", "thienTinh"],
    [1957, "male", 2027, "thaiAm", "diemVuong"],
    [1967, "female", 2027, "thaiDuong", "diaVong"],
    [1975, "male", 2026, "keDo", "diaVong"],
    [1988, "male", 2026, "thuyDieu", "thienTinh"],
  ])("agrees with the published table for %i, %s, in %i", (birthYear, gender, year, starId, afflictionId) => {
    const { starIndex, afflictionIndex } = computeYearlyStar(birthYear, year, gender);
    expect([YEARLY_STARS[starIndex].id, AFFLICTION_IDS[afflictionIndex]]).toEqual([starId, afflictionId]);
  });

  test.each(["male", "female"])("gives a %s each of the nine stars in nine years", (gender) => {
    expect(computeNineYears(1990, 2026, gender).sort()).toEqual(createRange(0, 8));
  });

  test.each(["male", "female"])("gives a %s the same affliction at lunar ages 29 and 30", (gender) => {
    const { afflictionIndex } = computeYearlyStar(1990, 2018, gender);
    expect(computeYearlyStar(1990, 2019, gender).afflictionIndex).toBe(afflictionIndex);
  });

  test("returns null below lunar age 10", () => {
    expect(computeYearlyStar(2018, 2026, "male")).toBeNull();
  });
});

test("listStarCycle agrees with computeYearlyStar for nine consecutive years", () => {
  fc.assert(
    fc.property(fc.integer({ min: 1899, max: 2017 }), fc.constantFrom("male", "female"), (birthYear, gender) => {
      const starIndexes = computeNineYears(birthYear, 2026, gender);
      expect(listStarCycle(starIndexes[0], gender)).toEqual(starIndexes);
    }),
    { seed: 2027 },
  );
});
