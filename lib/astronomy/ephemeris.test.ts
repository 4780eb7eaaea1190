import { buildSync } from "esbuild";

import { MILLIS_PER_DAY, MILLIS_PER_HOUR } from "@/lib/calendar/solarDate";
import { createRange } from "@/lib/math/range";
import { readCsvRecords } from "@/scripts/support/csv";

import { computeSeparation } from "./angles";
import { computePlanetPositions, findLuminaryCrossing } from "./ephemeris";
import { LUMINARY_IDS, PLANET_IDS } from "./planets";

const samples = readCsvRecords("tests/fixtures/astronomy/planet-positions.csv").map((record) => ({
  record,
  positions: computePlanetPositions(Date.parse(record.utc)),
}));

function listErrorsArcseconds(planet) {
  return samples.map(
    ({ record, positions }) => 3600 * computeSeparation(positions[planet].longitude, Number(record[planet])),
  );
}

describe("computePlanetPositions", () => {
  test.each(PLANET_IDS)("keeps %s within 5″ of Swiss Ephemeris", (planet) => {
    expect(Math.max(...listErrorsArcseconds(planet))).toBeLessThan(5);
  });

  test("has an RMS error below 1″, pooled over all bodies", () => {
    const errors = PLANET_IDS.flatMap(listErrorsArcseconds);

    expect(Math.hypot(...errors) / Math.sqrt(errors.length)).toBeLessThan(1);
  });

  test.each(PLANET_IDS)("gives %s the retrograde flag of Swiss Ephemeris, except near a station", (planet) => {
    const comparableSamples = samples.filter(({ record }) => !record.near_station.includes(planet));

    expect(comparableSamples.map(({ positions }) => positions[planet].retrograde)).toEqual(
      comparableSamples.map(({ record }) => record.retrograde.includes(planet)),
    );
  });

  test.each([
    ["mercury", "2024-04-01"],
    ["saturn", "2024-06-29"],
    ["neptune", "2024-07-02"],
    ["pluto", "2024-05-02"],
  ])("sets the flag of %s within an hour of its greatest longitude on %s", (planet, date) => {
    const hourlyPositions = createRange(-24, 48).map(
      (hourCount) => computePlanetPositions(Date.parse(date) + hourCount * MILLIS_PER_HOUR)[planet],
    );
    const longitudes = hourlyPositions.map((position) => position.longitude);

    const stationIndex = longitudes.indexOf(Math.max(...longitudes));
    const firstRetrogradeIndex = hourlyPositions.findIndex((position) => position.retrograde);

    expect(Math.abs(firstRetrogradeIndex - stationIndex)).toBeLessThanOrEqual(1);
  });

  test.each(["1899-11-01T00:00:00.000Z", "2101-02-28T23:59:59.999Z"])("covers the boundary instant %s", (utc) => {
    const longitudes = Object.values(computePlanetPositions(Date.parse(utc))).map((position) => position.longitude);

    expect(longitudes.filter((longitude) => longitude >= 0 && longitude < 360)).toHaveLength(10);
  });

  test.each(["1899-10-31T23:59:59.999Z", "2101-03-01T00:00:00.000Z", "invalid"])("throws RangeError for %s", (utc) => {
    expect(() => computePlanetPositions(Date.parse(utc))).toThrow(RangeError);
  });
});

test.each(LUMINARY_IDS)(
  "findLuminaryCrossing finds when the %s has a Swiss Ephemeris longitude, within 30 s",
  (luminary) => {
    const errorsMillis = samples.map(({ record }) => {
      const expectedMillis = Date.parse(record.utc);
      const estimateMillis = expectedMillis + 3 * MILLIS_PER_DAY;
      return Math.abs(findLuminaryCrossing(luminary, Number(record[luminary]), estimateMillis) - expectedMillis);
    });

    expect(Math.max(...errorsMillis)).toBeLessThan(30_000);
  },
);

test("the ephemeris, houses and solar return minify to at most 40 kB, tables included", () => {
  const contents = ["astronomy/ephemeris", "western/houses", "western/solarReturn"]
    .map((modulePath) => `export * from "./lib/${modulePath}";`)
    .join("\n");

  const { outputFiles } = buildSync({
    stdin: { contents, resolveDir: process.cwd() },
    bundle: true,
    minify: true,
    format: "esm",
    write: false,
  });

  expect(outputFiles[0].contents.length).toBeLessThanOrEqual(40_000);
});
