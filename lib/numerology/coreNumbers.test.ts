import fc from "fast-check";

import { addDays, countDaysBetween, MAX_DATE, MIN_DATE } from "@/lib/calendar/solarDate";

import { computeCoreNumbers } from "./coreNumbers";

const PROPERTY_OPTIONS = { seed: 11 };
const supportedDate = fc.nat(countDaysBetween(MIN_DATE, MAX_DATE)).map((dayCount) => addDays(MIN_DATE, dayCount));

describe("computeCoreNumbers", () => {
  test.each([
    ["NFC", "Đặng Thúy Vy"],
    ["uppercase ASCII", "DANG THUY VY"],
    ["NFD", "Đặng Thúy Vy".normalize("NFD")],
    ["extra white space", "  Đặng   Thúy\tVy "],
    ["the look-alike U+00D0", "\u00d0ặng Thúy Vy"],
    ["full-width letters", "ＤＡＮＧ　ＴＨＵＹ　ＶＹ"],
  ])("returns 3, 11 and 1 for Đặng Thúy Vy written with %s", (_, fullName) => {
    expect(computeCoreNumbers(fullName, "1994-04-12")).toMatchObject({ expression: 3, soulUrge: 11, personality: 1 });
  });

  test.each(["王小明", "", "123 !?"])("returns only date numbers when fullName is %j", (fullName) => {
    expect(computeCoreNumbers(fullName, "1994-04-12")).toMatchObject({
      rulingNumber: 3,
      lifePath: 3,
      expression: null,
      soulUrge: null,
      personality: null,
    });
  });

  test.each(["1899-12-31", "2101-01-01", "2023-02-29", "12/04/1994"])(
    "throws RangeError for birthDate %s",
    (birthDate) => {
      expect(() => computeCoreNumbers("An", birthDate)).toThrow(RangeError);
    },
  );

  test("rulingNumber and lifePath are congruent modulo 9", () => {
    const property = fc.property(supportedDate, (birthDate) => {
      const { rulingNumber, lifePath } = computeCoreNumbers("", birthDate);
      expect(rulingNumber % 9).toBe(lifePath % 9);
    });
    fc.assert(property, PROPERTY_OPTIONS);
  });

  test("rulingNumber is in 2..11 or is 22", () => {
    const property = fc.property(supportedDate, (birthDate) => {
      expect([2, 3, 4, 5, 6, 7, 8, 9, 10, 11, 22]).toContain(computeCoreNumbers("", birthDate).rulingNumber);
    });
    fc.assert(property, PROPERTY_OPTIONS);
  });

  test("soulUrge plus personality is congruent to expression modulo 9", () => {
    const property = fc.property(fc.string(), (fullName) => {
      const { expression, soulUrge, personality } = computeCoreNumbers(fullName, "2000-01-01");
      expect(((soulUrge ?? 0) + (personality ?? 0)) % 9).toBe((expression ?? 0) % 9);
    });
    fc.assert(property, PROPERTY_OPTIONS);
  });
});
