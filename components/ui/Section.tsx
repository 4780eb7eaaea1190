import type { ReactNode } from "react";
import { View } from "react-native";

import { type ColorName, COLORS } from "@/constants/colors";

import { Text } from "./Text";

interface SectionProps {
  title: string;
  /** The colour of the dot. */
  color?: ColorName;
  children?: ReactNode;
}

export function Section({ title, color = "lunar", children }: SectionProps): ReactNode {
  return (
    <View className="gap-2 pt-1">
      <View className="flex-row items-center gap-2">
        <View className="h-1.5 w-1.5 rounded-full" style={{ backgroundColor: COLORS[color] }} />
        <Text role="heading" variant="caption" color="secondary" className="shrink uppercase tracking-[0.8px]">
          {title}
        </Text>
      </View>
      {children}
    </View>
  );
}
