import { IANAZone } from "luxon";

/** An instant on either side of a local midnight, the device's zone, and the solar date that the widget must show. */
export const MIDNIGHT_CASES = [
  ["2027-01-08T23:59+07:00", "Asia/Ho_Chi_Minh", "Thứ Sáu, 8/1/2027"],
  ["2027-01-09T00:00+07:00", "Asia/Ho_Chi_Minh", "Thứ Bảy, 9/1/2027"],
  // 14 March has 23 hours, and 7 November has 25.
  ["2027-03-14T23:59-07:00", "America/Los_Angeles", "Chủ Nhật, 14/3/2027"],
  ["2027-03-15T00:00-07:00", "America/Los_Angeles", "Thứ Hai, 15/3/2027"],
  ["2027-11-07T23:59-08:00", "America/Los_Angeles", "Chủ Nhật, 7/11/2027"],
  ["2027-11-08T00:00-08:00", "America/Los_Angeles", "Thứ Hai, 8/11/2027"],
  // 3 April repeats its last hour, and 5 September starts at 01:00.
  ["2027-04-03T23:00-04:00", "America/Santiago", "Thứ Bảy, 3/4/2027"],
  ["2027-09-05T01:00-03:00", "America/Santiago", "Chủ Nhật, 5/9/2027"],
];

/** Returns a `Clock` that always reads `instant`, with the UTC offset of `zoneId` at that instant. */
export function createFixedClock(instant, zoneId = "Asia/Ho_Chi_Minh") {
  const nowMillis = Date.parse(instant);
  return { getNowMillis: () => nowMillis, getUtcOffsetMinutes: () => IANAZone.create(zoneId).offset(nowMillis) };
}
