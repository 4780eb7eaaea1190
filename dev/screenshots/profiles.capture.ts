import { searchBirthplace, typeBirthDate } from "../browser/profileEditor";
import { buildPremiumRecords } from "../fakes/premiumRecords";
import { SAMPLE_PROFILE_RECORDS, SAMPLE_PROFILES } from "../sampleProfiles";
import { captureScreen } from "./captureScreen";

const [hanoiProfile, saigonProfile, sanJoseProfile, hueProfile] = SAMPLE_PROFILES;
const records = { ...SAMPLE_PROFILE_RECORDS, ...buildPremiumRecords() };

captureScreen("profiles-empty", { url: "/profiles" });
captureScreen("profiles-list", { url: "/profiles", records });
captureScreen("profiles-unreadable", { url: "/profiles", records: { ...records, "profile:invalid": {} } });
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
