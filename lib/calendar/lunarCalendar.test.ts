import { execFileSync } from "node:child_process";

import fc from "fast-check";

import { createRange } from "@/lib/math/range";
import { readCsvRecords } from "@/scripts/support/csv";

import {
  convertDayNumberToLunar,
  convertLunarToDayNumber,
  convertLunarToSolar,
  convertSolarToLunar,
  findLunarDateError,
  getLeapMonth,
  getLunarMonthDayCount,
} from "./lunarCalendar";
import { convertDateToDayNumber, convertDayNumberToDate, MAX_DATE, MIN_DATE } from "./solarDate";

const records = readCsvRecords("tests/fixtures/calendar/lunar-months.csv");
const firstSolarDates = records.map((record) => record.first_day);
const firstLunarDates = records.map((record) => ({
  year: Number(record.lunar_year),
  month: Number(record.lunar_month),
  day: 1,
  leap: record.is_leap === "1",
}));

describe("convertSolarToLunar", () => {
  test("returns day 1 of the expected month for all 2,487 months", () => {
    const lunarDates = firstSolarDates.map((date) => convertSolarToLunar(date));

    expect(lunarDates).toHaveLength(2487);
    expect(lunarDates).toEqual(firstLunarDates);
  });

  test.each([
    ["2023-02-16", { year: 2023, month: 1, day: 26, leap: false }],
    ["2008-01-06", { year: 2007, month: 11, day: 28, leap: false }],
    ["2033-12-22", { year: 2033, month: 11, day: 1, leap: true }],
    ["1985-01-21", { year: 1985, month: 1, day: 1, leap: false }],
    ["2007-02-17", { year: 2007, month: 1, day: 1, leap: false }],
  ])("converts %s to %j", (date, expected) => {
    expect(convertSolarToLunar(date)).toEqual(expected);
  });

  test("follows the UTC+8 calendar in every month when calendarOffsetHours is 8", () => {
    const expectedStarts = records.map(
      (record) =>
        record.utc_plus_8_variant || `${record.lunar_month}${record.is_leap === "1" ? "L" : ""}@${record.first_day}`,
    );

    const mismatches = expectedStarts.filter((expectedStart) => {
      const [expectedMonth, date] = expectedStart.split("@");
      const { month, day, leap } = convertSolarToLunar(date, 8);
      return day !== 1 || `${month}${leap ? "L" : ""}` !== expectedMonth;
    });

    expect(mismatches).toEqual([]);
  });

  test.each(["1899-12-31", "2101-01-01", "2023-02-30", "16/02/2023", ""])("throws RangeError for %j", (date) => {
    expect(() => convertSolarToLunar(date)).toThrow(RangeError);
  });
});

describe("convertLunarToSolar", () => {
  test.each([7, 8])("inverts convertSolarToLunar on every day of 1900–2100 at UTC+%d", (offsetHours) => {
    const dayNumbers = createRange(convertDateToDayNumber(MIN_DATE), convertDateToDayNumber(MAX_DATE));

    const mismatches = dayNumbers
      .map(convertDayNumberToDate)
      .filter((date) => convertLunarToSolar(convertSolarToLunar(date, offsetHours), offsetHours) !== date);

    expect(mismatches).toEqual([]);
  });

  test("names the month's day count when the day does not exist", () => {
    expect(() => convertLunarToSolar({ year: 2023, month: 9, day: 30, leap: false })).toThrow(
      "lunarDay must be in 1..29 for month 9 of 2023; received 30",
    );
  });

  test("throws RangeError exactly when findLunarDateError returns an error", () => {
    const lunarDates = fc.record({
      year: fc.integer({ min: 1895, max: 2105 }),
      month: fc.integer({ min: 0, max: 13 }),
      day: fc.integer({ min: 0, max: 31 }),
      leap: fc.boolean(),
    });

    fc.assert(
      fc.property(lunarDates, (lunarDate) => {
        const conversion = expect(() => convertLunarToSolar(lunarDate));
        if (findLunarDateError(lunarDate) === null) conversion.not.toThrow();
        else conversion.toThrow(RangeError);
      }),
      { seed: 1, numRuns: 500 },
    );
  });
});

// Jest cannot change the zone of a running process. Apia skipped 2011-12-30, and São Paulo's DST skipped midnight.
test.each(["Pacific/Apia", "America/Sao_Paulo"])("every day round-trips when the device zone is %s", (zoneId) => {
  const script = `
    const { convertLunarToSolar, convertSolarToLunar } = require("./lib/calendar/lunarCalendar");
    const { addDays } = require("./lib/calendar/solarDate");
    const dates = Array.from({ length: 73414 }, (_, dayCount) => addDays("1900-01-01", dayCount));
    JSON.stringify({
      lastDate: dates.at(-1),
      tet2007: convertLunarToSolar({ year: 2007, month: 1, day: 1, leap: false }),
      mismatches: dates.filter((date) => convertLunarToSolar(convertSolarToLunar(date)) !== date),
    });`;

  const output = execFileSync(process.execPath, ["--require", "tsx/cjs", "--print", script], {
    env: { ...process.env, TZ: zoneId },
    encoding: "utf8",
  });

  expect(JSON.parse(output)).toEqual({ lastDate: "2100-12-31", tet2007: "2007-02-17", mismatches: [] });
});

describe.each([
  ["1899-11-03", { year: 1899, month: 10, day: 1, leap: false }],
  ["1899-12-31", { year: 1899, month: 11, day: 29, leap: false }],
  ["2101-01-01", { year: 2100, month: 12, day: 2, leap: false }],
  ["2101-02-28", { year: 2101, month: 2, day: 1, leap: false }],
])("%s, in the margin outside 1900–2100", (date, lunarDate) => {
  test("converts from a day number", () => {
    expect(convertDayNumberToLunar(convertDateToDayNumber(date))).toEqual(lunarDate);
  });

  test("converts to a day number", () => {
    expect(convertDayNumberToDate(convertLunarToDayNumber(lunarDate))).toBe(date);
  });
});

test.each([
  [null, { year: 1899, month: 12, day: 1, leap: false }],
  [null, { year: 2100, month: 12, day: 1, leap: false }],
  [null, { year: 2023, month: 2, day: 29, leap: true }],
  ["outOfRange", { year: 1899, month: 11, day: 29, leap: false }],
  ["outOfRange", { year: 2100, month: 12, day: 2, leap: false }],
  ["outOfRange", { year: 199, month: 1, day: 1, leap: false }],
  ["nonexistentLeapMonth", { year: 2023, month: 3, day: 1, leap: true }],
  ["nonexistentDay", { year: 2023, month: 9, day: 30, leap: false }],
  ["malformed", { year: NaN, month: 1, day: 1, leap: false }],
  ["malformed", { year: 2023, month: 13, day: 1, leap: false }],
  ["malformed", { year: 2023, month: 1, day: 1.5, leap: false }],
])("findLunarDateError returns %s for %j", (expected, lunarDate) => {
  expect(findLunarDateError(lunarDate)).toBe(expected);
});

test("getLunarMonthDayCount returns the expected day count of every month", () => {
  const dayCounts = firstLunarDates.map((lunarDate) => getLunarMonthDayCount(lunarDate));

  expect(dayCounts).toEqual(records.map((record) => Number(record.day_count)));
});

test.each([
  [1938, 8],
  [2023, 2],
  [2024, null],
  [2033, 11],
  [2034, null],
])("getLeapMonth(%d) returns %s", (lunarYear, expected) => {
  expect(getLeapMonth(lunarYear)).toBe(expected);
});
