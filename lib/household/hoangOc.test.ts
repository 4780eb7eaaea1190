import { checkHoangOc } from "./hoangOc";

describe("checkHoangOc", () => {
  test.each([
    [10, "nhatCat", true],
    [20, "nhiNghi", true],
    [30, "tamDiaSat", false],
    [40, "tuTanTai", true],
    [50, "nguThoTu", false],
    [60, "lucHoangOc", false],
  ])("starts the decade of lunar age %i at %s", (lunarAge, kind, passed) => {
    expect(checkHoangOc(lunarAge)).toEqual({ kind, passed });
  });

  test("counts the years of a decade from that decade's start", () => {
    expect(checkHoangOc(39).kind).toBe("lucHoangOc");
  });

  test("returns null below lunar age 10", () => {
    expect(checkHoangOc(9)).toBeNull();
  });
});
