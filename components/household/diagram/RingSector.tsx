import type { PropsWithChildren, ReactNode } from "react";
import { G, Path } from "react-native-svg";

import { type ColorName, COLORS } from "@/constants/colors";

import { formatPoint, getPolarPoint } from "./geometry";

const OUTER_RADIUS = 128;
const GAP_WIDTH = 3;

interface RingSectorProps extends PropsWithChildren {
  /** Sector 0 is centred at the top, and the others follow clockwise. */
  index: number;
  sectorCount: number;
  innerRadius: number;
  /** Without a colour the sector is drawn faintly. */
  color?: ColorName;
}

/** One sector of a ring. The origin of `children` is the middle of the sector. */
export function RingSector({ index, sectorCount, innerRadius, color, children }: RingSectorProps): ReactNode {
  const middleTurns = index / sectorCount;
  const middle = getPolarPoint((innerRadius + OUTER_RADIUS) / 2, middleTurns);

  function formatCorner(radius: number, side: -1 | 1): string {
    const gapTurns = GAP_WIDTH / (2 * Math.PI * radius);
    return formatPoint(getPolarPoint(radius, middleTurns + (side * (1 / sectorCount - gapTurns)) / 2));
  }

  const outline = [
    `M${formatCorner(OUTER_RADIUS, -1)}`,
    `A${OUTER_RADIUS} ${OUTER_RADIUS} 0 0 1 ${formatCorner(OUTER_RADIUS, 1)}`,
    `L${formatCorner(innerRadius, 1)}`,
    `A${innerRadius} ${innerRadius} 0 0 0 ${formatCorner(innerRadius, -1)}Z`,
  ].join("");

  return (
    <G>
      {color ? (
        <Path d={outline} fill={COLORS[color]} fillOpacity={0.14} stroke={COLORS[color]} strokeOpacity={0.5} />
      ) : (
        <Path d={outline} fill={COLORS.subtle} />
      )}
      <G transform={`translate(${formatPoint(middle)})`}>{children}</G>
    </G>
  );
}
