import type { Reminder, ReminderScheduler } from "@/services/reminderScheduler";

interface FakeReminderScheduler extends ReminderScheduler {
  getPendingReminders: () => Reminder[];
  /** Changes the permission, as the user would in the phone's settings. */
  setPermission: (isPermitted: boolean) => void;
  /** A tap before the app has subscribed is delivered on subscription, as on a cold start. */
  tapReminder: (targetDate: string) => void;
}

/** Records reminders and delivers none. */
export function createFakeReminderScheduler({ isPermitted = true } = {}): FakeReminderScheduler {
  let currentPermission = isPermitted;
  let pendingReminders: Reminder[] = [];
  let tapListener: ((targetDate: string) => void) | null = null;
  let launchTargetDate: string | null = null;

  return {
    hasPermission: async () => currentPermission,
    requestPermission: async () => currentPermission,
    openSystemSettings: async () => {},
    replaceReminders: async (reminders) => {
      pendingReminders = reminders;
    },
    subscribeToTaps: (onTap) => {
      tapListener = onTap;
      if (launchTargetDate !== null) onTap(launchTargetDate);
      launchTargetDate = null;
      return () => {
        tapListener = null;
      };
    },
    getPendingReminders: () => pendingReminders,
    setPermission: (nextPermission) => {
      currentPermission = nextPermission;
    },
    tapReminder: (targetDate) => {
      if (tapListener) tapListener(targetDate);
      else launchTargetDate = targetDate;
    },
  };
}
