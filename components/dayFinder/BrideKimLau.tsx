import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { Chip } from "@/components/ui/Chip";
import { ListRow } from "@/components/ui/ListRow";
import { Section } from "@/components/ui/Section";
import { useFormatters } from "@/hooks/useFormatters";
import { type DateRange, listLunarYears } from "@/lib/calendar/dateRange";
import { checkKimLau, type KimLauResult } from "@/lib/household/kimLau";
import { computeLunarAge } from "@/lib/household/lunarAge";
import { useExplanation } from "@/providers/ExplanationContext";

function KimLauChip({ result }: { result: KimLauResult | null }): ReactNode {
  const { t } = useTranslation("dayFinder");
  if (result === null) return <Chip label={t("kimLau.notApplicable")} />;
  if (result.passed) return <Chip label={t("kimLau.passed")} color="good" icon="checkmark" />;
  return <Chip label={t(`kimLau.kinds.${result.kind}`)} color="bad" icon="close" />;
}

/** One row for each lunar year that overlaps `range`. */
export function BrideKimLau({ birthLunarYear, range }: { birthLunarYear: number; range: DateRange }): ReactNode {
  const { t } = useTranslation("dayFinder");
  const { formatYearName } = useFormatters();
  const showExplanation = useExplanation();
  return (
    <Section title={t("kimLau.title")} color="couple">
      {listLunarYears(range).map((year) => {
        const lunarAge = computeLunarAge(birthLunarYear, year);
        const result = checkKimLau(lunarAge);
        return (
          <ListRow
            key={year}
            title={t("kimLau.year", { year, yearName: formatYearName(year) })}
            subtitle={result ? t("kimLau.age", { lunarAge }) : undefined}
            trailing={<KimLauChip result={result} />}
            onPress={() => showExplanation({ title: t("kimLau.title"), body: t("kimLau.explanation") })}
          />
        );
      })}
    </Section>
  );
}
