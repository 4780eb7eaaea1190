import { MILLIS_PER_MINUTE } from "@/lib/calendar/solarDate";
import { assertForAllBirths } from "@/tests/support/birthArbitraries";
import { buildBirthData } from "@/tests/support/birthData";

import { computeNatalChart } from "./natalChart";
import { computeTransits } from "./transits";

/** Born at the March equinox, so the natal Sun is at 0° Aries. */
const EQUINOX_BIRTH = buildBirthData({ birthDate: "2000-03-20", birthTime: "14:36" });
/** Mercury and Venus are retrograde, the Sun is at 2.69° and Neptune at 359.72°. */
const TRANSIT_UTC_MILLIS = Date.parse("2025-03-23T09:00+07:00");

function findTransit({ aspects }, firstPlanet, secondPlanet) {
  return aspects.find((aspect) => aspect.firstPlanet === firstPlanet && aspect.secondPlanet === secondPlanet);
}

test.each([
  ["2025-03-19", "conjunction", "applying"],
  ["2025-03-22", "conjunction", "separating"],
  ["2025-06-20", "square", "applying"],
  ["2025-09-21", "opposition", "applying"],
  ["2025-09-24", "opposition", "separating"],
  ["2025-12-20", "square", "applying"],
  ["2025-12-23", "square", "separating"],
])("on %s the Sun's %s to 0° Aries is %s", (date, type, phase) => {
  const transits = computeTransits(computeNatalChart(EQUINOX_BIRTH), Date.parse(date));

  expect(findTransit(transits, "sun", "sun")).toMatchObject({ type, phase });
});

test("a transit is applying exactly when its orb is smaller a minute later, also for a retrograde planet", () => {
  assertForAllBirths((birthData) => {
    const natalChart = computeNatalChart(birthData);
    const laterTransits = computeTransits(natalChart, TRANSIT_UTC_MILLIS + MILLIS_PER_MINUTE);

    const mismatches = computeTransits(natalChart, TRANSIT_UTC_MILLIS).aspects.filter((transit) => {
      const later = findTransit(laterTransits, transit.firstPlanet, transit.secondPlanet);
      const isComparable = later?.phase === transit.phase;
      return isComparable && transit.phase !== (later.orbDegrees < transit.orbDegrees ? "applying" : "separating");
    });

    expect(mismatches).toEqual([]);
  });
});

test("ranks Neptune's conjunction with the natal Sun first", () => {
  const { aspects } = computeTransits(computeNatalChart(EQUINOX_BIRTH), TRANSIT_UTC_MILLIS);

  expect(aspects[0]).toMatchObject({ firstPlanet: "neptune", secondPlanet: "sun", type: "conjunction" });
});

test("puts a transiting planet in the natal house that contains it", () => {
  const natalChart = computeNatalChart(buildBirthData({ birthDate: "1993-03-27", birthTime: "06:50" }));

  expect(computeTransits(natalChart, TRANSIT_UTC_MILLIS).placements.sun.house).toBe(12);
});

test("keeps the transiting Moon certain when the birth time is unknown", () => {
  const natalChart = computeNatalChart({ ...EQUINOX_BIRTH, birthTime: null });

  expect(computeTransits(natalChart, TRANSIT_UTC_MILLIS).placements.moon.uncertain).toBe(false);
});
