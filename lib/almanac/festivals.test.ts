import { createCalendarDay } from "./calendarDay";
import { findFestivals } from "./festivals";

describe("findFestivals", () => {
  test.each([
    ["2027-01-07", []],
    ["2027-02-06", ["tetFirstDay"]],
    ["2024-04-18", ["hungKings"]],
    ["2025-10-06", ["midAutumn"]],
    ["2024-04-04", ["thanhMinh"]],
    ["2027-09-02", ["nationalDay"]],
    ["2010-02-14", ["tetFirstDay", "valentinesDay"]],
  ])("returns the festivals of %s", (date, expected) => {
    expect(findFestivals(createCalendarDay(date))).toEqual(expected);
  });

  test.each([
    [30, "2024-02-09"],
    [29, "2027-02-05"],
  ])("returns tetEve on the last day of a %i-day month 12", (_, date) => {
    expect(findFestivals(createCalendarDay(date))).toEqual(["tetEve"]);
  });

  test("does not repeat vesak on day 15 of leap month 4 of 2020", () => {
    expect(findFestivals(createCalendarDay("2020-06-06"))).toEqual([]);
  });

  test.each([
    ["1943-09-02", []],
    ["2025-11-24", []],
    ["2027-11-24", ["cultureDay"]],
  ])("lists an observance only from its first year: %s", (date, expected) => {
    expect(findFestivals(createCalendarDay(date))).toEqual(expected);
  });

  test("accepts a date in the margin after 2100", () => {
    expect(findFestivals(createCalendarDay("2101-01-01"))).toEqual(["newYearsDay"]);
  });
});
