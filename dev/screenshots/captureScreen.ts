import type { Page } from "@playwright/test";

import { DURATIONS_MS } from "@/constants/layout";

import { waitForAnimations } from "../browser/animations";
import { type AppFixtures, test } from "../browser/fixtures";

const MAX_CAPTURE_HEIGHT = 3400;

interface CaptureOptions {
  url: string;
  /** Version 1 data by storage key. */
  records?: Record<string, unknown>;
  /** Brings the opened screen into the state to capture. */
  prepareScreen?: (page: Page, t: AppFixtures["t"]) => Promise<unknown>;
}

/** Runs in the page. Returns the window height at which the topmost screen or sheet no longer scrolls. */
function measureFullViewport(): { width: number; height: number } {
  const root = document.querySelector("[role=dialog]") ?? document.body;
  const overflows = [...root.querySelectorAll("div")]
    .filter((element) => getComputedStyle(element).overflowY === "auto" && !element.closest("[aria-hidden=true]"))
    .map((element) => element.scrollHeight - element.clientHeight);
  return { width: window.innerWidth, height: window.innerHeight + Math.max(0, ...overflows) };
}

/** Declares the screenshot `screenshots/<language>-<width>/<name>.png`, tall enough for the scrolling content. */
export function captureScreen(name: string, { url, records, prepareScreen }: CaptureOptions): void {
  test(name, async ({ page, openApp, t }, { project }) => {
    await openApp(url, records);
    await prepareScreen?.(page, t);
    await page.waitForTimeout(DURATIONS_MS.cardFlip);
    await waitForAnimations(page);
    const { width, height } = await page.evaluate(measureFullViewport);
    await page.setViewportSize({ width, height: Math.min(height, MAX_CAPTURE_HEIGHT) });
    await page.waitForTimeout(DURATIONS_MS.sheet);
    await page.screenshot({ path: `screenshots/${project.name}/${name}.png` });
  });
}
