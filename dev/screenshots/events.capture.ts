import { buildEvent, buildEventRecords } from "@/tests/support/events";

import { captureScreen } from "./captureScreen";
import { pickDate } from "../browser/dateField";

const records = {
  ...buildEventRecords([
    buildEvent({ id: "grandfather", reminderLeadDays: 3 }),
    buildEvent({ title: "Sinh nhật mẹ", kind: "lunarBirthday", month: 1, day: 10, reminderLeadDays: 0 }),
    buildEvent({
      id: "clan",
      title: "Chạp họ Nguyễn và cúng tất niên tại nhà thờ tổ ở Nam Định",
      kind: "other",
      day: 30,
    }),
  ]),
  reminderSettings: { newMoon: true, fullMoon: true, moonDayLeadDays: 1, time: "07:00" },
};

captureScreen("calendar-current-month", { url: "/calendar", records });
captureScreen("calendar-tet", { url: "/calendar?date=2027-02-01", records });
captureScreen("calendar-leap-month", { url: "/calendar?date=2033-12-01" });
captureScreen("calendar-month-picker", {
  url: "/calendar",
  prepareScreen: (page, t) => page.getByLabel(t("calendar:pickMonth")).click(),
});

captureScreen("converter-result", { url: "/date-converter" });
captureScreen("converter-historical-date", { url: "/date-converter?date=1968-01-29" });
captureScreen("converter-lunar-picker", {
  url: "/date-converter?date=2028-07-02",
  prepareScreen: (page, t) => page.getByLabel(`${t("calendars.lunar")}: `).click(),
});
captureScreen("converter-nonexistent-date", {
  url: "/date-converter",
  prepareScreen: (page, t) => pickDate(page, t, t("calendars.lunar"), "2026-12-30"),
});

captureScreen("events-on-today", { url: "/", records });
captureScreen("events-on-day", { url: "/day?date=2027-01-19", records });
captureScreen("events-list", { url: "/events", records });
captureScreen("events-empty", { url: "/events" });
captureScreen("event-editor-missing-title", {
  url: "/event-editor",
  prepareScreen: (page, t) => page.getByRole("button", { name: t("actions.save") }).click(),
});
captureScreen("event-editor-reminder", { url: "/event-editor?id=grandfather", records });
captureScreen("event-editor-delete", {
  url: "/event-editor?id=clan",
  records,
  prepareScreen: (page, t) => page.getByRole("button", { name: t("events:editor.delete") }).click(),
});
captureScreen("event-editor-not-found", { url: "/event-editor?id=missing" });

captureScreen("reminders-off", { url: "/settings/reminders" });
captureScreen("reminders-time-picker", {
  url: "/settings/reminders",
  prepareScreen: (page, t) => page.getByLabel(`${t("events:reminders.time")}: `).click(),
});
captureScreen("reminders-scheduled", { url: "/settings/reminders", records });
captureScreen("reminders-denied", { url: "/settings/reminders?notifications=denied", records });
