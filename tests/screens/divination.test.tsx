import { screen } from "@testing-library/react-native";
import { impactAsync } from "expo-haptics";

import { mockListLayout } from "@/tests/support/listLayout";
import { createScriptedRandomBytes } from "@/tests/support/randomBytes";
import { renderApp } from "@/tests/support/renderApp";
import { pressButton, pressElement, pressText, typeText } from "@/tests/support/userActions";

jest.mock("expo-haptics", () => ({ ...jest.requireActual("expo-haptics"), impactAsync: jest.fn() }));

const QUESTION_LABEL = "Câu hỏi (không bắt buộc)";
const COIN_BYTES_BY_LINE = { 6: [0, 0, 0], 7: [1, 0, 0], 8: [1, 1, 0], 9: [1, 1, 1] };

function renderWithBytes(url, bytes) {
  const randomSource = { getRandomBytes: createScriptedRandomBytes(bytes), createUuid: () => "reading-1" };
  return renderApp(url, { services: { randomSource } });
}

beforeEach(mockListLayout);

describe("I Ching", () => {
  async function castHexagram(lines) {
    const app = await renderWithBytes(
      "/iching",
      lines.flatMap((line) => COIN_BYTES_BY_LINE[line]),
    );
    await pressButton("Gieo quẻ");
    return app;
  }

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

  test("gives haptic feedback on a cast", async () => {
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

describe("question", () => {
  test("rejects 201 characters and names the limit", async () => {
    await renderApp("/iching");

    await typeText(QUESTION_LABEL, "a".repeat(201));

    expect(screen.getByText("Chỉ được tối đa 200 ký tự; hiện có 201.")).toBeOnTheScreen();
    expect(screen.getByRole("button", { name: "Gieo quẻ" })).toBeDisabled();
  });

  test("asks before the back button discards it", async () => {
    const { t } = await renderApp("/tarot");
    await typeText(QUESTION_LABEL, "Năm nay thế nào?");

    await pressButton(t("actions.back"));

    expect(screen.getByText(t("unsavedChanges.message"))).toBeOnTheScreen();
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

  test.each(["65", "__proto__"])("offers the list for the invalid number %s", async (number) => {
    const { t } = await renderApp(`/iching/hexagrams/${number}`);

    await pressButton(t("iching:browser.showAll"));

    expect(screen).toHavePathname("/iching/hexagrams");
  });
});

describe("tarot", () => {
  /** Deals the first ten major arcana in order, with only the second one reversed. */
  async function dealSpread() {
    const shuffleBytes = new Array(10).fill(0);
    const reversalBytes = [0, 1, 0, 0, 0, 0, 0, 0, 0, 0];
    const app = await renderWithBytes("/tarot", [...shuffleBytes, ...reversalBytes]);
    await pressButton("Xào bài");
    return app;
  }

  test("deals ten cards face down", async () => {
    await dealSpread();

    expect(screen.getAllByLabelText(/lá bài đang úp$/)).toHaveLength(10);
    expect(screen.queryByText("Chàng Khờ")).toBeNull();
  });

  test("gives haptic feedback on a shuffle", async () => {
    await dealSpread();

    expect(impactAsync).toHaveBeenCalledTimes(1);
  });

  test("reveals only the pressed card", async () => {
    await dealSpread();

    await pressElement(screen.getByLabelText("1. Hiện tại: lá bài đang úp"));

    expect(screen.getByLabelText("1. Hiện tại: Chàng Khờ, Xuôi")).toBeOnTheScreen();
    expect(screen.getAllByLabelText(/lá bài đang úp$/)).toHaveLength(9);
  });

  test("shows the reversed meaning of a reversed card", async () => {
    const { t } = await dealSpread();

    await pressElement(screen.getByLabelText(/^2\. Trở ngại/));

    expect(screen.getByText(t("tarot:cards.magician.reversed.meaning"))).toBeOnTheScreen();
  });

  test("opens the meaning of the position when a revealed card is pressed", async () => {
    const { t } = await dealSpread();
    await pressButton("Lật tất cả");

    await pressElement(screen.getByLabelText("10. Kết quả: Ẩn Sĩ, Xuôi"));

    expect(screen.getByText(t("tarot:positions.outcome.meaning"))).toBeOnTheScreen();
  });

  test("deals a new spread face down after a revealed one", async () => {
    await renderApp("/tarot");
    await pressButton("Xào bài");
    await pressButton("Lật tất cả");

    await pressButton("Trải bài mới");
    await pressButton("Xào bài");

    expect(screen.getAllByLabelText(/lá bài đang úp$/)).toHaveLength(10);
  });
});
