import { convertLunarToSolar } from "./lunarCalendar";
import { clampLunarDate } from "./lunarDateClamp";

describe("clampLunarDate", () => {
  test("keeps a date that exists", () => {
    const lunarDate = { year: 2020, month: 4, day: 15, leap: true };

    expect(clampLunarDate(lunarDate)).toEqual(lunarDate);
  });

  test("clears leap in a month that is not repeated", () => {
    expect(clampLunarDate({ year: 2021, month: 4, day: 15, leap: true }).leap).toBe(false);
  });

  test("moves day 30 of a short month to day 29", () => {
    expect(clampLunarDate({ year: 2023, month: 9, day: 30, leap: false }).day).toBe(29);
  });

  test.each([
    [1899, 1, "1900-01-01"],
    [2100, 12, "2100-12-31"],
  ])("moves an unsupported date in year %i, month %i to %s", (year, month, expectedDate) => {
    expect(convertLunarToSolar(clampLunarDate({ year, month, day: 20, leap: false }))).toBe(expectedDate);
  });
});
