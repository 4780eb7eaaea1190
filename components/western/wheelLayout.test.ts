import { computeNatalChart } from "@/lib/western/natalChart";
import { assertForAllBirths } from "@/tests/support/birthArbitraries";
import { buildBirthData } from "@/tests/support/birthData";
import { STELLIUM_BIRTH } from "@/tests/support/westernBirths";

import { computeWheelLayout, WHEEL_CENTER } from "./wheelLayout";

const stelliumChart = computeNatalChart(buildBirthData(STELLIUM_BIRTH));

function findOverlappingMarkers({ markers }) {
  return markers.filter((marker) =>
    markers.some(
      (other) =>
        other !== marker &&
        Math.abs(other.x - marker.x) < marker.metrics.glyphSize &&
        Math.abs(other.y - marker.y) < marker.metrics.glyphSize,
    ),
  );
}

test("puts the ascendant at the left", () => {
  const { getPoint } = computeWheelLayout(stelliumChart);

  expect(getPoint(stelliumChart.houses.ascendant, 100)).toEqual({ x: WHEEL_CENTER - 100, y: WHEEL_CENTER });
});

test("puts 0° Aries at the left of a chart without houses", () => {
  const { getPoint } = computeWheelLayout({ ...stelliumChart, houses: null });

  expect(getPoint(0, 100)).toEqual({ x: WHEEL_CENTER - 100, y: WHEEL_CENTER });
});

test("runs anticlockwise, so 90° past the ascendant is at the bottom", () => {
  const { getPoint } = computeWheelLayout(stelliumChart);

  expect(getPoint(stelliumChart.houses.ascendant + 90, 100).y).toBeCloseTo(WHEEL_CENTER + 100);
});

test("separates the glyphs of seven planets within 17°", () => {
  expect(findOverlappingMarkers(computeWheelLayout(stelliumChart))).toEqual([]);
});

test("separates the glyphs of any chart drawn around a stellium", () => {
  assertForAllBirths((birthData) => {
    const layout = computeWheelLayout(stelliumChart, computeNatalChart(birthData).placements);

    expect(findOverlappingMarkers(layout)).toEqual([]);
  });
});
