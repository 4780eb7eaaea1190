import { router } from "expo-router";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { HexagramFigure } from "@/components/iching/HexagramFigure";
import { CardFace } from "@/components/tarot/CardFace";
import { Card } from "@/components/ui/Card";
import { RowChevron } from "@/components/ui/ListRow";
import { Text } from "@/components/ui/Text";
import { interpretCast } from "@/lib/iching/interpretation";
import type { LineValue } from "@/lib/iching/lines";
import type { DealtCard } from "@/lib/tarot/celticCross";
import { TAROT_CARD_IDS } from "@/lib/tarot/deck";
import type { Reading } from "@/stores/readingStore";

import { useReadingTime } from "./useReadingTime";

const THUMBNAIL_WIDTH = 36;

function CastTitle({ lines }: { lines: LineValue[] }): ReactNode {
  const { t } = useTranslation("iching");
  const { primary, changed } = interpretCast(lines);
  const primaryName = t(`hexagrams.${primary.id}.name`);
  return (
    <Text variant="bodyStrong">
      {changed ? t("change", { primary: primaryName, changed: t(`hexagrams.${changed.id}.name`) }) : primaryName}
    </Text>
  );
}

function SpreadTitle({ centerCard }: { centerCard: DealtCard }): ReactNode {
  const { t } = useTranslation("tarot");
  return (
    <Text variant="bodyStrong">{t("spreadTitle", { name: t(`cards.${TAROT_CARD_IDS[centerCard.index]}.name`) })}</Text>
  );
}

function renderPreview({ kind, payload }: Reading): { thumbnail: ReactNode; title: ReactNode } {
  if (kind === "iching") {
    return {
      thumbnail: <HexagramFigure lines={payload.lines} width={THUMBNAIL_WIDTH} />,
      title: <CastTitle lines={payload.lines} />,
    };
  }
  return {
    thumbnail: <CardFace card={payload.cards[0]} width={THUMBNAIL_WIDTH} />,
    title: <SpreadTitle centerCard={payload.cards[0]} />,
  };
}

export function ReadingRow({ reading }: { reading: Reading }): ReactNode {
  const readingTime = useReadingTime(reading);
  const { thumbnail, title } = renderPreview(reading);
  return (
    <Card compact onPress={() => router.navigate(`/history/${reading.id}`)} className="flex-row items-center gap-3">
      {thumbnail}
      <View className="flex-1">
        <Text variant="label" color={reading.kind}>
          {readingTime}
        </Text>
        {title}
        {reading.question !== null && (
          <Text color="secondary" numberOfLines={2}>
            {reading.question}
          </Text>
        )}
        {reading.note !== null && (
          <Text variant="label" color="tertiary" numberOfLines={1}>
            {reading.note}
          </Text>
        )}
      </View>
      <RowChevron />
    </Card>
  );
}
