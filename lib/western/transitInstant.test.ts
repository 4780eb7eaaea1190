import { resolveTransitInstant } from "./transitInstant";

const NOW_MILLIS = Date.parse("2027-01-07T03:00Z");

test("returns nowMillis when chosenDate is null", () => {
  expect(resolveTransitInstant(null, NOW_MILLIS, 420)).toBe(NOW_MILLIS);
});

test.each([
  ["1900-01-01", 840, "1900-01-01T12:00+14:00"],
  ["2100-12-31", -660, "2100-12-31T12:00-11:00"],
])("returns local noon for chosenDate %s and offsetMinutes %i", (chosenDate, offsetMinutes, expected) => {
  expect(resolveTransitInstant(chosenDate, NOW_MILLIS, offsetMinutes)).toBe(Date.parse(expected));
});

test.each([
  ["1850-06-01T00:00Z", "1900-01-01T00:00+07:00"],
  ["2150-06-01T00:00Z", "2100-12-31T23:59+07:00"],
])("clamps the device time %s to %s", (now, expected) => {
  expect(resolveTransitInstant(null, Date.parse(now), 420)).toBe(Date.parse(expected));
});
