import { type ReactNode, useLayoutEffect } from "react";
import { StyleSheet, Text, View } from "react-native";

import { COLORS } from "@/constants/colors";
import { RADII } from "@/constants/layout";
import type { AdSlotProps } from "@/services/adSlot";

export function PlaceholderAdSlot({ placement }: AdSlotProps): ReactNode {
  return (
    <View style={styles.box}>
      <Text style={styles.label}>AdSlot: {placement}</Text>
    </View>
  );
}

export function FailingAdSlot({ onLoadError }: AdSlotProps): ReactNode {
  useLayoutEffect(() => onLoadError(), [onLoadError]);
  return null;
}

const styles = StyleSheet.create({
  box: {
    minHeight: 70,
    alignItems: "center",
    justifyContent: "center",
    borderWidth: 1,
    borderStyle: "dashed",
    borderColor: COLORS.outline,
    borderRadius: RADII.compact,
  },
  label: { color: COLORS.tertiary },
});
