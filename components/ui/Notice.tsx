import type { ReactNode } from "react";
import { View } from "react-native";

import { Button, type ButtonProps } from "./Button";
import { Card } from "./Card";
import { Icon } from "./Icon";
import { Text } from "./Text";

const KINDS = {
  info: { color: "lookups", icon: "information-circle-outline", role: undefined },
  warning: { color: "lunar", icon: "alert-circle-outline", role: undefined },
  success: { color: "good", icon: "checkmark-circle-outline", role: "alert" },
  error: { color: "bad", icon: "warning-outline", role: "alert" },
} as const;

interface NoticeProps {
  message: string;
  kind?: keyof typeof KINDS;
  action?: ButtonProps;
}

/** An inline banner with an optional action. */
export function Notice({ message, kind = "info", action }: NoticeProps): ReactNode {
  const { color, icon, role } = KINDS[kind];
  return (
    <Card compact tint={color} className="gap-3">
      <View className="flex-row gap-2">
        <View className="pt-0.5">
          <Icon name={icon} color={color} />
        </View>
        <Text role={role} className="flex-1">
          {message}
        </Text>
      </View>
      {action && <Button variant="tinted" {...action} />}
    </Card>
  );
}
