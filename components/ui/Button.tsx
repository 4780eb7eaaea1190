import type { ReactNode } from "react";
import { ActivityIndicator } from "react-native";

import { COLORS, getTintStyle } from "@/constants/colors";

import { Icon, type IconName } from "./Icon";
import { Text } from "./Text";
import { Touchable } from "./Touchable";

const VARIANTS = {
  primary: { color: "canvas", style: { backgroundColor: COLORS.action, borderColor: COLORS.action } },
  tinted: { color: "action", style: getTintStyle("action") },
  plain: { color: "secondary", style: { borderColor: COLORS.outline } },
  destructive: { color: "bad", style: getTintStyle("bad") },
} as const;

export interface ButtonProps {
  label: string;
  onPress: () => void;
  /** A screen has at most one `primary` button. */
  variant?: keyof typeof VARIANTS;
  icon?: IconName;
  disabled?: boolean;
  /** Shows a spinner and ignores presses. */
  busy?: boolean;
}

export function Button({ label, onPress, variant = "primary", icon, disabled, busy }: ButtonProps): ReactNode {
  const { color, style } = VARIANTS[variant];
  return (
    <Touchable
      aria-busy={busy}
      disabled={disabled || busy}
      onPress={() => onPress()}
      className="min-h-12 flex-row items-center justify-center gap-2 rounded-sheet border px-5 py-2"
      style={[style, disabled && { opacity: 0.5 }]}
    >
      {busy && <ActivityIndicator aria-hidden color={COLORS[color]} />}
      {icon && !busy && <Icon name={icon} size={18} color={color} />}
      <Text variant="bodyStrong" color={color} className="shrink text-center">
        {label}
      </Text>
    </Touchable>
  );
}
