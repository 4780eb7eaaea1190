import fc from "fast-check";

import { addDays, countDaysBetween, MAX_DATE, MIN_DATE } from "@/lib/calendar/solarDate";

import {
  createBirthDateEntry,
  EMPTY_BIRTH_DATE_ENTRY,
  isRepeatedMonth,
  resolveBirthDateEntry,
  switchEntryCalendar,
} from "./birthDateEntry";

function buildEntry(calendar, dayMonthYear, overrides = {}) {
  const [day, month, year] = dayMonthYear.split("/");
  return { ...EMPTY_BIRTH_DATE_ENTRY, calendar, day, month, year, ...overrides };
}

describe("resolveBirthDateEntry", () => {
  test.each(["5/6/1970", "05/06/1970", " 5 /6 / 1970", "５/６/１９７０"])("reads the solar entry %p", (text) => {
    expect(resolveBirthDateEntry(buildEntry("solar", text), null).date).toBe("1970-06-05");
  });

  test.each([
    ["solar", "/6/1970", "incomplete"],
    ["solar", "5/6/70", "incomplete"],
    ["solar", "29/2/1900", "malformed"],
    ["solar", "6/15/1970", "malformed"],
    ["solar", "1e1/6/1970", "malformed"],
    ["solar", "31/12/1899", "outOfRange"],
    ["solar", "1/1/2101", "outOfRange"],
    ["lunar", "31/1/1990", "malformed"],
    ["lunar", "1/1/abcd", "malformed"],
    ["lunar", "30/9/2023", "nonexistentDay"],
    ["lunar", "1/1/1899", "outOfRange"],
  ])("rejects the %s entry %p as %s", (calendar, text, error) => {
    expect(resolveBirthDateEntry(buildEntry(calendar, text), null)).toMatchObject({ date: null, error });
  });

  test.each([
    [false, "2020-04-23"],
    [true, "2020-05-23"],
  ])("resolves lunar 1/4/2020 with leap %p to %s", (leap, expectedDate) => {
    expect(resolveBirthDateEntry(buildEntry("lunar", "1/4/2020", { leap }), null).date).toBe(expectedDate);
  });

  test("rejects day 30 of a short leap month that only the Chinese calendar had", () => {
    const entry = buildEntry("lunar", "30/2/1917", { leap: true });

    expect(resolveBirthDateEntry(entry, null).error).toBe("nonexistentDay");
  });

  test("ignores leap in a month that is not repeated", () => {
    expect(resolveBirthDateEntry(buildEntry("lunar", "1/1/2020", { leap: true }), null).date).toBe("2020-01-25");
  });

  test.each([
    ["chinese", "1968-01-30"],
    ["vietnamese", "1968-01-29"],
  ])("resolves lunar 1/1/1968 in Saigon by the %s calendar to %s", (calendarVersion, expectedDate) => {
    const entry = buildEntry("lunar", "1/1/1968", { calendarVersion });

    expect(resolveBirthDateEntry(entry, "Asia/Ho_Chi_Minh").date).toBe(expectedDate);
  });
});

describe("isRepeatedMonth", () => {
  test.each([
    ["lunar", "/4/2020", true],
    ["lunar", "/5/2020", false],
    ["lunar", "/4/2021", false],
    ["lunar", "/4/", false],
    ["solar", "/4/2020", false],
  ])("classifies the %s entry %p as %p", (calendar, text, expected) => {
    expect(isRepeatedMonth(buildEntry(calendar, text), null)).toBe(expected);
  });

  test("recognizes month 7 of 1938, which only the Chinese calendar repeated", () => {
    expect(isRepeatedMonth(buildEntry("lunar", "/7/1938"), "Asia/Hanoi")).toBe(true);
  });
});

describe("switchEntryCalendar", () => {
  test("keeps the birth date of any valid entry", () => {
    const dates = fc.nat(countDaysBetween(MIN_DATE, MAX_DATE)).map((dayCount) => addDays(MIN_DATE, dayCount));

    fc.assert(
      fc.property(dates, fc.constantFrom("Asia/Hanoi", "Asia/Ho_Chi_Minh", "Asia/Shanghai", null), (date, zoneId) => {
        const lunarEntry = switchEntryCalendar(createBirthDateEntry(date, "solar", zoneId), "lunar", zoneId);
        expect(resolveBirthDateEntry(lunarEntry, zoneId).date).toBe(date);
      }),
      { seed: 1, numRuns: 2000 },
    );
  });

  test("keeps the text of an invalid entry", () => {
    expect(switchEntryCalendar(buildEntry("solar", "30/2/1990"), "lunar", null)).toEqual(
      buildEntry("lunar", "30/2/1990"),
    );
  });
});
