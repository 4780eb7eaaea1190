import { readCsvRecords } from "@/scripts/support/csv";

import { findAnniversaryDate } from "./anniversary";
import { addDays } from "./solarDate";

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
