import { LinearGradient } from "expo-linear-gradient";
import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import type { Gradient } from "@/constants/colors";

import { RowChevron, RowText, type RowTextProps } from "./ListRow";
import { Touchable } from "./Touchable";

interface HubRowProps extends RowTextProps {
  gradient: Gradient;
  /** The icon or initial in the gradient column. */
  emblem: ReactNode;
  onPress: () => void;
  /** Separate controls that replace the chevron. */
  actions?: ReactNode;
}

export function HubRow({ title, subtitle, gradient, emblem, onPress, actions }: HubRowProps): ReactNode {
  return (
    <View className="flex-row items-center overflow-hidden rounded-card border border-hairline bg-card">
      <Touchable onPress={() => onPress()} className="min-h-[70px] flex-1 flex-row self-stretch">
        <LinearGradient colors={gradient} style={styles.emblemColumn}>
          {emblem}
        </LinearGradient>
        <View className="flex-1 flex-row items-center gap-2 p-3">
          <RowText title={title} subtitle={subtitle} />
          {actions === undefined && <RowChevron />}
        </View>
      </Touchable>
      {actions}
    </View>
  );
}

const styles = StyleSheet.create({ emblemColumn: { width: 68, alignItems: "center", justifyContent: "center" } });
