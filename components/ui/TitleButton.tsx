import type { ReactNode } from "react";

import { useNarrowLayout } from "@/hooks/useNarrowLayout";

import { Icon } from "./Icon";
import { Text } from "./Text";
import { Touchable } from "./Touchable";

interface TitleButtonProps {
  title: string;
  /** Names the action for screen readers. */
  label: string;
  onPress: () => void;
}

/** A screen title that opens a picker. */
export function TitleButton({ title, label, onPress }: TitleButtonProps): ReactNode {
  const isNarrow = useNarrowLayout();
  return (
    <Touchable
      aria-label={`${label}: ${title}`}
      onPress={() => onPress()}
      className="min-h-11 max-w-full flex-row items-center gap-1.5 pr-1"
    >
      <Text variant={isNarrow ? "bodyStrong" : "figure"} className="shrink">
        {title}
      </Text>
      <Icon name="chevron-down" size={16} />
    </Touchable>
  );
}
