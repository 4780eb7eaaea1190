import fc from "fast-check";

import { computePlanetPositions } from "@/lib/astronomy/ephemeris";

import { matchAspect } from "./aspects";

test.each([
  [0, "conjunction", "conjunction"],
  [60, "sextile", "harmonious"],
  [90, "square", "tense"],
  [120, "trine", "harmonious"],
  [180, "opposition", "tense"],
  [240, "trine", "harmonious"],
  [300, "sextile", "harmonious"],
])("an arc of %d° is an exact %s of class %s", (arcDegrees, type, aspectClass) => {
  expect(matchAspect(15, 15 + arcDegrees, "natal")).toEqual({ type, aspectClass, orbDegrees: 0 });
});

describe.each([
  ["natal", "square", 100],
  ["natal", "sextile", 66],
  ["synastry", "trine", 126],
  ["synastry", "sextile", 65],
  ["transit", "conjunction", 3],
])("a %s %s", (context, type, maxSeparation) => {
  test(`holds at a separation of ${maxSeparation}°`, () => {
    expect(matchAspect(0, maxSeparation, context).type).toBe(type);
  });

  test(`ends past a separation of ${maxSeparation}°`, () => {
    expect(matchAspect(0, maxSeparation + 0.01, context)).toBeNull();
  });
});

test.each([
  ["sun", "neptune"],
  ["neptune", "sun"],
])("finds %s conjunct %s across 0° Aries on 2025-03-23", (firstPlanet, secondPlanet) => {
  const positions = computePlanetPositions(Date.parse("2025-03-23T09:00+07:00"));

  const match = matchAspect(positions[firstPlanet].longitude, positions[secondPlanet].longitude, "natal");

  expect(match).toMatchObject({ type: "conjunction", orbDegrees: expect.closeTo(2.97, 2) });
});

test("the argument order has no effect", () => {
  const longitudes = fc.nat(35_999).map((hundredths) => hundredths / 100);

  fc.assert(
    fc.property(longitudes, longitudes, (first, second) => {
      expect(matchAspect(first, second, "natal")).toEqual(matchAspect(second, first, "natal"));
    }),
    { seed: 1, numRuns: 500 },
  );
});
