import type { i18n as I18n } from "i18next";

import { countDaysBetween } from "@/lib/calendar/solarDate";
import { getOccasionKey } from "@/lib/events/occasions";
import { MAX_LEAD_DAYS, type PlannedReminder } from "@/lib/events/reminderPlan";
import { createRange } from "@/lib/math/range";
import { createFormatters } from "@/lib/text/formatters";
import { cacheTemplates } from "@/lib/text/templateCache";
import type { Reminder } from "@/services/reminderScheduler";

import { createOccasionText } from "./occasionText";

/** Adds the text to each reminder of `plan`. The last one asks the user to open the app, which schedules more. */
export function formatReminders(plan: PlannedReminder[], triggerTime: string, i18n: I18n): Reminder[] {
  const t = i18n.getFixedT<["events", "almanac"]>(null, ["events", "almanac"]);
  const formatters = createFormatters(cacheTemplates(i18n));
  const { formatTitle, formatCountdown } = createOccasionText(t, formatters);
  const countdownsByLeadDays = createRange(0, MAX_LEAD_DAYS).map(formatCountdown);

  return plan.map(({ occasion, triggerDate }, index) => {
    const countdown = countdownsByLeadDays[countDaysBetween(triggerDate, occasion.date)];
    const body = `${countdown} · ${formatters.formatDate(occasion.date)}`;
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
