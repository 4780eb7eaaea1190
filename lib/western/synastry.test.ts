import { buildBirthData } from "@/tests/support/birthData";

import { computeNatalChart } from "./natalChart";
import { computeSynastry } from "./synastry";

// The Suns are at 0° Aries and 0° Cancer.
const equinoxChart = computeNatalChart(buildBirthData({ birthDate: "2000-03-20", birthTime: "14:36" }));
const solsticeChart = computeNatalChart(buildBirthData({ birthDate: "2000-06-21", birthTime: "08:48" }));

function listPlanets(aspects) {
  return aspects.flatMap((aspect) => [aspect.firstPlanet, aspect.secondPlanet]);
}

test("finds the square between the Suns of an equinox birth and a solstice birth", () => {
  expect(computeSynastry(equinoxChart, solsticeChart).strongestContacts).toContainEqual(
    expect.objectContaining({ firstPlanet: "sun", secondPlanet: "sun", type: "square", orbDegrees: expect.closeTo(0) }),
  );
});

test("swapping the charts swaps the planets of every aspect", () => {
  const swappedAspects = computeSynastry(solsticeChart, equinoxChart).aspects.map((aspect) => ({
    ...aspect,
    firstPlanet: aspect.secondPlanet,
    secondPlanet: aspect.firstPlanet,
  }));

  expect(new Set(swappedAspects)).toEqual(new Set(computeSynastry(equinoxChart, solsticeChart).aspects));
});

test("twins have ten exact conjunctions", () => {
  const { aspects } = computeSynastry(equinoxChart, equinoxChart);

  expect(aspects.filter((aspect) => aspect.type === "conjunction" && aspect.orbDegrees === 0)).toHaveLength(10);
});

describe("overlaidPlacements", () => {
  test("places the first chart's planets in the second chart's houses", () => {
    // House 12 of this chart runs from 345.09° to 22.96°.
    const secondChart = computeNatalChart(buildBirthData({ birthDate: "1993-03-27", birthTime: "06:50" }));

    expect(computeSynastry(equinoxChart, secondChart).overlaidPlacements.sun.house).toBe(12);
  });

  test("has no house when the second birth time is unknown", () => {
    const untimedChart = computeNatalChart(buildBirthData({ birthTime: null }));

    expect(computeSynastry(equinoxChart, untimedChart).overlaidPlacements.sun.house).toBeNull();
  });
});

describe("strongestContacts", () => {
  test("holds at most six aspects", () => {
    expect(computeSynastry(equinoxChart, equinoxChart).strongestContacts).toHaveLength(6);
  });

  test("omits a generational planet even when its aspect is exact", () => {
    // Neptune entered Aries on this day.
    const neptuneChart = computeNatalChart(buildBirthData({ birthDate: "2025-03-30" }));

    expect(listPlanets(computeSynastry(equinoxChart, neptuneChart).strongestContacts)).not.toContain("neptune");
  });

  test("omits the Moon when the birth times are unknown", () => {
    const untimedChart = computeNatalChart(buildBirthData({ birthTime: null }));

    expect(listPlanets(computeSynastry(untimedChart, untimedChart).strongestContacts)).not.toContain("moon");
  });
});
