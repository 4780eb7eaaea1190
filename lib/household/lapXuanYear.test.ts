import { buildBirthData } from "@/tests/support/birthData";

import { findDifferingLapXuanYear } from "./lapXuanYear";

// In 1990 Tết was on 27 January, before Lập Xuân. In 2024 Lập Xuân began on 4 February at 15:27 UTC+7, before Tết.
describe("findDifferingLapXuanYear", () => {
  test.each([
    [null, "before both boundaries", "1990-01-20", "10:00"],
    [1989, "after Tết and before Lập Xuân", "1990-01-27", "10:00"],
    [null, "after both boundaries", "1990-02-05", "10:00"],
    [null, "minutes before Lập Xuân", "2024-02-04", "15:20"],
    [2024, "minutes after Lập Xuân and before Tết", "2024-02-04", "15:35"],
    [2024, "at an unknown time on the day of Lập Xuân", "2024-02-04", null],
    [null, "on the first supported day", "1900-01-01", null],
    [null, "on the last supported day", "2100-12-31", null],
  ])("returns %s for a birth %s", (expected, _, birthDate, birthTime) => {
    expect(findDifferingLapXuanYear(buildBirthData({ birthDate, birthTime }))).toBe(expected);
  });

  test("compares instants for a birth in another zone", () => {
    const birthData = buildBirthData({ birthDate: "2024-02-04", birthTime: "01:00", zoneId: "America/Los_Angeles" });
    expect(findDifferingLapXuanYear(birthData)).toBe(2024);
  });
});
