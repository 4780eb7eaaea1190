import type { i18n as I18n } from "i18next";

import { rateDay } from "@/lib/almanac/ratedDay";
import type { Rating } from "@/lib/almanac/rating";
import { listDates } from "@/lib/calendar/dateRange";
import { addDays } from "@/lib/calendar/solarDate";
import { getCycleIndex, getCycleStemBranch } from "@/lib/calendar/stemBranch";
import { createRange } from "@/lib/math/range";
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

export interface WidgetTimeline {
  rows: WidgetRow[];
  /** Shown on a date that has no row. */
  fallbackMessage: string;
}

function buildRows(dates: string[], i18n: I18n): WidgetRow[] {
  const t = cacheTemplates<["widget"]>(i18n);
  const { formatWeekdayDate, formatLunarDayMonth, formatStemBranch } = createFormatters(t);
  const lunarLabel = t("calendars.lunar");
  const stemBranchTexts = createRange(0, 59).map((cycleIndex) =>
    t("widget:stemBranchDay", { stemBranch: formatStemBranch(getCycleStemBranch(cycleIndex)) }),
  );

  return dates.map((date) => {
    const { calendarDay, stemBranch, rating, score } = rateDay(date);
    return {
      date,
      solarText: formatWeekdayDate(date),
      lunarLabel,
      lunarText: formatLunarDayMonth(calendarDay.lunarDate),
      stemBranchText: stemBranchTexts[getCycleIndex(stemBranch.day)],
      rating,
      scoreText: t(`widget:scores.${rating}`, { score }),
    };
  });
}

/** Builds the rows of 366 days, from two days before `currentDate`. Days outside 1900–2100 are omitted. */
export function buildWidgetTimeline(currentDate: string, i18n: I18n): WidgetTimeline {
  const startDate = addDays(currentDate, -PAST_DAY_COUNT);
  const endDate = addDays(startDate, TIMELINE_DAY_COUNT - 1);
  return { rows: buildRows(listDates({ startDate, endDate }), i18n), fallbackMessage: i18n.t("widget:outdated") };
}
