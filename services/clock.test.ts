import { readLocalTime } from "./clock";

test.each([
  [-660, { date: "2027-01-06", time: "23:30" }],
  [345, { date: "2027-01-07", time: "16:15" }],
  [420, { date: "2027-01-07", time: "17:30" }],
  [840, { date: "2027-01-08", time: "00:30" }],
])("readLocalTime applies a UTC offset of %i minutes", (offsetMinutes, expected) => {
  const clock = { getNowMillis: () => Date.parse("2027-01-07T10:30:59Z"), getUtcOffsetMinutes: () => offsetMinutes };
  expect(readLocalTime(clock)).toEqual(expected);
});
