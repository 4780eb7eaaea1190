import type { PropsWithChildren, ReactNode } from "react";
import { View } from "react-native";

import { Card } from "@/components/ui/Card";
import { Chip, ChipGroup } from "@/components/ui/Chip";
import { Text } from "@/components/ui/Text";
import type { ColorName } from "@/constants/colors";
import { type Explanation, useExplanation } from "@/providers/ExplanationContext";

import { type Finding, RATING_ICONS } from "./finding";

interface VerdictCardProps extends PropsWithChildren {
  title: string;
  /** The values that the verdict is based on. */
  facts: string[];
  /** Each term is a chip that opens its explanation. */
  terms: (Explanation & Partial<Finding>)[];
  color: ColorName;
}

/** The verdict of a check, above its picture. */
export function VerdictCard({ title, facts, terms, color, children }: VerdictCardProps): ReactNode {
  const showExplanation = useExplanation();
  return (
    <Card className="gap-3">
      <View aria-live="polite">
        <Text role="heading" variant="heading" color={color}>
          {title}
        </Text>
        <Text color="secondary">{facts.join(" · ")}</Text>
      </View>
      <ChipGroup>
        {terms.map((term) => (
          <Chip
            key={term.title}
            label={term.summary ?? term.title}
            color={term.rating ?? color}
            icon={term.rating && RATING_ICONS[term.rating]}
            onPress={() => showExplanation(term)}
          />
        ))}
      </ChipGroup>
      {children}
    </Card>
  );
}
