import { computeSeparation } from "@/lib/astronomy/angles";
import { assertForAllBirths } from "@/tests/support/birthArbitraries";
import { buildBirthData } from "@/tests/support/birthData";

import { computeHouses } from "./houses";
import { computeNatalChart } from "./natalChart";
import { computeSolarReturnChart } from "./solarReturnChart";

const BIRTH_DATA = buildBirthData({ birthDate: "1985-11-18", birthTime: "08:20" });

test.each([
  ["1985-11-18", "08:20", 2027, "2027-11-18", "12:43"],
  ["1996-02-29", "10:15", 2027, "2027-02-28", "22:50"],
  ["1996-02-29", "10:15", 2028, "2028-02-29", "04:35"],
])("a Hanoi birth on %s at %s has its %d return on %s at %s", (birthDate, birthTime, year, localDate, localTime) => {
  const chart = computeSolarReturnChart(buildBirthData({ birthDate, birthTime }), year);

  expect(chart).toMatchObject({ localDate, localTime });
});

test("counts from the local birth year when a 1 January birth is in the previous UTC year", () => {
  const birthData = buildBirthData({ birthDate: "1990-01-01", birthTime: "05:00" });

  expect(computeSolarReturnChart(birthData, 2027).localDate).toBe("2027-01-01");
});

test("uses the zone's offset at the return, not at the birth", () => {
  const birthData = buildBirthData({ birthDate: "1970-06-15", zoneId: "Asia/Ho_Chi_Minh" });

  expect(computeSolarReturnChart(birthData, 2027).offsetMinutes).toBe(420);
});

test("casts the houses for the return instant at the birthplace", () => {
  const expected = computeHouses(Date.parse("2027-11-18T05:43:34Z"), BIRTH_DATA);

  expect(computeSolarReturnChart(BIRTH_DATA, 2027).houses.ascendant).toBeCloseTo(expected.ascendant, 0);
});

test("has neither houses nor a local time when the birth time is unknown", () => {
  const chart = computeSolarReturnChart({ ...BIRTH_DATA, birthTime: null }, 2027);

  expect(chart).toMatchObject({ houses: null, localTime: null });
});

test("puts the Sun at its natal longitude in 2100 for any birth", () => {
  assertForAllBirths((birthData) => {
    const natalSun = computeNatalChart(birthData).placements.sun;
    const returnSun = computeSolarReturnChart(birthData, 2100).placements.sun;
    expect(3600 * computeSeparation(natalSun.longitude, returnSun.longitude)).toBeLessThan(0.01);
  });
});

test.each([1984, 2101, NaN])("names the valid years when year is %d", (year) => {
  expect(() => computeSolarReturnChart(BIRTH_DATA, year)).toThrow(`year must be in 1985..2100; received ${year}`);
});
