import type { Page } from "@playwright/test";

import { parseSolarDate } from "@/lib/calendar/solarDate";

import type { AppFixtures } from "./fixtures";

/** Opens the date sheet of the control named `label`, and confirms `date` (`YYYY-MM-DD`). */
export async function pickDate(page: Page, t: AppFixtures["t"], label: string, date: string): Promise<void> {
  await page.getByRole("button", { name: new RegExp(`^${label}: `) }).click();
  for (const [unit, value] of Object.entries(parseSolarDate(date))) {
    await page.getByRole("combobox", { name: t(`units.${unit}`), exact: true }).selectOption(String(value));
  }
  await page.getByRole("button", { name: t("actions.done") }).click();
}
