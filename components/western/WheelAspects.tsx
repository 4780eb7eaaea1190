import type { ReactNode } from "react";
import { Path } from "react-native-svg";

import { COLORS } from "@/constants/colors";
import type { Aspect } from "@/lib/western/aspects";
import type { Placements } from "@/lib/western/placements";

import { getAspectKey } from "./aspectKeys";
import { getAspectColor } from "./glyphs";
import { ASPECT_CIRCLE_RADIUS, formatPolyline, type WheelLayout } from "./wheelLayout";

const LINE_STYLES = {
  normal: { strokeOpacity: 0.7, strokeWidth: 0.7 },
  highlighted: { strokeOpacity: 1, strokeWidth: 1.5 },
  dimmed: { strokeOpacity: 0.12, strokeWidth: 0.7 },
} as const;

/** The line of a conjunction has almost no length, so it is drawn as a dot. */
const CONJUNCTION_STROKE_WIDTH = 3.5;
const UNCERTAIN_DASH_PATTERN = [2, 3];

interface WheelAspectsProps {
  layout: WheelLayout;
  aspects: Aspect[];
  firstPlacements: Placements;
  secondPlacements: Placements;
  emphasis: keyof typeof LINE_STYLES;
}

/** One line for each aspect, between the true longitudes of its planets. */
export function WheelAspects({
  layout,
  aspects,
  firstPlacements,
  secondPlacements,
  emphasis,
}: WheelAspectsProps): ReactNode {
  const { strokeOpacity, strokeWidth } = LINE_STYLES[emphasis];
  return aspects.map((aspect) => {
    const placements = [firstPlacements[aspect.firstPlanet], secondPlacements[aspect.secondPlanet]];
    return (
      <Path
        key={getAspectKey(aspect)}
        testID={`${emphasis}-aspect:${getAspectKey(aspect)}`}
        d={formatPolyline(placements.map(({ longitude }) => layout.getPoint(longitude, ASPECT_CIRCLE_RADIUS)))}
        stroke={COLORS[getAspectColor(aspect.type)]}
        strokeOpacity={strokeOpacity}
        strokeWidth={aspect.type === "conjunction" ? CONJUNCTION_STROKE_WIDTH : strokeWidth}
        strokeDasharray={aspect.uncertain ? UNCERTAIN_DASH_PATTERN : undefined}
        strokeLinecap="round"
      />
    );
  });
}
