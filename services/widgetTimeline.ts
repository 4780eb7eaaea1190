import type { i18n as I18n } from "i18next";

import { buildWidgetRows, listWidgetDates, type WidgetRow } from "@/lib/widget/widgetRows";

export interface WidgetTimeline {
  rows: WidgetRow[];
  /** Shown on a date that has no row. */
  fallbackMessage: string;
}

/** A year of rows takes most of a frame on Hermes, so it is built in four batches. */
export const BATCH_ROW_COUNT = 92;

function yieldToEventLoop(): Promise<void> {
  return new Promise((resolve) => setTimeout(resolve, 0));
}

export async function buildWidgetTimeline(currentDate: string, i18n: I18n): Promise<WidgetTimeline> {
  const dates = listWidgetDates(currentDate);
  const rows: WidgetRow[] = [];
  for (let startIndex = 0; startIndex < dates.length; startIndex += BATCH_ROW_COUNT) {
    rows.push(...buildWidgetRows(dates.slice(startIndex, startIndex + BATCH_ROW_COUNT), i18n));
    await yieldToEventLoop();
  }
  return { rows, fallbackMessage: i18n.t("widget:outdated") };
}
