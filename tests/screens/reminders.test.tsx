import AsyncStorage from "@react-native-async-storage/async-storage";
import { act, fireEvent, screen } from "@testing-library/react-native";

import { createFakeReminderScheduler } from "@/dev/fakes/fakeReminderScheduler";
import { renderWithEvents, STORED_EVENT } from "@/tests/support/eventScreens";
import { advanceTime, returnToForeground } from "@/tests/support/renderApp";
import {
  enterTime,
  pressButton,
  pressElement,
  pressText,
  selectOption,
  setSwitch,
  typeText,
} from "@/tests/support/userActions";

let scheduler;

function renderWithScheduler(url, events) {
  return renderWithEvents(url, events, { services: { reminderScheduler: scheduler } });
}

function getTriggerDates() {
  return scheduler.getPendingReminders().map(({ triggerDate }) => triggerDate);
}

beforeEach(() => {
  scheduler = createFakeReminderScheduler();
  jest.spyOn(scheduler, "requestPermission");
  jest.spyOn(scheduler, "replaceReminders");
  jest.spyOn(scheduler, "openSystemSettings");
});

describe("reminder scheduling", () => {
  test("replaces the reminders of an edited event", async () => {
    await renderWithScheduler("/events");
    await pressText(STORED_EVENT.title);
    await selectOption("Nhắc khi nào", 0);
    await pressButton("Lưu");
    expect(getTriggerDates()).toEqual(["2027-01-19", "2028-01-08", "2029-01-26"]);
  });

  test("cancels the reminders of a deleted event", async () => {
    await renderWithScheduler("/events");
    await pressText(STORED_EVENT.title);
    await pressButton("Xóa sự kiện");
    await pressButton("Xóa");
    expect(getTriggerDates()).toEqual([]);
  });

  test("schedules mùng 1 for the evening before at the chosen time", async () => {
    await renderWithScheduler("/settings/reminders", []);
    await setSwitch("Nhắc mùng 1 hằng tháng", true);
    await enterTime("Giờ nhắc", "18:30");
    expect(scheduler.getPendingReminders()[0]).toMatchObject({
      title: "Mùng 1 tháng Chạp",
      triggerDate: "2027-01-07",
      triggerTime: "18:30",
      targetDate: "2027-01-08",
    });
  });

  test("keeps a settings change that is made while the previous one is being written", async () => {
    await renderWithScheduler("/settings/reminders", []);
    fireEvent(screen.getByLabelText("Nhắc mùng 1 hằng tháng"), "valueChange", true);
    await setSwitch("Nhắc ngày rằm hằng tháng", true);
    expect(getTriggerDates().slice(0, 2)).toEqual(["2027-01-21", "2027-02-05"]);
  });

  test("reschedules from the device's local time on return to the foreground", async () => {
    await renderWithScheduler("/lookups");
    jest.setSystemTime(new Date("2028-01-05T07:01:00+07:00"));
    await returnToForeground();
    expect(getTriggerDates()).toEqual(["2029-01-23", "2030-01-12"]);
  });

  test("translates the pending reminders after a language change", async () => {
    await renderWithScheduler("/settings");
    await pressButton("English", "radio");
    expect(scheduler.getPendingReminders()[0].body).toBe("In 3 days · 19 Jan 2027");
  });

  test("shows the date up to which reminders are scheduled", async () => {
    await renderWithScheduler("/settings/reminders");
    expect(screen.getByText(/Đã đặt lời nhắc đến ngày 23\/1\/2029/)).toBeOnTheScreen();
  });

  test("reports a scheduling failure", async () => {
    scheduler.replaceReminders.mockRejectedValue(new Error("native failure"));
    await renderWithScheduler("/settings/reminders");
    expect(screen.getByText(/Máy chưa đặt được lời nhắc/)).toBeOnTheScreen();
  });

  test("leaves the pending reminders unchanged when the events cannot be read", async () => {
    await AsyncStorage.getAllKeys.withImplementation(
      () => Promise.reject(new Error("read failure")),
      () => renderWithScheduler("/events"),
    );
    expect(scheduler.replaceReminders).not.toHaveBeenCalled();
  });
});

describe("the notification permission", () => {
  test("is not requested for an event without a reminder", async () => {
    await renderWithScheduler("/event-editor", []);
    await typeText("Tên sự kiện", "Giỗ bà nội");
    await pressButton("Lưu");
    expect(scheduler.requestPermission).not.toHaveBeenCalled();
  });

  test.each([
    ["/event-editor", "Nhắc tôi"],
    ["/settings/reminders", "Nhắc ngày rằm hằng tháng"],
  ])("is requested when a reminder is enabled in %s", async (url, switchLabel) => {
    await renderWithScheduler(url, []);
    await setSwitch(switchLabel, true);
    expect(scheduler.requestPermission).toHaveBeenCalledTimes(1);
  });

  describe("when denied", () => {
    beforeEach(() => scheduler.setPermission(false));

    test("is reported when a reminder is enabled", async () => {
      await renderWithScheduler("/event-editor", []);
      await setSwitch("Nhắc tôi", true);
      expect(screen.getByText(/chưa được phép gửi thông báo/)).toBeOnTheScreen();
    });

    test("links to the system settings", async () => {
      await renderWithScheduler("/settings/reminders");
      await pressButton("Mở cài đặt của máy");
      expect(scheduler.openSystemSettings).toHaveBeenCalledTimes(1);
    });

    test("is read again on return from the system settings", async () => {
      await renderWithScheduler("/settings/reminders");
      scheduler.setPermission(true);
      await returnToForeground();
      expect(getTriggerDates()).toEqual(["2027-01-16", "2028-01-05", "2029-01-23"]);
    });
  });
});

describe("a tap on a reminder", () => {
  test("opens its day while the app runs", async () => {
    await renderWithScheduler("/lookups");
    act(() => scheduler.tapReminder("2027-01-19"));
    await advanceTime();
    expect(screen).toHavePathnameWithParams("/day?date=2027-01-19");
  });

  test("opens its day from a cold start", async () => {
    scheduler.tapReminder("2027-01-19");
    await renderWithScheduler("/");
    expect(screen).toHavePathnameWithParams("/day?date=2027-01-19");
  });

  test("keeps Today in the back stack after a cold start", async () => {
    scheduler.tapReminder("2027-01-19");
    await renderWithScheduler("/");
    await pressElement(screen.getByLabelText("Quay lại"));
    expect(screen.getByLabelText("Thứ Năm, 7/1/2027")).toBeOnTheScreen();
  });
});
