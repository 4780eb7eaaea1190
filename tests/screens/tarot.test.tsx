import { screen } from "@testing-library/react-native";
import { impactAsync } from "expo-haptics";

import { QUESTION_LABEL, renderWithRandomBytes } from "@/tests/support/divination";
import { renderApp } from "@/tests/support/renderApp";
import { pressButton, pressElement, typeText } from "@/tests/support/userActions";

jest.mock("expo-haptics", () => ({ ...jest.requireActual("expo-haptics"), impactAsync: jest.fn() }));

describe("tarot", () => {
  /** Deals the first ten major arcana in order, with only the second one reversed. */
  async function dealSpread() {
    const shuffleBytes = new Array(10).fill(0);
    const reversalBytes = [0, 1, 0, 0, 0, 0, 0, 0, 0, 0];
    const app = await renderWithRandomBytes("/tarot", [...shuffleBytes, ...reversalBytes]);
    await pressButton("Xào bài");
    return app;
  }

  test("deals ten cards face down", async () => {
    await dealSpread();

    expect(screen.getAllByLabelText(/lá bài đang úp$/)).toHaveLength(10);
    expect(screen.queryByText("Chàng Khờ")).toBeNull();
  });

  test("triggers haptic feedback on a shuffle", async () => {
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

  test("requests confirmation before the back button discards a question", async () => {
    const { t } = await renderApp("/tarot");
    await typeText(QUESTION_LABEL, "Năm nay thế nào?");

    await pressButton(t("actions.back"));

    expect(screen.getByText(t("unsavedChanges.message"))).toBeOnTheScreen();
  });
});
