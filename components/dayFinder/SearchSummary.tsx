import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { AlertText } from "@/components/ui/AlertText";
import { Card } from "@/components/ui/Card";
import { Chip, ChipGroup } from "@/components/ui/Chip";
import { Section } from "@/components/ui/Section";
import { useFormatters } from "@/hooks/useFormatters";

import { BrideKimLau } from "./BrideKimLau";
import { NoMatchingDay } from "./NoMatchingDay";
import { ScoreTimeline } from "./ScoreTimeline";
import type { DaySearch } from "./useDaySearch";

function VerdictCard({ search: { criteria, days, birthLunarYears } }: { search: DaySearch }): ReactNode {
  const { t } = useTranslation("dayFinder");
  const { formatDate, formatYearName } = useFormatters();
  return (
    <Card className="gap-3">
      <AlertText role="heading" variant="figure">
        {t("verdict", { dayCount: days.length })}
      </AlertText>
      <ChipGroup>
        <Chip icon="star" color="dayFinder" label={t("bestDay", { date: formatDate(days[0].date) })} />
        {birthLunarYears.map((year) => (
          <Chip
            key={year}
            icon="checkmark"
            color="good"
            label={t("excludedYear", { yearName: formatYearName(year) })}
          />
        ))}
      </ChipGroup>
      <ScoreTimeline days={days} range={criteria} />
    </Card>
  );
}

/** Everything between the form and the list of days. Requires a valid range. */
export function SearchSummary({ search }: { search: DaySearch }): ReactNode {
  const { t } = useTranslation("dayFinder");
  const { criteria, days, brideLunarYear } = search;
  return (
    <>
      {days.length > 0 ? <VerdictCard search={search} /> : <NoMatchingDay search={search} />}
      {brideLunarYear !== null && <BrideKimLau birthLunarYear={brideLunarYear} range={criteria} />}
      {days.length > 0 && <Section title={t("resultsTitle")} color="dayFinder" />}
    </>
  );
}
