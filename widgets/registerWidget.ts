import { Platform } from "react-native";

import type { Clock } from "@/services/clock";
import type { WidgetPublisher } from "@/services/widgetPublisher";

/**
 * Sets up this platform's widget and returns its publisher. Call it at the top level of the entry module, because
 * Android runs the widget's task without mounting the app.
 */
export function registerWidget(clock: Clock): WidgetPublisher {
  if (Platform.OS === "android") {
    const {
      publishTimeline,
      registerWidgetTask,
    }: typeof import("./android/androidWidget") = require("./android/androidWidget");
    registerWidgetTask(clock);
    return { publishTimeline: (timeline) => publishTimeline(timeline, clock) };
  } else {
    return {
      publishTimeline: async (timeline) => {
        // Loaded on first use, so that @expo/ui is not evaluated at startup.
        const { publishTimeline }: typeof import("./ios/iosWidget") = require("./ios/iosWidget");
        publishTimeline(timeline);
      },
    };
  }
}
