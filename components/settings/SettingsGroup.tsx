import { Children, type PropsWithChildren, type ReactNode } from "react";
import { View } from "react-native";

import { Icon, type IconName } from "@/components/ui/Icon";
import { RowChevron, RowText } from "@/components/ui/ListRow";
import { Text } from "@/components/ui/Text";
import { Touchable } from "@/components/ui/Touchable";

/** One card of `SettingsRow`s, with a hairline between them. */
export function SettingsGroup({ children }: PropsWithChildren): ReactNode {
  return (
    <View className="rounded-card border border-hairline bg-card">
      {Children.toArray(children).map((row, index) => (
        <View key={index} className={index > 0 ? "border-t border-hairline" : ""}>
          {row}
        </View>
      ))}
    </View>
  );
}

interface SettingsRowProps {
  icon: IconName;
  title: string;
  value?: string;
  onPress?: () => void;
}

export function SettingsRow({ icon, title, value, onPress }: SettingsRowProps): ReactNode {
  const row = (
    <View className="min-h-14 flex-row items-center gap-3 px-4 py-2">
      <Icon name={icon} color="profiles" />
      <RowText title={title} />
      {value !== undefined && (
        <Text color="tertiary" className="max-w-[50%] text-right">
          {value}
        </Text>
      )}
      {onPress && <RowChevron />}
    </View>
  );
  return onPress ? <Touchable onPress={() => onPress()}>{row}</Touchable> : row;
}
