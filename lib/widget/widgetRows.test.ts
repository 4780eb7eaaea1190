import { computeDayAlmanac } from "@/lib/almanac/dayAlmanac";
import { createFormatters } from "@/lib/text/formatters";
import { LANGUAGES } from "@/lib/text/languages";
import { createI18n } from "@/locales/i18n";

import { buildWidgetRows, listWidgetDates } from "./widgetRows";

function buildRow(date, language) {
  return buildWidgetRows([date], createI18n(language))[0];
}

describe("a row", () => {
  test.each([
    ["vi", "Thứ Sáu, 8/1/2027", "Âm lịch", "1/12", "Ngày Đinh Hợi", "80/100 · Tốt"],
    ["en", "Friday, 8 Jan 2027", "Lunar", "1/12", "Đinh Hợi day", "80/100 · Good"],
    ["zh", "2027年1月8日 星期五", "农历", "腊月初一", "丁亥日", "80/100 · 吉日"],
  ])("has only the day's almanac, in %s", (language, solarText, lunarLabel, lunarText, stemBranchText, scoreText) => {
    expect(buildRow("2027-01-08", language)).toEqual({
      date: "2027-01-08",
      rating: "good",
      solarText,
      lunarLabel,
      lunarText,
      stemBranchText,
      scoreText,
    });
  });

  test.each([
    ["vi", "15/5 nhuận"],
    ["en", "15/5 leap"],
    ["zh", "闰五月十五"],
  ])("marks a leap month in %s", (language, expectedText) => {
    expect(buildRow("2028-07-07", language).lunarText).toBe(expectedText);
  });

  test.each(LANGUAGES)("has the text that i18next itself interpolates, for a year in %s", (language) => {
    const { t } = createI18n(language);
    const { formatWeekdayDate, formatLunarDayMonth, formatStemBranch } = createFormatters(t);

    for (const row of buildWidgetRows(listWidgetDates("2028-01-01"), createI18n(language))) {
      const { lunarMonth, lunarDay, leap, stemBranch, rating, score } = computeDayAlmanac(row.date);
      expect(row).toMatchObject({
        solarText: formatWeekdayDate(row.date),
        lunarText: formatLunarDayMonth({ month: lunarMonth, day: lunarDay, leap }),
        stemBranchText: t("widget:stemBranchDay", { stemBranch: formatStemBranch(stemBranch.day) }),
        scoreText: t(`widget:scores.${rating}`, { score }),
      });
    }
  });
});

describe("the dates", () => {
  test("are 366 distinct days", () => {
    expect(new Set(listWidgetDates("2027-01-07")).size).toBe(366);
  });

  test("start two days before currentDate", () => {
    expect(listWidgetDates("2027-01-07")[0]).toBe("2027-01-05");
  });

  test.each([
    ["the start of DST in the United States", "2027-03-13,2027-03-14,2027-03-15"],
    ["the end of DST in the United States", "2027-11-06,2027-11-07,2027-11-08"],
    ["a leap day", "2028-02-28,2028-02-29,2028-03-01"],
  ])("are consecutive across %s", (_, expectedDates) => {
    expect(listWidgetDates("2027-03-10").join()).toContain(expectedDates);
  });

  test("stop at the end of 2100", () => {
    expect(listWidgetDates("2100-12-31")).toEqual(["2100-12-29", "2100-12-30", "2100-12-31"]);
  });

  test("start no earlier than 1900", () => {
    expect(listWidgetDates("1900-01-01")[0]).toBe("1900-01-01");
  });

  test("are empty when currentDate is well past 2100", () => {
    expect(listWidgetDates("2101-06-01")).toEqual([]);
  });
});
