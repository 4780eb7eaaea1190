import type { ReactNode } from "react";

import { ReadingCard } from "@/components/ui/ReadingCard";
import { Text } from "@/components/ui/Text";
import type { DealtCard } from "@/lib/tarot/celticCross";

import { CardFace } from "./CardFace";
import { OrientationChip } from "./OrientationChip";
import { useCardText } from "./useCardText";

const THUMBNAIL_WIDTH = 40;

export function CardSummary({ card }: { card: DealtCard }): ReactNode {
  const { name, keywords, meaning, position } = useCardText(card);
  return (
    <ReadingCard
      title={name}
      subtitle={position}
      body={meaning}
      leading={<CardFace card={card} width={THUMBNAIL_WIDTH} />}
      badge={<OrientationChip reversed={card.reversed} />}
    >
      <Text variant="labelStrong" color="tarot">
        {keywords}
      </Text>
    </ReadingCard>
  );
}
