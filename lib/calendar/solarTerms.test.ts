import { readCsvRecords } from "@/scripts/support/csv";

import { convertDateToDayNumber, convertDayNumberToDate } from "./solarDate";
import { findSectionalTerms, getSolarTerm, getSolarTermOnDay, SOLAR_TERM_IDS } from "./solarTerms";

const expectedTerms = readCsvRecords("tests/fixtures/calendar/solar-terms.csv").map((record) => ({
  index: Number(record.sun_longitude) / 15,
  year: Number(record.date_utc_plus_7.slice(0, 4)),
  startDayNumber: convertDateToDayNumber(record.date_utc_plus_7),
}));

describe("getSolarTermOnDay", () => {
  test("returns each term on the day that contains its instant", () => {
    const terms = expectedTerms.map((term) => getSolarTermOnDay(term.startDayNumber));

    expect(terms).toMatchObject(expectedTerms);
  });

  test("returns each term until the day before the next one starts", () => {
    const terms = expectedTerms.slice(1).map((nextTerm) => getSolarTermOnDay(nextTerm.startDayNumber - 1));

    expect(terms).toMatchObject(expectedTerms.slice(0, -1));
  });
});

describe("getSolarTerm", () => {
  test("finds every term by Gregorian year and id", () => {
    const terms = expectedTerms.map((term) => getSolarTerm(term.year, SOLAR_TERM_IDS[term.index]));

    expect(terms).toMatchObject(expectedTerms);
  });

  test("puts the 2021 winter solstice on 21 December", () => {
    expect(convertDayNumberToDate(getSolarTerm(2021, "dongChi").startDayNumber)).toBe("2021-12-21");
  });

  test("puts Lập Xuân 2024 at 15:27 UTC+7 on 4 February", () => {
    expect(new Date(getSolarTerm(2024, "lapXuan").startUtcMillis).toISOString()).toMatch(/^2024-02-04T08:27/);
  });

  test.each([1896, 2104, 2000.5])("throws RangeError when year is %d", (year) => {
    expect(() => getSolarTerm(year, "lapXuan")).toThrow(RangeError);
  });
});

describe("findSectionalTerms", () => {
  const lapXuanUtcMillis = getSolarTerm(2024, "lapXuan").startUtcMillis;

  test("returns a term as previous from its first millisecond", () => {
    expect(findSectionalTerms(lapXuanUtcMillis).previous.id).toBe("lapXuan");
  });

  test("returns a term as next until it starts", () => {
    expect(findSectionalTerms(lapXuanUtcMillis - 1).next.id).toBe("lapXuan");
  });

  test.each([
    ["2024-02-25", { id: "lapXuan", year: 2024 }, { id: "kinhTrap", year: 2024 }],
    ["1899-12-31", { id: "daiTuyet", year: 1899 }, { id: "tieuHan", year: 1900 }],
    ["2101-01-01", { id: "daiTuyet", year: 2100 }, { id: "tieuHan", year: 2101 }],
  ])("skips the major term that precedes %s", (date, previous, next) => {
    expect(findSectionalTerms(Date.parse(date))).toMatchObject({ previous, next });
  });
});
