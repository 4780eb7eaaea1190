import { expect } from "@playwright/test";

import { pickDate } from "../browser/dateField";
import { test } from "../browser/fixtures";

test("a day finder result opens its almanac and is still listed after going back", async ({ page, openApp, t }) => {
  await openApp("/");
  await page.getByRole("button", { name: t("almanac:header.dayFinder") }).click();
  await page.getByRole("combobox", { name: t("dayFinder:activity") }).selectOption("opening");
  await pickDate(page, t, t("dayFinder:endDate"), "2027-01-09");
  await page.getByTestId("day-result").click();
  await expect(page.getByRole("heading", { name: "Thứ Sáu, 8/1/2027" })).toBeVisible();

  await page.getByRole("button", { name: t("actions.back") }).click();

  await expect(page.getByTestId("day-result")).toContainText("Thứ Sáu, 8/1/2027");
});
