import type { ReactNode } from "react";
import { View } from "react-native";

import { BottomSheet } from "@/components/ui/BottomSheet";
import { ChipGroup } from "@/components/ui/Chip";
import { Section } from "@/components/ui/Section";
import { Text } from "@/components/ui/Text";
import type { DealtCard } from "@/lib/tarot/celticCross";

import { CardFace } from "./CardFace";
import { OrientationChip } from "./OrientationChip";
import { useCardText } from "./useCardText";

const CARD_WIDTH = 168;

export function CardSheet({ card, onClose }: { card: DealtCard; onClose: () => void }): ReactNode {
  const { name, keywords, meaning, position, positionMeaning } = useCardText(card);
  return (
    <BottomSheet title={name} onClose={onClose}>
      <View className="items-center">
        <CardFace card={card} width={CARD_WIDTH} />
      </View>
      <ChipGroup className="justify-center">
        <OrientationChip reversed={card.reversed} />
        <Text variant="bodyStrong" color="tarot" className="shrink text-center">
          {keywords}
        </Text>
      </ChipGroup>
      <Text>{meaning}</Text>
      <Section title={position} color="tarot">
        <Text color="secondary">{positionMeaning}</Text>
      </Section>
    </BottomSheet>
  );
}
