import type { Page } from "@playwright/test";

import type { AppFixtures } from "./fixtures";

type Translate = AppFixtures["t"];

export async function searchBirthplace(page: Page, t: Translate, query: string): Promise<void> {
  await page.getByRole("button", { name: `${t("profiles:birthplace.label")}:` }).click();
  await page.getByLabel(t("profiles:birthplace.search")).fill(query);
}

/** `dayMonthYear` is written like "15/6/1970". */
export async function typeBirthDate(page: Page, t: Translate, dayMonthYear: string): Promise<void> {
  const [day, month, year] = dayMonthYear.split("/");
  for (const [unit, text] of Object.entries({ day, month, year })) {
    await page.getByRole("textbox", { name: t(`units.${unit}`), exact: true }).fill(text);
  }
}
