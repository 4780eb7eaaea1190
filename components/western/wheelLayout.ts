/** The geometry of the chart wheel. Lengths are in diagram units, and angles in degrees. */
import { RADIANS_PER_DEGREE } from "@/lib/astronomy/angles";
import { spreadGlyphs } from "@/lib/western/glyphSpreading";
import type { Placement, Placements } from "@/lib/western/placements";
import type { WesternChart } from "@/lib/western/westernChart";

import { DIAGRAM_SIZE, type Point } from "./diagramGeometry";

export const WHEEL_CENTER = DIAGRAM_SIZE / 2;
export const RIM_RADIUS = WHEEL_CENTER - 1;
/** House numbers lie between these two radii. */
export const HOUSE_RING_RADIUS = 71;
export const ASPECT_CIRCLE_RADIUS = 57;

export type RingId = "inner" | "outer";

/** One ring of planets. A tick runs from the zodiac to `tickRadius`, and a pointer from there to `pointerRadius`. */
interface RingMetrics {
  zodiacEdgeRadius: number;
  tickRadius: number;
  pointerRadius: number;
  glyphRadius: number;
  glyphSize: number;
  /** Null where the ring is too narrow for degree labels. */
  degreeRadius: number | null;
  minSpacingDegrees: number;
}

const SINGLE_RING: RingMetrics = {
  zodiacEdgeRadius: 128,
  tickRadius: 124,
  pointerRadius: 114,
  glyphRadius: 103,
  glyphSize: 16,
  degreeRadius: 83,
  minSpacingDegrees: 13,
};
const BIWHEEL_INNER_RING: RingMetrics = {
  zodiacEdgeRadius: 103,
  tickRadius: 100,
  pointerRadius: 93,
  glyphRadius: 83,
  glyphSize: 13,
  degreeRadius: null,
  minSpacingDegrees: 13,
};
/** Outside the zodiac, which then separates the two charts. */
const BIWHEEL_OUTER_RING: RingMetrics = {
  zodiacEdgeRadius: 122,
  tickRadius: 125,
  pointerRadius: 130,
  glyphRadius: 139,
  glyphSize: 13,
  degreeRadius: null,
  minSpacingDegrees: 8,
};

/** A planet on the wheel. `x` and `y` are the centre of its glyph, which is at `drawnLongitude`. */
export interface WheelMarker extends Placement, Point {
  ring: RingId;
  metrics: RingMetrics;
  drawnLongitude: number;
}

export interface WheelLayout {
  /** Longitudes increase anticlockwise from the left, where the ascendant is, or 0° Aries without houses. */
  getPoint: (longitude: number, radius: number) => Point;
  zodiacInnerRadius: number;
  zodiacOuterRadius: number;
  markers: WheelMarker[];
}

/** Lays out `chart` alone, or as the inner ring of a biwheel when `outerPlacements` is given. */
export function computeWheelLayout(chart: WesternChart, outerPlacements?: Placements): WheelLayout {
  const leftLongitude = chart.houses?.ascendant ?? 0;

  function getPoint(longitude: number, radius: number): Point {
    const radians = (longitude - leftLongitude) * RADIANS_PER_DEGREE;
    return { x: WHEEL_CENTER - radius * Math.cos(radians), y: WHEEL_CENTER + radius * Math.sin(radians) };
  }

  function layOutRing(ring: RingId, metrics: RingMetrics, placements: Placements): WheelMarker[] {
    const placementList = Object.values(placements);
    const longitudes = placementList.map((placement) => placement.longitude);
    return spreadGlyphs(longitudes, metrics.minSpacingDegrees).map((drawnLongitude, index) => ({
      ...placementList[index],
      ...getPoint(drawnLongitude, metrics.glyphRadius),
      ring,
      metrics,
      drawnLongitude,
    }));
  }

  const innerMetrics = outerPlacements ? BIWHEEL_INNER_RING : SINGLE_RING;
  const outerMarkers = outerPlacements ? layOutRing("outer", BIWHEEL_OUTER_RING, outerPlacements) : [];
  return {
    getPoint,
    zodiacInnerRadius: innerMetrics.zodiacEdgeRadius,
    zodiacOuterRadius: outerPlacements ? BIWHEEL_OUTER_RING.zodiacEdgeRadius : RIM_RADIUS,
    markers: [...layOutRing("inner", innerMetrics, chart.placements), ...outerMarkers],
  };
}

/** Returns the SVG path data of straight segments through `points`. */
export function formatPolyline(points: Point[]): string {
  return `M${points.map(({ x, y }) => `${x.toFixed(2)} ${y.toFixed(2)}`).join("L")}`;
}

/** Returns the SVG path data of one radial segment at each of `longitudes`. */
export function formatRadialLines(layout: WheelLayout, longitudes: number[], radii: [number, number]): string {
  return longitudes
    .map((longitude) => formatPolyline(radii.map((radius) => layout.getPoint(longitude, radius))))
    .join("");
}
