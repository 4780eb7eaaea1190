import { impactAsync, ImpactFeedbackStyle } from "expo-haptics";
import { type ReactNode, useState } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { Chip } from "@/components/ui/Chip";
import { Section } from "@/components/ui/Section";
import { Text } from "@/components/ui/Text";
import { type DealtCard, SPREAD_POSITION_IDS } from "@/lib/tarot/celticCross";

import { CardSheet } from "./CardSheet";
import { CardSummary } from "./CardSummary";
import { SpreadBoard } from "./SpreadBoard";

const ALL_POSITIONS = [...SPREAD_POSITION_IDS.keys()];

interface SpreadViewProps {
  cards: readonly DealtCard[];
  initiallyRevealed?: boolean;
}

/** The board and the meanings of its revealed cards. The first press reveals a card and the next one opens it. */
export function SpreadView({ cards, initiallyRevealed }: SpreadViewProps): ReactNode {
  const { t } = useTranslation("tarot");
  const [revealedPositions, setRevealedPositions] = useState(initiallyRevealed ? ALL_POSITIONS : []);
  const [selectedCard, setSelectedCard] = useState<DealtCard | null>(null);
  const revealedCards = cards.filter((card) => revealedPositions.includes(card.position));
  const hasFaceDownCards = revealedCards.length < cards.length;

  function revealPositions(positions: number[]): void {
    void impactAsync(ImpactFeedbackStyle.Light);
    setRevealedPositions((previousPositions) => [...new Set([...previousPositions, ...positions])]);
  }

  function handleCardPress(card: DealtCard): void {
    if (revealedCards.includes(card)) setSelectedCard(card);
    else revealPositions([card.position]);
  }

  return (
    <>
      <View className="min-h-11 flex-row items-center gap-3">
        <Text variant="label" color="secondary" className="flex-1">
          {t(hasFaceDownCards ? "revealHint" : "meaningHint")}
        </Text>
        {hasFaceDownCards && (
          <Chip
            label={t("revealAll")}
            color="action"
            icon="eye-outline"
            onPress={() => revealPositions(ALL_POSITIONS)}
          />
        )}
      </View>
      <SpreadBoard cards={cards} revealedPositions={revealedPositions} onPressCard={handleCardPress} />
      {revealedCards.length > 0 && (
        <Section title={t("spread")} color="tarot">
          {revealedCards.map((card) => (
            <CardSummary key={card.position} card={card} />
          ))}
        </Section>
      )}
      {selectedCard && <CardSheet card={selectedCard} onClose={() => setSelectedCard(null)} />}
    </>
  );
}
