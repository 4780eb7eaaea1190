import { expect } from "@playwright/test";

import { test } from "../browser/fixtures";

test("shows the best match in the selected wording after a search from a scrolled list", async ({
  page,
  openApp,
  t,
}) => {
  await openApp("/dreams");
  await page.getByRole("heading", { name: "Bị rắn cắn" }).hover();
  await page.mouse.wheel(0, 5000);

  await page.getByLabel(t("dreams:search")).pressSequentially("mo thay con lon");
  await page.getByRole("radio", { name: t("dreams:regions.south") }).click();

  await expect(page.getByRole("heading", { name: "Heo", exact: true })).toBeInViewport();
});
