import type { ReactNode } from "react";

import { Text } from "./Text";
import { Touchable } from "./Touchable";

/** A small text control with a full-size touch target, for a secondary destination. */
export function TextLink({ label, onPress }: { label: string; onPress: () => void }): ReactNode {
  return (
    <Touchable onPress={() => onPress()} className="min-h-11 min-w-11 shrink justify-center">
      <Text variant="labelStrong" color="action">
        {label}
      </Text>
    </Touchable>
  );
}
