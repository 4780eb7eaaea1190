import type { Page } from "@playwright/test";

import { buildProfile } from "@/tests/support/profiles";

import type { AppFixtures } from "../browser/fixtures";
import { SAMPLE_PROFILE_RECORDS as records } from "../sampleProfiles";
import { captureScreen } from "./captureScreen";

/** Born after Tết and before Lập Xuân. */
const boundaryProfile = buildProfile({ birthDate: "1990-01-30" });
const longNameProfile = buildProfile({ name: "W".repeat(40), birthDate: "1984-06-01" });

/** Types `texts` into the fields labelled `labelKey`, in screen order. */
function fillFields(labelKey: string, ...texts: string[]): (page: Page, t: AppFixtures["t"]) => Promise<void> {
  return async (page, t) => {
    for (const [index, text] of texts.entries()) await page.getByLabel(t(labelKey)).nth(index).fill(text);
  };
}

const BIRTH_YEAR_KEY = "household:person.birthYear";
const SEARCH_KEY = "household:naYin.search";

captureScreen("lookups-hub", { url: "/lookups" });

captureScreen("house-building-empty", { url: "/house-building" });
captureScreen("house-building-failed", { url: "/house-building", records });
captureScreen("house-building-passed", { url: "/house-building", prepareScreen: fillFields(BIRTH_YEAR_KEY, "1984") });
captureScreen("house-building-tam-tai", { url: "/house-building", prepareScreen: fillFields(BIRTH_YEAR_KEY, "1987") });
captureScreen("house-building-child", { url: "/house-building", prepareScreen: fillFields(BIRTH_YEAR_KEY, "2023") });
captureScreen("house-building-invalid", { url: "/house-building", prepareScreen: fillFields(BIRTH_YEAR_KEY, "1850") });

captureScreen("compatibility-empty", { url: "/compatibility" });
captureScreen("compatibility-profiles", { url: "/compatibility", records });
captureScreen("compatibility-years", {
  url: "/compatibility",
  prepareScreen: fillFields(BIRTH_YEAR_KEY, "1989", "1992"),
});

captureScreen("eight-mansions-result", { url: "/eight-mansions", records });
captureScreen("eight-mansions-boundary", {
  url: "/eight-mansions",
  records: { [`profile:${boundaryProfile.id}`]: boundaryProfile },
});

captureScreen("na-yin-list", { url: "/na-yin", records });
captureScreen("na-yin-search", { url: "/na-yin", records, prepareScreen: fillFields(SEARCH_KEY, "1990") });
captureScreen("na-yin-long-name", {
  url: "/na-yin",
  records: { [`profile:${longNameProfile.id}`]: longNameProfile },
  prepareScreen: fillFields(SEARCH_KEY, "1984"),
});
captureScreen("na-yin-no-match", { url: "/na-yin", prepareScreen: fillFields(SEARCH_KEY, "1850") });

captureScreen("yearly-star-result", { url: "/yearly-star", records });
captureScreen("yearly-star-child", { url: "/yearly-star", prepareScreen: fillFields(BIRTH_YEAR_KEY, "2023") });
captureScreen("yearly-star-before-birth", { url: "/yearly-star", prepareScreen: fillFields(BIRTH_YEAR_KEY, "2030") });
