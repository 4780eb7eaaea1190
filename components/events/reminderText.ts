import type { i18n as I18n } from "i18next";

import { getOccasionKey } from "@/lib/events/occasions";
import type { PlannedReminder } from "@/lib/events/reminderPlan";
import { createFormatters } from "@/lib/text/formatters";
import type { Reminder } from "@/services/reminderScheduler";

import { createOccasionText } from "./occasionText";

/** Adds the text to each reminder of `plan`. The last one asks the user to open the app, which schedules more. */
export function formatReminders(plan: PlannedReminder[], triggerTime: string, i18n: I18n): Reminder[] {
  const t = i18n.getFixedT<["events", "almanac"]>(null, ["events", "almanac"]);
  const formatters = createFormatters(i18n.t);
  const { formatTitle, formatCountdown } = createOccasionText(t, formatters);

  return plan.map(({ occasion, triggerDate }, index) => {
    const body = `${formatCountdown(triggerDate, occasion.date)} · ${formatters.formatDate(occasion.date)}`;
    return {
      id: getOccasionKey(occasion),
      title: formatTitle(occasion),
      body: index === plan.length - 1 ? `${body}\n${t("refillRequest")}` : body,
      triggerDate,
      triggerTime,
      targetDate: occasion.date,
    };
  });
}
