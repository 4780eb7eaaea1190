import { createRange } from "@/lib/math/range";
import { MAX_NAME_LENGTH } from "@/lib/profiles/profileName";

import { searchBirthplace, typeBirthDate } from "../browser/profileEditor";
import { buildPremiumRecords } from "../fakes/premiumRecords";
import { SAMPLE_PROFILE_RECORDS, SAMPLE_PROFILES } from "../sampleProfiles";
import { captureScreen } from "./captureScreen";

const [hanoiProfile, saigonProfile, sanJoseProfile, hueProfile] = SAMPLE_PROFILES;
const records = { ...SAMPLE_PROFILE_RECORDS, ...buildPremiumRecords() };

/** Enough profiles for the search field to appear, with names of the maximum width. */
const longListRecords = {
  ...records,
  ...Object.fromEntries(
    createRange(1, 4).map((id) => [
      `profile:${id}`,
      { ...hueProfile, id: String(id), name: "W".repeat(MAX_NAME_LENGTH) },
    ]),
  ),
};

captureScreen("profiles-empty", { url: "/profiles" });
captureScreen("profiles-list", { url: "/profiles", records });
captureScreen("profiles-unreadable", { url: "/profiles", records: { ...records, "profile:invalid": {} } });
captureScreen("profiles-long-list", { url: "/profiles", records: longListRecords });
captureScreen("profiles-no-match", {
  url: "/profiles",
  records: longListRecords,
  prepareScreen: (page, t) => page.getByLabel(t("profiles:search.label")).fill("zzzz"),
});
captureScreen("profiles-delete", {
  url: "/profiles",
  records,
  prepareScreen: (page, t) => page.getByLabel(t("profiles:delete.action", { name: hanoiProfile.name })).click(),
});
captureScreen("profiles-selector", {
  url: "/charts",
  records,
  prepareScreen: (page, t) => page.getByLabel(t("profiles:selector.chipLabel", { name: hanoiProfile.name })).click(),
});

captureScreen("profile-editor-saved", { url: `/profile-editor?id=${saigonProfile.id}`, records });
captureScreen("profile-editor-disputed", { url: `/profile-editor?id=${hueProfile.id}`, records });
captureScreen("profile-editor-not-found", { url: "/profile-editor?id=unknown" });
captureScreen("profile-editor-errors", {
  url: "/profile-editor",
  prepareScreen: (page, t) => page.getByRole("button", { name: t("actions.save") }).click(),
});
captureScreen("profile-editor-ambiguous", {
  url: `/profile-editor?id=${sanJoseProfile.id}`,
  records: { [`profile:${sanJoseProfile.id}`]: { ...sanJoseProfile, birthDate: "2021-11-07", birthTime: "01:30" } },
});
captureScreen("profile-editor-lunar", {
  url: `/profile-editor?id=${saigonProfile.id}`,
  records,
  prepareScreen: async (page, t) => {
    await page.getByRole("radio", { name: t("calendars.lunar") }).click();
    await typeBirthDate(page, t, "1/1/1968");
  },
});
captureScreen("profile-editor-future-leap-month", {
  url: "/profile-editor",
  prepareScreen: async (page, t) => {
    await page.getByRole("radio", { name: t("calendars.lunar") }).click();
    await typeBirthDate(page, t, "1/5/2028");
  },
});
captureScreen("profile-editor-time", {
  url: "/profile-editor",
  prepareScreen: (page, t) => page.getByRole("button", { name: `${t("profiles:birthTime.label")}:` }).click(),
});
captureScreen("profile-editor-unsaved", {
  url: "/profile-editor",
  prepareScreen: async (page, t) => {
    await typeBirthDate(page, t, "15/6/1970");
    await page.getByRole("button", { name: t("actions.back") }).click();
  },
});
captureScreen("profile-editor-cities", {
  url: "/profile-editor",
  prepareScreen: (page, t) => searchBirthplace(page, t, "sai gon"),
});
captureScreen("profile-editor-no-city", {
  url: "/profile-editor",
  prepareScreen: (page, t) => searchBirthplace(page, t, "zzzz"),
});

captureScreen("settings-main", { url: "/settings" });
captureScreen("settings-privacy", { url: "/settings/privacy" });
captureScreen("settings-credits", { url: "/settings/credits" });
captureScreen("settings-license", {
  url: "/settings/credits",
  prepareScreen: (page) => page.getByRole("button", { name: "MIT" }).first().click(),
});
captureScreen("settings-license-link", {
  url: "/settings/credits",
  prepareScreen: (page) => page.getByRole("button", { name: "CC BY" }).click(),
});
