import type { ReactNode } from "react";
import { View } from "react-native";

import { Text } from "@/components/ui/Text";
import type { ColorName } from "@/constants/colors";

interface TermEntryProps {
  term: string;
  detail: string;
  meaning: string;
  color?: ColorName;
  badge?: ReactNode;
}

/** A term with its meaning, as one of several in a card or sheet. */
export function TermEntry({ term, detail, meaning, color, badge }: TermEntryProps): ReactNode {
  return (
    <View className="gap-1">
      <View className="flex-row items-center gap-2">
        <View className="flex-1">
          <Text variant="bodyStrong" color={color}>
            {term}
          </Text>
          <Text variant="label" color="tertiary">
            {detail}
          </Text>
        </View>
        {badge}
      </View>
      <Text color="secondary">{meaning}</Text>
    </View>
  );
}
