import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { EmptyState } from "@/components/ui/EmptyState";
import { findAuspiciousDays, getLongestDateRange } from "@/lib/almanac/dayFinder";

import type { DaySearch } from "./useDaySearch";

/** Suggests including weekdays when that would find a day, and otherwise a longer range. */
export function NoMatchingDay({
  search: { criteria, birthLunarYears, updateCriteria },
}: {
  search: DaySearch;
}): ReactNode {
  const { t } = useTranslation("dayFinder");
  const hasWeekdayMatch = findAuspiciousDays({ ...criteria, birthLunarYears, weekendsOnly: false }).length > 0;
  const suggestion = hasWeekdayMatch ? "includeWeekdays" : "extendRange";
  const changes = hasWeekdayMatch ? { weekendsOnly: false } : getLongestDateRange(criteria.startDate);
  return (
    <EmptyState
      icon="calendar-outline"
      color="dayFinder"
      title={t("empty.title")}
      message={t(`empty.${suggestion}.message`)}
      action={{ label: t(`empty.${suggestion}.action`), onPress: () => updateCriteria(changes) }}
    />
  );
}
