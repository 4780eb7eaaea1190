import * as Notifications from "expo-notifications";
import { Linking, Platform } from "react-native";

import { MILLIS_PER_MINUTE, parseSolarDate } from "@/lib/calendar/solarDate";

import type { Clock } from "./clock";
import type { Reminder, ReminderScheduler } from "./reminderScheduler";

const ANDROID_CHANNEL_ID = "reminders";

const FOREGROUND_BEHAVIOR: Notifications.NotificationBehavior = {
  shouldShowBanner: true,
  shouldShowList: true,
  shouldPlaySound: true,
  shouldSetBadge: false,
};

/** Android lets the user turn off one channel while the app keeps its permission. */
async function isChannelBlocked(): Promise<boolean> {
  if (Platform.OS !== "android") return false;
  const channel = await Notifications.getNotificationChannelAsync(ANDROID_CHANNEL_ID);
  return channel?.importance === Notifications.AndroidImportance.NONE;
}

/** Reads `status`, because on Android `granted` ignores the system's switch for the app's notifications. */
async function isPermitted({ status }: Notifications.NotificationPermissionsStatus): Promise<boolean> {
  return status === "granted" && !(await isChannelBlocked());
}

/** After the device changes zone, `Date` keeps the old one on Hermes. This moves `localDate` to the zone of `clock`. */
function applyZoneChange(localDate: Date, clock: Clock): Date {
  const cachedOffsetMinutes = -new Date(clock.getNowMillis()).getTimezoneOffset();
  return new Date(localDate.getTime() + (cachedOffsetMinutes - clock.getUtcOffsetMinutes()) * MILLIS_PER_MINUTE);
}

/**
 * iOS matches a calendar trigger against the wall clock at delivery. Android has no such trigger that fires once, so
 * it gets an instant, for which the `Date` constructor applies the UTC offset in force on that date.
 */
function createTrigger({ triggerDate, triggerTime }: Reminder, clock: Clock): Notifications.NotificationTriggerInput {
  const { CALENDAR, DATE } = Notifications.SchedulableTriggerInputTypes;
  const { year, month, day } = parseSolarDate(triggerDate);
  const [hour, minute] = triggerTime.split(":").map(Number);
  if (Platform.OS === "ios") return { type: CALENDAR, year, month, day, hour, minute };
  const date = applyZoneChange(new Date(year, month - 1, day, hour, minute), clock);
  return { type: DATE, date, channelId: ANDROID_CHANNEL_ID };
}

/** Android may deliver an alarm up to an hour late. Until then its request is pending, with its instant in `value`. */
function isOverdue({ trigger }: Notifications.NotificationRequest): boolean {
  return trigger !== null && "value" in trigger && Number(trigger.value) <= Date.now();
}

/** A request replaces the pending one with its identifier, so a run that is interrupted loses no current reminder. */
async function replacePendingRequests(reminders: Reminder[], channelName: string, clock: Clock): Promise<void> {
  if (Platform.OS === "android") {
    const importance = Notifications.AndroidImportance.HIGH;
    await Notifications.setNotificationChannelAsync(ANDROID_CHANNEL_ID, { name: channelName, importance });
  }

  // Cancelling comes first, so that the pending count never exceeds the iOS limit.
  const reminderIds = new Set(reminders.map((reminder) => reminder.id));
  const pendingRequests = await Notifications.getAllScheduledNotificationsAsync();
  const staleRequests = pendingRequests.filter(
    (request) => !reminderIds.has(request.identifier) && !isOverdue(request),
  );
  for (const { identifier } of staleRequests) await Notifications.cancelScheduledNotificationAsync(identifier);

  for (const reminder of reminders) {
    const { id, title, body, targetDate } = reminder;
    await Notifications.scheduleNotificationAsync({
      identifier: id,
      content: { title, body, sound: true, data: { targetDate } },
      trigger: createTrigger(reminder, clock),
    });
  }
}

function subscribeToTaps(onTap: (targetDate: string) => void): () => void {
  function handleResponse({ notification }: Notifications.NotificationResponse): void {
    // The native side keeps the last response, and would report it again to the next subscriber.
    Notifications.clearLastNotificationResponse();
    const targetDate = notification.request.content.data?.targetDate;
    if (typeof targetDate === "string") onTap(targetDate);
  }

  const subscription = Notifications.addNotificationResponseReceivedListener(handleResponse);
  const launchResponse = Notifications.getLastNotificationResponse();
  if (launchResponse) handleResponse(launchResponse);
  return () => subscription.remove();
}

/** Schedules local notifications only: no push token is ever requested. */
export function createDeviceReminderScheduler(clock: Clock): ReminderScheduler {
  Notifications.setNotificationHandler({ handleNotification: async () => FOREGROUND_BEHAVIOR });
  let lastReplacement = Promise.resolve();

  return {
    hasPermission: () => Notifications.getPermissionsAsync().then(isPermitted),
    requestPermission: () =>
      Notifications.requestPermissionsAsync({ ios: { allowAlert: true, allowSound: true } }).then(isPermitted),
    openSystemSettings: () => Linking.openSettings(),
    replaceReminders: (reminders, channelName) => {
      lastReplacement = Promise.allSettled([lastReplacement]).then(() =>
        replacePendingRequests(reminders, channelName, clock),
      );
      return lastReplacement;
    },
    subscribeToTaps,
  };
}
