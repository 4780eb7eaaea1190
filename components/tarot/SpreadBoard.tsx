import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { useWindowDimensions, View } from "react-native";
import Animated, { FadeIn } from "react-native-reanimated";

import { Text } from "@/components/ui/Text";
import { Touchable } from "@/components/ui/Touchable";
import { DURATIONS_MS, SCREEN_MARGIN } from "@/constants/layout";
import { type DealtCard, SPREAD_POSITION_IDS } from "@/lib/tarot/celticCross";

import { BOARD_HEIGHT, BOARD_WIDTH, CARD_WIDTH, getSlot } from "./spreadLayout";
import { TwoSidedCard } from "./TwoSidedCard";
import { useCardText } from "./useCardText";

const MAX_SCALE = 1.5;
const DEAL_STAGGER_MS = 60;

interface BoardCardProps {
  card: DealtCard;
  scale: number;
  isRevealed: boolean;
  onPress: (card: DealtCard) => void;
}

function BoardCard({ card, scale, isRevealed, onPress }: BoardCardProps): ReactNode {
  const { t } = useTranslation("tarot");
  const { position, name, orientation } = useCardText(card);
  const positionId = SPREAD_POSITION_IDS[card.position];
  const isCrossing = positionId === "obstacle";
  return (
    <Animated.View
      entering={FadeIn.duration(DURATIONS_MS.fade).delay(card.position * DEAL_STAGGER_MS)}
      style={{ position: "absolute", ...getSlot(positionId, scale) }}
    >
      <Touchable
        aria-label={isRevealed ? t("faceUpCard", { position, name, orientation }) : t("faceDownCard", { position })}
        onPress={() => onPress(card)}
        className="h-full justify-center"
      >
        <View className={`items-center justify-center ${isCrossing ? "h-full" : ""}`}>
          <View style={{ transform: [{ rotate: isCrossing ? "90deg" : "0deg" }] }}>
            <TwoSidedCard card={card} width={CARD_WIDTH * scale} isRevealed={isRevealed} />
          </View>
          <View className="absolute left-0 top-0 min-w-[18px] items-center rounded-br-control rounded-tl-sm border border-gold bg-sheet">
            <Text variant="cellStrong" color="lunar">
              {card.position + 1}
            </Text>
          </View>
        </View>
      </Touchable>
    </Animated.View>
  );
}

interface SpreadBoardProps {
  cards: readonly DealtCard[];
  revealedPositions: readonly number[];
  onPressCard: (card: DealtCard) => void;
}

/** The Celtic Cross, scaled to the width of the screen. */
export function SpreadBoard({ cards, revealedPositions, onPressCard }: SpreadBoardProps): ReactNode {
  const availableWidth = useWindowDimensions().width - 2 * SCREEN_MARGIN;
  const scale = Math.min(availableWidth / BOARD_WIDTH, MAX_SCALE);
  return (
    <View className="self-center" style={{ width: BOARD_WIDTH * scale, height: BOARD_HEIGHT * scale }}>
      {cards.map((card) => (
        <BoardCard
          key={card.position}
          card={card}
          scale={scale}
          isRevealed={revealedPositions.includes(card.position)}
          onPress={onPressCard}
        />
      ))}
    </View>
  );
}
