import type { ReactNode } from "react";
import { View } from "react-native";

import { AlertText } from "./AlertText";
import { Button, type ButtonProps } from "./Button";
import { Card } from "./Card";
import { Icon } from "./Icon";
import { Text } from "./Text";

const KINDS = {
  info: { color: "lookups", icon: "information-circle-outline", MessageText: Text },
  warning: { color: "lunar", icon: "alert-circle-outline", MessageText: Text },
  success: { color: "good", icon: "checkmark-circle-outline", MessageText: AlertText },
  error: { color: "bad", icon: "warning-outline", MessageText: AlertText },
} as const;

interface NoticeProps {
  message: string;
  kind?: keyof typeof KINDS;
  action?: ButtonProps;
}

/** An inline banner with an optional action. */
export function Notice({ message, kind = "info", action }: NoticeProps): ReactNode {
  const { color, icon, MessageText } = KINDS[kind];
  return (
    <Card compact tint={color} className="gap-3">
      <View className="flex-row gap-2">
        <View className="pt-0.5">
          <Icon name={icon} color={color} />
        </View>
        <MessageText className="flex-1">{message}</MessageText>
      </View>
      {action && <Button variant="tinted" {...action} />}
    </Card>
  );
}
