import AsyncStorage from "@react-native-async-storage/async-storage";
import { screen } from "@testing-library/react-native";

import { createI18n } from "@/locales/i18n";
import { NOTE_LABEL, dismissSheet, QUESTION_LABEL } from "@/tests/support/divination";
import { renderApp, restartApp } from "@/tests/support/renderApp";
import { readStoredRecords } from "@/tests/support/storage";
import { pressButton, pressText, typeText } from "@/tests/support/userActions";

async function castWithQuestion() {
  const app = await renderApp("/iching");
  await typeText(QUESTION_LABEL, " Có nên chuyển nhà? ");
  await pressButton("Gieo quẻ");
  return app;
}

function getCardLabels() {
  return screen.getAllByLabelText(/, (Xuôi|Ngược)$/).map((element) => element.props.accessibilityLabel);
}

describe("discarding", () => {
  const DISCARD_TITLE = "Bỏ lần xem này?";

  async function castWithDraftNote() {
    await renderApp("/iching");
    await pressButton("Gieo quẻ");
    await pressButton("Lưu");
    await typeText(NOTE_LABEL, "Xem lại sau Tết");
    await dismissSheet();
  }

  test("keeps a draft note when starting a new cast is cancelled", async () => {
    await castWithDraftNote();
    await pressButton("Quẻ mới");

    await pressButton("Hủy");
    await pressButton("Lưu");

    expect(screen.getByLabelText(NOTE_LABEL)).toHaveDisplayValue("Xem lại sau Tết");
  });

  test("returns to the question form when starting a new cast is confirmed", async () => {
    await castWithDraftNote();
    await pressButton("Quẻ mới");

    await pressButton("Bỏ và xem lần mới");

    expect(screen.getByLabelText(QUESTION_LABEL)).toBeOnTheScreen();
  });

  test("requests confirmation before a new cast discards a question", async () => {
    await castWithQuestion();

    await pressButton("Quẻ mới");

    expect(screen.getByText(DISCARD_TITLE)).toBeOnTheScreen();
  });

  test("requests confirmation before the back button discards a cast with a question", async () => {
    const { t } = await castWithQuestion();

    await pressButton(t("actions.back"));

    expect(screen.getByText(t("unsavedChanges.message"))).toBeOnTheScreen();
  });

  test("starts a new cast without confirmation after a save", async () => {
    await castWithQuestion();
    await pressButton("Lưu");
    await pressButton("Lưu");

    await pressButton("Quẻ mới");

    expect(screen.getByLabelText(QUESTION_LABEL)).toBeOnTheScreen();
  });
});

describe("saving", () => {
  async function openSaveSheet() {
    const app = await castWithQuestion();
    await pressButton("Lưu");
    return app;
  }

  test("stores the question, the note and the time of the cast", async () => {
    await openSaveSheet();
    await typeText(NOTE_LABEL, "Xem lại sau Tết");

    await pressButton("Lưu");

    expect(await readStoredRecords("reading:")).toMatchObject([
      {
        kind: "iching",
        question: "Có nên chuyển nhà?",
        note: "Xem lại sau Tết",
        createdAt: "2027-01-07T03:00:00.000Z",
        utcOffsetMinutes: 420,
      },
    ]);
  });

  test("disables the save button of a saved reading", async () => {
    await openSaveSheet();

    await pressButton("Lưu");

    expect(screen.getByRole("button", { name: "Đã lưu" })).toBeDisabled();
  });

  test("accepts a note of 1,000 characters", async () => {
    await openSaveSheet();
    await typeText(NOTE_LABEL, "ế".repeat(1000));

    await pressButton("Lưu");

    expect(await readStoredRecords("reading:")).toMatchObject([{ note: "ế".repeat(1000) }]);
  });

  test("rejects a note of 1,001 characters", async () => {
    await openSaveSheet();
    await typeText(NOTE_LABEL, "a".repeat(1001));

    await pressButton("Lưu");

    expect(screen.getByText("Chỉ được tối đa 1000 ký tự; hiện có 1001.")).toBeOnTheScreen();
    expect(await readStoredRecords("reading:")).toEqual([]);
  });

  describe("when the write fails", () => {
    beforeEach(async () => {
      await openSaveSheet();
      await typeText(NOTE_LABEL, "Xem lại sau Tết");
      AsyncStorage.setItem.mockRejectedValueOnce(new Error("disk full"));
      await pressButton("Lưu");
    });

    test("shows an error", () => {
      expect(screen.getByText(createI18n("vi").t("storage.writeFailed"))).toBeOnTheScreen();
    });

    test("keeps the typed note", () => {
      expect(screen.getByLabelText(NOTE_LABEL)).toHaveDisplayValue("Xem lại sau Tết");
    });
  });

  test("reopens a spread with the same cards and orientations after a restart", async () => {
    await renderApp("/tarot");
    await pressButton("Xào bài");
    await pressButton("Lật tất cả");
    const expectedLabels = getCardLabels();
    await pressButton("Lưu");
    await pressButton("Lưu");

    await restartApp("/history");
    await pressText(/^Thập tự Celtic: /);

    expect(new Set(expectedLabels).size).toBe(10);
    expect(getCardLabels()).toEqual(expectedLabels);
  });
});
