import type { ReactNode } from "react";
import { View } from "react-native";

import { Card } from "@/components/ui/Card";
import { Text } from "@/components/ui/Text";

interface UserTextCardProps {
  title: string;
  text: string;
  action?: ReactNode;
}

/** Shows the question or the note of a reading in full. */
export function UserTextCard({ title, text, action }: UserTextCardProps): ReactNode {
  return (
    <Card compact className="flex-row items-start">
      <View className="flex-1">
        <Text variant="label" color="tertiary">
          {title}
        </Text>
        <Text selectable>{text}</Text>
      </View>
      {action}
    </Card>
  );
}
