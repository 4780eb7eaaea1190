import { expect } from "@playwright/test";

import { buildProfile } from "@/tests/support/profiles";
import { STELLIUM_BIRTH } from "@/tests/support/westernBirths";

import { clickWheelMarker } from "../browser/chartWheel";
import { test } from "../browser/fixtures";

test.use({ language: "en", viewport: { width: 320, height: 640 } });

test("a user reads each planet of a stellium from the wheel on a narrow screen", async ({ page, openApp, t }) => {
  const profile = buildProfile(STELLIUM_BIRTH);
  await openApp("/charts", { [`profile:${profile.id}`]: profile });
  await page.getByRole("radio", { name: "Western" }).click();

  for (const planet of ["mars", "saturn", "sun", "moon", "mercury", "venus", "jupiter"] as const) {
    await clickWheelMarker(page, `inner:${planet}`);
    await expect(page.getByTestId("selected-planet")).toContainText(
      t(`westernReadings:planetsInSigns.${planet}.aquarius`),
    );
  }
});
