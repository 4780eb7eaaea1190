/** Expected positions and orbs are from astronomy-engine 2.1.19. */
import { screen } from "@testing-library/react-native";

import { advanceTime, resumeApp } from "@/tests/support/renderApp";
import { enterDate, pressText, selectOption } from "@/tests/support/userActions";
import { MOON_INGRESS_BIRTH } from "@/tests/support/westernBirths";
import {
  getSelectedPlanet,
  readHighlightedPairs,
  renderWesternChart,
  touchPlanet,
} from "@/tests/support/westernCharts";

describe("transits", () => {
  test("follow the clock by default", async () => {
    await renderWesternChart("transits");

    await advanceTime(60_000);

    expect(screen.getByText("Bầu trời lúc 10:01, 7/1/2027 (UTC+7)")).toBeOnTheScreen();
  });

  test("include the reading of an almost exact Jupiter opposition", async () => {
    const { t } = await renderWesternChart("transits");

    const expectedReading = `${t("westernReadings:transits.jupiter.tense")} ${t("westernReadings:transitThemes.saturn")}`;
    expect(screen.getByText(expectedReading)).toBeOnTheScreen();
  });

  test("are marked applying or separating", async () => {
    await renderWesternChart("transits");

    // Saturn has passed the natal Sun and approaches the opposition to natal Jupiter.
    expect(screen.getByText("Đang rời xa · Độ lệch 2°15'")).toBeOnTheScreen();
    expect(screen.getByText("Đang tiến tới · Độ lệch 1°39'")).toBeOnTheScreen();
  });

  test("are computed for noon on a chosen date", async () => {
    await renderWesternChart("transits");

    await enterDate("Ngày xem", "2025-03-23");
    await touchPlanet("outer:moon");

    expect(getSelectedPlanet().getByText("Mặt Trăng ở Ma Kết")).toBeOnTheScreen();
    expect(getSelectedPlanet().getByText(/^11°18'/)).toBeOnTheScreen();
  });

  test("can be reset to the current time", async () => {
    await renderWesternChart("transits");
    await enterDate("Ngày xem", "2100-12-31");

    await pressText("Bây giờ");

    expect(screen.getByText("Bầu trời lúc 10:00, 7/1/2027 (UTC+7)")).toBeOnTheScreen();
  });

  test("highlight the aspects of a tapped outer planet, but not those of the same inner planet", async () => {
    await renderWesternChart("transits");

    await touchPlanet("outer:saturn");

    expect(readHighlightedPairs()).toEqual(["saturn-jupiter", "saturn-sun"]);
  });

  test("replace the houses with a note when the birth time is unknown", async () => {
    const { t } = await renderWesternChart("transits", MOON_INGRESS_BIRTH);

    expect(screen.getByText(t("western:transits.missingTime", { name: "Minh" }))).toBeOnTheScreen();
    expect(screen.queryAllByText(/Nhà \d/)).toEqual([]);
  });
});

describe("the solar return", () => {
  test("opens on the current year with its local date and time", async () => {
    await renderWesternChart("solarReturn", { birthDate: "1985-11-18", birthTime: "08:20" });

    expect(screen.getByText("12:43, 18/11/2027 (UTC+7)")).toBeOnTheScreen();
  });

  test("advances its default year at New Year", async () => {
    await renderWesternChart("solarReturn", { birthDate: "1985-11-18", birthTime: "08:20" });

    await resumeApp("2028-01-01T08:00:00+07:00");

    expect(screen.getByText(/\/11\/2028 /)).toBeOnTheScreen();
  });

  test("of the birth year shows the readings of the natal ascendant and the Sun's natal house", async () => {
    const { t } = await renderWesternChart("solarReturn");

    await selectOption("Năm hồi niên", 1993);

    expect(screen.getByText(t("westernReadings:solarReturn.ascendants.aries"))).toBeOnTheScreen();
    expect(screen.getByText(t("westernReadings:solarReturn.sunHouses.house12"))).toBeOnTheScreen();
  });

  test("opens on the birth year for a future birth", async () => {
    await renderWesternChart("solarReturn", { birthDate: "2100-12-31", birthTime: "23:59" });

    expect(screen.getByText("23:59, 31/12/2100 (UTC+7)")).toBeOnTheScreen();
  });

  test("has a date but no time when the birth time is unknown", async () => {
    await renderWesternChart("solarReturn", { birthDate: "1985-11-18", birthTime: null });

    expect(screen.getByText("Khoảng 18/11/2027")).toBeOnTheScreen();
  });

  test("replaces the houses with a note when the birth time is unknown", async () => {
    const { t } = await renderWesternChart("solarReturn", MOON_INGRESS_BIRTH);

    expect(screen.getByText(t("western:solarReturn.missingTime", { name: "Minh" }))).toBeOnTheScreen();
    expect(screen.queryAllByText(/Nhà \d/)).toEqual([]);
  });
});
