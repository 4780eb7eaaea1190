import type { ReactNode } from "react";

import { Card } from "@/components/ui/Card";
import { Icon } from "@/components/ui/Icon";
import { RowText, type RowTextProps } from "@/components/ui/ListRow";

interface RadioRowProps extends RowTextProps {
  selected: boolean;
  onPress: () => void;
}

/** One option of a single choice whose options need a subtitle. */
export function RadioRow({ title, subtitle, selected, onPress }: RadioRowProps): ReactNode {
  return (
    <Card
      compact
      role="radio"
      aria-checked={selected}
      tint={selected ? "action" : undefined}
      onPress={onPress}
      className="min-h-12 flex-row items-center gap-3"
    >
      <RowText title={title} subtitle={subtitle} />
      <Icon name={selected ? "radio-button-on" : "radio-button-off"} color={selected ? "action" : "tertiary"} />
    </Card>
  );
}
