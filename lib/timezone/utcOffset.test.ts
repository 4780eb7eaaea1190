import { convertUtcToLocalTime, formatUtcOffset } from "./utcOffset";

describe("formatUtcOffset", () => {
  test.each([
    [480, "UTC+8"],
    [0, "UTC+0"],
    [345, "UTC+5:45"],
    [427, "UTC+7:07"],
    [-210, "UTC-3:30"],
    [-16, "UTC-0:16"],
  ])("formats %i minutes as %s", (offsetMinutes, expected) => {
    expect(formatUtcOffset(offsetMinutes)).toBe(expected);
  });
});

describe("convertUtcToLocalTime", () => {
  test("moves to the previous date west of UTC", () => {
    expect(convertUtcToLocalTime(Date.parse("2000-01-01T03:15:40Z"), -480)).toEqual({
      date: "1999-12-31",
      time: "19:15",
    });
  });
});
