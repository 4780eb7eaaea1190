/** A local notification that is delivered once. */
export interface Reminder {
  /** Stays the same when the reminder is scheduled again. */
  id: string;
  title: string;
  body: string;
  /** `YYYY-MM-DD` in the device's zone. */
  triggerDate: string;
  /** `HH:mm` on the device's wall clock, whatever its UTC offset is on `triggerDate`. */
  triggerTime: string;
  /** The date that a tap opens. */
  targetDate: string;
}

export interface ReminderScheduler {
  hasPermission: () => Promise<boolean>;
  /** Shows the system prompt unless the user has already answered it. Resolves to the resulting permission. */
  requestPermission: () => Promise<boolean>;
  openSystemSettings: () => Promise<void>;
  /**
   * Makes `reminders` the only pending ones. Overlapping calls take effect in call order.
   * `channelName` labels the reminders in Android's notification settings.
   */
  replaceReminders: (reminders: Reminder[], channelName: string) => Promise<void>;
  /** Reports each tap, including the one that launched the app. Returns the unsubscribe function. */
  subscribeToTaps: (onTap: (targetDate: string) => void) => () => void;
}
