import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { ExplainedSection } from "@/components/charts/ExplainedSection";
import { Chip } from "@/components/ui/Chip";
import { ReadingCard } from "@/components/ui/ReadingCard";
import { useFormatters } from "@/hooks/useFormatters";
import { getNaYinElement, getNaYinIndex, NA_YIN_IDS } from "@/lib/calendar/naYin";
import type { StemBranch } from "@/lib/calendar/stemBranch";

export function NaYinSection({ yearPillar }: { yearPillar: StemBranch }): ReactNode {
  const { t } = useTranslation(["bazi", "baziReadings", "naYin", "common"]);
  const { formatStemBranch } = useFormatters();
  const naYinIndex = getNaYinIndex(yearPillar);
  const element = getNaYinElement(naYinIndex);
  return (
    <ExplainedSection title={t("concepts.naYin")} explanation={t("baziReadings:concepts.naYin")}>
      <ReadingCard
        title={t(`naYin:${NA_YIN_IDS[naYinIndex]}.name`)}
        subtitle={t("yearNaYin", { year: formatStemBranch(yearPillar) })}
        badge={<Chip label={t(`common:elements.${element}`)} color={element} />}
        body={t(`naYin:${NA_YIN_IDS[naYinIndex]}.meaning`)}
      />
    </ExplainedSection>
  );
}
