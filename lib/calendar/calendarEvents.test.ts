import { readCsvRecords } from "@/scripts/support/csv";

import { findLatestEventIndex, getEventDayNumber, getEventMillis, NEW_MOONS, SOLAR_TERMS } from "./calendarEvents";
import { convertDayNumberToDate, MILLIS_PER_DAY } from "./solarDate";

describe.each([
  ["new-moons", NEW_MOONS],
  ["solar-terms", SOLAR_TERMS],
])("generated %s", (fixtureName, events) => {
  const records = readCsvRecords(`tests/fixtures/calendar/${fixtureName}.csv`);
  const firstIndex = findLatestEventIndex(events, Date.parse(records[0].utc) + MILLIS_PER_DAY);

  test("every instant is within 10 s of Swiss Ephemeris", () => {
    const errorsMillis = records.map((record, index) =>
      Math.abs(getEventMillis(events, firstIndex + index) - Date.parse(record.utc)),
    );

    expect(Math.max(...errorsMillis)).toBeLessThanOrEqual(10_000);
  });

  test("every event falls on the expected UTC+7 date", () => {
    const dates = records.map((_, index) => convertDayNumberToDate(getEventDayNumber(events, firstIndex + index, 7)));

    expect(dates).toEqual(records.map((record) => record.date_utc_plus_7));
  });

  test.each([Date.UTC(1800, 0), Date.UTC(2200, 0), NaN])("throws RangeError when utcMillis is %d", (utcMillis) => {
    expect(() => findLatestEventIndex(events, utcMillis)).toThrow(RangeError);
  });
});
