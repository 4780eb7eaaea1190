import { parseBirthYear } from "./birthYearEntry";

describe("parseBirthYear", () => {
  test.each([
    ["1900", 1900],
    ["2100", 2100],
    [" 1990 ", 1990],
    ["１９９０", 1990],
  ])("reads %j as %i", (text, year) => {
    expect(parseBirthYear(text)).toEqual({ year, error: null });
  });

  test.each([
    ["", "incomplete"],
    ["199", "incomplete"],
    ["1899", "outOfRange"],
    ["2101", "outOfRange"],
    ["19900", "outOfRange"],
    ["199o", "malformed"],
    ["2e3", "malformed"],
    ["-1990", "malformed"],
  ])("rejects %j as %s", (text, error) => {
    expect(parseBirthYear(text)).toEqual({ year: null, error });
  });
});
