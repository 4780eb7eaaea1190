import { buildEvent } from "@/tests/support/events";

import { getOccasionKey, listEventOccasions, listMoonDayOccasions, listOccasions } from "./occasions";

function listEventDates(anniversary, startDate, endDate) {
  return listEventOccasions([buildEvent(anniversary)], { startDate, endDate }).map(({ date }) => date);
}

describe("listEventOccasions", () => {
  test("lists 10/5 on 2028-06-02 and not again in leap month 5", () => {
    expect(listEventDates({ month: 5, day: 10 }, "2028-01-01", "2028-12-31")).toEqual(["2028-06-02"]);
  });

  test("lists an event twice in a solar year that contains both of its dates", () => {
    expect(listEventDates({ month: 12, day: 1 }, "2027-01-01", "2027-12-31")).toEqual(["2027-01-08", "2027-12-28"]);
  });

  test("lists an event of lunar year 1899 in January 1900", () => {
    expect(listEventDates({ month: 12, day: 1 }, "1900-01-01", "1900-01-01")).toEqual(["1900-01-01"]);
  });

  test("omits a date after 2100", () => {
    expect(listEventDates({ month: 12, day: 20 }, "2100-12-01", "2101-12-31")).toEqual([]);
  });
});

test("listMoonDayOccasions includes a leap month", () => {
  const occasions = listMoonDayOccasions({ startDate: "2028-06-08", endDate: "2028-07-21" });
  expect(occasions.map(getOccasionKey)).toEqual(["moonDay:newMoon:2028-06-23", "moonDay:fullMoon:2028-07-07"]);
});

describe("listOccasions", () => {
  test("merges events, festivals and moon days by date, with an event first on its date", () => {
    const event = buildEvent({ id: "grandfather", day: 23 });
    expect(listOccasions([event], { startDate: "2027-01-01", endDate: "2027-01-31" }).map(getOccasionKey)).toEqual([
      "festival:newYearsDay:2027-01-01",
      "moonDay:newMoon:2027-01-08",
      "moonDay:fullMoon:2027-01-22",
      "event:grandfather:2027-01-30",
      "festival:kitchenGods:2027-01-30",
    ]);
  });

  test("omits the moon day that a festival names", () => {
    expect(listOccasions([], { startDate: "2027-02-06", endDate: "2027-02-06" })).toMatchObject([
      { id: "tetFirstDay" },
    ]);
  });

  test("keeps a moon day that coincides with a solar observance", () => {
    const occasions = listOccasions([], { startDate: "2033-12-22", endDate: "2033-12-22" });
    expect(occasions).toMatchObject([{ id: "armyDay" }, { id: "newMoon" }]);
  });
});
