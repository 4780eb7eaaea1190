import { buildEvent } from "@/tests/support/events";

import { listNextOccurrences, listUpcomingOccasions } from "./upcomingOccasions";

describe("listUpcomingOccasions", () => {
  test("returns the four nearest occasions with only the first moon day", () => {
    const ids = listUpcomingOccasions([buildEvent({ id: "grandfather" })], "2027-01-07").map(({ id }) => id);
    expect(ids).toEqual(["newMoon", "grandfather", "kitchenGods", "partyFoundingDay"]);
  });

  test("adds the next event when four occasions precede it", () => {
    const occasions = listUpcomingOccasions([buildEvent({ month: 1, day: 20 })], "2027-01-07");
    expect(occasions[4]).toMatchObject({ type: "event", date: "2027-02-25" });
  });

  test("returns nothing on the last supported date", () => {
    expect(listUpcomingOccasions([buildEvent()], "2100-12-31")).toEqual([]);
  });
});

describe("listNextOccurrences", () => {
  test("orders the events by their next date", () => {
    const events = [buildEvent({ month: 1, day: 1 }), buildEvent({ month: 12, day: 12 })];
    expect(listNextOccurrences(events, "2027-01-07")).toMatchObject([{ date: "2027-01-19" }, { date: "2027-02-06" }]);
  });

  test("keeps an event that next falls after 2100, without a date", () => {
    const event = buildEvent();
    expect(listNextOccurrences([event], "2100-12-31")).toEqual([{ event, date: null }]);
  });
});
