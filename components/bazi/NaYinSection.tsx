import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { ExplainedSection } from "@/components/charts/ExplainedSection";
import { useNaYinText } from "@/components/charts/useNaYinText";
import { Chip } from "@/components/ui/Chip";
import { ReadingCard } from "@/components/ui/ReadingCard";
import { useFormatters } from "@/hooks/useFormatters";
import type { StemBranch } from "@/lib/calendar/stemBranch";

export function NaYinSection({ yearPillar }: { yearPillar: StemBranch }): ReactNode {
  const { t } = useTranslation(["bazi", "baziReadings", "common"]);
  const { formatStemBranch } = useFormatters();
  const { name, meaning, element } = useNaYinText(yearPillar);
  return (
    <ExplainedSection title={t("concepts.naYin")} explanation={t("baziReadings:concepts.naYin")}>
      <ReadingCard
        title={name}
        subtitle={t("yearNaYin", { year: formatStemBranch(yearPillar) })}
        badge={<Chip label={t(`common:elements.${element}`)} color={element} />}
        body={meaning}
      />
    </ExplainedSection>
  );
}
