import { expect } from "@playwright/test";

import { test } from "../browser/fixtures";
import { SAMPLE_PROFILE_RECORDS } from "../sampleProfiles";

test("a household planner finds a year to build, a direction and a couple's match", async ({ page, openApp, t }) => {
  await openApp("/lookups", SAMPLE_PROFILE_RECORDS);

  await page.getByRole("button", { name: t("lookups:rows.house.title") }).click();
  await expect(page.getByRole("heading", { name: t("household:house.verdicts.bad") })).toBeVisible();
  await page.getByRole("button", { name: "2032 Nhâm Tý" }).click();
  await expect(page.getByText(t("household:house.verdicts.good"), { exact: true })).toBeInViewport();
  await page.getByRole("button", { name: t("actions.back") }).click();

  await page.getByRole("button", { name: t("lookups:rows.directions.title") }).click();
  await expect(page.getByRole("heading", { name: "Tây Nam: Sinh Khí" })).toBeVisible();
  await page.getByRole("button", { name: t("actions.back") }).click();

  await page.getByRole("button", { name: t("lookups:rows.couple.title") }).click();
  await page
    .getByRole("radio", { name: t("household:person.sources.birthYear") })
    .last()
    .click();
  await page.getByLabel(t("household:person.birthYear")).fill("1986");
  await page.getByRole("button", { name: t("household:couple.branches.trine.name"), exact: true }).click();
  await expect(page.getByRole("dialog")).toContainText("Ngọ và Dần");
});
