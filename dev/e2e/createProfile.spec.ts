import { expect } from "@playwright/test";

import { test } from "../browser/fixtures";
import { searchBirthplace, typeBirthDate } from "../browser/profileEditor";

test("a profile entered by its lunar birth date is listed after a reload", async ({ page, openApp, t }) => {
  await openApp("/profiles");
  await page.getByRole("button", { name: t("profiles:prompt.action") }).click();
  await page.getByRole("textbox", { name: t("profiles:name.label") }).fill("Cô Mai");
  await page.getByRole("combobox", { name: t("profiles:gender.label") }).selectOption("female");
  await searchBirthplace(page, t, "saigon");
  await page.getByText("TP. Hồ Chí Minh", { exact: true }).click();
  await page.getByRole("radio", { name: t("calendars.lunar") }).click();
  await typeBirthDate(page, t, "1/1/1968");
  await page.getByRole("switch", { name: t("profiles:birthTime.unknown") }).check();
  await page.getByRole("button", { name: t("actions.save") }).click();
  await page.waitForURL("/profiles");

  await page.reload();

  await expect(page.getByText("30/1/1968 · Nữ · Mậu Thân")).toBeVisible();
});
