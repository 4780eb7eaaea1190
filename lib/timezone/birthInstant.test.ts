import { resolveBirthInstant } from "./birthInstant";

const CALIFORNIA_BIRTH = {
  birthDate: "1995-07-04",
  birthTime: "13:30",
  zoneId: "America/Los_Angeles",
  utcOffsetOverrideMinutes: null,
};
const AMBIGUOUS_BIRTH = { ...CALIFORNIA_BIRTH, birthDate: "2021-11-07", birthTime: "01:30" };

describe("resolveBirthInstant", () => {
  test("applies DST and reports the standard offset", () => {
    expect(resolveBirthInstant(CALIFORNIA_BIRTH)).toEqual({
      utcMillis: Date.parse("1995-07-04T20:30Z"),
      offsetMinutes: -420,
      standardOffsetMinutes: -480,
    });
  });

  test("uses local noon when birthTime is null", () => {
    expect(resolveBirthInstant({ ...CALIFORNIA_BIRTH, birthTime: null }).utcMillis).toBe(
      Date.parse("1995-07-04T19:00Z"),
    );
  });

  test("uses the first occurrence of an ambiguous time without an override", () => {
    expect(resolveBirthInstant(AMBIGUOUS_BIRTH).utcMillis).toBe(Date.parse("2021-11-07T08:30Z"));
  });

  test.each([
    [-420, "2021-11-07T08:30Z"],
    [-480, "2021-11-07T09:30Z"],
  ])("selects an occurrence of an ambiguous time with override %i", (offsetMinutes, instant) => {
    expect(resolveBirthInstant({ ...AMBIGUOUS_BIRTH, utcOffsetOverrideMinutes: offsetMinutes })).toEqual({
      utcMillis: Date.parse(instant),
      offsetMinutes,
      standardOffsetMinutes: -480,
    });
  });

  test.each([480, 0])("takes override %i, which matches no rule, as standard time", (offsetMinutes) => {
    const birth = { ...CALIFORNIA_BIRTH, zoneId: "Asia/Urumqi", utcOffsetOverrideMinutes: offsetMinutes };

    expect(resolveBirthInstant(birth)).toMatchObject({ offsetMinutes, standardOffsetMinutes: offsetMinutes });
  });

  test("throws RangeError for a birthDate outside 1900–2100", () => {
    expect(() => resolveBirthInstant({ ...CALIFORNIA_BIRTH, birthDate: "1899-12-31" })).toThrow(RangeError);
  });
});
