import { useEffect } from "react";
import { AppState } from "react-native";

import { createI18n } from "@/locales/i18n";
import { useServices } from "@/providers/ServicesContext";
import { readLocalTime } from "@/services/clock";
import { buildWidgetTimeline } from "@/services/widgetTimeline";
import { useSettingsStore } from "@/stores/settingsStore";

/** Keeps the work out of the frames that follow a launch, a return to the foreground or a language change. */
const PUBLISH_DELAY_MS = 500;

/** Publishes the widget's timeline once `isAppReady`, on each return to the foreground and on a language change. */
export function useWidgetSync(isAppReady: boolean): void {
  const { clock, widgetPublisher } = useServices();
  const language = useSettingsStore((state) => state.value.lang);

  useEffect(() => {
    if (!isAppReady) return;

    function publishTimeline(): void {
      buildWidgetTimeline(readLocalTime(clock).date, createI18n(language))
        .then(widgetPublisher.publishTimeline)
        .catch((error) => console.warn("publishTimeline failed; the next return to the foreground retries it", error));
    }

    let timer = setTimeout(publishTimeline, PUBLISH_DELAY_MS);
    const subscription = AppState.addEventListener("change", (appState) => {
      if (appState !== "active") return;
      clearTimeout(timer);
      timer = setTimeout(publishTimeline, PUBLISH_DELAY_MS);
    });
    return () => {
      clearTimeout(timer);
      subscription.remove();
    };
  }, [isAppReady, language, clock, widgetPublisher]);
}
