import { useTranslation } from "react-i18next";

import { type DealtCard, SPREAD_POSITION_IDS } from "@/lib/tarot/celticCross";
import { TAROT_CARD_IDS } from "@/lib/tarot/deck";

interface CardText {
  name: string;
  orientation: string;
  /** For the orientation in which the card was dealt, like `meaning`. */
  keywords: string;
  meaning: string;
  /** The number and name of the position. */
  position: string;
  positionMeaning: string;
}

export function useCardText(card: DealtCard): CardText {
  const { t } = useTranslation("tarot");
  const cardId = TAROT_CARD_IDS[card.index];
  const positionId = SPREAD_POSITION_IDS[card.position];
  const orientationId = card.reversed ? "reversed" : "upright";
  return {
    name: t(`cards.${cardId}.name`),
    orientation: t(`orientations.${orientationId}`),
    keywords: t(`cards.${cardId}.${orientationId}.keywords`),
    meaning: t(`cards.${cardId}.${orientationId}.meaning`),
    position: t("numberedPosition", { number: card.position + 1, name: t(`positions.${positionId}.name`) }),
    positionMeaning: t(`positions.${positionId}.meaning`),
  };
}
