import { useTranslation } from "react-i18next";

import { useOccasionText } from "@/components/events/useOccasionText";
import type { LunarDate } from "@/lib/calendar/lunarCalendar";
import type { GridDay } from "@/lib/events/monthGrid";
import { createFormatters } from "@/lib/text/formatters";
import { cacheTemplates } from "@/lib/text/templateCache";

export interface DayCellText {
  /** The lunar day, or the lunar month on its first day. */
  lunarDay: string;
  /** Everything that the cell shows, for screen readers. */
  label: string;
}

/** Returns the formatter for all cells of a month, so that no cell needs translation hooks of its own. */
export function useDayCellText(currentDate: string): (day: GridDay) => DayCellText {
  const t = cacheTemplates<["calendar", "almanac", "events"]>(useTranslation().i18n);
  const { formatWeekday, formatDate, formatLunarDay, formatLunarMonth } = createFormatters(t);
  const { formatTitle } = useOccasionText();

  function formatLunarCell({ day, month, leap }: LunarDate): string {
    if (day > 1) return formatLunarDay(day);
    return t(leap ? "calendar:leapMonthStart" : "calendar:monthStart", { month: formatLunarMonth(month) });
  }

  return ({ date, lunarDate, rating, occasions }) => {
    const lunarDay = formatLunarCell(lunarDate);
    const labelParts = [
      t("calendar:dayLabel", {
        weekday: formatWeekday(date),
        date: formatDate(date),
        lunarDay,
        rating: t(`almanac:ratings.${rating}`),
      }),
      ...occasions.map(formatTitle),
    ];
    if (date === currentDate) labelParts.push(t("events:countdown.today"));
    return { lunarDay, label: labelParts.join(", ") };
  };
}
