import AxeBuilder from "@axe-core/playwright";
import { test as baseTest, expect, type Page } from "@playwright/test";

import type { Language } from "@/lib/text/languages";
import { createI18n } from "@/locales/i18n";

import { waitForAnimations } from "./animations";
import { PREVIEW_URL } from "./baseConfig";

/** Thursday 2027-01-07, 10:00 in Vietnam. */
const START_TIME = new Date("2027-01-07T03:00:00Z");

export interface AppFixtures {
  language: Language;
  /** Looks up `"namespace:key"` in the test's language. */
  t: (key: string, variables?: Record<string, unknown>) => string;
  /** Opens `url` with `records` (version 1 data by storage key) already stored. */
  openApp: (url: string, records?: Record<string, unknown>) => Promise<void>;
}

async function findSeriousViolations(page: Page): Promise<string[]> {
  // Text that is fading in has too little contrast.
  await waitForAnimations(page);
  const { violations } = await new AxeBuilder({ page }).setLegacyMode().analyze();
  return violations
    .filter(({ impact }) => impact === "serious" || impact === "critical")
    .map(({ id, nodes }) => `${id}: ${nodes[0].html}`);
}

/**
 * A test fails on a console error, an uncaught exception, a request that leaves the preview server, or a serious
 * axe-core violation on its last screen.
 */
export const test = baseTest.extend<AppFixtures>({
  language: ["vi", { option: true }],
  t: ({ language }, provideFixture) => provideFixture(createI18n(language).t as AppFixtures["t"]),
  openApp: async ({ page, language }, provideFixture) => {
    const errors: string[] = [];
    page.on("pageerror", (error) => errors.push(error.message));
    page.on("console", (message) => message.type() === "error" && errors.push(message.text()));
    await page.route(
      (url) => url.origin !== PREVIEW_URL,
      (route) => {
        errors.push(`Request outside the preview server: ${route.request().url()}`);
        return route.abort();
      },
    );
    // Keeps a running dev server from reloading the page when a file changes.
    await page.routeWebSocket(/localhost/, () => {});
    await page.clock.setSystemTime(START_TIME);

    await provideFixture(async (url, records) => {
      const entries = Object.entries({ settings: { lang: language, dreamRegion: "north" }, ...records });
      await page.addInitScript((initialEntries) => {
        if (localStorage.length > 0) return;
        for (const [key, data] of initialEntries) localStorage.setItem(key, JSON.stringify({ version: 1, data }));
      }, entries);
      await page.goto(url);
      await page.getByRole("button").or(page.getByRole("tab")).first().waitFor();
    });

    expect(errors).toEqual([]);
    // Roles and colours are the same in every language.
    if (language === "vi") expect(await findSeriousViolations(page)).toEqual([]);
  },
});
