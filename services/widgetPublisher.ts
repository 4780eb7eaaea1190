import type { WidgetTimeline } from "./widgetTimeline";

export interface WidgetPublisher {
  /** Replaces the timeline in the storage that the home screen widget reads, and redraws the widget. */
  publishTimeline: (timeline: WidgetTimeline) => Promise<void>;
}
