import { ACTIVITIES } from "./activities";
import { computeDayAlmanac } from "./dayAlmanac";
import { findAuspiciousDays, findDateRangeError, findDayReasons, getLongestDateRange } from "./dayFinder";

const YEAR_QUERY = { startDate: "2027-01-01", endDate: "2027-12-31", activity: "wedding" };
/** 2027-01-08 is Đinh Hợi. Its clashing years are Kỷ Tỵ, Quý Tỵ, Quý Mùi and Quý Sửu. */
const SINGLE_DAY_QUERY = { startDate: "2027-01-08", endDate: "2027-01-08", activity: "opening" };

describe("findDateRangeError", () => {
  test.each([
    ["2027-01-01", "2027-01-01", null],
    ["2027-01-01", "2028-01-02", null],
    ["2027-01-01", "2028-01-03", "tooLong"],
    ["2027-01-02", "2027-01-01", "reversed"],
    ["1899-12-31", "1900-01-31", "invalidStartDate"],
    ["2027-02-30", "2027-03-31", "invalidStartDate"],
    ["2100-12-01", "2101-01-01", "invalidEndDate"],
  ])("for %s to %s returns %s", (startDate, endDate, expected) => {
    expect(findDateRangeError(startDate, endDate)).toBe(expected);
  });
});

describe("getLongestDateRange", () => {
  test.each([
    ["2027-01-07", { startDate: "2027-01-07", endDate: "2028-01-08" }],
    ["2100-12-01", { startDate: "2099-12-30", endDate: "2100-12-31" }],
  ])("returns 366 supported days that include %s", (startDate, expected) => {
    expect(getLongestDateRange(startDate)).toEqual(expected);
  });
});

describe("findAuspiciousDays", () => {
  test.each([
    [74, "wedding"],
    [105, "opening"],
    [112, "groundbreaking"],
    [30, "demolition"],
  ])("finds %i %s days in 2027", (expectedCount, activity) => {
    expect(findAuspiciousDays({ ...YEAR_QUERY, activity })).toHaveLength(expectedCount);
  });

  test.each(ACTIVITIES)("finds a day for %s in 2027", (activity) => {
    expect(findAuspiciousDays({ ...YEAR_QUERY, activity })).not.toHaveLength(0);
  });

  test("sorts by descending score", () => {
    const scores = findAuspiciousDays(YEAR_QUERY).map((day) => day.score);
    expect(scores).toEqual(scores.toSorted((first, second) => second - first));
  });

  test("sorts days with equal scores by date", () => {
    const days = findAuspiciousDays(YEAR_QUERY);
    const tiedPairs = days
      .slice(1)
      .map((day, index) => [days[index], day])
      .filter(([first, second]) => first.score === second.score);
    expect(new Set(tiedPairs.map(([first, second]) => first.date < second.date))).toEqual(new Set([true]));
  });

  test.each([
    ["keeps a day for a birth year that does not clash", [1990], 1],
    ["excludes a day for a birth year in the clash table", [2003], 0],
    ["excludes a day for a birth year with the opposite branch", [2001], 0],
    ["excludes a day when only the second birth year clashes", [1990, 2003], 0],
  ])("%s", (_, birthLunarYears, expectedCount) => {
    expect(findAuspiciousDays({ ...SINGLE_DAY_QUERY, birthLunarYears })).toHaveLength(expectedCount);
  });

  test("returns only Saturdays and Sundays with weekendsOnly", () => {
    const days = findAuspiciousDays({ ...YEAR_QUERY, weekendsOnly: true });
    expect(new Set(days.map((day) => new Date(day.date).getUTCDay()))).toEqual(new Set([6, 0]));
  });

  test.each([{ endDate: "2028-02-05" }, { endDate: "2026-12-31" }, { startDate: "" }, { activity: "fishing" }])(
    "throws RangeError for %j",
    (overrides) => {
      expect(() => findAuspiciousDays({ ...YEAR_QUERY, ...overrides })).toThrow(RangeError);
    },
  );
});

describe("findDayReasons", () => {
  const day = computeDayAlmanac("2027-01-08");

  test.each([
    ["construction", "khai"],
    ["opening", null],
  ])("names the officer only when it favours %s", (activity, expected) => {
    expect(findDayReasons(day, activity).officer).toBe(expected);
  });

  test("lists the stars that favour the activity by descending weight", () => {
    expect(findDayReasons(day, "opening").stars).toEqual(["sinhKhi", "dichMa", "nhanChuyen", "nguyetTai", "phucHau"]);
  });
});
