import Ionicons from "@expo/vector-icons/Ionicons";
import type { ReactNode } from "react";

import { type ColorName, COLORS } from "@/constants/colors";

export type IconName = keyof typeof Ionicons.glyphMap;

interface IconProps {
  name: IconName;
  size?: number;
  color?: ColorName;
}

/** Hidden from screen readers: the surrounding control or text carries the meaning. */
export function Icon({ name, size = 20, color = "primary" }: IconProps): ReactNode {
  return <Ionicons aria-hidden name={name} size={size} color={COLORS[color]} />;
}
