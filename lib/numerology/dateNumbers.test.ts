import { parseSolarDate } from "@/lib/calendar/solarDate";

import { computeLifePath, computePersonalYear, computeRulingNumber } from "./dateNumbers";

describe("computeRulingNumber", () => {
  test.each([
    ["1917-05-29", 7, "Your Guiding Light"],
    ["1979-02-01", 11, "Stacked New York"],
    ["1994-04-12", 3, "Hello Bacsi"],
  ])("%s gives %i, as published by %s", (birthDate, expected) => {
    expect(computeRulingNumber(parseSolarDate(birthDate)).value).toBe(expected);
  });

  test.each([
    ["1985-10-22", [28, 10]],
    ["1980-01-03", [22]],
    ["1990-05-09", [33, 6]],
    ["1999-09-29", [48, 12, 3]],
  ])("reduces %s through the sums %j", (birthDate, expected) => {
    expect(computeRulingNumber(parseSolarDate(birthDate)).sums).toEqual(expected);
  });

  test("lists the digits of the day, month and year as terms", () => {
    expect(computeRulingNumber(parseSolarDate("1994-04-12")).terms).toEqual([1, 2, 4, 1, 9, 9, 4]);
  });
});

describe("computeLifePath", () => {
  test.each([
    ["1970-02-25", 8],
    ["1990-11-20", 5],
  ])("%s gives %i, as published by than-so-hoc.com", (birthDate, expected) => {
    expect(computeLifePath(parseSolarDate(birthDate)).value).toBe(expected);
  });

  test("keeps a master number in each date field", () => {
    expect(computeLifePath(parseSolarDate("1975-11-29")).terms).toEqual([11, 11, 22]);
  });

  test("keeps a total of 33", () => {
    expect(computeLifePath(parseSolarDate("1980-02-22")).value).toBe(33);
  });
});

describe("computePersonalYear", () => {
  test.each([
    [2017, 7],
    [2018, 8],
  ])("a birthday of 1 May in %i gives %i, as published by nhansohoc.xyz", (calendarYear, expected) => {
    expect(computePersonalYear({ month: 5, day: 1 }, calendarYear).value).toBe(expected);
  });

  test("reduces a master number to one digit", () => {
    expect(computePersonalYear({ month: 5, day: 1 }, 2021).sums).toEqual([11, 2]);
  });
});
