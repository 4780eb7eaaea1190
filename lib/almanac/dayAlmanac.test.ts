import fc from "fast-check";

import { addDays, countDaysBetween, MAX_DATE, MIN_DATE } from "@/lib/calendar/solarDate";

import { MAJOR_ACTIVITIES } from "./activities";
import { computeDayAlmanac } from "./dayAlmanac";

function assertForAnyDay(assertDay) {
  const dayOffsets = fc.integer({ min: 0, max: countDaysBetween(MIN_DATE, MAX_DATE) });
  fc.assert(
    fc.property(dayOffsets, (dayOffset) => {
      assertDay(computeDayAlmanac(addDays(MIN_DATE, dayOffset)));
    }),
    { seed: 2027, numRuns: 1000 },
  );
}

// Expected values are from the day pages of xemlicham.com, phonglich.com, licham.net, ngaydep.vn and ngayamlich.com.
describe("computeDayAlmanac against published almanacs", () => {
  test.each([
    ["2026-04-28", { lunarYear: 2026, lunarMonth: 3, lunarDay: 12, leap: false }],
    ["2027-02-05", { lunarYear: 2026, lunarMonth: 12, lunarDay: 29, leap: false }],
    ["2068-10-03", { lunarYear: 2068, lunarMonth: 9, lunarDay: 8, leap: false }],
  ])("returns the lunar date of %s", (date, expected) => {
    expect(computeDayAlmanac(date)).toMatchObject(expected);
  });

  test.each([
    ["1985-03-21", { stem: 1, branch: 1 }, { stem: 5, branch: 3 }, { stem: 5, branch: 7 }],
    ["2030-02-02", { stem: 6, branch: 10 }, { stem: 4, branch: 2 }, { stem: 4, branch: 4 }],
    ["2033-12-22", { stem: 9, branch: 1 }, { stem: 0, branch: 0 }, { stem: 3, branch: 7 }],
  ])("returns the stem-branches of %s", (date, year, month, day) => {
    expect(computeDayAlmanac(date).stemBranch).toEqual({ year, month, day });
  });

  test.each([
    ["2025-07-25", 0],
    ["2026-02-17", 8],
    ["2026-10-08", 5],
    ["2030-02-02", 3],
  ])("returns the officer of %s", (date, expected) => {
    expect(computeDayAlmanac(date).officer).toBe(expected);
  });

  test.each([
    ["2026-02-17", 10],
    ["2026-10-08", 1],
    ["2027-02-05", 5],
    ["2033-12-22", 11],
  ])("returns the deity of %s", (date, expected) => {
    expect(computeDayAlmanac(date).deity).toBe(expected);
  });

  test.each([
    ["2025-07-25", 1],
    ["2026-01-07", 27],
    ["2068-10-03", 13],
  ])("returns the lunar mansion of %s", (date, expected) => {
    expect(computeDayAlmanac(date).lunarMansion).toBe(expected);
  });

  test.each([
    ["2021-06-28", ["thienQuy", "lucHop"], ["trungTang", "phuDauSat", "tamTang"]],
    ["2025-07-25", ["thanhTam"], ["thoPhu", "thanCach", "phuDauSat", "tamTang", "khongPhong"]],
    ["2068-10-03", ["thienDucHop", "nguyetDucHop", "thienQuy", "thanhTam", "lucHop"], ["hoangVu"]],
  ])("returns the stars of %s", (date, goodStars, badStars) => {
    expect(computeDayAlmanac(date)).toMatchObject({ goodStars, badStars });
  });

  test.each([
    ["2026-01-07", [1, 4, 6, 7, 10, 11]],
    ["2026-02-17", [2, 4, 5, 8, 9, 11]],
    ["2026-04-28", [0, 1, 4, 5, 7, 10]],
    ["2026-10-08", [0, 2, 3, 6, 7, 9]],
  ])("returns the auspicious hours of %s", (date, expectedBranches) => {
    const auspiciousHours = computeDayAlmanac(date).hours.filter((hour) => hour.auspicious);
    expect(auspiciousHours.map((hour) => hour.branch)).toEqual(expectedBranches);
  });

  test("returns Tân Tỵ and Đinh Tỵ as the clashing years of 2032-08-21", () => {
    expect(computeDayAlmanac("2032-08-21").clashingYears).toEqual([
      { stem: 7, branch: 5 },
      { stem: 3, branch: 5 },
    ]);
  });

  test.each([
    ["2027-02-05", { hyThan: "NW", taiThan: "SE", hacThan: "E" }],
    ["2033-12-22", { hyThan: "S", taiThan: "E", hacThan: null }],
  ])("returns the departure directions of %s", (date, expected) => {
    expect(computeDayAlmanac(date).departureDirections).toEqual(expected);
  });
});

describe("computeDayAlmanac", () => {
  test.each([
    ["2021-12-20", null, "daiTuyet"],
    ["2021-12-21", "dongChi", "dongChi"],
    ["2021-12-22", null, "dongChi"],
  ])("distinguishes the starting term from the term in effect on %s", (date, solarTerm, currentSolarTerm) => {
    expect(computeDayAlmanac(date)).toMatchObject({ solarTerm, currentSolarTerm });
  });

  test("repeats the officer on the first day of a solar-term month", () => {
    expect(["2026-11-06", "2026-11-07"].map((date) => computeDayAlmanac(date).officer)).toEqual([10, 10]);
  });

  test.each([
    ["2027-01-08", 80, "good"],
    ["2027-01-09", 30, "bad"],
  ])("scores %s as %i", (date, score, rating) => {
    expect(computeDayAlmanac(date)).toMatchObject({ score, rating });
  });

  test.each([
    ["2027-01-08", ["wedding", "travel", "burial"]],
    ["2027-01-09", ["takingOffice", "study"]],
  ])("omits the warnings of minor stars from the avoids of %s", (date, expected) => {
    expect(computeDayAlmanac(date).avoids).toEqual(expected);
  });

  test.each([MIN_DATE, MAX_DATE])("accepts the boundary date %s", (date) => {
    expect(computeDayAlmanac(date).hours).toHaveLength(12);
  });

  test.each(["1899-12-31", "2101-01-01", "2027-02-30", "07/01/2027", ""])("throws RangeError for %j", (date) => {
    expect(() => computeDayAlmanac(date)).toThrow(RangeError);
  });

  test("never lists an activity in both favours and avoids", () => {
    assertForAnyDay(({ favours, avoids }) =>
      expect(favours.filter((activity) => avoids.includes(activity))).toEqual([]),
    );
  });

  test("favours a major activity only on a day that is not rated bad", () => {
    assertForAnyDay(({ favours, rating }) => {
      fc.pre(rating === "bad");
      expect(favours.filter((activity) => MAJOR_ACTIVITIES.includes(activity))).toEqual([]);
    });
  });

  test("returns a score breakdown that sums to the score", () => {
    assertForAnyDay(({ score, scoreBreakdown }) =>
      expect(Object.values(scoreBreakdown).reduce((sum, points) => sum + points)).toBe(score),
    );
  });
});
