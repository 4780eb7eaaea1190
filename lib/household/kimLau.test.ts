import { createRange } from "@/lib/math/range";

import { checkKimLau } from "./kimLau";

describe("checkKimLau", () => {
  test("fails the traditional ages from 20 to 40", () => {
    const failingAges = createRange(20, 40).filter((lunarAge) => !checkKimLau(lunarAge).passed);
    expect(failingAges).toEqual([21, 24, 26, 28, 30, 33, 35, 37, 39]);
  });

  test.each([
    [28, "self"],
    [30, "spouse"],
    [33, "children"],
    [35, "livestock"],
    [36, null],
  ])("gives lunar age %i the kind %s", (lunarAge, expected) => {
    expect(checkKimLau(lunarAge).kind).toBe(expected);
  });

  test("returns null below lunar age 10", () => {
    expect(checkKimLau(9)).toBeNull();
  });
});
