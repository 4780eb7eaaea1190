import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { Notice } from "@/components/ui/Notice";
import { useFormatters } from "@/hooks/useFormatters";
import type { BaZiChart } from "@/lib/bazi/baZiChart";
import { convertDayNumberToLunar } from "@/lib/calendar/lunarCalendar";

/** Explains the year pillar of a birth between Tết and Lập Xuân, and renders nothing for any other birth. */
export function YearBoundaryNotice({ chart }: { chart: BaZiChart }): ReactNode {
  const { t } = useTranslation("bazi");
  const { formatYearName } = useFormatters();
  const lunarYear = convertDayNumberToLunar(chart.clock.dayNumber).year;
  if (lunarYear === chart.solarYear) return null;

  const textKey = chart.solarYear < lunarYear ? "yearBoundary.beforeLapXuan" : "yearBoundary.beforeTet";
  const yearNames = { lunarYear: formatYearName(lunarYear), solarYear: formatYearName(chart.solarYear) };
  return <Notice message={t(textKey, yearNames)} />;
}
