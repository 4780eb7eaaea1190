import { type ReactNode, useEffect } from "react";
import { AccessibilityInfo } from "react-native";

import { Text, type TextProps } from "./Text";

/** Text that screen readers announce when it appears or changes. Neither platform does that for the role alone. */
export function AlertText({ children, ...textProps }: TextProps & { children: string }): ReactNode {
  useEffect(() => {
    AccessibilityInfo.announceForAccessibility(children);
  }, [children]);
  return (
    <Text role="alert" {...textProps}>
      {children}
    </Text>
  );
}
