import * as Notifications from "expo-notifications";
import { Platform } from "react-native";

import { dateClock } from "@/dev/fakes/dateClock";

import { createDeviceReminderScheduler } from "./deviceReminderScheduler";

/** The system's pending requests by identifier. */
const mockPendingRequests = new Map();

jest.mock("react-native", () => ({ Platform: {} }));
jest.mock("expo-notifications", () => ({
  AndroidImportance: { NONE: 2, HIGH: 6 },
  SchedulableTriggerInputTypes: { CALENDAR: "calendar", DATE: "date" },
  setNotificationHandler: jest.fn(),
  setNotificationChannelAsync: jest.fn(),
  getNotificationChannelAsync: jest.fn(),
  getPermissionsAsync: jest.fn(),
  requestPermissionsAsync: jest.fn(),
  getAllScheduledNotificationsAsync: async () => [...mockPendingRequests.values()],
  cancelScheduledNotificationAsync: async (identifier) => mockPendingRequests.delete(identifier),
  scheduleNotificationAsync: jest.fn(async (request) => mockPendingRequests.set(request.identifier, request)),
  addNotificationResponseReceivedListener: jest.fn(() => ({ remove: jest.fn() })),
  getLastNotificationResponse: jest.fn(() => null),
  clearLastNotificationResponse: jest.fn(),
}));

const CHANNEL_NAME = "Nhắc lịch";
const TAP_RESPONSE = { notification: { request: { content: { data: { targetDate: "2027-01-19" } } } } };

let scheduler;

function buildReminder(id, triggerDate = "2027-01-16") {
  return { id, title: "Title", body: "Body", triggerDate, triggerTime: "07:30", targetDate: "2027-01-19" };
}

function replaceIds(ids) {
  return scheduler.replaceReminders(
    ids.map((id) => buildReminder(id)),
    CHANNEL_NAME,
  );
}

function getPendingIds() {
  return [...mockPendingRequests.keys()];
}

beforeEach(() => {
  jest.clearAllMocks();
  mockPendingRequests.clear();
  Platform.OS = "ios";
  scheduler = createDeviceReminderScheduler(dateClock);
});

test("shows a banner for a reminder that arrives in the foreground", async () => {
  const [{ handleNotification }] = Notifications.setNotificationHandler.mock.lastCall;
  expect(await handleNotification()).toMatchObject({ shouldShowBanner: true, shouldShowList: true });
});

describe.each([
  ["hasPermission", Notifications.getPermissionsAsync],
  ["requestPermission", Notifications.requestPermissionsAsync],
])("%s", (methodName, nativeFunction) => {
  test.each([
    [{ status: "granted", granted: true }, true],
    [{ status: "undetermined", granted: false }, false],
    [{ status: "denied", granted: true }, false],
  ])("maps %j to %s", async (response, expected) => {
    nativeFunction.mockResolvedValueOnce(response);
    expect(await scheduler[methodName]()).toBe(expected);
  });
});

test.each([
  [true, "not yet created", null],
  [true, "enabled", { importance: Notifications.AndroidImportance.HIGH }],
  [false, "turned off", { importance: Notifications.AndroidImportance.NONE }],
])("hasPermission returns %s on Android when the channel is %s", async (expected, _, channel) => {
  Platform.OS = "android";
  Notifications.getPermissionsAsync.mockResolvedValueOnce({ status: "granted" });
  Notifications.getNotificationChannelAsync.mockResolvedValueOnce(channel);
  expect(await scheduler.hasPermission()).toBe(expected);
});

