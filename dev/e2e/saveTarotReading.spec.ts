import { expect } from "@playwright/test";

import { SAVED_CAST, SAVED_SPREAD } from "@/tests/support/readings";

import { test } from "../browser/fixtures";

test("a spread saved with a note reopens with the same centre card", async ({ page, openApp, t }) => {
  const centerCard = page.getByRole("button", { name: /^1\. / });
  await openApp("/tarot");
  await page.getByRole("button", { name: t("tarot:shuffle") }).click();
  // The crossing card covers the middle of the centre card.
  await centerCard.click({ position: { x: 30, y: 35 } });
  await expect(centerCard).toHaveAccessibleName(/Xuôi|Ngược/);
  const expectedName = await centerCard.getAttribute("aria-label");
  await page.getByRole("button", { name: t("actions.save") }).click();
  await page.getByRole("textbox", { name: t("history:note.label") }).fill("Xem lại sau Tết");
  await page
    .getByRole("dialog")
    .getByRole("button", { name: t("actions.save") })
    .click();
  await page.getByText(t("history:save.done")).waitFor();

  await page.goto("/history");
  await page.getByText("Xem lại sau Tết").click();

  await expect(centerCard).toHaveAccessibleName(expectedName);
});

test("a history of 2,000 readings mounts only the rows near the viewport", async ({ page, openApp }) => {
  const entries = Array.from({ length: 2000 }, (_, index) => [
    `reading:${index}`,
    { ...(index % 2 === 0 ? SAVED_CAST : SAVED_SPREAD), id: String(index), note: "Ghi chú mẫu" },
  ]);
  await openApp("/history", Object.fromEntries(entries));
  const rows = page.getByText("Ghi chú mẫu");

  await rows.first().waitFor();

  expect(await rows.count()).toBeLessThan(50);
});
