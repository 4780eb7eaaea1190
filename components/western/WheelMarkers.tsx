import { memo, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { Circle, G, Path } from "react-native-svg";

import { applyOpacity, COLORS } from "@/constants/colors";
import { computeSignedArc } from "@/lib/astronomy/angles";
import { getDegreesInSign } from "@/lib/western/signs";

import { DiagramLabel, TranslucentGroup } from "./Diagram";
import type { Point } from "./diagramGeometry";
import { GlyphPath } from "./Glyph";
import { formatPolyline, formatRadialLines, type WheelLayout, type WheelMarker } from "./wheelLayout";
import { getMarkerKey, type MarkerKey } from "./wheelSelection";

const DIMMED_OPACITY = 0.35;
const GLYPH_PADDING = 2;
const SELECTION_PADDING = 4;
const DEGREE_BACKDROP_RADIUS = 9;
const RETROGRADE_FONT_SIZE = 8;
/** The vertices of a pointer, as fractions of its length. */
const POINTER_FRACTIONS = [0, 0.2, 0.4, 0.6, 0.8, 1];

interface MarkerProps {
  layout: WheelLayout;
  marker: WheelMarker;
}

function getDegreePoint({ layout, marker: { metrics, drawnLongitude } }: MarkerProps): Point | null {
  return metrics.degreeRadius === null ? null : layout.getPoint(drawnLongitude, metrics.degreeRadius);
}

/** A tick at the true longitude, and a line to the glyph that follows the ring so that it passes the other glyphs. */
function MarkerPointer({ layout, marker }: MarkerProps): ReactNode {
  const { zodiacEdgeRadius, tickRadius, pointerRadius } = marker.metrics;
  const displacementDegrees = computeSignedArc(marker.longitude, marker.drawnLongitude);
  const pointerVertices = POINTER_FRACTIONS.map((fraction) =>
    layout.getPoint(
      marker.longitude + fraction * displacementDegrees,
      tickRadius + fraction * (pointerRadius - tickRadius),
    ),
  );
  const color = COLORS[marker.planet];
  return (
    <>
      <Path
        d={formatRadialLines(layout, [marker.longitude], [zodiacEdgeRadius, tickRadius])}
        stroke={color}
        strokeWidth={1.5}
      />
      <Path d={formatPolyline(pointerVertices)} fill="none" stroke={color} strokeWidth={0.5} strokeOpacity={0.7} />
    </>
  );
}

/** Hides the cusps that pass behind the glyph and its degree. */
function MarkerBackdrop({ layout, marker }: MarkerProps): ReactNode {
  const degreePoint = getDegreePoint({ layout, marker });
  return (
    <G fill={COLORS.sheet}>
      <Circle
        testID={`marker:${getMarkerKey(marker)}`}
        cx={marker.x}
        cy={marker.y}
        r={marker.metrics.glyphSize / 2 + GLYPH_PADDING}
      />
      {degreePoint && <Circle cx={degreePoint.x} cy={degreePoint.y} r={DEGREE_BACKDROP_RADIUS} />}
    </G>
  );
}

/** Drawn before every symbol, so that no marker covers part of its neighbour. */
const MarkerUnderlay = memo(function MarkerUnderlay({ layout }: { layout: WheelLayout }): ReactNode {
  return (
    <>
      {layout.markers.map((marker) => (
        <MarkerPointer key={getMarkerKey(marker)} layout={layout} marker={marker} />
      ))}
      {layout.markers.map((marker) => (
        <MarkerBackdrop key={getMarkerKey(marker)} layout={layout} marker={marker} />
      ))}
    </>
  );
});

const MarkerSymbol = memo(function MarkerSymbol(props: MarkerProps & { isSelected: boolean }): ReactNode {
  const { layout, marker, isSelected } = props;
  const { t } = useTranslation("western");
  const { x, y, planet, metrics } = marker;
  const halfSize = metrics.glyphSize / 2;
  const degreePoint = getDegreePoint({ layout, marker });
  const isDegreeAtRight = degreePoint !== null && degreePoint.x > x + metrics.glyphSize;
  const retrogradeOffsetX = (isDegreeAtRight ? -1 : 1) * (halfSize + 2);
  return (
    <>
      {isSelected && (
        <Circle
          cx={x}
          cy={y}
          r={halfSize + SELECTION_PADDING}
          fill={applyOpacity(COLORS[planet], 0.18)}
          stroke={COLORS[planet]}
        />
      )}
      <GlyphPath glyphId={planet} color={planet} size={metrics.glyphSize} x={x} y={y} />
      {marker.retrograde && (
        <DiagramLabel
          text={t("marks.retrograde")}
          color={planet}
          fontSize={RETROGRADE_FONT_SIZE}
          x={x + retrogradeOffsetX}
          y={y + halfSize - 1}
        />
      )}
      {degreePoint && (
        <DiagramLabel text={`${Math.floor(getDegreesInSign(marker.longitude))}°`} color="secondary" {...degreePoint} />
      )}
    </>
  );
});

interface WheelMarkersProps {
  layout: WheelLayout;
  selectedKey: MarkerKey | null;
  /** The markers in aspect to the selected one. The others are dimmed. */
  aspectedKeys: MarkerKey[];
}

export function WheelMarkers({ layout, selectedKey, aspectedKeys }: WheelMarkersProps): ReactNode {
  return (
    <>
      <MarkerUnderlay layout={layout} />
      {layout.markers.map((marker) => {
        const markerKey = getMarkerKey(marker);
        const isSelected = markerKey === selectedKey;
        const isDimmed = selectedKey !== null && !isSelected && !aspectedKeys.includes(markerKey);
        return (
          <TranslucentGroup key={markerKey} opacity={isDimmed ? DIMMED_OPACITY : 1}>
            <MarkerSymbol layout={layout} marker={marker} isSelected={isSelected} />
          </TranslucentGroup>
        );
      })}
    </>
  );
}
