import type { ReactNode } from "react";
import { View, type ViewProps } from "react-native";

import { type ColorName, getTintStyle } from "@/constants/colors";

import { Touchable } from "./Touchable";

interface CardProps extends Omit<ViewProps, "hitSlop"> {
  /** Smaller padding and radius, for rows and grids. */
  compact?: boolean;
  tint?: ColorName;
  onPress?: () => void;
}

export function Card({ compact, tint, onPress, className = "", style, ...viewProps }: CardProps): ReactNode {
  const sizeClasses = compact ? "rounded-compact p-3" : "rounded-card p-4";
  const props = {
    ...viewProps,
    className: `border border-hairline bg-card ${sizeClasses} ${className}`,
    style: [tint && getTintStyle(tint), style],
  };
  return onPress ? <Touchable onPress={() => onPress()} {...props} /> : <View {...props} />;
}
