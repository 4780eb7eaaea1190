import { LinearGradient } from "expo-linear-gradient";
import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { applyOpacity, BACKGROUND_COLORS, COLORS } from "@/constants/colors";

/** Each layer fades from `opacity` at `start` to nothing at `end`. */
const LAYERS = [
  { color: BACKGROUND_COLORS.green, opacity: 0.9, start: { x: 0, y: 0 }, end: { x: 0.6, y: 0.55 } },
  { color: BACKGROUND_COLORS.blue, opacity: 0.85, start: { x: 1, y: 0 }, end: { x: 0.2, y: 0.6 } },
  { color: BACKGROUND_COLORS.violet, opacity: 0.55, start: { x: 1, y: 1 }, end: { x: 0.3, y: 0.3 } },
  { color: COLORS.canvas, opacity: 0.65, start: { x: 0.5, y: 1 }, end: { x: 0.5, y: 0.4 } },
];

export function Background(): ReactNode {
  return (
    <View className="absolute inset-0 bg-canvas">
      {LAYERS.map(({ color, opacity, start, end }) => (
        <LinearGradient
          key={color}
          colors={[applyOpacity(color, opacity), applyOpacity(color, 0)]}
          start={start}
          end={end}
          style={StyleSheet.absoluteFill}
        />
      ))}
    </View>
  );
}
