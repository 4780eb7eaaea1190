import { readCsvRecords } from "@/scripts/support/csv";

import { getZoneOffsetMinutes, getZoneRules } from "./zoneRules";

describe("getZoneRules", () => {
  const sourceRows = readCsvRecords("data/sources/zone-rules.csv");
  const rules = [...new Set(sourceRows.map((row) => row.zone_id))].flatMap(getZoneRules);

  test("decodes the offset and DST flag of every source row", () => {
    expect(rules.map((rule) => `${rule.zoneId} ${rule.offsetMinutes} ${Number(rule.dst)}`)).toEqual(
      sourceRows.map((row) => `${row.zone_id} ${Math.round(Number(row.offset_seconds) / 60)} ${row.dst}`),
    );
  });

  test("decodes the end of every source row", () => {
    expect(rules.map((rule) => rule.untilUtc)).toEqual(
      sourceRows.map((row) => (row.until_utc === "" ? Infinity : Date.parse(row.until_utc))),
    );
  });
});

describe("getZoneOffsetMinutes", () => {
  test.each([
    ["1975-06-12T15:59:59Z", 480],
    ["1975-06-12T16:00:00Z", 420],
  ])("treats the end of a rule as exclusive: %s is %i minutes", (instant, offsetMinutes) => {
    expect(getZoneOffsetMinutes("Asia/Ho_Chi_Minh", Date.parse(instant))).toBe(offsetMinutes);
  });
});
