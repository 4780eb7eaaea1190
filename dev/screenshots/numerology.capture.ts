import { SAMPLE_PROFILES } from "../sampleProfiles";
import { captureScreen } from "./captureScreen";

const url = "/numerology";

function createRecords(name: string, birthDate: string): Record<string, unknown> {
  const [profile] = SAMPLE_PROFILES;
  return { [`profile:${profile.id}`]: { ...profile, name, birthDate } };
}

captureScreen("numerology-empty", { url });
captureScreen("numerology-reading", { url, records: createRecords("Đặng Thúy Vy", "1978-03-29") });
captureScreen("numerology-no-latin-letters", { url, records: createRecords("Мария", "1999-11-11") });
captureScreen("numerology-calculation", {
  url,
  records: createRecords("Nguyễn Thị Mỹ", "1980-01-03"),
  prepareScreen: async (page, t) => {
    for (const numberId of ["rulingNumber", "lifePath", "expression"]) {
      await page
        .getByLabel(t("numerology:calculation.toggleLabel", { name: t(`numerology:${numberId}.name`) }))
        .click();
    }
  },
});
