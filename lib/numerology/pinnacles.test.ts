import { parseSolarDate } from "@/lib/calendar/solarDate";

import { computePinnacles } from "./pinnacles";

function computePeaks(birthDate: string) {
  return computePinnacles(parseSolarDate(birthDate)).peaks;
}

describe("computePinnacles", () => {
  test("1991-03-14 gives 8, 7, 6 and 5, as published by Kravento", () => {
    expect(computePeaks("1991-03-14").map(({ value }) => value)).toEqual([8, 7, 6, 5]);
  });

  test.each([
    ["1994-05-05", [1, 1, 2, 10]],
    ["2000-01-04", [5, 6, 11, 3]],
  ])("keeps 10 and 11 only in the last two pinnacles of %s", (birthDate, expected) => {
    expect(computePeaks(birthDate).map(({ value }) => value)).toEqual(expected);
  });

  test("starts at age 36 minus the ruling number and continues every 9 years", () => {
    expect(computePeaks("1994-04-12").map(({ age }) => age)).toEqual([33, 42, 51, 60]);
  });

  test("counts the ruling number 22 as 4", () => {
    expect(computePeaks("1980-01-03")[0]).toMatchObject({ age: 32, calendarYear: 2012 });
  });
});
