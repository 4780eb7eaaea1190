import type { ReactNode } from "react";
import { View } from "react-native";

import { Card } from "./Card";
import { Icon } from "./Icon";
import { Text } from "./Text";

export interface RowTextProps {
  title: string;
  subtitle?: string;
}

export function RowText({ title, subtitle }: RowTextProps): ReactNode {
  return (
    <View className="flex-1">
      <Text variant="bodyStrong">{title}</Text>
      {subtitle !== undefined && (
        <Text variant="label" color="tertiary">
          {subtitle}
        </Text>
      )}
    </View>
  );
}

export function RowChevron(): ReactNode {
  return <Icon name="chevron-forward" size={16} color="tertiary" />;
}

interface ListRowProps extends RowTextProps {
  leading?: ReactNode;
  /** Replaces the chevron of a pressable row. */
  trailing?: ReactNode;
  onPress?: () => void;
}

/** A compact card with a title and a subtitle. */
export function ListRow({ title, subtitle, leading, trailing, onPress }: ListRowProps): ReactNode {
  return (
    <Card compact onPress={onPress} className="min-h-12 flex-row items-center gap-3">
      {leading}
      <RowText title={title} subtitle={subtitle} />
      {trailing ?? (onPress && <RowChevron />)}
    </Card>
  );
}

/** The `ItemSeparatorComponent` of a list of cards. */
export function ListSeparator(): ReactNode {
  return <View className="h-2" />;
}
