import { expect } from "@playwright/test";

import { createRange } from "@/lib/math/range";

import { test } from "../browser/fixtures";
import { searchBirthplace, typeBirthDate } from "../browser/profileEditor";
import { SAMPLE_PROFILES } from "../sampleProfiles";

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

  await expect(page.getByText("30/1/1968 · Nữ Tuổi Mậu Thân")).toBeVisible();
});

test("the return key moves the focus from the day to the month and the year", async ({ page, openApp, t }) => {
  await openApp("/profile-editor");
  await page.getByRole("textbox", { name: t("units.day"), exact: true }).focus();

  await page.keyboard.type("10\n2\n2024");

  await expect(page.getByText("Âm lịch: 1/1 năm Giáp Thìn")).toBeVisible();
});

test.describe("with 500 profiles", () => {
  const records = Object.fromEntries(
    createRange(1, 500).map((number) => [
      `profile:${number}`,
      { ...SAMPLE_PROFILES[0], id: `${number}`, name: `Người ${number}` },
    ]),
  );

  test("the list mounts only the rows near the viewport", async ({ page, openApp }) => {
    await openApp("/profiles", records);

    await expect(page.getByText("Người 1", { exact: true })).toBeVisible();
    expect(await page.getByText(/^Người \d+$/).count()).toBeLessThan(50);
  });

  test("the list mounts no further rows while another screen covers it", async ({ page, openApp, t }) => {
    await openApp("/profiles", records);
    await page.getByText("Người 1", { exact: true }).waitFor();

    await page.getByRole("button", { name: t("settings:title") }).click();
    await page.getByRole("button", { name: t("actions.back") }).click();

    await expect(page.getByText("Người 1", { exact: true })).toBeVisible();
    expect(await page.getByText(/^Người \d+$/).count()).toBeLessThan(50);
  });

  test("the selector finds the last profile by name", async ({ page, openApp, t }) => {
    await openApp("/charts", records);
    await page.getByLabel(t("profiles:selector.chipLabel", { name: "Người 1" })).click();

    await page.getByLabel(t("profiles:search.label")).fill("nguoi 500");
    await page.getByRole("radio", { name: "Người 500" }).click();

    await expect(page.getByLabel(t("profiles:selector.chipLabel", { name: "Người 500" }))).toBeVisible();
  });
});
