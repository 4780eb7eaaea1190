import fc from "fast-check";

import { addDays, countDaysBetween, MIN_DATE } from "@/lib/calendar/solarDate";
import { buildEvent } from "@/tests/support/events";

import { listNextEventOccasions, listUpcomingOccasions } from "./upcomingOccasions";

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

describe("listNextEventOccasions", () => {
  test.each([
    ["2027-01-19", "2027-01-19"],
    ["2027-01-20", "2028-01-08"],
  ])("from %s, 12/12 next falls on %s", (startDate, expectedDate) => {
    expect(listNextEventOccasions([buildEvent()], startDate)).toMatchObject([{ date: expectedDate }]);
  });

  test("returns exactly one occasion for any event and start date before 2099", () => {
    const anniversaries = fc.record({ month: fc.integer({ min: 1, max: 12 }), day: fc.integer({ min: 1, max: 30 }) });
    const dayOffsets = fc.nat(countDaysBetween(MIN_DATE, "2098-12-31"));
    fc.assert(
      fc.property(anniversaries, dayOffsets, (anniversary, dayOffset) => {
        expect(listNextEventOccasions([buildEvent(anniversary)], addDays(MIN_DATE, dayOffset))).toHaveLength(1);
      }),
      { seed: 1, numRuns: 1000 },
    );
  });
});
