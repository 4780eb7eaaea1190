/** Expected positions and orbs are from astronomy-engine 2.1.19. */
import AsyncStorage from "@react-native-async-storage/async-storage";
import { fireEvent, screen, within } from "@testing-library/react-native";

import { DIAGRAM_SIZE } from "@/components/western/diagramGeometry";
import { createI18n } from "@/locales/i18n";
import { renderChart } from "@/tests/support/charts";
import { advanceTime } from "@/tests/support/renderApp";
import { seedProfile } from "@/tests/support/storage";
import {
  enterDate,
  enterTime,
  openField,
  pressButton,
  pressElement,
  pressText,
  selectOption,
} from "@/tests/support/userActions";
import { MOON_INGRESS_BIRTH, POLAR_BIRTH, STELLIUM_BIRTH } from "@/tests/support/westernBirths";

/** In Hanoi. Aries rises, and holds the Sun and a retrograde Venus in house 12; the Moon is in Taurus. */
const ARIES_BIRTH = { birthDate: "1993-03-27", birthTime: "06:50" };
const CACHE_KEY = "chartCache:id-Minh:natal";

async function renderMode(mode, birth = ARIES_BIRTH) {
  return renderChart(`western&mode=${mode}`, birth);
}

async function seedPartner(name, birth = { birthDate: "1990-05-15", birthTime: "10:00" }) {
  await seedProfile({ name, ...birth });
}

/** `xFraction` and `yFraction` are in 0..1 from the top left corner. `releaseChanges` overrides the release event. */
async function touchDiagram(label, xFraction, yFraction, releaseChanges) {
  const diagram = screen.getByLabelText(label);
  const { width } = diagram.props.style;
  const nativeEvent = { locationX: xFraction * width, locationY: yFraction * width, pageX: 0, pageY: 0 };
  fireEvent(diagram, "responderGrant", { nativeEvent });
  fireEvent(diagram, "responderRelease", { nativeEvent: { ...nativeEvent, ...releaseChanges } });
  await advanceTime();
}

async function touchPlanet(markerKey, releaseChanges) {
  const { cx, cy } = screen.getByTestId(`marker:${markerKey}`).props;
  await touchDiagram(/^(Vòng bản đồ sao|Bản đồ sao hai vòng)/, cx / DIAGRAM_SIZE, cy / DIAGRAM_SIZE, releaseChanges);
}

function getSelectedPlanet() {
  return within(screen.getByTestId("selected-planet"));
}

function readHighlightedPairs() {
  return within(screen.getByTestId("highlighted-aspects"))
    .queryAllByTestId(/^aspect:/)
    .map((line) => line.props.testID.split(":")[1])
    .sort();
}

function readMarkerPositions() {
  return screen.getAllByTestId(/^marker:/).map(({ props }) => [props.testID, props.cx, props.cy]);
}

describe("the natal chart", () => {
  test("is shown for an unknown mode parameter", async () => {
    await renderMode("constructor");

    expect(screen.getByText("Theo cung")).toBeOnTheScreen();
  });

  test("names the Sun, Moon and rising signs", async () => {
    await renderMode("natal");

    expect(screen.getByLabelText("Mặt Trời: Bạch Dương")).toBeOnTheScreen();
    expect(screen.getByLabelText("Mặt Trăng: Kim Ngưu")).toBeOnTheScreen();
    expect(screen.getByLabelText("Cung mọc: Bạch Dương")).toBeOnTheScreen();
  });

  test.each([
    ["Theo cung", "planetsInSigns.moon.taurus"],
    ["Theo nhà", "planetsInHouses.venus.house12"],
    ["Góc chiếu", "aspects.moon-mars.harmonious"],
  ])("the tab %s shows the reading %s", async (tabLabel, readingKey) => {
    const { t } = await renderMode("natal");

    await pressElement(within(screen.getByLabelText("Phần luận giải")).getByText(tabLabel));

    expect(screen.getByText(t(`westernReadings:${readingKey}`))).toBeOnTheScreen();
  });

  test("a placement row opens the planet's house reading", async () => {
    const { t } = await renderMode("natal");

    await pressText("Nhà 12 · Nghịch hành");

    expect(screen.getByText(t("westernReadings:planetsInHouses.venus.house12"), { exact: false })).toBeOnTheScreen();
  });

  test("the grid cell in Saturn's column and Pluto's row opens their reading", async () => {
    const { t } = await renderMode("natal");
    await pressElement(screen.getAllByText("Góc chiếu")[0]);

    await touchDiagram(t("western:aspects.gridLabel"), 0.65, 0.95);

    const sheet = within(screen.getByLabelText("Sao Thổ vuông Sao Diêm Vương"));
    expect(sheet.getByText(t("westernReadings:aspects.saturn-pluto.tense"))).toBeOnTheScreen();
  });

  test("names Porphyry for a polar birth", async () => {
    const { t } = await renderMode("natal", POLAR_BIRTH);

    expect(screen.getByText(t("western:porphyryNote"))).toBeOnTheScreen();
  });

  test("a glossary term opens its explanation", async () => {
    const { t } = await renderMode("natal");

    await pressText("Hệ Placidus");

    expect(screen.getByText(t("westernReadings:concepts.placidus"))).toBeOnTheScreen();
  });
});

