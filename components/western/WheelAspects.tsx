import { memo, type ReactNode } from "react";
import { G, Path } from "react-native-svg";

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
};
type Emphasis = keyof typeof LINE_STYLES;

/** The line of a conjunction has almost no length, so it is drawn as a dot. */
const CONJUNCTION_STROKE_WIDTH = 3.5;
const UNCERTAIN_DASH_PATTERN = [2, 3];

interface AspectLinesProps {
  layout: WheelLayout;
  aspects: Aspect[];
  firstPlacements: Placements;
  secondPlacements: Placements;
}

/** The lines inherit their opacity and width, so a change of emphasis does not render them again. */
const AspectLines = memo(function AspectLines(props: AspectLinesProps): ReactNode {
  const { layout, aspects, firstPlacements, secondPlacements } = props;
  return aspects.map((aspect) => {
    const placements = [firstPlacements[aspect.firstPlanet], secondPlacements[aspect.secondPlanet]];
    return (
      <Path
        key={getAspectKey(aspect)}
        testID={`aspect:${getAspectKey(aspect)}`}
        d={formatPolyline(placements.map(({ longitude }) => layout.getPoint(longitude, ASPECT_CIRCLE_RADIUS)))}
        stroke={COLORS[getAspectColor(aspect.type)]}
        strokeWidth={aspect.type === "conjunction" ? CONJUNCTION_STROKE_WIDTH : undefined}
        strokeDasharray={aspect.uncertain ? UNCERTAIN_DASH_PATTERN : undefined}
        strokeLinecap="round"
      />
    );
  });
});

/** One line for each aspect, between the true longitudes of its planets. */
export function WheelAspects({ emphasis, ...lineProps }: AspectLinesProps & { emphasis: Emphasis }): ReactNode {
  return (
    <G testID={`${emphasis}-aspects`} {...LINE_STYLES[emphasis]}>
      <AspectLines {...lineProps} />
    </G>
  );
}
