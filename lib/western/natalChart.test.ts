import { PLANET_IDS } from "@/lib/astronomy/planets";
import { assertForAllBirths } from "@/tests/support/birthArbitraries";
import { buildBirthData } from "@/tests/support/birthData";

import { computeNatalChart } from "./natalChart";

describe("a birth in Hanoi on 1993-03-27 at 06:50", () => {
  const chart = computeNatalChart(
    buildBirthData({ birthDate: "1993-03-27", birthTime: "06:50", lat: 21.03, lon: 105.85 }),
  );

  test("has house 12 from 345.09° to 22.96°", () => {
    expect([chart.houses.cusps[11], chart.houses.cusps[0]]).toEqual([expect.closeTo(345.09), expect.closeTo(22.96)]);
  });

  test.each(["sun", "venus"])("has %s in house 12", (planet) => {
    expect(chart.placements[planet].house).toBe(12);
  });

  test("names the planets of every aspect in conventional order", () => {
    const orderChecks = chart.aspects.map(
      (aspect) => PLANET_IDS.indexOf(aspect.firstPlanet) < PLANET_IDS.indexOf(aspect.secondPlanet),
    );

    expect(new Set(orderChecks)).toEqual(new Set([true]));
  });
});

test("ranks Sun conjunct Moon first for a birth during the solar eclipse of 1995-10-24", () => {
  const { aspects } = computeNatalChart(buildBirthData({ birthDate: "1995-10-24", birthTime: "11:30" }));

  expect(aspects[0]).toMatchObject({ firstPlanet: "sun", secondPlanet: "moon", type: "conjunction" });
});

test.each([
  [null, "1970-06-15T10:00+08:00"],
  [420, "1970-06-15T10:00+07:00"],
])("casts a Saigon birth with utcOffsetOverrideMinutes %s for %s", (utcOffsetOverrideMinutes, expected) => {
  const birthData = buildBirthData({
    birthDate: "1970-06-15",
    birthTime: "10:00",
    zoneId: "Asia/Ho_Chi_Minh",
    utcOffsetOverrideMinutes,
  });

  expect(computeNatalChart(birthData).utcMillis).toBe(Date.parse(expected));
});

test("reports no sign change when the birth time is known", () => {
  expect(computeNatalChart(buildBirthData({ birthDate: "2024-03-20" })).signChanges).toEqual([]);
});

describe("an unknown birth time", () => {
  function computeUntimedChart(birthDate) {
    return computeNatalChart(buildBirthData({ birthDate, birthTime: null }));
  }

  test("casts the chart for local noon", () => {
    expect(computeUntimedChart("1993-03-27").utcMillis).toBe(Date.parse("1993-03-27T12:00+07:00"));
  });

  test("gives no houses", () => {
    expect(computeUntimedChart("1993-03-27")).toMatchObject({ houses: null, placements: { sun: { house: null } } });
  });

  test("marks exactly the Moon's aspects as uncertain", () => {
    const { aspects } = computeUntimedChart("1995-10-24");

    expect(aspects.map((aspect) => aspect.uncertain)).toEqual(
      aspects.map((aspect) => aspect.firstPlanet === "moon" || aspect.secondPlanet === "moon"),
    );
  });

  // The Moon's times are from Astronomy Engine, and the Sun's from Swiss Ephemeris.
  test.each([
    ["2024-04-08", []],
    ["2024-04-09", [{ planet: "moon", fromSign: "aries", toSign: "taurus", localTime: "18:23" }]],
    ["2021-12-21", [{ planet: "sun", fromSign: "sagittarius", toSign: "capricorn", localTime: "22:59" }]],
  ])("reports the sign changes of %s", (birthDate, expected) => {
    expect(computeUntimedChart(birthDate).signChanges).toEqual(expected);
  });
});

test.each([
  ["known", {}],
  ["unknown", { birthTime: null }],
])("is unchanged by a JSON round trip for any birth whose time is %s", (_, overrides) => {
  assertForAllBirths((birthData) => {
    const chart = computeNatalChart({ ...birthData, ...overrides });
    expect(JSON.parse(JSON.stringify(chart))).toEqual(chart);
  });
});

test.each(["1899-12-31", "2101-01-01"])("throws RangeError when birthDate is %s", (birthDate) => {
  expect(() => computeNatalChart(buildBirthData({ birthDate }))).toThrow(RangeError);
});
