import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { TermEntry } from "@/components/charts/TermEntry";
import { Chip } from "@/components/ui/Chip";
import { ReadingCard } from "@/components/ui/ReadingCard";
import { Text } from "@/components/ui/Text";
import type { PlacedStar } from "@/lib/ziwei/palaceContents";
import type { PalaceId } from "@/lib/ziwei/palaces";
import type { Brightness, MajorStarId, StarId, TransformationId } from "@/lib/ziwei/stars";
import { useExplanation } from "@/providers/ExplanationContext";

interface MajorStarNoteProps {
  star: PlacedStar<MajorStarId>;
  palaceId: PalaceId;
  /** The opposite palace, when `palaceId` has no major star of its own. */
  borrowedFrom?: PalaceId;
}

interface TransformationNoteProps {
  transformation: PlacedStar<TransformationId>;
  transformedStarId: StarId;
  palaceId: PalaceId;
}

const BRIGHTNESS_COLORS = { mieu: "good", vuong: "good", dac: "good", binh: "neutral", ham: "bad" } as const;

function BrightnessChip({ brightness }: { brightness: Brightness | null }): ReactNode {
  const { t } = useTranslation(["ziwei", "ziweiReadings"]);
  const showExplanation = useExplanation();
  if (brightness === null) return null;

  const title = t(`brightness.${brightness}`);
  const body = t(`ziweiReadings:brightness.${brightness}`);
  return <Chip label={title} color={BRIGHTNESS_COLORS[brightness]} onPress={() => showExplanation({ title, body })} />;
}

export function MajorStarNote({ star, palaceId, borrowedFrom }: MajorStarNoteProps): ReactNode {
  const { t } = useTranslation(["ziwei", "ziweiReadings", "common"]);
  const kind = borrowedFrom ? t("notes.borrowedFrom", { palace: t(`palaces.${borrowedFrom}`) }) : t("starKinds.major");
  return (
    <ReadingCard
      title={t(`stars.${star.id}`)}
      subtitle={t("notes.starDetail", { kind, element: t(`common:elements.${star.element}`) })}
      badge={<BrightnessChip brightness={star.brightness} />}
      body={t(`ziweiReadings:majorStars.${star.id}.${palaceId}`)}
    >
      <Text variant="label" color="tertiary">
        {t(`ziweiReadings:stars.${star.id}`)}
      </Text>
    </ReadingCard>
  );
}

export function TransformationNote({
  transformation,
  transformedStarId,
  palaceId,
}: TransformationNoteProps): ReactNode {
  const { t } = useTranslation(["ziwei", "ziweiReadings"]);
  return (
    <ReadingCard
      title={t(`stars.${transformation.id}`)}
      subtitle={t("notes.transformedStar", { star: t(`stars.${transformedStarId}`) })}
      badge={<BrightnessChip brightness={transformation.brightness} />}
      body={t(`ziweiReadings:transformations.${transformation.id}.${palaceId}`)}
    >
      <Text variant="label" color="tertiary">
        {t(`ziweiReadings:transformationSummaries.${transformation.id}`)}
      </Text>
    </ReadingCard>
  );
}

export function OtherStarNote({ star }: { star: PlacedStar<StarId> }): ReactNode {
  const { t } = useTranslation(["ziwei", "ziweiReadings", "common"]);
  const kind = t(`starKinds.${star.nature ?? "lifeStage"}`);
  return (
    <TermEntry
      term={t(`stars.${star.id}`)}
      color={star.element}
      detail={t("notes.starDetail", { kind, element: t(`common:elements.${star.element}`) })}
      badge={<BrightnessChip brightness={star.brightness} />}
      meaning={t(`ziweiReadings:stars.${star.id}`)}
    />
  );
}

export function AnnualStarChip({ star }: { star: PlacedStar<StarId> }): ReactNode {
  const { t } = useTranslation(["ziwei", "ziweiReadings"]);
  const showExplanation = useExplanation();
  const title = t(`stars.${star.id}`);
  const explanation = { title, subtitle: t("concepts.annualStars"), body: t(`ziweiReadings:stars.${star.id}`) };
  return <Chip label={title} color={star.element} onPress={() => showExplanation(explanation)} />;
}
