import type { ReactNode } from "react";

import type { ColorName } from "@/constants/colors";

import { Icon, type IconName } from "./Icon";
import { Touchable } from "./Touchable";

interface IconButtonProps {
  icon: IconName;
  /** Read by screen readers. */
  label: string;
  onPress: () => void;
  color?: ColorName;
  disabled?: boolean;
}

export function IconButton({ icon, label, onPress, color, disabled }: IconButtonProps): ReactNode {
  return (
    <Touchable
      aria-label={label}
      disabled={disabled}
      onPress={() => onPress()}
      className="h-11 w-11 items-center justify-center"
    >
      <Icon name={icon} size={22} color={disabled ? "outline" : color} />
    </Touchable>
  );
}
