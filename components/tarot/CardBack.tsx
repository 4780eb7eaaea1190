import type { ReactNode } from "react";
import Svg, { Circle, G, Path, Rect } from "react-native-svg";

import { BACKGROUND_COLORS, COLORS, LOOKUP_GRADIENTS } from "@/constants/colors";

import { getCardShape } from "./spreadLayout";

const STAR_PATH = "M0-20 4-4 20 0 4 4 0 20-4 4-20 0-4-4Z";
const CRESCENT_PATH = "M-11-64a11.5 11.5 0 1 0 22 0a11.5 11.5 0 0 1-22 0Z";

/** The design is the same after a half turn, so the back does not show whether a card is reversed. */
export function CardBack({ width }: { width: number }): ReactNode {
  return (
    <Svg width={width} height={getCardShape(width).height} viewBox="-57 -100 114 200">
      <G stroke={COLORS.gold}>
        <Rect x={-56} y={-99} width={112} height={198} rx={7} fill={BACKGROUND_COLORS.violet} strokeWidth={2} />
        <Rect x={-48} y={-91} width={96} height={182} rx={3} fill={LOOKUP_GRADIENTS.tarot[0]} />
        <Circle r={35} fill="none" strokeDasharray="1 4" strokeWidth={4} />
        <Circle r={28} fill={BACKGROUND_COLORS.violet} />
      </G>
      <G fill={COLORS.gold}>
        <Path d={STAR_PATH} />
        <Path d={STAR_PATH} transform="rotate(45) scale(0.7)" />
        <Path d={CRESCENT_PATH} />
        <Path d={CRESCENT_PATH} transform="rotate(180)" />
      </G>
    </Svg>
  );
}
