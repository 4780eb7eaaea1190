import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { Chip } from "@/components/ui/Chip";
import { ListRow } from "@/components/ui/ListRow";
import { Section } from "@/components/ui/Section";
import { useFormatters } from "@/hooks/useFormatters";
import { convertSolarToLunar } from "@/lib/calendar/lunarCalendar";
import { checkKimLau, type KimLauResult } from "@/lib/household/kimLau";
import { computeLunarAge } from "@/lib/household/lunarAge";
import { createRange } from "@/lib/math/range";
import { useExplanation } from "@/providers/ExplanationContext";

function KimLauChip({ result }: { result: KimLauResult | null }): ReactNode {
  const { t } = useTranslation("dayFinder");
  if (result === null) return <Chip label={t("kimLau.notApplicable")} />;
  if (result.passed) return <Chip label={t("kimLau.passed")} color="good" icon="checkmark" />;
  return <Chip label={t(`kimLau.kinds.${result.kind}`)} color="bad" icon="close" />;
}

interface BrideKimLauProps {
  birthLunarYear: number;
  startDate: string;
  endDate: string;
}

/** One row for each lunar year that the range touches. */
export function BrideKimLau({ birthLunarYear, startDate, endDate }: BrideKimLauProps): ReactNode {
  const { t } = useTranslation("dayFinder");
  const { formatYearName } = useFormatters();
  const showExplanation = useExplanation();
  const lunarYears = createRange(convertSolarToLunar(startDate).year, convertSolarToLunar(endDate).year);
  return (
    <Section title={t("kimLau.title")} color="couple">
      {lunarYears.map((year) => {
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
