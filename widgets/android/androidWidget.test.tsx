import AsyncStorage from "@react-native-async-storage/async-storage";
import { AppRegistry, NativeModules, Platform } from "react-native";

import { COLORS } from "@/constants/colors";
import { createI18n } from "@/locales/i18n";
import { buildWidgetTimeline } from "@/services/widgetTimeline";
import { useSettingsStore } from "@/stores/settingsStore";
import { createFixedClock, MIDNIGHT_CASES } from "@/tests/support/widgetClock";
import { resetStores } from "@/tests/support/zustandMock";
import { registerWidget } from "@/widgets/registerWidget";

const WIDGET_INFO = { widgetName: "LunarDateWidget", widgetId: 7, width: 150, height: 190 };

const drawWidgetById = jest.fn();
const registerHeadlessTask = jest.spyOn(AppRegistry, "registerHeadlessTask").mockImplementation(() => {});

// The library's JavaScript runs unmocked, and reads these two when registerWidget first loads it.
jest.replaceProperty(Platform, "OS", "android");
NativeModules.AndroidWidget = { drawWidgetById, getWidgetInfo: async () => [WIDGET_INFO] };

const clock = {};
let publisher;

function setClock(instant, zoneId) {
  Object.assign(clock, createFixedClock(instant, zoneId));
}

beforeEach(() => {
  setClock("2027-01-08T10:00+07:00");
  publisher = registerWidget(clock);
});

async function publishTimeline(currentDate, language = "vi") {
  await publisher.publishTimeline(await buildWidgetTimeline(currentDate, createI18n(language)));
  // The library does not await its redraws.
  await new Promise((resolve) => setTimeout(resolve, 0));
}

function getDrawnTree() {
  return drawWidgetById.mock.lastCall[0].light;
}

/** Runs the headless task as the receiver does, and returns the tree that it draws. */
async function runTask(taskData) {
  drawWidgetById.mockClear();
  const [, getTask] = registerHeadlessTask.mock.lastCall;
  await getTask()({ ...WIDGET_INFO, widgetAction: "WIDGET_UPDATE", ...taskData });
  return getDrawnTree();
}

function listTextProps(node) {
  return node.type === "TextWidget" ? [node.props] : node.children.flatMap(listTextProps);
}

function listTexts(node) {
  return listTextProps(node).map((props) => props.text);
}

describe("the layout", () => {
  test("shows both dates, the stem-branch and the score", async () => {
    expect(listTexts(await runTask())).toEqual([
      "Thứ Sáu, 8/1/2027",
      "Âm lịch",
      "1/12",
      "Ngày Đinh Hợi",
      "80/100 · Tốt",
    ]);
  });

  test("colours the score by its rating", async () => {
    expect(listTextProps(await runTask()).at(-1).color).toBe(COLORS.good);
  });

  test("links to the open-today route", async () => {
    expect((await runTask()).props).toMatchObject({
      clickAction: "OPEN_URI",
      clickActionData: { uri: "tinhlich:///open-today" },
    });
  });

  test("describes its bitmap to a screen reader", async () => {
    expect((await runTask()).props.accessibilityLabel).toBe(
      "Thứ Sáu, 8/1/2027. Âm lịch 1/12. Ngày Đinh Hợi. 80/100 · Tốt",
    );
  });

  test.each([
    [110, 110],
    [150, 190],
    [270, 102],
    [320, 320],
  ])("fits a widget of %i by %i dp", async (width, height) => {
    const tree = await runTask({ widgetAction: "WIDGET_RESIZED", width, height });
    const textHeight = listTextProps(tree).reduce((sum, props) => sum + props.height, 0);

    expect(textHeight + tree.props.padding.top + tree.props.padding.bottom).toBeLessThanOrEqual(height);
  });

  test("keeps a valid font size when the launcher reports a size of 0", async () => {
    const fontSizes = listTextProps(await runTask({ width: 0, height: 0 })).map((props) => props.fontSize);

    expect(Math.min(...fontSizes)).toBeGreaterThan(1);
  });
});

test("publishTimeline redraws an existing widget with the new rows", async () => {
  await publishTimeline("2027-01-08", "zh");

  expect(listTexts(getDrawnTree())).toContain("腊月初一");
});

describe("the headless task", () => {
  test("draws from the stored rows", async () => {
    await publishTimeline("2026-06-01", "en");

    expect(listTexts(await runTask())).toContain("Friday, 8 Jan 2027");
  });

  test.each(MIDNIGHT_CASES)("at %s in %s shows %s", async (instant, zoneId, expectedText) => {
    await publishTimeline("2027-01-08");
    setClock(instant, zoneId);

    expect(listTexts(await runTask())).toContain(expectedText);
  });

  test("shows the previous day after a change to a western zone", async () => {
    await publishTimeline("2027-01-08");
    setClock("2027-01-08T10:00+07:00", "America/Los_Angeles");

    expect(listTexts(await runTask())).toContain("Thứ Năm, 7/1/2027");
  });

  test("computes a day past the stored rows", async () => {
    await publishTimeline("2025-01-01");

    expect(listTexts(await runTask())).toContain("Thứ Sáu, 8/1/2027");
  });

  test("computes a missing day in the stored language", async () => {
    await useSettingsStore.getState().update({ lang: "zh" });
    resetStores();

    expect(listTexts(await runTask({ widgetAction: "WIDGET_ADDED" }))).toContain("腊月初一");
  });

  test("computes the day when its stored row is invalid", async () => {
    await AsyncStorage.setItem("widgetRows", JSON.stringify({ version: 1, data: { "2027-01-08": { lunarText: 1 } } }));

    expect(listTexts(await runTask())).toContain("1/12");
  });

  test("computes the day when the storage read fails", async () => {
    AsyncStorage.multiGet.mockRejectedValueOnce(new Error("disk I/O error"));

    expect(listTexts(await runTask())).toContain("1/12");
  });

  test("shows the fallback message after 2100", async () => {
    setClock("2101-01-01T00:00+07:00");

    expect(listTexts(await runTask())).toEqual(["Mở Tinh Lịch để cập nhật ngày."]);
  });
});
