import { create } from "zustand";

import type { Reminder, ReminderScheduler } from "@/services/reminderScheduler";

interface ReminderStatus {
  /** Null until the system has answered, and while its prompt is open. */
  isPermitted: boolean | null;
  /** The date of the last pending reminder, or null when none is pending. */
  lastTriggerDate: string | null;
  /** True after the system has rejected a call, until reminders are next scheduled. */
  hasFailed: boolean;
}

/** What the operating system last reported. It is not persisted, and the functions that update it never reject. */
export const useReminderStatusStore = create<ReminderStatus>(() => ({
  isPermitted: null,
  lastTriggerDate: null,
  hasFailed: false,
}));

async function storePermission(permissionResult: Promise<boolean>): Promise<void> {
  try {
    useReminderStatusStore.setState({ isPermitted: await permissionResult });
  } catch {
    useReminderStatusStore.setState({ hasFailed: true });
  }
}

export function refreshReminderPermission(scheduler: ReminderScheduler): Promise<void> {
  return storePermission(scheduler.hasPermission());
}

export function requestReminderPermission(scheduler: ReminderScheduler): Promise<void> {
  useReminderStatusStore.setState({ isPermitted: null });
  return storePermission(scheduler.requestPermission());
}

export async function scheduleReminders(
  scheduler: ReminderScheduler,
  reminders: Reminder[],
  channelName: string,
): Promise<void> {
  try {
    await scheduler.replaceReminders(reminders, channelName);
    useReminderStatusStore.setState({ lastTriggerDate: reminders.at(-1)?.triggerDate ?? null, hasFailed: false });
  } catch {
    useReminderStatusStore.setState({ lastTriggerDate: null, hasFailed: true });
  }
}
