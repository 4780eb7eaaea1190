import type { WidgetPublisher } from "@/services/widgetPublisher";

/** Discards the timeline: Expo Go and the browser have no home screen widget. */
export const fakeWidgetPublisher: WidgetPublisher = { publishTimeline: async () => {} };
