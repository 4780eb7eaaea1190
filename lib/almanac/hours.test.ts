import { findCurrentHour } from "./hours";

// 2027-01-07 is Bính Tuất, whose first hour is Mậu Tý. 2027-01-08 is Đinh Hợi, whose first hour is Canh Tý.
describe("findCurrentHour", () => {
  test.each([
    [0, { stem: 4, branch: 0, auspicious: false }],
    [9, { stem: 9, branch: 5, auspicious: true }],
    [22, { stem: 5, branch: 11, auspicious: true }],
  ])("returns a period of the same day at hour %i", (clockHour, expected) => {
    expect(findCurrentHour("2027-01-07", clockHour)).toMatchObject({ date: "2027-01-07", ...expected });
  });

  test("returns the next day's Tý at hour 23", () => {
    expect(findCurrentHour("2027-01-07", 23)).toMatchObject({ date: "2027-01-08", stem: 6, branch: 0 });
  });
});
