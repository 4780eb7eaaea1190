import type { Page } from "@playwright/test";

/** Waits until every finite CSS animation has ended. An entering animation starts one frame after its mount. */
export function waitForAnimations(page: Page): Promise<void> {
  return page.evaluate(async () => {
    await new Promise(requestAnimationFrame);
    const finiteAnimations = document
      .getAnimations()
      .filter(({ effect }) => effect?.getTiming().iterations !== Infinity);
    await Promise.allSettled(finiteAnimations.map(({ finished }) => finished));
  });
}
