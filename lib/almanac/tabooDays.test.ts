import { convertLunarToSolar } from "@/lib/calendar/lunarCalendar";

import { createCalendarDay } from "./calendarDay";
import { findTabooDays } from "./tabooDays";

function findTabooDayIds(date) {
  return findTabooDays(createCalendarDay(date)).map((tabooDay) => tabooDay.id);
}

describe("findTabooDays", () => {
  test.each([
    [2, 1, []],
    [3, 1, ["tamNuong"]],
    [14, 1, ["nguyetKy"]],
    [13, 1, ["tamNuong", "duongCong"]],
    [1, 7, ["duongCong"]],
    [19, 12, ["duongCong"]],
  ])("returns the taboos of lunar %i/%i/2027", (day, month, expected) => {
    expect(findTabooDayIds(convertLunarToSolar({ year: 2027, month, day, leap: false }))).toEqual(expected);
  });

  test("applies in a leap month", () => {
    expect(findTabooDayIds(convertLunarToSolar({ year: 2025, month: 6, day: 3, leap: true }))).toContain("duongCong");
  });

  test.each([
    ["nguyetTan", "day 30 of a long month", "2027-01-07"],
    ["nguyetTan", "day 29 of a short month", "2027-02-05"],
    ["tuLy", "the eve of the winter solstice", "2021-12-20"],
    ["tuTuyet", "the eve of Lập Đông", "2026-11-06"],
  ])("returns %s on %s", (expected, _, date) => {
    expect(findTabooDayIds(date)).toContain(expected);
  });

  test("omits nguyetTan on day 29 of a long month", () => {
    expect(findTabooDayIds("2027-01-06")).not.toContain("nguyetTan");
  });
});
