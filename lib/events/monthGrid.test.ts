import fc from "fast-check";

import { getSolarMonthDayCount } from "@/lib/calendar/solarDate";

import { computeMonthGrid, convertIndexToMonth, convertMonthToIndex, SUPPORTED_MONTH_COUNT } from "./monthGrid";

function listDays(solarMonth) {
  return computeMonthGrid(solarMonth, []).weeks.flat();
}

function checkAnyMonth(checkMonth) {
  fc.assert(fc.property(fc.nat(SUPPORTED_MONTH_COUNT - 1).map(convertIndexToMonth), checkMonth), { seed: 1 });
}

test.each([
  [{ year: 2027, month: 1 }, "2026-12-28", "2027-01-31"],
  [{ year: 2027, month: 2 }, "2027-02-01", "2027-02-28"],
  [{ year: 2027, month: 5 }, "2027-04-26", "2027-06-06"],
  [{ year: 1900, month: 1 }, "1900-01-01", "1900-02-04"],
  [{ year: 2100, month: 12 }, "2100-11-29", "2100-12-31"],
])("the grid of %j runs from %s to %s", (solarMonth, expectedFirstDate, expectedLastDate) => {
  const days = listDays(solarMonth);
  expect([days[0].date, days.at(-1).date]).toEqual([expectedFirstDate, expectedLastDate]);
});

test("starts every week on a Monday", () => {
  checkAnyMonth((solarMonth) => {
    for (const [firstDay] of computeMonthGrid(solarMonth, []).weeks)
      expect(new Date(firstDay.date).getUTCDay()).toBe(1);
  });
});

test("sets isInMonth on as many days as the month has", () => {
  checkAnyMonth(({ year, month }) => {
    expect(listDays({ year, month }).filter((day) => day.isInMonth)).toHaveLength(getSolarMonthDayCount(year, month));
  });
});

test("sets isMoonDay on lunar days 1 and 15", () => {
  const moonDays = listDays({ year: 2027, month: 2 }).filter((day) => day.isMoonDay);
  expect(moonDays).toMatchObject([{ date: "2027-02-06" }, { date: "2027-02-20" }]);
});

test("omits the occasions of adjacent months from the month's list", () => {
  const dates = computeMonthGrid({ year: 2027, month: 5 }, []).occasions.map(({ date }) => date);
  expect(dates).toEqual(["2027-05-01", "2027-05-06", "2027-05-19", "2027-05-20"]);
});

test("convertIndexToMonth inverts convertMonthToIndex", () => {
  checkAnyMonth((solarMonth) => expect(convertIndexToMonth(convertMonthToIndex(solarMonth))).toEqual(solarMonth));
});
