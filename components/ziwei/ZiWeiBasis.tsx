import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { ChartBasis } from "@/components/charts/ChartBasis";
import { useFormatters } from "@/hooks/useFormatters";
import type { BirthData } from "@/lib/birth/birthData";
import { findChineseLunarDate } from "@/lib/profiles/chineseCalendar";
import { getCastMonth, listZiWeiConventions, type ZiWeiChart } from "@/lib/ziwei/ziWeiChart";

export function ZiWeiBasis({ chart, birthData }: { chart: ZiWeiChart; birthData: BirthData }): ReactNode {
  const { t } = useTranslation("ziwei");
  const { formatLunarDate, formatLunarMonth } = useFormatters();
  const month = formatLunarMonth(getCastMonth(chart.lunarDate));
  const notes = [t("school"), ...listZiWeiConventions(chart).map((id) => t(`conventions.${id}`, { month }))];

  const chineseDate = findChineseLunarDate(birthData.birthDate, birthData.zoneId);
  if (chineseDate) notes.push(t("chineseCalendar", { lunarDate: formatLunarDate(chineseDate) }));

  return <ChartBasis clock={chart.clock} recordedTime={birthData.birthTime} notes={notes} />;
}
