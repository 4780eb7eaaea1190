import type { Profile } from "@/stores/profileStore";
import { buildProfile } from "@/tests/support/profiles";
import { MOON_INGRESS_BIRTH, POLAR_BIRTH, STELLIUM_BIRTH } from "@/tests/support/westernBirths";

import { captureScreen } from "./captureScreen";
import { clickWheelMarker } from "../browser/chartWheel";
import { pickDate } from "../browser/dateField";

const NATAL_URL = "/charts?type=western";
const TRANSITS_URL = `${NATAL_URL}&mode=transits`;
const SOLAR_RETURN_URL = `${NATAL_URL}&mode=solarReturn`;
const SYNASTRY_URL = `${NATAL_URL}&mode=synastry`;

const PROFILE_NAMES = ["Minh Anh", "Nguyễn Hoàng Bảo Ngọc"];

/** The first birth is that of the selected profile. */
function createRecords(...births: Partial<Profile>[]): Record<string, Profile> {
  const profiles = births.map((birth, index) => buildProfile({ name: PROFILE_NAMES[index], ...birth }));
  return Object.fromEntries(profiles.map((profile) => [`profile:${profile.id}`, profile]));
}

const records = createRecords({}, { birthDate: "1993-03-27", birthTime: "06:50" });
const stelliumRecords = createRecords(STELLIUM_BIRTH, STELLIUM_BIRTH);
const unknownTimeRecords = createRecords(MOON_INGRESS_BIRTH, {});

captureScreen("western-natal-signs", { url: NATAL_URL, records });
for (const readingTab of ["houses", "aspects"]) {
  captureScreen(`western-natal-${readingTab}`, {
    url: NATAL_URL,
    records,
    prepareScreen: (page, t) => page.getByRole("radio", { name: t(`western:natal.readingTabs.${readingTab}`) }).click(),
  });
}
captureScreen("western-natal-selected-planet", {
  url: NATAL_URL,
  records,
  prepareScreen: (page) => clickWheelMarker(page, "inner:venus"),
});
captureScreen("western-natal-rising-sheet", {
  url: NATAL_URL,
  records,
  prepareScreen: (page, t) => page.getByLabel(`${t("western:terms.ascendant")}: `).click(),
});
captureScreen("western-natal-stellium", { url: NATAL_URL, records: stelliumRecords });
captureScreen("western-natal-porphyry", { url: NATAL_URL, records: createRecords(POLAR_BIRTH) });
captureScreen("western-natal-unknown-time", { url: NATAL_URL, records: unknownTimeRecords });
captureScreen("western-natal-no-houses", {
  url: NATAL_URL,
  records: unknownTimeRecords,
  prepareScreen: (page, t) => page.getByRole("radio", { name: t("western:natal.readingTabs.houses") }).click(),
});

captureScreen("western-transits-now", { url: TRANSITS_URL, records });
captureScreen("western-transits-chosen-date", {
  url: TRANSITS_URL,
  records: stelliumRecords,
  prepareScreen: (page, t) => pickDate(page, t, t("western:transits.date"), "2025-03-23"),
});
captureScreen("western-transits-unknown-time", { url: TRANSITS_URL, records: unknownTimeRecords });

captureScreen("western-solar-return-chart", { url: SOLAR_RETURN_URL, records });
captureScreen("western-solar-return-unknown-time", { url: SOLAR_RETURN_URL, records: unknownTimeRecords });

captureScreen("western-synastry-chart", { url: SYNASTRY_URL, records });
captureScreen("western-synastry-selected-planet", {
  url: SYNASTRY_URL,
  records,
  prepareScreen: (page) => clickWheelMarker(page, "outer:moon"),
});
captureScreen("western-synastry-aspect-sheet", {
  url: SYNASTRY_URL,
  records: stelliumRecords,
  prepareScreen: (page, t) => page.getByRole("img", { name: t("western:synastry.tableLabel") }).click(),
});
captureScreen("western-synastry-stellium", { url: SYNASTRY_URL, records: stelliumRecords });
captureScreen("western-synastry-unknown-time", { url: SYNASTRY_URL, records: unknownTimeRecords });
captureScreen("western-synastry-one-profile", { url: SYNASTRY_URL, records: createRecords({}) });
