import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { ExplainedSection } from "@/components/charts/ExplainedSection";
import { Chip, ChipGroup } from "@/components/ui/Chip";
import { ReadingCard } from "@/components/ui/ReadingCard";
import type { Pillars } from "@/lib/bazi/pillars";
import { rankTenGods } from "@/lib/bazi/prominence";
import { useExplanation } from "@/providers/ExplanationContext";

const LEADING_TEN_GOD_COUNT = 3;

/** The ten gods with the most points are read in full; the others in the chart are chips. */
export function TenGodSection({ pillars }: { pillars: Pillars }): ReactNode {
  const { t } = useTranslation(["bazi", "baziReadings"]);
  const showExplanation = useExplanation();
  const readings = rankTenGods(pillars).map(({ tenGod, points }) => ({
    title: t(`tenGods.${tenGod}`),
    subtitle: t("points", { points }),
    body: t(`baziReadings:tenGods.${tenGod}`),
  }));

  return (
    <ExplainedSection title={t("concepts.tenGods")} explanation={t("baziReadings:concepts.tenGods")}>
      {readings.slice(0, LEADING_TEN_GOD_COUNT).map((reading) => (
        <ReadingCard key={reading.title} {...reading} />
      ))}
      <ChipGroup>
        {readings.slice(LEADING_TEN_GOD_COUNT).map((reading) => (
          <Chip
            key={reading.title}
            label={`${reading.title} · ${reading.subtitle}`}
            onPress={() => showExplanation(reading)}
          />
        ))}
      </ChipGroup>
    </ExplainedSection>
  );
}