describe("tapping a planet", () => {
  test("highlights only its aspects", async () => {
    await renderMode("natal");

    await touchPlanet("inner:sun");

    expect(readHighlightedPairs()).toEqual(["sun-jupiter", "sun-venus"]);
  });

  test("opens its text, also inside a stellium", async () => {
    const { t } = await renderMode("natal", STELLIUM_BIRTH);

    await touchPlanet("inner:mercury");

    const expectedReading = t("westernReadings:planetsInSigns.mercury.aquarius");
    expect(getSelectedPlanet().getByText(expectedReading, { exact: false })).toBeOnTheScreen();
  });

  test("a second time clears the selection", async () => {
    await renderMode("natal");
    await touchPlanet("inner:sun");

    await touchPlanet("inner:sun");

    expect(screen.queryByTestId("selected-planet")).toBeNull();
  });

  test("does not render the marker underlay again", async () => {
    await renderMode("natal");
    const { props } = screen.getByTestId("marker:inner:moon");

    await touchPlanet("inner:sun");

    expect(screen.getByTestId("marker:inner:moon").props).toBe(props);
  });

  test("on the outer ring ignores the same planet of the inner ring", async () => {
    await renderMode("transits");

    await touchPlanet("outer:saturn");

    expect(readHighlightedPairs()).toEqual(["saturn-jupiter", "saturn-sun"]);
  });
});

test("a drag that starts on a planet selects nothing", async () => {
  await renderMode("natal");

  await touchPlanet("inner:sun", { pageX: 80 });

  expect(screen.queryByTestId("selected-planet")).toBeNull();
});

describe("the natal chart cache", () => {
  test("switching to zh translates the reading and changes no position", async () => {
    await renderMode("natal");
    const positions = readMarkerPositions();
    const cacheRecord = await AsyncStorage.getItem(CACHE_KEY);

    await pressText("Hồ sơ");
    await pressElement(screen.getByLabelText("Cài đặt"));
    await pressText("中文");
    await pressElement(screen.getByLabelText("返回"));
    await pressText("命盘");

    expect(screen.getByText(createI18n("zh").t("westernReadings:planetsInSigns.sun.aries"))).toBeOnTheScreen();
    expect(readMarkerPositions()).toEqual(positions);
    expect(await AsyncStorage.getItem(CACHE_KEY)).toBe(cacheRecord);
  });

  test("editing the birth time recomputes the chart and replaces the entry", async () => {
    await renderMode("natal");

    await pressText("Hồ sơ");
    await pressElement(screen.getByLabelText("Sửa hồ sơ Minh"));
    await enterTime("Giờ sinh", "08:00");
    await pressText("Lưu");
    await pressText("Lá số");

    const { data } = JSON.parse(await AsyncStorage.getItem(CACHE_KEY));
    expect(JSON.parse(data.json).utcMillis).toBe(Date.parse("1993-03-27T01:00:00Z"));
    expect(screen.getByLabelText("Cung mọc: Kim Ngưu")).toBeOnTheScreen();
  });
});

describe("an unknown birth time", () => {
  test.each(["natal", "transits", "solarReturn", "synastry"])("leaves %s without houses and says why", async (mode) => {
    await seedPartner("Vy");
    const { t } = await renderMode(mode, MOON_INGRESS_BIRTH);

    expect(screen.getByText(t(`western:${mode}.missingTime`, { name: "Minh" }))).toBeOnTheScreen();
    expect(screen.queryAllByText(/Nhà \d/)).toEqual([]);
  });

  test("warns when the Moon changes sign that day", async () => {
    await renderMode("natal", MOON_INGRESS_BIRTH);

    expect(screen.getByText(/Mặt Trăng chuyển từ Bạch Dương sang Kim Ngưu lúc 18:23/)).toBeOnTheScreen();
  });

  test("gives the readings of both possible Moon signs", async () => {
    const { t } = await renderMode("natal", MOON_INGRESS_BIRTH);

    expect(screen.getByText(t("westernReadings:planetsInSigns.moon.aries"))).toBeOnTheScreen();
    expect(screen.getByText(t("westernReadings:planetsInSigns.moon.taurus"))).toBeOnTheScreen();
  });

  test("gives the solar return a date but no time", async () => {
    await renderMode("solarReturn", { birthDate: "1985-11-18", birthTime: null });

    expect(screen.getByText("Khoảng 18/11/2027")).toBeOnTheScreen();
  });

  test("is noted for the synastry partner too", async () => {
    await seedPartner("Vy", MOON_INGRESS_BIRTH);
    const { t } = await renderMode("synastry");

    expect(screen.getByText(t("western:synastry.missingTime", { name: "Vy" }))).toBeOnTheScreen();
  });
});

