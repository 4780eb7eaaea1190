import fc from "fast-check";

import { readCsvRecords } from "@/scripts/support/csv";

import { resolveLocalTime } from "./localTime";
import { convertUtcToLocalTime } from "./utcOffset";
import { getZoneOffsetMinutes } from "./zoneRules";

const expectedRows = readCsvRecords("tests/fixtures/timezone/zone-offsets.csv");

describe("resolveLocalTime", () => {
  test.each(expectedRows)("returns $kind for $local_time in $zone_id, as zoneinfo does", (row) => {
    const offsetsSeconds = [...new Set([row.offset_before_seconds, row.offset_after_seconds])];

    expect(resolveLocalTime(row.zone_id, row.local_time)).toEqual({
      kind: row.kind,
      offsetsMinutes: offsetsSeconds.map((seconds) => Math.round(Number(seconds) / 60)),
    });
  });

  test.each([
    ["Asia/Ho_Chi_Minh", "1970-06-15T10:00", 480],
    ["Asia/Ho_Chi_Minh", "1957-06-15T10:00", 420],
    ["Asia/Ho_Chi_Minh", "1975-05-15T10:00", 480],
    ["Asia/Ho_Chi_Minh", "1945-03-14T22:59", 480],
    ["Asia/Hanoi", "1970-06-15T10:00", 420],
  ])("resolves %s at %s to %i minutes", (zoneId, localTime, offsetMinutes) => {
    expect(resolveLocalTime(zoneId, localTime)).toEqual({ kind: "unique", offsetsMinutes: [offsetMinutes] });
  });

  test.each([
    ["2021-03-14T01:59", "unique"],
    ["2021-03-14T02:00", "nonexistent"],
    ["2021-03-14T02:59", "nonexistent"],
    ["2021-03-14T03:00", "unique"],
    ["2021-11-07T00:59", "unique"],
    ["2021-11-07T01:00", "ambiguous"],
    ["2021-11-07T01:59", "ambiguous"],
    ["2021-11-07T02:00", "unique"],
  ])("classifies %s at the boundary of a DST transition as %s", (localTime, kind) => {
    expect(resolveLocalTime("America/Los_Angeles", localTime).kind).toBe(kind);
  });

  test("keeps the local time of a transition whose offset is rounded to the minute", () => {
    expect(resolveLocalTime("Asia/Ho_Chi_Minh", "1911-05-01T00:00")).toEqual({ kind: "unique", offsetsMinutes: [420] });
  });

  test("includes the offset that produced the local time of any UTC instant", () => {
    const zoneIds = fc.constantFrom(...expectedRows.map((row) => row.zone_id));
    const instants = fc.integer({ min: Date.UTC(1900, 0, 2), max: Date.UTC(2100, 11, 30) });

    fc.assert(
      fc.property(zoneIds, instants, (zoneId, utcMillis) => {
        const offsetMinutes = getZoneOffsetMinutes(zoneId, utcMillis);
        const { date, time } = convertUtcToLocalTime(utcMillis, offsetMinutes);
        expect(resolveLocalTime(zoneId, `${date}T${time}`).offsetsMinutes).toContain(offsetMinutes);
      }),
      { seed: 1, numRuns: 1000 },
    );
  });

  test.each(["1899-12-31T23:59", "2101-01-01T00:00", "1990-02-30T10:00", "1990-01-01T24:00", "1990-01-01", ""])(
    "throws RangeError for localTime %p",
    (localTime) => {
      expect(() => resolveLocalTime("Asia/Hanoi", localTime)).toThrow(RangeError);
    },
  );

  test.each(["Asia/Unknown", "constructor"])("throws RangeError for zoneId %p, which is not bundled", (zoneId) => {
    expect(() => resolveLocalTime(zoneId, "1990-01-01T10:00")).toThrow(RangeError);
  });
});
