import { createI18n } from "@/locales/i18n";

import { createFormatters } from "./formatters";

const getFormatters = (language) => createFormatters(createI18n(language).t);

test.each([
  ["vi", "Thứ Năm, 7/1/2027"],
  ["en", "Thursday, 7 Jan 2027"],
  ["zh", "2027年1月7日 星期四"],
])("formats a solar date with its weekday in %s", (language, expected) => {
  expect(getFormatters(language).formatWeekdayDate("2027-01-07")).toBe(expected);
});

test.each([
  ["vi", "21/4 nhuận năm Canh Tý"],
  ["en", "21/4 leap, Canh Tý year"],
  ["zh", "庚子年闰四月廿一"],
])("marks a leap month in %s", (language, expected) => {
  expect(getFormatters(language).formatLunarDate({ year: 2020, month: 4, day: 21, leap: true })).toBe(expected);
});

test("formats the Tý period across midnight", () => {
  expect(getFormatters("vi").formatHourRange(0)).toBe("23–1");
});
