import { expect } from "@playwright/test";

import { buildProfile } from "@/tests/support/profiles";

import { test } from "../browser/fixtures";

test.use({ viewport: { width: 320, height: 568 } });

test("a user reads the life palace in Zi Wei, then the year pillar in BaZi", async ({ page, openApp, t }) => {
  const profile = buildProfile({ birthDate: "1977-02-13", birthTime: "18:09" });
  await openApp("/charts", { [`profile:${profile.id}`]: profile });

  await page.getByRole("radio", { name: /^Mệnh,/ }).click();
  await page.getByRole("button", { name: "Đọc: Cung Mệnh" }).click();
  await expect(page.getByText(t("ziweiReadings:palaces.life"))).toBeInViewport({ ratio: 1 });

  await page.getByRole("radio", { name: t("charts:types.bazi") }).click();
  await page.getByText(t("units.year"), { exact: true }).click();
  await expect(page.getByRole("dialog").getByText("Đinh Tỵ", { exact: true })).toBeVisible();
});
