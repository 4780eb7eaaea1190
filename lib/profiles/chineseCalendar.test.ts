import { LunarYear } from "lunar-typescript";

import { convertDayNumberToDate } from "@/lib/calendar/solarDate";
import { createRange } from "@/lib/math/range";

import { findChineseLunarDate, listSolarDateOptions } from "./chineseCalendar";

const TET_1968 = { year: 1968, month: 1, day: 1, leap: false };

describe("listSolarDateOptions", () => {
  test("lists the South's Tết of 1968 before the Vietnamese calendar's", () => {
    expect(listSolarDateOptions(TET_1968, "Asia/Ho_Chi_Minh")).toEqual([
      { calendarVersion: "chinese", date: "1968-01-30" },
      { calendarVersion: "vietnamese", date: "1968-01-29" },
    ]);
  });

  test.each([
    [1965, "Asia/Hanoi", ["1965-02-02", "1965-02-01"]],
    [1965, null, ["1965-02-02", "1965-02-01"]],
    [1966, "Asia/Hanoi", ["1966-01-21"]],
    [1968, "Asia/Hanoi", ["1968-01-29"]],
    [1969, "Asia/Ho_Chi_Minh", ["1969-02-17", "1969-02-16"]],
    [1985, "Asia/Ho_Chi_Minh", ["1985-01-21"]],
    [1985, "Asia/Shanghai", ["1985-02-20", "1985-01-21"]],
    [2007, "Asia/Taipei", ["2007-02-18", "2007-02-17"]],
    [2007, "America/Los_Angeles", ["2007-02-17"]],
  ])("converts Tết %i in %s to %j", (year, zoneId, expectedDates) => {
    expect(listSolarDateOptions({ ...TET_1968, year }, zoneId).map((option) => option.date)).toEqual(expectedDates);
  });

  test.each([
    [10, 1914, "1914-11-17"],
    [1, 1916, "1916-02-03"],
    [10, 1920, "1920-11-10"],
  ])("lists one date for month %i of %i, where Beijing mean time agreed with UTC+7", (month, year, date) => {
    expect(listSolarDateOptions({ year, month, day: 1, leap: false }, "Asia/Hanoi")).toMatchObject([{ date }]);
  });

  test.each([
    ["Asia/Hanoi", 1967],
    ["Asia/Shanghai", 2050],
  ])("lists first the date of lunar-typescript's Chinese calendar in %s, from 1900 to %i", (zoneId, lastYear) => {
    const months = createRange(1900, lastYear).flatMap((year) => LunarYear.fromYear(year).getMonthsInYear());

    const firstDates = months.map((month) => {
      const lunarDate = { year: month.getYear(), month: Math.abs(month.getMonth()), day: 1, leap: month.isLeap() };
      return listSolarDateOptions(lunarDate, zoneId)[0].date;
    });

    expect(firstDates).toEqual(months.map((month) => convertDayNumberToDate(month.getFirstJulianDay())));
  });

  test("accepts a day that exists only in the Chinese calendar", () => {
    expect(listSolarDateOptions({ year: 1967, month: 12, day: 30, leap: false }, "Asia/Ho_Chi_Minh")).toEqual([
      { calendarVersion: "chinese", date: "1968-01-29" },
    ]);
  });
});

describe("findChineseLunarDate", () => {
  test("returns the lunar date of the Chinese calendar when it differs", () => {
    expect(findChineseLunarDate("1968-01-30", "Asia/Ho_Chi_Minh")).toEqual(TET_1968);
  });

  test("returns null when the calendars agree", () => {
    expect(findChineseLunarDate("1970-06-15", "Asia/Ho_Chi_Minh")).toBeNull();
  });

  test("returns null where Beijing mean time agreed with UTC+7", () => {
    expect(findChineseLunarDate("1916-02-03", "Asia/Hanoi")).toBeNull();
  });

  test("returns null where the Vietnamese calendar was already in use", () => {
    expect(findChineseLunarDate("1968-01-30", "Asia/Hanoi")).toBeNull();
  });
});
