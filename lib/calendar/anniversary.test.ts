import fc from "fast-check";

import { readCsvRecords } from "@/scripts/support/csv";

import { findAnniversaryDate, findNextAnniversaryDate } from "./anniversary";
import { addDays, countDaysBetween, MIN_DATE } from "./solarDate";

test("moves 30/12 to day 29 in lunar year 2026, whose month 12 is short", () => {
  expect(findAnniversaryDate({ month: 12, day: 30 }, 2026)).toBe("2027-02-05");
});

test("uses the base month for 10/5 in lunar year 2028, which repeats month 5", () => {
  expect(findAnniversaryDate({ month: 5, day: 10 }, 2028)).toBe("2028-06-02");
});

test("returns the last day of every base month in the reference table for day 30", () => {
  const baseMonths = readCsvRecords("tests/fixtures/calendar/lunar-months.csv").filter((row) => row.is_leap === "0");
  const dates = baseMonths.map((row) =>
    findAnniversaryDate({ month: Number(row.lunar_month), day: 30 }, Number(row.lunar_year)),
  );
  expect(dates).toEqual(baseMonths.map((row) => addDays(row.first_day, Number(row.day_count) - 1)));
});

test.each([
  [{ month: 1, day: 31 }, 2027],
  [{ month: 1, day: 0 }, 2027],
  [{ month: 13, day: 1 }, 2027],
  [{ month: 1, day: 1 }, 1898],
  [{ month: 1, day: 1 }, 2101],
  [{ month: 1, day: 1 }, NaN],
])("throws RangeError for %j in lunar year %d", (anniversary, lunarYear) => {
  expect(() => findAnniversaryDate(anniversary, lunarYear)).toThrow(RangeError);
});

describe("findNextAnniversaryDate", () => {
  test.each([
    ["2027-01-19", "2027-01-19"],
    ["2027-01-20", "2028-01-08"],
    ["1850-01-01", "1900-01-12"],
    ["2100-12-31", null],
    ["2150-01-01", null],
  ])("from %s, returns %s for 12/12", (startDate, expectedDate) => {
    expect(findNextAnniversaryDate({ month: 12, day: 12 }, startDate)).toBe(expectedDate);
  });

  test("returns a date within 13 lunar months of any startDate before 2099", () => {
    const anniversaries = fc.record({ month: fc.integer({ min: 1, max: 12 }), day: fc.integer({ min: 1, max: 30 }) });
    const dates = fc.nat(countDaysBetween(MIN_DATE, "2098-12-31")).map((dayOffset) => addDays(MIN_DATE, dayOffset));
    fc.assert(
      fc.property(anniversaries, dates, (anniversary, startDate) => {
        expect(countDaysBetween(startDate, findNextAnniversaryDate(anniversary, startDate))).toBeLessThanOrEqual(385);
      }),
      { seed: 1, numRuns: 1000 },
    );
  });
});
