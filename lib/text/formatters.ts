import type { TFunction } from "i18next";

import type { LunarDate } from "@/lib/calendar/lunarCalendar";
import { getWeekdayIndex, parseSolarDate } from "@/lib/calendar/solarDate";
import {
  BRANCH_IDS,
  getBranchStartHour,
  getYearStemBranch,
  STEM_IDS,
  type StemBranch,
} from "@/lib/calendar/stemBranch";

export const WEEKDAY_IDS = ["monday", "tuesday", "wednesday", "thursday", "friday", "saturday", "sunday"] as const;

// prettier-ignore
const MONTH_IDS = [
  "january", "february", "march", "april", "may", "june",
  "july", "august", "september", "october", "november", "december",
] as const;

/** Formats through the `common` namespace, because Hermes has only part of `Intl`. Examples are in Vietnamese. */
export interface Formatters {
  /** "Bính Ngọ" */
  formatStemBranch: (stemBranch: StemBranch) => string;
  /** "Bính Ngọ" for 2026 */
  formatYearName: (lunarYear: number) => string;
  /** "7/1/2027" */
  formatDate: (date: string) => string;
  /** "Thứ Năm" */
  formatWeekday: (date: string) => string;
  /** "Thứ Năm, 7/1/2027" */
  formatWeekdayDate: (date: string) => string;
  /** "Tháng 1" */
  formatMonth: (month: number) => string;
  /** "Tháng 1, 2027" */
  formatMonthYear: (solarMonth: { year: number; month: number }) => string;
  /** "30" */
  formatLunarDay: (day: number) => string;
  /** "11" */
  formatLunarMonth: (month: number) => string;
  /** "15/4 nhuận" */
  formatLunarDayMonth: (lunarDate: { month: number; day: number; leap?: boolean }) => string;
  /** "30/11 năm Bính Ngọ" */
  formatLunarDate: (lunarDate: LunarDate) => string;
  /** "23–1" for Tý */
  formatHourRange: (branch: number) => string;
  formatList: (items: string[]) => string;
}

/** Types a 1-based number as a key of a locale table that is keyed "1", "2", … */
export function toNumberKey(value: number): "1" {
  return String(value) as "1";
}

export function createFormatters(t: TFunction): Formatters {
  const formatters: Formatters = {
    formatStemBranch: ({ stem, branch }) =>
      t("formats.stemBranch", { stem: t(`stems.${STEM_IDS[stem]}`), branch: t(`branches.${BRANCH_IDS[branch]}`) }),
    formatYearName: (lunarYear) => formatters.formatStemBranch(getYearStemBranch(lunarYear)),
    formatDate: (date) => {
      const { year, month, day } = parseSolarDate(date);
      return t("formats.solarDate", { year, month: t(`shortMonths.${MONTH_IDS[month - 1]}`), day });
    },
    formatWeekday: (date) => t(`weekdays.${WEEKDAY_IDS[getWeekdayIndex(date)]}`),
    formatWeekdayDate: (date) =>
      t("formats.weekdayDate", { weekday: formatters.formatWeekday(date), date: formatters.formatDate(date) }),
    formatMonth: (month) => t(`months.${MONTH_IDS[month - 1]}`),
    formatMonthYear: ({ year, month }) => t("formats.monthYear", { year, month: formatters.formatMonth(month) }),
    formatLunarDay: (day) => t(`lunarDays.${toNumberKey(day)}`),
    formatLunarMonth: (month) => t(`lunarMonths.${toNumberKey(month)}`),
    formatLunarDayMonth: ({ month, day, leap }) =>
      t(leap ? "formats.leapLunarDayMonth" : "formats.lunarDayMonth", {
        month: formatters.formatLunarMonth(month),
        day: formatters.formatLunarDay(day),
      }),
    formatLunarDate: (lunarDate) =>
      t("formats.lunarDate", {
        dayMonth: formatters.formatLunarDayMonth(lunarDate),
        yearName: formatters.formatYearName(lunarDate.year),
      }),
    formatHourRange: (branch) =>
      t("formats.hourRange", { startHour: getBranchStartHour(branch), endHour: getBranchStartHour(branch + 1) }),
    formatList: (items) => items.join(t("listSeparator")),
  };
  return formatters;
}
