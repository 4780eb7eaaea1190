import type { i18n as I18n } from "i18next";

import { createCalendarDay } from "@/lib/almanac/calendarDay";
import { rateDay } from "@/lib/almanac/dayAlmanac";
import type { Rating } from "@/lib/almanac/rating";
import { convertDateToDayNumber, convertDayNumberToDate, MAX_DATE, MIN_DATE } from "@/lib/calendar/solarDate";
import { createRange } from "@/lib/math/range";
import { createFormatters, type Formatters } from "@/lib/text/formatters";

import { cacheTemplates, type WidgetTFunction } from "./templateCache";

const TIMELINE_DAY_COUNT = 366;
/** Zone offsets span 26 hours, so travelling west can move the local date back by up to two days. */
const PAST_DAY_COUNT = 2;

const MIN_DAY_NUMBER = convertDateToDayNumber(MIN_DATE);
const MAX_DAY_NUMBER = convertDateToDayNumber(MAX_DATE);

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

function buildRow(date: string, t: WidgetTFunction, formatters: Formatters): WidgetRow {
  const calendarDay = createCalendarDay(date);
  const { stemBranch, rating, score } = rateDay(calendarDay);
  return {
    date,
    solarText: formatters.formatWeekdayDate(date),
    lunarLabel: t("calendars.lunar"),
    lunarText: formatters.formatLunarDayMonth(calendarDay.lunarDate),
    stemBranchText: t("widget:stemBranchDay", { stemBranch: formatters.formatStemBranch(stemBranch.day) }),
    rating,
    scoreText: t(`widget:scores.${rating}`, { score }),
  };
}

/** Builds the rows of 366 days, from two days before `currentDate`. Days outside 1900–2100 are omitted. */
export function buildWidgetTimeline(currentDate: string, i18n: I18n): WidgetTimeline {
  const t = cacheTemplates(i18n);
  const formatters = createFormatters(t);
  const firstDayNumber = convertDateToDayNumber(currentDate) - PAST_DAY_COUNT;
  const rows = createRange(firstDayNumber, firstDayNumber + TIMELINE_DAY_COUNT - 1)
    .filter((dayNumber) => dayNumber >= MIN_DAY_NUMBER && dayNumber <= MAX_DAY_NUMBER)
    .map((dayNumber) => buildRow(convertDayNumberToDate(dayNumber), t, formatters));
  return { rows, fallbackMessage: t("widget:outdated") };
}
