import type { Page } from "@playwright/test";

import type { AppFixtures } from "../browser/fixtures";
import { buildPremiumRecords } from "../fakes/premiumRecords";
import { SAMPLE_PROFILE_RECORDS, SAMPLE_PROFILES } from "../sampleProfiles";
import { captureScreen } from "./captureScreen";

function purchaseYearly(page: Page, t: AppFixtures["t"]): Promise<void> {
  return page.getByRole("button", { name: t("premium:plans.yearly.action") }).click();
}

function restorePurchases(page: Page, t: AppFixtures["t"]): Promise<void> {
  return page.getByRole("button", { name: t("premium:restore.action") }).click();
}

captureScreen("premium-plans", { url: "/premium" });
captureScreen("premium-at-limit", { url: "/premium", records: SAMPLE_PROFILE_RECORDS });
captureScreen("premium-loading", { url: "/premium?billing=timeout" });
captureScreen("premium-unavailable", { url: "/premium?billing=fail" });
captureScreen("premium-offline", {
  url: "/premium?billing=fail",
  prepareScreen: async (page, t) => {
    await page.context().setOffline(true);
    await restorePurchases(page, t);
  },
});
captureScreen("premium-pending", { url: "/premium?billing=pending", prepareScreen: purchaseYearly });
captureScreen("premium-declined", { url: "/premium?billing=decline", prepareScreen: purchaseYearly });
captureScreen("premium-subscriber", { url: "/premium", records: buildPremiumRecords("yearly") });
captureScreen("premium-lifetime", { url: "/premium", records: buildPremiumRecords("lifetime") });
captureScreen("premium-terms", { url: "/settings/terms" });
captureScreen("premium-restored", {
  url: "/settings",
  records: buildPremiumRecords("lifetime"),
  prepareScreen: restorePurchases,
});

captureScreen("profiles-over-limit", { url: "/profiles?ads=production", records: SAMPLE_PROFILE_RECORDS });
captureScreen("profile-view-only", {
  url: `/profile-editor?id=${SAMPLE_PROFILES[2].id}`,
  records: SAMPLE_PROFILE_RECORDS,
});

captureScreen("ads-today", { url: "/?ads=production" });
captureScreen("ads-charts", { url: "/charts?ads=production" });
captureScreen("ads-lookups", { url: "/lookups?ads=production" });
