import { expect } from "@playwright/test";

import { test } from "../browser/fixtures";

test("a death anniversary added from the calendar is marked there and has reminders", async ({ page, openApp, t }) => {
  await openApp("/");
  await page.getByRole("button", { name: t("almanac:header.calendar") }).click();
  await page.getByRole("button", { name: t("events:add") }).click();
  await page.getByLabel(t("events:editor.titleLabel")).fill("Giỗ ông nội");
  await page.getByRole("combobox", { name: t("events:editor.day") }).selectOption("12");
  await page.getByRole("combobox", { name: t("events:editor.month") }).selectOption("12");
  await page.getByRole("switch").check();
  await page.getByRole("button", { name: t("actions.save") }).click();
  await expect(page.getByRole("button", { name: /19\/1\/2027.*Giỗ ông nội/ })).toBeVisible();

  await page.getByRole("button", { name: t("events:reminders.title") }).click();

  await expect(page.getByText(t("events:reminders.scheduledUntil", { date: "25/1/2029" }))).toBeVisible();
});
