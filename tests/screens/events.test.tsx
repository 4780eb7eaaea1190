import AsyncStorage from "@react-native-async-storage/async-storage";
import { act, fireEvent, screen } from "@testing-library/react-native";

import { createFakeReminderScheduler } from "@/dev/fakes/fakeReminderScheduler";
import { buildEvent, buildEventRecords } from "@/tests/support/events";
import { advanceTime, renderApp, restartApp, returnToForeground } from "@/tests/support/renderApp";
import { seedRecord } from "@/tests/support/storage";
import {
  enterTime,
  pressButton,
  pressElement,
  pressText,
  selectOption,
  setSwitch,
  typeText,
} from "@/tests/support/userActions";

/** Falls on 2027-01-19, 2028-01-08 and 2029-01-26. */
const EVENT = buildEvent({ id: "grandfather", reminderLeadDays: 3 });

let scheduler;

async function launchApp(url, events = [EVENT]) {
  for (const [key, event] of Object.entries(buildEventRecords(events))) await seedRecord(key, event);
  return renderApp(url, { services: { reminderScheduler: scheduler } });
}

async function openStoredEvent() {
  await launchApp("/events");
  await pressText(EVENT.title);
}

async function openNewEvent() {
  await launchApp("/event-editor", []);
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

describe("the event editor", () => {
  test("adds an event that is still listed after a restart", async () => {
    await openNewEvent();
    await typeText("Tên sự kiện", "  Sinh nhật   mẹ ".normalize("NFD"));
    await pressButton("Sinh nhật âm", "radio");
    await selectOption("Ngày âm", 30);
    await selectOption("Tháng âm", 12);
    await pressButton("Lưu");
    await restartApp("/events");
    expect(screen.getByTestId("event-row")).toHaveTextContent(
      /Sinh nhật mẹ.*Sinh nhật âm · 30\/12 âm lịch.*5\/2\/2027/,
    );
  });

  test("shows an edit in the list", async () => {
    await openStoredEvent();
    await typeText("Tên sự kiện", "Giỗ bà nội");
    await pressButton("Lưu");
    expect(screen.getByTestId("event-row")).toHaveTextContent(/Giỗ bà nội/);
  });

  test("deletes an event with unsaved changes after one confirmation", async () => {
    await openStoredEvent();
    await typeText("Tên sự kiện", "Giỗ bà nội");
    await pressButton("Xóa sự kiện");
    await pressButton("Xóa");
    expect(screen.getByText("Chưa có sự kiện nào")).toBeOnTheScreen();
  });

  test.each([
    ["a blank title", "  ", "Hãy nhập tên sự kiện."],
    ["a title of 61 characters", "a".repeat(61), "Tên sự kiện dài tối đa 60 ký tự."],
  ])("rejects %s", async (_, title, expectedMessage) => {
    await openNewEvent();
    await typeText("Tên sự kiện", title);
    await pressButton("Lưu");
    expect(screen.getAllByText(expectedMessage)[0]).toBeOnTheScreen();
  });

  describe("when the write fails", () => {
    beforeEach(async () => {
      await openNewEvent();
      await typeText("Tên sự kiện", "Giỗ bà nội");
      AsyncStorage.setItem.mockRejectedValueOnce(new Error("disk full"));
      await pressButton("Lưu");
    });

    test("shows an error", () => {
      expect(screen.getByText(/Chưa lưu được thay đổi/)).toBeOnTheScreen();
    });

    test("keeps the typed title", () => {
      expect(screen.getByLabelText("Tên sự kiện")).toHaveDisplayValue("Giỗ bà nội");
    });
  });

  test("asks before discarding typed text", async () => {
    await openNewEvent();
    await typeText("Tên sự kiện", "Giỗ bà nội");
    await pressButton("Quay lại");
    expect(screen.getByText("Bỏ các thay đổi?")).toBeOnTheScreen();
  });

  test("shows next year's reminder date when the lead time has already passed", async () => {
    await openStoredEvent();
    await selectOption("Nhắc khi nào", 14);
    expect(screen.getByText("Lần nhắc tới: Thứ Bảy, 25/12/2027")).toBeOnTheScreen();
  });

  test.each([
    ["/events", "/event-editor?date=2027-01-07"],
    ["/day?date=2027-02-06", "/event-editor?date=2027-02-06"],
    ["/calendar?date=2027-03-15", "/event-editor?date=2027-03-01"],
  ])("opens from %s as %s", async (url, expectedUrl) => {
    await launchApp(url, []);
    await pressText("Thêm ngày giỗ, sự kiện");
    expect(screen).toHavePathnameWithParams(expectedUrl);
  });

  test.each(["__proto__", "grandfather&id=grandfather"])("reports id=%s as not found", async (id) => {
    await launchApp(`/event-editor?id=${id}`);
    expect(screen.getByText("Không tìm thấy sự kiện")).toBeOnTheScreen();
  });
});

describe("Today", () => {
  test("shows the days remaining until the next event and festivals", async () => {
    await launchApp("/");
    const countdowns = screen.getAllByText(/^Còn \d+ ngày$/).map((text) => text.props.children);
    expect(countdowns).toEqual(["Còn 12 ngày", "Còn 23 ngày", "Còn 27 ngày"]);
  });

  test("shows an event on its own day", async () => {
    await launchApp("/?date=2027-01-19");
    expect(screen.getByText(EVENT.title)).toBeOnTheScreen();
  });
});

describe("reminder scheduling", () => {
  test("replaces the reminders of an edited event", async () => {
    await openStoredEvent();
    await selectOption("Nhắc khi nào", 0);
    await pressButton("Lưu");
    expect(getTriggerDates()).toEqual(["2027-01-19", "2028-01-08", "2029-01-26"]);
  });

  test("cancels the reminders of a deleted event", async () => {
    await openStoredEvent();
    await pressButton("Xóa sự kiện");
    await pressButton("Xóa");
    expect(getTriggerDates()).toEqual([]);
  });

  test("schedules mùng 1 for the evening before at the chosen time", async () => {
    await launchApp("/settings/reminders", []);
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
    await launchApp("/settings/reminders", []);
    fireEvent(screen.getByLabelText("Nhắc mùng 1 hằng tháng"), "valueChange", true);
    await setSwitch("Nhắc ngày rằm hằng tháng", true);
    expect(getTriggerDates().slice(0, 2)).toEqual(["2027-01-21", "2027-02-05"]);
  });

  test("refills by the device's wall clock on return to the foreground", async () => {
    await launchApp("/lookups");
    jest.setSystemTime(new Date("2028-01-05T07:01:00+07:00"));
    await returnToForeground();
    expect(getTriggerDates()).toEqual(["2029-01-23", "2030-01-12"]);
  });

  test("translates the pending reminders after a language change", async () => {
    await launchApp("/settings");
    await pressButton("English", "radio");
    expect(scheduler.getPendingReminders()[0].body).toBe("In 3 days · 19 Jan 2027");
  });

  test("shows the date up to which reminders are scheduled", async () => {
    await launchApp("/settings/reminders");
    expect(screen.getByText(/Đã đặt lời nhắc đến ngày 23\/1\/2029/)).toBeOnTheScreen();
  });

  test("reports a scheduling failure", async () => {
    scheduler.replaceReminders.mockRejectedValue(new Error("native failure"));
    await launchApp("/settings/reminders");
    expect(screen.getByText(/Máy chưa đặt được lời nhắc/)).toBeOnTheScreen();
  });

  test("leaves the pending reminders unchanged when the events cannot be read", async () => {
    await AsyncStorage.getAllKeys.withImplementation(
      () => Promise.reject(new Error("read failure")),
      () => launchApp("/events"),
    );
    expect(scheduler.replaceReminders).not.toHaveBeenCalled();
  });
});

describe("the notification permission", () => {
  test("is not requested for an event without a reminder", async () => {
    await openNewEvent();
    await typeText("Tên sự kiện", "Giỗ bà nội");
    await pressButton("Lưu");
    expect(scheduler.requestPermission).not.toHaveBeenCalled();
  });

  test.each([
    ["/event-editor", "Nhắc tôi"],
    ["/settings/reminders", "Nhắc ngày rằm hằng tháng"],
  ])("is requested when a reminder is enabled in %s", async (url, switchLabel) => {
    await launchApp(url, []);
    await setSwitch(switchLabel, true);
    expect(scheduler.requestPermission).toHaveBeenCalledTimes(1);
  });

  describe("when denied", () => {
    beforeEach(() => scheduler.setPermission(false));

    test("is reported when a reminder is enabled", async () => {
      await launchApp("/event-editor", []);
      await setSwitch("Nhắc tôi", true);
      expect(screen.getByText(/chưa được phép gửi thông báo/)).toBeOnTheScreen();
    });

    test("links to the phone's settings", async () => {
      await launchApp("/settings/reminders");
      await pressButton("Mở cài đặt của máy");
      expect(scheduler.openSystemSettings).toHaveBeenCalledTimes(1);
    });

    test("is read again on return from the phone's settings", async () => {
      await launchApp("/settings/reminders");
      scheduler.setPermission(true);
      await returnToForeground();
      expect(getTriggerDates()).toEqual(["2027-01-16", "2028-01-05", "2029-01-23"]);
    });
  });
});

describe("a tap on a reminder", () => {
  test("opens its day while the app runs", async () => {
    await launchApp("/lookups");
    act(() => scheduler.tapReminder("2027-01-19"));
    await advanceTime();
    expect(screen).toHavePathnameWithParams("/day?date=2027-01-19");
  });

  test("opens its day from a cold start", async () => {
    scheduler.tapReminder("2027-01-19");
    await launchApp("/");
    expect(screen).toHavePathnameWithParams("/day?date=2027-01-19");
  });

  test("leaves Today beneath its day after a cold start", async () => {
    scheduler.tapReminder("2027-01-19");
    await launchApp("/");
    await pressElement(screen.getByLabelText("Quay lại"));
    expect(screen.getByLabelText("Thứ Năm, 7/1/2027")).toBeOnTheScreen();
  });
});
