import { screen } from "@testing-library/react-native";
import { impactAsync } from "expo-haptics";

import { QUESTION_LABEL, renderWithRandomBytes } from "@/tests/support/divination";
import { mockListLayout } from "@/tests/support/listLayout";
import { renderApp } from "@/tests/support/renderApp";
import { pressButton, pressText, typeText } from "@/tests/support/userActions";

jest.mock("expo-haptics", () => ({ ...jest.requireActual("expo-haptics"), impactAsync: jest.fn() }));

const COIN_BYTES_BY_LINE = { 6: [0, 0, 0], 7: [1, 0, 0], 8: [1, 1, 0], 9: [1, 1, 1] };

beforeEach(mockListLayout);

describe("an I Ching cast", () => {
  async function castHexagram(lines) {
    const app = await renderWithRandomBytes(
      "/iching",
      lines.flatMap((line) => COIN_BYTES_BY_LINE[line]),
    );
    await pressButton("Gieo quẻ");
    return app;
  }

  test("rejects a question of 201 characters", async () => {
    await renderApp("/iching");

    await typeText(QUESTION_LABEL, "a".repeat(201));

    expect(screen.getByText("Chỉ được tối đa 200 ký tự; hiện có 201.")).toBeOnTheScreen();
    expect(screen.getByRole("button", { name: "Gieo quẻ" })).toBeDisabled();
  });

  test("shows the primary hexagram, the changing lines and the changed hexagram", async () => {
    await castHexagram([9, 8, 8, 6, 7, 8]);

    expect(screen.getByText("Quẻ số 3")).toBeOnTheScreen();
    expect(screen.getByText("Hào động: 1, 4")).toBeOnTheScreen();
    expect(screen.getByText("Quẻ số 45")).toBeOnTheScreen();
  });

  test("shows no changed hexagram when no line changes", async () => {
    await castHexagram([7, 7, 7, 8, 8, 8]);

    expect(screen.getByText(/^Quẻ số/)).toHaveTextContent("Quẻ số 11");
  });

  test("labels one of two passages as leading", async () => {
    const { t } = await castHexagram([9, 8, 8, 6, 7, 8]);

    expect(screen.getAllByText(t("iching:leading"))).toHaveLength(1);
  });

  test("shows the special text when all six lines of hexagram 1 change", async () => {
    const { t } = await castHexagram([9, 9, 9, 9, 9, 9]);

    expect(screen.getByText(t("iching:specialTexts.allNines.body"))).toBeOnTheScreen();
  });

  test("triggers haptic feedback on a cast", async () => {
    await castHexagram([7, 7, 7, 8, 8, 8]);

    expect(impactAsync).toHaveBeenCalledTimes(1);
  });

  test("opens the explanation of changing lines", async () => {
    const { t } = await castHexagram([7, 7, 7, 8, 8, 8]);

    await pressButton("Không có hào động");

    expect(screen.getByText(t("iching:terms.changingLines.body"))).toBeOnTheScreen();
  });

  test("opens the page of the changed hexagram", async () => {
    await castHexagram([9, 8, 8, 6, 7, 8]);

    await pressText("Quẻ số 45");

    expect(screen).toHavePathname("/iching/hexagrams/45");
  });
});

describe("hexagram list", () => {
  test("opens a hexagram found without diacritics", async () => {
    const { t } = await renderApp("/iching");
    await pressText(t("iching:browser.title"));
    await typeText(t("iching:browser.search"), "hoa thuy vi te");

    await pressText("64. Hỏa Thủy Vị Tế");

    expect(screen).toHavePathname("/iching/hexagrams/64");
  });

  test("restores the list after a search with no match", async () => {
    const { t } = await renderApp("/iching/hexagrams");
    await typeText(t("iching:browser.search"), "zzz");

    await pressButton(t("iching:browser.showAll"));

    expect(screen.getByText("1. Thuần Càn")).toBeOnTheScreen();
  });
});

describe("hexagram page", () => {
  test("names the upper and lower trigrams", async () => {
    await renderApp("/iching/hexagrams/3", { language: "en" });

    expect(screen.getByText("Above: Water (Kan)")).toBeOnTheScreen();
    expect(screen.getByText("Below: Thunder (Zhen)")).toBeOnTheScreen();
  });

  test("lists the six lines under their classical names", async () => {
    await renderApp("/iching/hexagrams/3", { language: "zh" });

    const lineNames = screen.getAllByText(/^[初上九六][九六二三四五]$/).map((element) => element.props.children);

    expect(lineNames).toEqual(["初九", "六二", "六三", "六四", "九五", "上六"]);
  });

  test.each(["65", "__proto__"])("offers the list for the invalid number %s", async (kingWenNumber) => {
    const { t } = await renderApp(`/iching/hexagrams/${kingWenNumber}`);

    await pressButton(t("iching:browser.showAll"));

    expect(screen).toHavePathname("/iching/hexagrams");
  });
});
