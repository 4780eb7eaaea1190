import type { PropsWithChildren, ReactNode } from "react";
import { View } from "react-native";

import { type ColorName, getTintStyle } from "@/constants/colors";

import { Icon, type IconName } from "./Icon";
import { Text } from "./Text";
import { Touchable } from "./Touchable";

interface ChipProps {
  label: string;
  color?: ColorName;
  icon?: IconName;
  onPress?: () => void;
  /** Set on each chip of a single-choice group. */
  selected?: boolean;
}

export function Chip({ label, color = "neutral", icon, onPress, selected }: ChipProps): ReactNode {
  const chip = (
    <View
      className="max-w-full flex-row items-center justify-center gap-1 rounded-full border px-3 py-1"
      style={getTintStyle(color)}
    >
      {icon && <Icon name={icon} size={13} color={color} />}
      <Text variant="labelStrong" color={color} className="min-w-0 shrink">
        {label}
      </Text>
    </View>
  );
  if (!onPress) return chip;
  // The touch target is 44 high. Its negative margin takes up the gap between the rows of a `ChipGroup`.
  return (
    <Touchable
      role={selected === undefined ? "button" : "radio"}
      aria-checked={selected}
      onPress={() => onPress()}
      className="-my-1 min-h-11 min-w-11 max-w-full justify-center"
    >
      {chip}
    </Touchable>
  );
}

export function ChipGroup({ children, className = "" }: PropsWithChildren<{ className?: string }>): ReactNode {
  return <View className={`flex-row flex-wrap items-center gap-2 ${className}`}>{children}</View>;
}
