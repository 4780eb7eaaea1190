import { createI18n } from "@/locales/i18n";
import { buildEvent } from "@/tests/support/events";

import { formatReminders } from "./reminderText";

const event = buildEvent({ id: "grandfather", title: "Giỗ {{date}} $t(title) <b>" });
const PLAN = [
  { occasion: { type: "event", id: event.id, date: "2027-01-19", event }, triggerDate: "2027-01-16" },
  { occasion: { type: "moonDay", id: "fullMoon", date: "2028-07-07" }, triggerDate: "2028-07-06" },
];

function formatPlan(language = "vi") {
  return formatReminders(PLAN, "07:00", createI18n(language));
}

test("keeps an event's title as typed", () => {
  expect(formatPlan()[0].title).toBe("Giỗ {{date}} $t(title) <b>");
});

test("counts the remaining days from the trigger date", () => {
  expect(formatPlan()[0].body).toBe("Còn 3 ngày · 19/1/2027");
});

test("asks the user to open the app in the last reminder", () => {
  expect(formatPlan()[1].body).toBe("Ngày mai · 7/7/2028\nHãy mở Tinh Lịch để tiếp tục nhận lời nhắc.");
});

test.each([
  ["vi", "Rằm tháng Năm nhuận"],
  ["en", "Full moon, leap 5th month"],
  ["zh", "闰五月十五"],
])("names the full moon of a leap month in %s", (language, expectedTitle) => {
  expect(formatPlan(language)[1].title).toBe(expectedTitle);
});
