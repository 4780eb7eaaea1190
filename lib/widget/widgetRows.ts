import type { i18n as I18n } from "i18next";

import { rateDay } from "@/lib/almanac/ratedDay";
import type { Rating } from "@/lib/almanac/rating";
import { listDates } from "@/lib/calendar/dateRange";
import { addDays } from "@/lib/calendar/solarDate";
import { createFormatters } from "@/lib/text/formatters";
import { cacheTemplates } from "@/lib/text/templateCache";

const TIMELINE_DAY_COUNT = 366;
/** Zone offsets span 26 hours, so travelling west can move the local date back by up to two days. */
const PAST_DAY_COUNT = 2;

/** One day, already localized. Other apps can read the Android widget's image, so a row holds no profile data. */
export interface WidgetRow {
  /** The device's local date on which the row is shown. Unlike an instant, it stays valid after a zone change. */
  date: string;
  solarText: string;
  /** Names the calendar of `lunarText`. */
  lunarLabel: string;
  lunarText: string;
  stemBranchText: string;
  rating: Rating;
  scoreText: string;
}

/** Returns 366 dates, from two days before `currentDate`. Dates outside 1900–2100 are omitted. */
export function listWidgetDates(currentDate: string): string[] {
  const startDate = addDays(currentDate, -PAST_DAY_COUNT);
  return listDates({ startDate, endDate: addDays(startDate, TIMELINE_DAY_COUNT - 1) });
}

/** Each of `dates` must be in 1900–2100. */
export function buildWidgetRows(dates: string[], i18n: I18n): WidgetRow[] {
  const t = cacheTemplates<["widget"]>(i18n);
  const { formatWeekdayDate, formatLunarDayMonth, formatStemBranch } = createFormatters(t);
  return dates.map((date) => {
    const { calendarDay, stemBranch, rating, score } = rateDay(date);
    return {
      date,
      solarText: formatWeekdayDate(date),
      lunarLabel: t("calendars.lunar"),
      lunarText: formatLunarDayMonth(calendarDay.lunarDate),
      stemBranchText: t("widget:stemBranchDay", { stemBranch: formatStemBranch(stemBranch.day) }),
      rating,
      scoreText: t(`widget:scores.${rating}`, { score }),
    };
  });
}
