import { convertDayNumberToDate } from "@/lib/calendar/solarDate";
import { buildBirthData } from "@/tests/support/birthData";

import { computeChartClock } from "./chartClock";

function computeClock(zoneId, birthDate, birthTime, utcOffsetOverrideMinutes = null) {
  return computeChartClock(buildBirthData({ zoneId, birthDate, birthTime, utcOffsetOverrideMinutes }));
}

describe("computeChartClock", () => {
  test.each([
    ["Asia/Hanoi", "1970-06-15", "09:30", 5],
    ["Asia/Ho_Chi_Minh", "1970-06-15", "09:30", 4],
    ["Asia/Ho_Chi_Minh", "1945-06-15", "10:30", 4],
  ])("reads a birth in %s on %s at %s on UTC+7", (zoneId, birthDate, birthTime, hourBranch) => {
    expect(computeClock(zoneId, birthDate, birthTime)).toMatchObject({ offsetMinutes: 420, hourBranch });
  });

  test.each([
    ["America/Los_Angeles", "1995-07-04", "13:30", -480, 6],
    ["Europe/London", "1944-07-04", "14:30", 0, 6],
  ])("removes DST from a birth in %s on %s at %s", (zoneId, birthDate, birthTime, offsetMinutes, hourBranch) => {
    expect(computeClock(zoneId, birthDate, birthTime)).toMatchObject({ offsetMinutes, hourBranch });
  });

  test.each([
    [-420, 0],
    [-480, 1],
  ])("applies utcOffsetOverrideMinutes %i in a repeated DST hour", (overrideMinutes, expectedHourBranch) => {
    const clock = computeClock("America/Los_Angeles", "2021-11-07", "01:30", overrideMinutes);

    expect(clock.hourBranch).toBe(expectedHourBranch);
  });

  test.each([
    ["Asia/Hanoi", "22:59", "1970-06-15"],
    ["Asia/Hanoi", "23:00", "1970-06-16"],
    ["Asia/Ho_Chi_Minh", "23:30", "1970-06-15"],
    ["Asia/Ho_Chi_Minh", "00:30", "1970-06-15"],
  ])("starts the day at 23:00 on the chart clock: %s at %s", (zoneId, birthTime, expectedDate) => {
    expect(convertDayNumberToDate(computeClock(zoneId, "1970-06-15", birthTime).dayNumber)).toBe(expectedDate);
  });

  test.each([
    ["Asia/Hanoi", "1990-05-15", "10:00", []],
    ["Asia/Hanoi", "1990-05-15", "23:10", ["lateRatHour"]],
    ["Asia/Ho_Chi_Minh", "1970-06-15", "09:30", ["vietnamTime"]],
    ["America/Los_Angeles", "1995-01-04", "13:30", ["birthplaceTime"]],
    ["America/Los_Angeles", "1995-07-04", "13:30", ["birthplaceTime", "dstRemoved"]],
  ])("lists the conventions that affect %s on %s at %s", (zoneId, birthDate, birthTime, expected) => {
    expect(computeClock(zoneId, birthDate, birthTime).conventions).toEqual(expected);
  });

  test.each(["1899-12-31", "2101-01-01"])("throws RangeError for birthDate %s", (birthDate) => {
    expect(() => computeClock("Asia/Hanoi", birthDate, "10:00")).toThrow(RangeError);
  });
});
