import fc from "fast-check";
import { DateTime } from "luxon";

import { addDays, convertDateToDayNumber, findDateError, getWeekdayIndex } from "./solarDate";

const FIRST_DAY = DateTime.utc(1900, 1, 1);
const dayCounts = fc.integer({ min: 0, max: 73_413 });

test.each([
  ["1900-01-01", null],
  ["2100-12-31", null],
  ["2000-02-29", null],
  ["1899-12-31", "outOfRange"],
  ["2101-01-01", "outOfRange"],
  ["1900-02-29", "malformed"],
  ["2100-02-29", "malformed"],
  ["2027-13-01", "malformed"],
  ["2027-1-7", "malformed"],
  ["", "malformed"],
])("findDateError(%j) returns %s", (date, expected) => {
  expect(findDateError(date)).toBe(expected);
});

test("2000-01-01 has Julian day number 2451545", () => {
  expect(convertDateToDayNumber("2000-01-01")).toBe(2_451_545);
});

test("addDays agrees with luxon", () => {
  const property = fc.property(dayCounts, (days) => {
    expect(addDays("1900-01-01", days)).toBe(FIRST_DAY.plus({ days }).toISODate());
  });
  fc.assert(property, { seed: 1 });
});

test("getWeekdayIndex agrees with luxon", () => {
  const property = fc.property(dayCounts, (days) => {
    const day = FIRST_DAY.plus({ days });
    expect(getWeekdayIndex(day.toISODate())).toBe(day.weekday - 1);
  });
  fc.assert(property, { seed: 1 });
});