describe("replaceReminders", () => {
  test("schedules the text, the target date and a wall-clock trigger without a zone on iOS", async () => {
    await replaceIds(["first"]);
    expect(mockPendingRequests.get("first")).toEqual({
      identifier: "first",
      content: { title: "Title", body: "Body", sound: true, data: { targetDate: "2027-01-19" } },
      trigger: { type: "calendar", year: 2027, month: 1, day: 16, hour: 7, minute: 30 },
    });
  });

  test.each(["2027-01-16", "2027-07-16"])("schedules the instant of local 07:30 on %s on Android", async (date) => {
    Platform.OS = "android";
    await scheduler.replaceReminders([buildReminder("first", date)], CHANNEL_NAME);
    expect(mockPendingRequests.get("first").trigger).toMatchObject({ type: "date", date: new Date(`${date}T07:30`) });
  });

  test("schedules local 07:30 in the new zone on Android when Date keeps the old zone", async () => {
    Platform.OS = "android";
    const vietnamClock = { getNowMillis: () => Date.UTC(2027, 0, 7), getUtcOffsetMinutes: () => 420 };
    await createDeviceReminderScheduler(vietnamClock).replaceReminders([buildReminder("first")], CHANNEL_NAME);
    expect(mockPendingRequests.get("first").trigger.date).toEqual(new Date("2027-01-16T07:30+07:00"));
  });

  test("schedules on a channel named channelName on Android", async () => {
    Platform.OS = "android";
    await replaceIds(["first"]);
    const { channelId } = mockPendingRequests.get("first").trigger;
    expect(Notifications.setNotificationChannelAsync).toHaveBeenCalledWith(channelId, {
      name: CHANNEL_NAME,
      importance: Notifications.AndroidImportance.HIGH,
    });
  });

  test("cancels the pending reminders that are not in the list", async () => {
    await replaceIds(["first", "second"]);
    await replaceIds(["second", "third"]);
    expect(getPendingIds()).toEqual(["second", "third"]);
  });

  test.each([
    ["keeps an Android reminder that is due and not yet delivered", -60_000, ["first"]],
    ["cancels an Android reminder that is not yet due", 60_000, []],
  ])("%s", async (_, delayMillis, expectedIds) => {
    mockPendingRequests.set("first", {
      identifier: "first",
      trigger: { type: "date", value: Date.now() + delayMillis },
    });
    await replaceIds([]);
    expect(getPendingIds()).toEqual(expectedIds);
  });

  test("leaves only the last list pending after overlapping calls", async () => {
    await Promise.all([replaceIds(["first", "second"]), replaceIds(["third"])]);
    expect(getPendingIds()).toEqual(["third"]);
  });

  describe("after a native failure", () => {
    beforeEach(async () => {
      await replaceIds(["first", "second"]);
      Notifications.scheduleNotificationAsync.mockRejectedValueOnce(new Error("native failure"));
      await expect(replaceIds(["first", "second"])).rejects.toThrow("native failure");
    });

    test("keeps the current reminders pending", () => {
      expect(getPendingIds()).toEqual(["first", "second"]);
    });

    test("runs the next call", async () => {
      await replaceIds(["third"]);
      expect(getPendingIds()).toEqual(["third"]);
    });
  });
});

describe("subscribeToTaps", () => {
  const onTap = jest.fn();

  function emitResponse(response) {
    const [listener] = Notifications.addNotificationResponseReceivedListener.mock.lastCall;
    listener(response);
  }

  test("reports a tap while the app runs", () => {
    scheduler.subscribeToTaps(onTap);
    emitResponse(TAP_RESPONSE);
    expect(onTap.mock.calls).toEqual([["2027-01-19"]]);
  });

  test("reports the tap that launched the app", () => {
    Notifications.getLastNotificationResponse.mockReturnValueOnce(TAP_RESPONSE);
    scheduler.subscribeToTaps(onTap);
    expect(onTap.mock.calls).toEqual([["2027-01-19"]]);
  });

  test("clears a reported response", () => {
    scheduler.subscribeToTaps(onTap);
    emitResponse(TAP_RESPONSE);
    expect(Notifications.clearLastNotificationResponse).toHaveBeenCalledTimes(1);
  });

  test("ignores a notification without a target date", () => {
    scheduler.subscribeToTaps(onTap);
    emitResponse({ notification: { request: { content: {} } } });
    expect(onTap).not.toHaveBeenCalled();
  });
});
