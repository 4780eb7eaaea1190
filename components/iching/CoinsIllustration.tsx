import type { ReactNode } from "react";
import Svg, { Circle, G, Path, Rect } from "react-native-svg";

import { COLORS, LOOKUP_GRADIENTS } from "@/constants/colors";

const COIN_TRANSFORMS = ["translate(42 68) rotate(-18)", "translate(158 68) rotate(24)", "translate(100 44)"];

/** Heaven, earth, fire and water around the hole. */
const TRIGRAM_MARKS = [
  "M-7-15h14M-7-19.5h14M-7-24h14",
  "M-7 15h5m4 0h5M-7 19.5h5m4 0h5M-7 24h5m4 0h5",
  "M-15-7v14M-19.5-7v5m0 4v5M-24-7v14",
  "M15-7v5m0 4v5M19.5-7v14M24-7v5m0 4v5",
].join("");

/** Three square-holed cash coins. */
export function CoinsIllustration(): ReactNode {
  return (
    <Svg width={200} height={110}>
      {COIN_TRANSFORMS.map((transform) => (
        <G key={transform} transform={transform} stroke={LOOKUP_GRADIENTS.iching[1]} strokeWidth={2}>
          <Circle r={38} fill={COLORS.gold} />
          <Circle r={32} fill="none" strokeWidth={1} />
          <Rect x={-8} y={-8} width={16} height={16} fill={COLORS.sheet} />
          <Path d={TRIGRAM_MARKS} />
        </G>
      ))}
    </Svg>
  );
}
