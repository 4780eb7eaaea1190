import { DateTime } from "luxon";

import { COLORS } from "@/constants/colors";
import { createI18n } from "@/locales/i18n";
import { readLocalTime } from "@/services/clock";
import { buildWidgetTimeline } from "@/services/widgetTimeline";
import { createLayoutRenderer } from "@/tests/support/iosWidgetRuntime";
import { createFixedClock, MIDNIGHT_CASES } from "@/tests/support/widgetClock";
import { registerWidget } from "@/widgets/registerWidget";

const mockUpdateTimeline = jest.fn();
const mockCreateWidget = jest.fn(() => ({ updateTimeline: mockUpdateTimeline }));

jest.mock("react-native", () => ({ Platform: { OS: "ios" } }));
jest.mock("expo-widgets", () => ({ createWidget: mockCreateWidget }));
// The layout is compiled to a string, so its module calls none of its imports.
jest.mock("@expo/ui/swift-ui", () => ({}));
jest.mock("@expo/ui/swift-ui/modifiers", () => ({}));
jest.mock("react-native-css-interop/jsx-runtime", () => ({}));

const IOS_16_ENVIRONMENT = { widgetFamily: "systemSmall" };
const IOS_17_ENVIRONMENT = {
  widgetFamily: "systemSmall",
  widgetContentMargins: { top: 16, bottom: 16, leading: 16, trailing: 16 },
};

let storedProps;
let renderLayout;

async function publishTimeline(currentDate) {
  await registerWidget().publishTimeline(await buildWidgetTimeline(currentDate, createI18n("vi")));
  storedProps = mockUpdateTimeline.mock.lastCall[0].map((entry) => entry.props);
}

beforeEach(async () => {
  await publishTimeline("2027-01-07");
  renderLayout ??= createLayoutRenderer(mockCreateWidget.mock.lastCall[1]);
});

/** Renders the entry that LunarDateProvider.swift selects for the local `date`: its row, or else the fallback. */
function renderEntry(date, environment = IOS_17_ENVIRONMENT) {
  const props = storedProps.find(({ row }) => row?.date === date) ?? storedProps.find(({ row }) => !row);
  return renderLayout(props, environment);
}

function listTextNodes(node) {
  return node.type === "TextView" ? [node] : [node.props.children ?? []].flat().flatMap(listTextNodes);
}

function listTexts(node) {
  return listTextNodes(node).map((textNode) => textNode.props.text);
}

function findModifier(node, type) {
  return node.props.modifiers.find((modifier) => modifier.$type === type);
}

describe("the stored entries", () => {
  test("are 366 rows and one fallback", () => {
    expect(storedProps.map((props) => "row" in props)).toEqual([...Array(366).fill(true), false]);
  });

  test("have no null or undefined value, which UserDefaults rejects", () => {
    const withoutMissingValues = JSON.parse(JSON.stringify(storedProps, (_, value) => value ?? undefined));

    expect(storedProps).toStrictEqual(withoutMissingValues);
  });
});

// LunarDateProvider.swift computes the local date, and Jest cannot run it. Here luxon does.
describe("the timeline", () => {
  test.each(MIDNIGHT_CASES)("published a week before %s in %s shows %s", async (instant, zoneId, expectedText) => {
    const localTime = DateTime.fromISO(instant, { zone: zoneId });
    const publishingClock = createFixedClock(localTime.minus({ weeks: 1 }).toISO(), zoneId);
    await publishTimeline(readLocalTime(publishingClock).date);

    expect(listTexts(renderEntry(localTime.toISODate()))).toContain(expectedText);
  });

  test.each([
    ["2100-12-31", "Thứ Sáu, 31/12/2100"],
    ["2101-01-01", "Mở Tinh Lịch để cập nhật ngày."],
  ])("published in December 2100, on %s shows %s", async (date, expectedText) => {
    await publishTimeline("2100-12-01");

    expect(listTexts(renderEntry(date))).toContain(expectedText);
  });
});

describe("the layout", () => {
  test("shows both dates, the stem-branch and the score", () => {
    expect(listTexts(renderEntry("2027-01-08"))).toEqual([
      "Thứ Sáu, 8/1/2027",
      "Âm lịch",
      "1/12",
      "Ngày Đinh Hợi",
      "80/100 · Tốt",
    ]);
  });

  test.each([
    ["2027-01-08", "good"],
    ["2027-01-09", "bad"],
  ])("colours the score of %s as %s", (date, rating) => {
    const scoreNode = listTextNodes(renderEntry(date)).at(-1);

    expect(findModifier(scoreNode, "foregroundStyle").style.color).toBe(COLORS[rating]);
  });

  test("links to the open-today route", () => {
    expect(findModifier(renderEntry("2027-01-08"), "widgetURL").url).toBe("tinhlich:///open-today");
  });

  test("has the container background that iOS 17 requires", () => {
    expect(findModifier(renderEntry("2027-01-08"), "containerBackground").container).toBe("widget");
  });

  test("draws its own background on iOS 16", () => {
    expect(findModifier(renderEntry("2027-01-08", IOS_16_ENVIRONMENT), "background").style.color).toBe(COLORS.canvas);
  });

  test("renders the placeholder, whose props are empty, without text", () => {
    expect(listTexts(renderLayout({}, IOS_17_ENVIRONMENT))).toEqual([]);
  });
});
