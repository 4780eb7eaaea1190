import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { ExplainedSection } from "@/components/charts/ExplainedSection";
import { Card } from "@/components/ui/Card";
import { ChipGroup } from "@/components/ui/Chip";
import { ReadingCard } from "@/components/ui/ReadingCard";
import type { Palace } from "@/lib/ziwei/palaceContents";
import type { Transformations } from "@/lib/ziwei/transformations";

import { AnnualStarChip, MajorStarNote, OtherStarNote, TransformationNote } from "./StarNotes";

interface PalaceStarNotesProps {
  palace: Palace;
  oppositePalace: Palace;
  transformations: Transformations;
}

/** The reading of every star in a palace. A palace without a major star borrows those of its opposite. */
export function PalaceStarNotes({ palace, oppositePalace, transformations }: PalaceStarNotesProps): ReactNode {
  const { t } = useTranslation(["ziwei", "ziweiReadings"]);
  const isEmpty = palace.majorStars.length === 0;
  const { majorStars } = isEmpty ? oppositePalace : palace;
  const borrowedFrom = isEmpty ? oppositePalace.id : undefined;
  return (
    <>
      <ExplainedSection title={t("notes.majorStars")} explanation={t("notes.majorStarsMeaning")}>
        {isEmpty && <ReadingCard title={t("concepts.emptyPalace")} body={t("ziweiReadings:concepts.emptyPalace")} />}
        {majorStars.map((star) => (
          <MajorStarNote key={star.id} star={star} palaceId={palace.id} borrowedFrom={borrowedFrom} />
        ))}
        {palace.transformations.map((transformation) => (
          <TransformationNote
            key={transformation.id}
            transformation={transformation}
            transformedStarId={transformations[transformation.id]}
            palaceId={palace.id}
          />
        ))}
        {palace.voids.map((voidId) => (
          <ReadingCard key={voidId} title={t(`concepts.${voidId}`)} body={t(`ziweiReadings:concepts.${voidId}`)} />
        ))}
      </ExplainedSection>
      <ExplainedSection title={t("notes.otherStars")} explanation={t("notes.otherStarsMeaning")}>
        <Card className="gap-4">
          {palace.otherStars.map((star) => (
            <OtherStarNote key={star.id} star={star} />
          ))}
        </Card>
      </ExplainedSection>
      {palace.annualStars.length > 0 && (
        <ExplainedSection title={t("concepts.annualStars")} explanation={t("ziweiReadings:concepts.annualStars")}>
          <ChipGroup>
            {palace.annualStars.map((star) => (
              <AnnualStarChip key={star.id} star={star} />
            ))}
          </ChipGroup>
        </ExplainedSection>
      )}
    </>
  );
}
