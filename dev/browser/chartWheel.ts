import type { Page } from "@playwright/test";

import type { MarkerKey } from "@/components/western/wheelSelection";

/** Clicks where a planet is drawn. `force` is needed because the wheel, not the glyph, receives the click. */
export async function clickWheelMarker(page: Page, markerKey: MarkerKey): Promise<void> {
  const marker = page.getByTestId(`marker:${markerKey}`);
  await marker.evaluate((element) => element.scrollIntoView({ block: "center" }));
  await marker.click({ force: true });
}
