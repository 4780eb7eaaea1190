import type { TFunction } from "i18next";

import { convertSolarToLunar } from "@/lib/calendar/lunarCalendar";
import type { Occasion } from "@/lib/events/occasions";
import { type Formatters, toNumberKey } from "@/lib/text/formatters";

/** Examples are in Vietnamese. */
export interface OccasionText {
  /** "Rằm tháng Chạp" */
  formatTitle: (occasion: Occasion) => string;
  /** "12/12 âm lịch" */
  formatLunarLabel: Formatters["formatLunarDayMonth"];
  /** "Còn 12 ngày". `dayCount` is 0 or more. */
  formatCountdown: (dayCount: number) => string;
  /** "Trước 3 ngày" */
  formatLeadTime: (leadDays: number) => string;
}

export function createOccasionText(
  t: TFunction<["events", "almanac"]>,
  { formatLunarDayMonth }: Formatters,
): OccasionText {
  function formatLunarMonthName(date: string): string {
    const { month, leap } = convertSolarToLunar(date);
    const monthName = t(`monthNames.${toNumberKey(month)}`);
    return leap ? t("leapMonthName", { monthName }) : monthName;
  }

  return {
    formatTitle: (occasion) => {
      if (occasion.type === "event") return occasion.event.title;
      if (occasion.type === "festival") return t(`almanac:festivals.${occasion.id}`);
      return t(`moonDays.${occasion.id}`, { monthName: formatLunarMonthName(occasion.date) });
    },
    formatLunarLabel: (lunarDate) => t("lunarDate", { dayMonth: formatLunarDayMonth(lunarDate) }),
    formatCountdown: (dayCount) => {
      if (dayCount === 0) return t("countdown.today");
      return dayCount === 1 ? t("countdown.tomorrow") : t("countdown.later", { dayCount });
    },
    formatLeadTime: (leadDays) => {
      if (leadDays === 0) return t("leadTime.sameDay");
      return leadDays === 1 ? t("leadTime.dayBefore") : t("leadTime.daysBefore", { dayCount: leadDays });
    },
  };
}
