/** Expected positions and orbs are from astronomy-engine 2.1.19. */
import AsyncStorage from "@react-native-async-storage/async-storage";
import { screen, within } from "@testing-library/react-native";

import { createI18n } from "@/locales/i18n";
import { editBirthTime, switchChartToChinese } from "@/tests/support/charts";
import { pressElement, pressText } from "@/tests/support/userActions";
import { MOON_INGRESS_BIRTH, POLAR_BIRTH, STELLIUM_BIRTH } from "@/tests/support/westernBirths";
import {
  getSelectedPlanet,
  readHighlightedPairs,
  renderWesternChart,
  touchDiagram,
  touchPlanet,
} from "@/tests/support/westernCharts";

const CACHE_KEY = "chartCache:id-Minh:natal";

function readMarkerPositions() {
  return screen.getAllByTestId(/^marker:/).map(({ props }) => [props.testID, props.cx, props.cy]);
}

describe("the natal chart", () => {
  test("is shown for an unknown mode parameter", async () => {
    await renderWesternChart("constructor");

    expect(screen.getByText("Theo cung")).toBeOnTheScreen();
  });

  test("shows the Sun, Moon and rising signs", async () => {
    await renderWesternChart("natal");

    expect(screen.getByLabelText("Mặt Trời: Bạch Dương")).toBeOnTheScreen();
    expect(screen.getByLabelText("Mặt Trăng: Kim Ngưu")).toBeOnTheScreen();
    expect(screen.getByLabelText("Cung mọc: Bạch Dương")).toBeOnTheScreen();
  });

  test.each([
    ["Theo cung", "planetsInSigns.moon.taurus"],
    ["Theo nhà", "planetsInHouses.venus.house12"],
    ["Góc chiếu", "aspects.moon-mars.harmonious"],
  ])("the tab %s shows the reading %s", async (tabLabel, readingKey) => {
    const { t } = await renderWesternChart("natal");

    await pressElement(within(screen.getByLabelText("Phần luận giải")).getByText(tabLabel));

    expect(screen.getByText(t(`westernReadings:${readingKey}`))).toBeOnTheScreen();
  });

  test("a placement row opens the planet's house reading", async () => {
    const { t } = await renderWesternChart("natal");

    await pressText("Nhà 12 · Nghịch hành");

    expect(screen.getByText(t("westernReadings:planetsInHouses.venus.house12"), { exact: false })).toBeOnTheScreen();
  });

  test("the grid cell in Saturn's column and Pluto's row opens their reading", async () => {
    const { t } = await renderWesternChart("natal");
    await pressElement(screen.getAllByText("Góc chiếu")[0]);

    await touchDiagram(t("western:aspects.gridLabel"), 0.65, 0.95);

    const sheet = within(screen.getByLabelText("Sao Thổ vuông Sao Diêm Vương"));
    expect(sheet.getByText(t("westernReadings:aspects.saturn-pluto.tense"))).toBeOnTheScreen();
  });

  test("shows the Porphyry fallback note for a polar birth", async () => {
    const { t } = await renderWesternChart("natal", POLAR_BIRTH);

    expect(screen.getByText(t("western:porphyryNote"))).toBeOnTheScreen();
  });

  test("a glossary term opens its explanation", async () => {
    const { t } = await renderWesternChart("natal");

    await pressText("Hệ Placidus");

    expect(screen.getByText(t("westernReadings:concepts.placidus"))).toBeOnTheScreen();
  });
});

describe("tapping a planet", () => {
  test("highlights only its aspects", async () => {
    await renderWesternChart("natal");

    await touchPlanet("inner:sun");

    expect(readHighlightedPairs()).toEqual(["sun-jupiter", "sun-venus"]);
  });

  test("opens its reading inside a stellium", async () => {
    const { t } = await renderWesternChart("natal", STELLIUM_BIRTH);

    await touchPlanet("inner:mercury");

    const expectedReading = t("westernReadings:planetsInSigns.mercury.aquarius");
    expect(getSelectedPlanet().getByText(expectedReading, { exact: false })).toBeOnTheScreen();
  });

  test("a second time clears the selection", async () => {
    await renderWesternChart("natal");
    await touchPlanet("inner:sun");

    await touchPlanet("inner:sun");

    expect(screen.queryByTestId("selected-planet")).toBeNull();
  });

  test("does not re-render the marker underlay", async () => {
    await renderWesternChart("natal");
    const { props } = screen.getByTestId("marker:inner:moon");

    await touchPlanet("inner:sun");

    expect(screen.getByTestId("marker:inner:moon").props).toBe(props);
  });
});

test("a drag that starts on a planet selects nothing", async () => {
  await renderWesternChart("natal");

  await touchPlanet("inner:sun", { pageX: 80 });

  expect(screen.queryByTestId("selected-planet")).toBeNull();
});

describe("switching the language to zh", () => {
  beforeEach(() => renderWesternChart("natal"));

  test("translates the reading", async () => {
    await switchChartToChinese();

    expect(screen.getByText(createI18n("zh").t("westernReadings:planetsInSigns.sun.aries"))).toBeOnTheScreen();
  });

  test("changes no marker position", async () => {
    const expectedPositions = readMarkerPositions();

    await switchChartToChinese();

    expect(readMarkerPositions()).toEqual(expectedPositions);
  });

  test("keeps the cache entry", async () => {
    const expectedRecord = await AsyncStorage.getItem(CACHE_KEY);

    await switchChartToChinese();

    expect(await AsyncStorage.getItem(CACHE_KEY)).toBe(expectedRecord);
  });
});

describe("editing the birth time", () => {
  beforeEach(async () => {
    await renderWesternChart("natal");
    await editBirthTime("08:00");
  });

  test("recomputes the chart", () => {
    expect(screen.getByLabelText("Cung mọc: Kim Ngưu")).toBeOnTheScreen();
  });

  test("replaces the cache entry", async () => {
    const { data } = JSON.parse(await AsyncStorage.getItem(CACHE_KEY));

    expect(JSON.parse(data.json).utcMillis).toBe(Date.parse("1993-03-27T01:00:00Z"));
  });
});

describe("an unknown birth time", () => {
  test("replaces the houses with a note", async () => {
    const { t } = await renderWesternChart("natal", MOON_INGRESS_BIRTH);

    expect(screen.getByText(t("western:natal.missingTime", { name: "Minh" }))).toBeOnTheScreen();
    expect(screen.queryAllByText(/Nhà \d/)).toEqual([]);
  });

  test("warns when the Moon changes sign that day", async () => {
    await renderWesternChart("natal", MOON_INGRESS_BIRTH);

    expect(screen.getByText(/Mặt Trăng chuyển từ Bạch Dương sang Kim Ngưu lúc 18:23/)).toBeOnTheScreen();
  });

  test("shows the readings of both possible Moon signs", async () => {
    const { t } = await renderWesternChart("natal", MOON_INGRESS_BIRTH);

    expect(screen.getByText(t("westernReadings:planetsInSigns.moon.aries"))).toBeOnTheScreen();
    expect(screen.getByText(t("westernReadings:planetsInSigns.moon.taurus"))).toBeOnTheScreen();
  });
});
