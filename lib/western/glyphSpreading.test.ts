import fc from "fast-check";

import { normalizeDegrees } from "@/lib/astronomy/angles";
import { computePlanetPositions } from "@/lib/astronomy/ephemeris";

import { spreadGlyphs } from "./glyphSpreading";

const ROUNDING_DEGREES = 1e-9;

// Saigon on 1962-02-05 has seven bodies within 17°. Adding 50° moves them across 0° Aries.
const stelliumLongitudes = Object.values(computePlanetPositions(Date.parse("1962-02-05T08:10+08:00"))).map(
  (position) => position.longitude,
);
const STELLIUM_EXAMPLES = [
  [stelliumLongitudes, 10],
  [stelliumLongitudes.map((longitude) => normalizeDegrees(longitude + 50)), 10],
];

/** Runs `assertion` on the drawn arcs from each glyph to the one whose true longitude is next around the circle. */
function assertForAllLayouts(assertion) {
  const longitudeLists = fc.array(
    fc.nat(3599).map((tenths) => tenths / 10),
    { minLength: 2, maxLength: 12 },
  );

  fc.assert(
    fc.property(longitudeLists, fc.integer({ min: 1, max: 30 }), (longitudes, spacingDegrees) => {
      const glyphs = spreadGlyphs(longitudes, spacingDegrees)
        .map((drawnLongitude, index) => ({ drawnLongitude, longitude: longitudes[index] }))
        .sort((first, second) => first.longitude - second.longitude);
      const arcs = glyphs.map((glyph, index) =>
        normalizeDegrees(glyphs[(index + 1) % glyphs.length].drawnLongitude - glyph.drawnLongitude),
      );
      assertion(arcs, spacingDegrees);
    }),
    { seed: 1, numRuns: 1000, examples: STELLIUM_EXAMPLES },
  );
}

test("glyphs never overlap", () => {
  assertForAllLayouts((arcs, spacingDegrees) => {
    expect(Math.min(...arcs)).toBeGreaterThan(spacingDegrees - ROUNDING_DEGREES);
  });
});

test("glyphs keep their order around the circle", () => {
  assertForAllLayouts((arcs) => {
    expect(arcs.reduce((sum, arc) => sum + arc)).toBeCloseTo(360, 6);
  });
});

test.each([
  ["leaves separate glyphs at their longitudes", [200, 10.5, 21], [200, 10.5, 21]],
  ["moves two close glyphs apart equally", [102, 100, 200], [106, 96, 200]],
  ["spreads a pair across 0° Aries", [359, 1], [355, 5]],
  ["moves a neighbour that a spread pair would overlap", [100, 100, 112], [94, 104, 114]],
  ["accepts an empty list", [], []],
])("%s", (_, longitudes, expected) => {
  expect(spreadGlyphs(longitudes, 10)).toEqual(expected);
});

test("throws RangeError when the glyphs do not fit in the circle", () => {
  expect(() => spreadGlyphs(stelliumLongitudes, 37)).toThrow(RangeError);
});
