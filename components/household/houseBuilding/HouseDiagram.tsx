import type { ReactNode } from "react";
import { G, Path } from "react-native-svg";

import { COLORS } from "@/constants/colors";
import { useFormatters } from "@/hooks/useFormatters";

import { Diagram, DiagramText, RatingMark } from "../diagram/Diagram";
import type { Finding } from "../finding";
import { useHouseholdFormatters } from "../useHouseholdFormatters";

const DIAGRAM_HEIGHT = 140;
const MARK_X = 42;
const LABEL_X = 54;

/** The tiled roof, the walls and the plinth of a three-bay house. `labelY` is the height of the part's label. */
const HOUSE_PARTS = [
  {
    outline:
      "M-128 -27Q-106 -24 -92 -54L-96 -63Q-90 -58 -82 -58H-20Q-12 -58 -6 -63L-10 -54Q4 -24 26 -27Q20 -16 6 -16H-108Q-122 -16 -128 -27Z",
    details:
      "M-91 -52H-11M-78 -52Q-84 -30 -94 -16M-64 -52Q-67 -30 -72 -16M-51 -52V-16M-38 -52Q-35 -30 -30 -16M-24 -52Q-18 -30 -8 -16",
    labelY: -40,
  },
  {
    outline: "M-107 -12H5V40H-107Z",
    details: "M-65 40V0H-37V40M-51 0V40M-97 3H-76V23H-97ZM-90 3V23M-83 3V23M-26 3H-5V23H-26ZM-19 3V23M-12 3V23",
    labelY: 6,
  },
  {
    outline: "M-116 44H14V53H22V63H-124V53H-116Z",
    details: "M-68 44L-74 63M-34 44L-28 63M-70 50H-32M-72 57H-30",
    labelY: 52,
  },
];

/** Draws one part of a house for each of the three `findings`: solid when the rule passes, dashed when it fails. */
export function HouseDiagram({ findings }: { findings: Finding[] }): ReactNode {
  const { formatList } = useFormatters();
  const { formatLabeledValue } = useHouseholdFormatters();
  const label = formatList(findings.map(({ title, verdict }) => formatLabeledValue(title, verdict)));
  return (
    <Diagram label={label} height={DIAGRAM_HEIGHT}>
      {findings.map(({ title, verdict, rating }, index) => {
        const { outline, details, labelY } = HOUSE_PARTS[index];
        const isPassed = rating === "good";
        return (
          <G key={title}>
            <Path
              d={outline}
              fill={COLORS[rating]}
              fillOpacity={isPassed ? 0.2 : 0.05}
              stroke={COLORS[rating]}
              strokeWidth={1.4}
              strokeLinejoin="round"
              strokeDasharray={isPassed ? undefined : "4 3"}
            />
            <Path d={details} fill="none" stroke={COLORS[rating]} strokeOpacity={isPassed ? 0.6 : 0.25} />
            <RatingMark rating={rating} x={MARK_X} y={labelY} />
            <DiagramText x={LABEL_X} y={labelY - 3} fontSize={12} textAnchor="start">
              {title}
            </DiagramText>
            <DiagramText x={LABEL_X} y={labelY + 12} color={rating} textAnchor="start">
              {verdict}
            </DiagramText>
          </G>
        );
      })}
    </Diagram>
  );
}
