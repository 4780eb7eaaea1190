import type { ReactNode } from "react";
import { Switch, View } from "react-native";

import { COLORS } from "@/constants/colors";

import { RowText, type RowTextProps } from "./ListRow";

interface SwitchRowProps extends RowTextProps {
  value: boolean;
  onChange: (value: boolean) => void;
}

export function SwitchRow({ title, subtitle, value, onChange }: SwitchRowProps): ReactNode {
  return (
    <View className="min-h-11 flex-row items-center gap-3">
      <RowText title={title} subtitle={subtitle} />
      <View>
        <Switch
          // React Native does not map `aria-label` on a `Switch`.
          accessibilityLabel={title}
          value={value}
          onValueChange={onChange}
          hitSlop={12}
          trackColor={{ false: COLORS.outline, true: COLORS.action }}
          thumbColor={COLORS.metal}
        />
      </View>
    </View>
  );
}
