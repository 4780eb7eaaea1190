import fc from "fast-check";

import { addDays, countDaysBetween, MAX_DATE, MIN_DATE } from "@/lib/calendar/solarDate";
import { createRange } from "@/lib/math/range";
import { buildEvent, buildTwoHundredEvents } from "@/tests/support/events";

import { getOccasionKey } from "./occasions";
import { MAX_LEAD_DAYS, planReminders } from "./reminderPlan";

const SETTINGS = { newMoon: false, fullMoon: false, moonDayLeadDays: 0, time: "07:00" };
const NOW = { date: "2027-01-07", time: "10:00" };

function listTriggerDates(events, settingChanges = {}, now = NOW) {
  return planReminders(events, { ...SETTINGS, ...settingChanges }, now).map(({ triggerDate }) => triggerDate);
}

function buildSameDayEvents(eventCount, day) {
  return createRange(1, eventCount).map((index) => buildEvent({ id: `${day}-${index}`, day, reminderLeadDays: 0 }));
}

test("plans nothing when no reminder is enabled", () => {
  expect(listTriggerDates([buildEvent()])).toEqual([]);
});

test("plans an event's reminder reminderLeadDays before each of its dates", () => {
  expect(listTriggerDates([buildEvent({ reminderLeadDays: 3 })])).toEqual(["2027-01-16", "2028-01-05", "2029-01-23"]);
});

test("plans the 64 nearest reminders of 200 events in order", () => {
  // Days 1 to 20 of the first four months of lunar year 2027.
  const eventDates = ["2027-02-06", "2027-03-08", "2027-04-07", "2027-05-06"].flatMap((firstDate) =>
    createRange(0, 19).map((dayOffset) => addDays(firstDate, dayOffset)),
  );
  expect(listTriggerDates(buildTwoHundredEvents())).toEqual(eventDates.slice(0, 64));
});

test.each([
  ["06:59", "2027-01-19"],
  ["07:00", "2028-01-08"],
])("at %s on its date, a 07:00 reminder is next due on %s", (time, expectedDate) => {
  expect(listTriggerDates([buildEvent({ reminderLeadDays: 0 })], {}, { date: "2027-01-19", time })[0]).toBe(
    expectedDate,
  );
});

test.each([
  [{ newMoon: true }, ["2027-01-08", "2027-02-06"]],
  [{ fullMoon: true }, ["2027-01-22", "2027-02-20"]],
  [{ newMoon: true, fullMoon: true, moonDayLeadDays: 1 }, ["2027-01-21", "2027-02-05"]],
])("plans the moon days for %j", (settingChanges, expectedDates) => {
  expect(listTriggerDates([], settingChanges).slice(0, 2)).toEqual(expectedDates);
});

test("omits a date whose reminders do not all fit within the limit", () => {
  expect(listTriggerDates([...buildSameDayEvents(60, 12), ...buildSameDayEvents(5, 13)])).toHaveLength(60);
});

test("plans 64 reminders when the first date alone has more", () => {
  expect(listTriggerDates(buildSameDayEvents(200, 12))).toHaveLength(64);
});

test("plans nothing when the clock is past 2100", () => {
  expect(listTriggerDates(buildTwoHundredEvents(), { newMoon: true }, { ...NOW, date: "2150-01-01" })).toEqual([]);
});

describe("for any events and current date", () => {
  const eventFields = fc.record({
    month: fc.integer({ min: 1, max: 12 }),
    day: fc.integer({ min: 1, max: 30 }),
    reminderLeadDays: fc.option(fc.nat(MAX_LEAD_DAYS)),
  });
  const eventLists = fc
    .array(eventFields, { maxLength: 80, size: "max" })
    .map((fieldsList) => fieldsList.map((fields, index) => buildEvent({ ...fields, id: String(index) })));
  const dates = fc.nat(countDaysBetween(MIN_DATE, MAX_DATE)).map((dayOffset) => addDays(MIN_DATE, dayOffset));

  function checkAnyPlan(checkPlan) {
    const settings = { ...SETTINGS, newMoon: true, fullMoon: true };
    fc.assert(
      fc.property(eventLists, dates, (events, date) =>
        checkPlan(planReminders(events, settings, { ...NOW, date }), date),
      ),
      { seed: 1 },
    );
  }

  test("the plan has at most 64 reminders", () => {
    checkAnyPlan((plan) => expect(plan.length).toBeLessThanOrEqual(64));
  });

  test("the plan is in delivery order", () => {
    checkAnyPlan((plan) => {
      const triggerDates = plan.map(({ triggerDate }) => triggerDate);
      expect(triggerDates).toEqual([...triggerDates].sort());
    });
  });

  test("no reminder is in the past", () => {
    checkAnyPlan((plan, date) => expect(plan.filter(({ triggerDate }) => triggerDate <= date)).toEqual([]));
  });

  test("no occasion has two reminders", () => {
    checkAnyPlan((plan) =>
      expect(new Set(plan.map(({ occasion }) => getOccasionKey(occasion))).size).toBe(plan.length),
    );
  });
});
