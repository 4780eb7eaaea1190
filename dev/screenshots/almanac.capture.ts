import { buildProfile } from "@/tests/support/profiles";

import { captureScreen } from "./captureScreen";
import { pickDate } from "../browser/dateField";

const bride = buildProfile({ name: "Nguyễn Thị Lan", gender: "female", birthDate: "2000-06-15" });

captureScreen("today-current", { url: "/" });
captureScreen("today-good-day", { url: "/day?date=2027-01-08" });
captureScreen("today-leap-month-festival", { url: "/?date=2033-12-22" });
captureScreen("today-solar-term", { url: "/?date=2027-09-23" });
captureScreen("today-invalid-date", { url: "/?date=2101-01-01" });
captureScreen("today-clock-out-of-range", {
  url: "/",
  prepareScreen: async (page, t) => {
    await page.clock.setSystemTime("2150-06-01");
    await page.reload();
    await page.getByText(t("almanac:dateError.title")).waitFor();
  },
});
captureScreen("today-score", { url: "/", prepareScreen: (page) => page.getByText("/100").click() });
captureScreen("today-star", {
  url: "/",
  prepareScreen: (page, t) => page.getByText(t("almanac:stars.hoangVu")).click(),
});
captureScreen("today-date-picker", {
  url: "/",
  prepareScreen: (page, t) => page.getByLabel(t("almanac:header.pickDate")).click(),
});

captureScreen("day-finder-wedding", {
  url: "/day-finder",
  records: { [`profile:${bride.id}`]: bride },
  prepareScreen: async (page, t) => {
    await page.getByLabel(t("dayFinder:people.bride")).click();
    await page.getByText(bride.name).click();
    await page.getByRole("switch").check();
  },
});
captureScreen("day-finder-range-error", {
  url: "/day-finder",
  prepareScreen: (page, t) => pickDate(page, t, t("dayFinder:endDate"), "2028-02-11"),
});
captureScreen("day-finder-empty", {
  url: "/day-finder",
  prepareScreen: (page, t) => pickDate(page, t, t("dayFinder:endDate"), "2027-01-09"),
});
