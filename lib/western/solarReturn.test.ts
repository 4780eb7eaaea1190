import { readCsvRecords } from "@/scripts/support/csv";

import { findSolarReturn } from "./solarReturn";

const TOLERANCE_MILLIS = 30_000;

test.each([
  ...readCsvRecords("tests/fixtures/astronomy/solar-returns.csv"),
  { birth_utc: "1985-11-18T08:20+07:00", age_years: "42", return_utc: "2027-11-18T05:43:34Z" },
])("finds the return of $birth_utc at age $age_years within 30 s", (record) => {
  const utcMillis = findSolarReturn(Date.parse(record.birth_utc), Number(record.age_years));

  expect(Math.abs(utcMillis - Date.parse(record.return_utc))).toBeLessThan(TOLERANCE_MILLIS);
});

test("maps a birth at any solar term to the same term 37 years later, within 30 s", () => {
  const ageYears = 37;
  const termInstants = readCsvRecords("tests/fixtures/calendar/solar-terms.csv").map((record) =>
    Date.parse(record.utc),
  );

  const errorsMillis = termInstants
    .slice(24 * ageYears)
    .map((expectedMillis, index) => Math.abs(findSolarReturn(termInstants[index], ageYears) - expectedMillis));

  expect(Math.max(...errorsMillis)).toBeLessThan(TOLERANCE_MILLIS);
});

test.each([-1, 0.5, NaN, 101])("throws RangeError when ageYears is %d for a birth in June 2000", (ageYears) => {
  expect(() => findSolarReturn(Date.UTC(2000, 5), ageYears)).toThrow(RangeError);
});
