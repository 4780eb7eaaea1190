import { expect } from "@playwright/test";

import { test } from "../browser/fixtures";
import { SAMPLE_PROFILE_RECORDS } from "../sampleProfiles";

test("a purchase removes the ad and lifts the profile limit, also after a reload", async ({ page, openApp, t }) => {
  const addButton = page.getByRole("button", { name: t("profiles:add") });
  await openApp("/profiles", SAMPLE_PROFILE_RECORDS);
  await expect(page.getByTestId("ad-banner")).toBeVisible();

  await addButton.click();
  await page.getByRole("button", { name: t("premium:plans.yearly.action") }).click();
  await page.waitForURL("/profiles");
  await expect(page.getByTestId("ad-banner")).toHaveCount(0);

  await page.reload();
  await addButton.click();
  await expect(page.getByRole("textbox", { name: t("profiles:name.label") })).toBeVisible();
});

test("the ad disappears when the browser goes offline", async ({ page, context, openApp }) => {
  await openApp("/profiles");
  await expect(page.getByTestId("ad-banner")).toBeVisible();

  await context.setOffline(true);

  await expect(page.getByTestId("ad-banner")).toHaveCount(0);
});
