import { parseSolarDate } from "@/lib/calendar/solarDate";

import { computeBirthGrid } from "./birthGrid";

function listArrowLines(birthDate: string, kind: string) {
  const { arrows } = computeBirthGrid(parseSolarDate(birthDate));
  return arrows.filter((arrow) => arrow.kind === kind).map(({ digits }) => digits.join(""));
}

describe("computeBirthGrid", () => {
  test("counts each digit of the date", () => {
    expect(computeBirthGrid(parseSolarDate("1990-11-20")).digitCounts.slice(1)).toEqual([3, 1, 0, 0, 0, 0, 0, 0, 2]);
  });

  test("lists the digits that the date lacks", () => {
    expect(computeBirthGrid(parseSolarDate("1994-04-12")).missingDigits).toEqual([3, 5, 6, 7, 8]);
  });

  test("1978-03-20 has the full arrows 123 and 789, as published by astrology-tarot.com", () => {
    expect(listArrowLines("1978-03-20", "full")).toEqual(["123", "789"]);
  });

  test("reports an empty arrow for every line without a digit of the date", () => {
    expect(listArrowLines("2000-02-02", "empty")).toEqual(["456", "789", "147", "369", "159", "357"]);
  });

  test("reports no arrow when every line is partly filled", () => {
    expect(computeBirthGrid(parseSolarDate("1972-06-01")).arrows).toEqual([]);
  });
});