describe("transits", () => {
  test("follow the clock by default", async () => {
    await renderMode("transits");

    await advanceTime(60_000);

    expect(screen.getByText("Bầu trời lúc 10:01, 7/1/2027 (UTC+7)")).toBeOnTheScreen();
  });

  test("lead with the reading of an almost exact Jupiter opposition", async () => {
    const { t } = await renderMode("transits");

    const expectedReading = `${t("westernReadings:transits.jupiter.tense")} ${t("westernReadings:transitThemes.saturn")}`;
    expect(screen.getByText(expectedReading)).toBeOnTheScreen();
  });

  test("are marked applying or separating", async () => {
    await renderMode("transits");

    // Saturn has passed the natal Sun and approaches the opposition to natal Jupiter.
    expect(screen.getByText("Đang rời xa · Độ lệch 2°15'")).toBeOnTheScreen();
    expect(screen.getByText("Đang tiến tới · Độ lệch 1°39'")).toBeOnTheScreen();
  });

  test("are cast for noon on a chosen date", async () => {
    await renderMode("transits");

    await enterDate("Ngày xem", "2025-03-23");
    await touchPlanet("outer:moon");

    expect(getSelectedPlanet().getByText("Mặt Trăng ở Ma Kết")).toBeOnTheScreen();
    expect(getSelectedPlanet().getByText(/^11°18'/)).toBeOnTheScreen();
  });

  test("return to the present", async () => {
    await renderMode("transits");
    await enterDate("Ngày xem", "2100-12-31");

    await pressText("Bây giờ");

    expect(screen.getByText("Bầu trời lúc 10:00, 7/1/2027 (UTC+7)")).toBeOnTheScreen();
  });
});

describe("the solar return", () => {
  test("opens on the current year with its local date and time", async () => {
    await renderMode("solarReturn", { birthDate: "1985-11-18", birthTime: "08:20" });

    expect(screen.getByText("12:43, 18/11/2027 (UTC+7)")).toBeOnTheScreen();
  });

  test("of the birth year reads the natal ascendant and the Sun's natal house", async () => {
    const { t } = await renderMode("solarReturn");

    await selectOption("Năm hồi niên", 1993);

    expect(screen.getByText(t("westernReadings:solarReturn.ascendants.aries"))).toBeOnTheScreen();
    expect(screen.getByText(t("westernReadings:solarReturn.sunHouses.house12"))).toBeOnTheScreen();
  });

  test("opens on the birth year for a future birth", async () => {
    await renderMode("solarReturn", { birthDate: "2100-12-31", birthTime: "23:59" });

    expect(screen.getByText("23:59, 31/12/2100 (UTC+7)")).toBeOnTheScreen();
  });
});

describe("synastry", () => {
  test("prompts for a second profile", async () => {
    const { t } = await renderMode("synastry");

    expect(screen.getByText(t("profiles:prompt.second.title"))).toBeOnTheScreen();
  });

  test("the table has the partner's planets in its columns", async () => {
    await seedPartner("Vy");
    const { t } = await renderMode("synastry");

    await touchDiagram(t("western:synastry.tableLabel"), 5.5 / 11, 2.5 / 11);

    const sheet = within(screen.getByLabelText("Sao Hỏa lục hợp Mặt Trăng"));
    expect(sheet.getByText("Sao Hỏa: Vy\nMặt Trăng: Minh\nĐộ lệch 0°54'")).toBeOnTheScreen();
  });

  test("reads a close contact between classical planets", async () => {
    await seedPartner("Vy");
    const { t } = await renderMode("synastry");

    expect(screen.getByText(t("westernReadings:synastry.moon-mars.harmonious"))).toBeOnTheScreen();
  });

  test("compares with the chosen partner", async () => {
    await seedPartner("Vy");
    await seedPartner("Yến");
    await renderMode("synastry");

    await openField("So với");
    await pressText("Yến");

    expect(screen.getByText("Hàng: Minh · Cột: Yến")).toBeOnTheScreen();
  });

  test("shows a name that has interpolation syntax as typed", async () => {
    await seedPartner("Vy");

    await renderMode("synastry", { ...ARIES_BIRTH, id: "id-Minh", name: "{{columnName}} $t(glossary) <b>" });

    expect(screen.getByText("Hàng: {{columnName}} $t(glossary) <b> · Cột: Vy")).toBeOnTheScreen();
  });

  test("swaps the pair when the partner becomes the selected profile", async () => {
    await seedPartner("Vy");
    await renderMode("synastry");

    await pressElement(screen.getByLabelText("Hồ sơ: Minh"));
    await pressButton(/^Vy/, "radio");

    expect(screen.getByText("Hàng: Vy · Cột: Minh")).toBeOnTheScreen();
  });
});
