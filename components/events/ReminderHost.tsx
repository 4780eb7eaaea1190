import { useCallback, useEffect } from "react";
import { useTranslation } from "react-i18next";

import { openDay } from "@/components/today/openDay";
import { useForegroundEffect } from "@/hooks/useForegroundEffect";
import { useLoadedStore } from "@/hooks/useLoadedStore";
import { planReminders } from "@/lib/events/reminderPlan";
import { useServices } from "@/providers/ServicesContext";
import { readLocalTime } from "@/services/clock";
import { useEventStore } from "@/stores/eventStore";
import { useReminderSettingsStore } from "@/stores/reminderSettingsStore";
import { refreshReminderPermission, scheduleReminders, useReminderStatusStore } from "@/stores/reminderStatusStore";

import { formatReminders } from "./reminderText";

/**
 * Keeps the phone's pending reminders equal to the plan: at launch, on return to the foreground, and when the events,
 * the settings, the permission or the language change. Also opens the day of a tapped reminder.
 */
export function ReminderHost(): null {
  const { clock, reminderScheduler } = useServices();
  const { i18n } = useTranslation();
  const { items: events, status: eventStatus } = useLoadedStore(useEventStore);
  const { value: settings, status: settingsStatus } = useLoadedStore(useReminderSettingsStore);
  const isPermitted = useReminderStatusStore((status) => status.isPermitted);

  const refreshPermission = useCallback(() => void refreshReminderPermission(reminderScheduler), [reminderScheduler]);

  const refillReminders = useCallback(() => {
    // A plan that is made from unread data would cancel valid reminders.
    if (eventStatus !== "ready" || settingsStatus !== "ready" || isPermitted === null) return;
    const plan = isPermitted ? planReminders(events, settings, readLocalTime(clock)) : [];
    const reminders = formatReminders(plan, settings.time, i18n);
    void scheduleReminders(reminderScheduler, reminders, i18n.t("events:reminders.title"));
  }, [clock, reminderScheduler, i18n, events, eventStatus, settings, settingsStatus, isPermitted]);

  useForegroundEffect(refreshPermission);
  useForegroundEffect(refillReminders);
  useEffect(() => reminderScheduler.subscribeToTaps(openDay), [reminderScheduler]);
  return null;
}
