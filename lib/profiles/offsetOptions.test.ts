import { listOffsetOptions } from "./offsetOptions";

describe("listOffsetOptions", () => {
  test.each([
    ["Asia/Hanoi", "1947-03-31", "unique"],
    ["Asia/Hanoi", "1947-04-01", "disputed"],
    ["Asia/Ho_Chi_Minh", "1955-06-30", "disputed"],
    ["Asia/Ho_Chi_Minh", "1955-07-01", "unique"],
    ["Asia/Bangkok", "1950-01-01", "unique"],
  ])("classifies %s on %s as %s", (zoneId, birthDate, kind) => {
    expect(listOffsetOptions(zoneId, birthDate, "10:00").kind).toBe(kind);
  });

  test("offers UTC+7 and UTC+8 in the disputed period, with the zone's offset as the default", () => {
    expect(listOffsetOptions("Asia/Hanoi", "1950-01-01", null)).toMatchObject({
      offsetsMinutes: [420, 480],
      defaultOffsetMinutes: 480,
    });
  });

  test("has no default in the hour that Saigon repeated in 1975", () => {
    expect(listOffsetOptions("Asia/Ho_Chi_Minh", "1975-06-12", "23:30")).toEqual({
      kind: "ambiguous",
      offsetsMinutes: [480, 420],
      defaultOffsetMinutes: null,
    });
  });

  test("sorts a local mean time among the manual offsets", () => {
    expect(listOffsetOptions("Asia/Hanoi", "1905-01-01", "10:00").offsetsMinutes.join()).toContain("420,423,450");
  });
});
