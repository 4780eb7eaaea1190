import { registerWidgetTaskHandler, requestWidgetUpdate } from "react-native-android-widget";

import { findDateError } from "@/lib/calendar/solarDate";
import { buildWidgetRows } from "@/lib/widget/widgetRows";
import { createI18n } from "@/locales/i18n";
import { type Clock, readLocalTime } from "@/services/clock";
import type { WidgetTimeline } from "@/services/widgetTimeline";
import { useSettingsStore } from "@/stores/settingsStore";
import { createWidgetProps, WIDGET_NAME, type WidgetProps } from "@/widgets/widgetProps";

import { AndroidWidgetLayout } from "./AndroidWidgetLayout";
import { readStoredRow, writeStoredRows } from "./storedRows";

/** Uses the stored row for `date`, or computes it when the app has never run or has not run for a year. */
async function loadWidgetProps(date: string): Promise<WidgetProps> {
  const storedRow = await readStoredRow(date);
  if (storedRow) return createWidgetProps({ row: storedRow });

  await useSettingsStore.getState().load();
  const i18n = createI18n(useSettingsStore.getState().value.lang);
  if (findDateError(date) !== null) return createWidgetProps({ fallbackMessage: i18n.t("widget:outdated") });
  const [row] = buildWidgetRows([date], i18n);
  return createWidgetProps({ row });
}

/** Registers the headless task that LunarDateWidget.kt starts for each update. */
export function registerWidgetTask(clock: Clock): void {
  registerWidgetTaskHandler(async ({ widgetInfo, renderWidget }) => {
    const props = await loadWidgetProps(readLocalTime(clock).date);
    renderWidget(<AndroidWidgetLayout {...props} widgetInfo={widgetInfo} />);
  });
}

export async function publishTimeline({ rows }: WidgetTimeline, clock: Clock): Promise<void> {
  await writeStoredRows(rows);
  await requestWidgetUpdate({
    widgetName: WIDGET_NAME,
    renderWidget: async (widgetInfo) => {
      const props = await loadWidgetProps(readLocalTime(clock).date);
      return <AndroidWidgetLayout {...props} widgetInfo={widgetInfo} />;
    },
  });
}
