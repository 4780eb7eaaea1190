import { createWidget } from "expo-widgets";

import type { WidgetTimeline } from "@/services/widgetTimeline";
import { createWidgetProps, WIDGET_NAME } from "@/widgets/widgetProps";

import { IosWidgetLayout } from "./IosWidgetLayout";

const widget = createWidget(WIDGET_NAME, IosWidgetLayout);

/** expo-widgets requires an instant, but LunarDateProvider.swift schedules each entry by its `row.date`. */
const UNUSED_ENTRY_DATE = new Date(0);

/** Writes one entry per row to the app group, then the fallback entry, and reloads the widget. */
export function publishTimeline({ rows, fallbackMessage }: WidgetTimeline): void {
  const contents = [...rows.map((row) => ({ row })), { fallbackMessage }];
  widget.updateTimeline(contents.map((content) => ({ date: UNUSED_ENTRY_DATE, props: createWidgetProps(content) })));
}
