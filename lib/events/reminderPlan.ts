import { compareDates } from "@/lib/calendar/dateRange";
import { addDays } from "@/lib/calendar/solarDate";
import type { LocalDateTime } from "@/lib/timezone/utcOffset";

import type { LunarEvent } from "./lunarEvent";
import { listEventOccasions, listMoonDayOccasions, type MoonDayId, type Occasion } from "./occasions";

/** `newMoon` and `fullMoon` enable the reminders for mùng 1 and rằm. */
export interface ReminderSettings extends Record<MoonDayId, boolean> {
  moonDayLeadDays: number;
  /** The wall-clock time of every reminder, as `HH:mm`. */
  time: string;
}

export interface PlannedReminder {
  occasion: Occasion;
  triggerDate: string;
}

export const MAX_LEAD_DAYS = 14;

/** iOS keeps at most this many pending local notifications for an app. */
const MAX_REMINDER_COUNT = 64;
/** Long enough for every event to have two reminders. */
const PLAN_DAY_COUNT = 770;

function planReminder(occasion: Occasion, leadDays: number): PlannedReminder {
  return { occasion, triggerDate: addDays(occasion.date, -leadDays) };
}

/** Cuts between two dates, so that the plan is complete up to its last date, unless one date exceeds the limit. */
function limitReminders(reminders: PlannedReminder[]): PlannedReminder[] {
  if (reminders.length <= MAX_REMINDER_COUNT) return reminders;
  const firstOmittedDate = reminders[MAX_REMINDER_COUNT].triggerDate;
  const earlierReminders = reminders.filter(({ triggerDate }) => triggerDate < firstOmittedDate);
  return earlierReminders.length > 0 ? earlierReminders : reminders.slice(0, MAX_REMINDER_COUNT);
}

/** Returns the nearest reminders that are due after the wall-clock time `now`, in delivery order: at most 64. */
export function planReminders(events: LunarEvent[], settings: ReminderSettings, now: LocalDateTime): PlannedReminder[] {
  const firstTriggerDate = now.time < settings.time ? now.date : addDays(now.date, 1);
  const lastTriggerDate = addDays(firstTriggerDate, PLAN_DAY_COUNT);
  const range = { startDate: firstTriggerDate, endDate: addDays(lastTriggerDate, MAX_LEAD_DAYS) };

  const eventReminders = listEventOccasions(events, range).flatMap((occasion) => {
    const { reminderLeadDays } = occasion.event;
    return reminderLeadDays === null ? [] : planReminder(occasion, reminderLeadDays);
  });
  const moonDayReminders = listMoonDayOccasions(range)
    .filter(({ id }) => settings[id])
    .map((occasion) => planReminder(occasion, settings.moonDayLeadDays));

  return limitReminders(
    [...eventReminders, ...moonDayReminders]
      .filter(({ triggerDate }) => triggerDate >= firstTriggerDate && triggerDate <= lastTriggerDate)
      .sort((first, second) => compareDates(first.triggerDate, second.triggerDate)),
  );
}
