import fc from "fast-check";

import { computeSeparation, normalizeDegrees } from "@/lib/astronomy/angles";
import { readCsvRecords } from "@/scripts/support/csv";

import { computeHouses, findHouseNumber, HOUSE_NUMBERS } from "./houses";

const samples = readCsvRecords("tests/fixtures/astronomy/houses.csv").map((record) => ({
  record,
  houses: computeHouses(Date.parse(record.utc), { lat: Number(record.latitude), lon: Number(record.longitude) }),
}));

function computeMaxErrorArcseconds(columnName, getLongitude) {
  const errors = samples.map(({ record, houses }) =>
    computeSeparation(getLongitude(houses), Number(record[columnName])),
  );
  return 3600 * Math.max(...errors);
}

describe("computeHouses", () => {
  test.each(HOUSE_NUMBERS)("keeps cusp %d within 2″ of Swiss Ephemeris", (house) => {
    expect(computeMaxErrorArcseconds(`cusp_${house}`, (houses) => houses.cusps[house - 1])).toBeLessThan(2);
  });

  test.each(["ascendant", "midheaven"])("keeps the %s within 2″ of Swiss Ephemeris", (angleName) => {
    expect(computeMaxErrorArcseconds(angleName, (houses) => houses[angleName])).toBeLessThan(2);
  });

  test("uses Porphyry only inside the polar circles", () => {
    expect(samples.map(({ houses }) => houses.system)).toEqual(samples.map(({ record }) => record.house_system));
  });

  test("returns the ascendant 10.73° for Tromsø in the polar night", () => {
    const houses = computeHouses(Date.parse("1992-12-15T12:00+01:00"), { lat: 69.65, lon: 18.96 });

    expect(houses.ascendant).toBeCloseTo(10.73, 2);
  });

  test.each([
    ["at any latitude", -90, 90],
    ["next to the Arctic Circle", 66.5, 66.6],
    ["next to the Antarctic Circle", -66.6, -66.5],
  ])("returns cusps that circle the zodiac exactly once %s", (_, minLatitude, maxLatitude) => {
    const instants = fc.integer({ min: Date.UTC(1900, 0), max: Date.UTC(2101, 0) });
    const latitudes = fc.nat(1000).map((step) => minLatitude + ((maxLatitude - minLatitude) * step) / 1000);

    fc.assert(
      fc.property(instants, latitudes, (utcMillis, lat) => {
        const { cusps } = computeHouses(utcMillis, { lat, lon: 0 });
        const houseWidths = cusps.map((cusp, index) => normalizeDegrees(cusps[(index + 1) % 12] - cusp));
        expect(houseWidths.reduce((sum, width) => sum + width)).toBeCloseTo(360, 6);
      }),
      { seed: 1, numRuns: 300 },
    );
  });
});

describe("findHouseNumber", () => {
  test.each(HOUSE_NUMBERS)("puts a longitude equal to cusp %d in the house that starts there", (house) => {
    const foundHouses = samples.map(({ houses: { cusps } }) => findHouseNumber(cusps[house - 1], cusps));

    expect(new Set(foundHouses)).toEqual(new Set([house]));
  });

  test.each([
    [344.999, 11],
    [359.999, 12],
    [0, 12],
    [22.999, 12],
    [23.001, 1],
  ])("puts %d° in house %d when house 12 crosses 0° Aries", (longitude, expected) => {
    const cusps = [23, 55, 81, 106, 133, 165, 203, 235, 261, 286, 313, 345];

    expect(findHouseNumber(longitude, cusps)).toBe(expected);
  });
});
