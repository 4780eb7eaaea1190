import type { ReactNode } from "react";
import { View } from "react-native";

import { type ColorName, getTintStyle } from "@/constants/colors";

import { Button, type ButtonProps } from "./Button";
import { Icon, type IconName } from "./Icon";
import { Text } from "./Text";

interface EmptyStateProps {
  icon: IconName;
  title: string;
  message: string;
  color?: ColorName;
  action?: ButtonProps;
}

/** An empty or error state: an icon, a title, one sentence and one action. */
export function EmptyState({ icon, title, message, color = "action", action }: EmptyStateProps): ReactNode {
  return (
    <View className="items-center gap-2 px-4 py-10">
      <View className="mb-2 h-20 w-20 items-center justify-center rounded-full border" style={getTintStyle(color)}>
        <Icon name={icon} size={34} color={color} />
      </View>
      <Text role="heading" variant="heading" className="text-center">
        {title}
      </Text>
      <Text color="secondary" className="mb-3 text-center">
        {message}
      </Text>
      {action && <Button {...action} />}
    </View>
  );
}
