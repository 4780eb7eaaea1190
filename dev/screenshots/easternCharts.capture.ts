import type { Profile } from "@/stores/profileStore";
import { buildProfile, SAN_JOSE } from "@/tests/support/profiles";

import { captureScreen } from "./captureScreen";

function createRecords(overrides: Partial<Profile> = {}): Record<string, Profile> {
  const profile = buildProfile({ name: "Minh Anh", gender: "female", ...overrides });
  return { [`profile:${profile.id}`]: profile };
}

const unknownTimeRecords = createRecords({ birthDate: "2024-02-04", birthTime: null });

captureScreen("charts-empty", { url: "/charts" });
captureScreen("ziwei-compact", { url: "/charts", records: createRecords() });
captureScreen("ziwei-full", {
  url: "/charts",
  records: createRecords({ ...SAN_JOSE, name: "Nguyễn Hoàng Bảo Ngọc", birthDate: "1982-06-10", birthTime: "00:30" }),
  prepareScreen: (page, t) => page.getByRole("radio", { name: t("ziwei:densities.full") }).click(),
});
captureScreen("ziwei-empty-palace", {
  url: "/charts",
  records: createRecords({ birthDate: "1978-12-20", birthTime: "14:53" }),
  prepareScreen: (page, t) => page.getByRole("radio", { name: t("ziwei:palaces.spouse") }).click(),
});
captureScreen("ziwei-unknown-time", { url: "/charts", records: unknownTimeRecords });

captureScreen("bazi-chart", { url: "/charts?type=bazi", records: createRecords() });
captureScreen("bazi-pillar", {
  url: "/charts?type=bazi",
  records: createRecords(),
  prepareScreen: (page, t) => page.getByText(t("common:units.year"), { exact: true }).click(),
});
captureScreen("bazi-unknown-time", {
  url: "/charts?type=bazi",
  records: unknownTimeRecords,
  prepareScreen: (page, t) => page.getByRole("radio", { name: t("bazi:termSplit.after", { time: "15:27" }) }).click(),
});
