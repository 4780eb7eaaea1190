import { formatArc } from "./arcFormat";

test.each([
  [0, "0°00'"],
  [2.97, "2°58'"],
  [24.09, "24°05'"],
  [25.75, "25°45'"],
])("formats %d as %s", (degrees, expected) => {
  expect(formatArc(degrees)).toBe(expected);
});

test("does not round up to the next sign", () => {
  expect(formatArc(29.99999)).toBe("29°59'");
});
