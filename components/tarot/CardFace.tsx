import { Image } from "expo-image";
import type { ReactNode } from "react";
import { View } from "react-native";

import { TAROT_CARD_IMAGES } from "@/assets/tarot/cardImages";
import type { DealtCard } from "@/lib/tarot/celticCross";
import { TAROT_CARD_IDS } from "@/lib/tarot/deck";

import { getCardShape } from "./spreadLayout";

/** Hidden from screen readers: the surrounding control or text names the card. */
export function CardFace({ card, width }: { card: DealtCard; width: number }): ReactNode {
  const cardId = TAROT_CARD_IDS[card.index];
  return (
    <View aria-hidden style={{ transform: [{ rotate: card.reversed ? "180deg" : "0deg" }] }}>
      <Image
        accessibilityLabel=""
        source={TAROT_CARD_IMAGES[cardId]}
        recyclingKey={cardId}
        style={getCardShape(width)}
      />
    </View>
  );
}
