import type { PropsWithChildren, ReactNode } from "react";
import { View } from "react-native";
import Svg, { Path, Text as SvgText } from "react-native-svg";

import { type ColorName, COLORS } from "@/constants/colors";
import { useFontFamily } from "@/hooks/useFontFamily";
import type { Rating } from "@/lib/almanac/rating";

/** About the inner width of a card on a 320-point screen, so one unit is never drawn much below one point. */
const DIAGRAM_WIDTH = 260;

/** A tick, a dash and a cross, each centred on the origin. */
const RATING_MARK_PATHS: Record<Rating, string> = {
  good: "M-5 0l3.5 4l6.5 -8",
  neutral: "M-4 0h8",
  bad: "M-4 -4l8 8m0 -8l-8 8",
};

interface DiagramProps extends PropsWithChildren {
  /** The text equivalent for screen readers. */
  label: string;
  height?: number;
}

/** An SVG canvas that scales to its container. The origin is at its centre. */
export function Diagram({ label, height = DIAGRAM_WIDTH, children }: DiagramProps): ReactNode {
  return (
    <View
      accessible
      role="img"
      aria-label={label}
      className="w-full max-w-[360px] self-center"
      style={{ aspectRatio: DIAGRAM_WIDTH / height }}
    >
      <Svg width="100%" height="100%" viewBox={`${-DIAGRAM_WIDTH / 2} ${-height / 2} ${DIAGRAM_WIDTH} ${height}`}>
        {children}
      </Svg>
    </View>
  );
}

interface DiagramTextProps {
  children: string;
  x?: number;
  /** The baseline. */
  y: number;
  fontSize?: number;
  color?: ColorName;
  textAnchor?: "start" | "middle";
}

export function DiagramText(props: DiagramTextProps): ReactNode {
  const { color = "primary", fontSize = 11, textAnchor = "middle", ...textProps } = props;
  const fontFamily = useFontFamily("strong");
  return (
    <SvgText fill={COLORS[color]} fontFamily={fontFamily} fontSize={fontSize} textAnchor={textAnchor} {...textProps} />
  );
}

export function RatingMark({ rating, x = 0, y = 0 }: { rating: Rating; x?: number; y?: number }): ReactNode {
  return (
    <Path
      d={RATING_MARK_PATHS[rating]}
      transform={`translate(${x} ${y})`}
      fill="none"
      stroke={COLORS[rating]}
      strokeWidth={1.6}
      strokeLinecap="round"
      strokeLinejoin="round"
    />
  );
}
