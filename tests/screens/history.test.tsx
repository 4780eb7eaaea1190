import AsyncStorage from "@react-native-async-storage/async-storage";
import { fireEvent, screen } from "@testing-library/react-native";

import { createI18n } from "@/locales/i18n";
import { QUESTION_LABEL } from "@/tests/support/divination";
import { SAVED_CAST, SAVED_SPREAD } from "@/tests/support/readings";
import { advanceTime, renderApp, restartApp } from "@/tests/support/renderApp";
import { readStoredRecords, seedRecord } from "@/tests/support/storage";
import { pressButton, pressElement, pressText, typeText } from "@/tests/support/userActions";

const NOTE_LABEL = "Ghi chú (không bắt buộc)";
const CAST_URL = `/history/${SAVED_CAST.id}`;

async function renderWithReadings(url, options) {
  for (const reading of [SAVED_CAST, SAVED_SPREAD]) await seedRecord(`reading:${reading.id}`, reading);
  return renderApp(url, options);
}

async function castWithQuestion() {
  const app = await renderApp("/iching");
  await typeText(QUESTION_LABEL, " Có nên chuyển nhà? ");
  await pressButton("Gieo quẻ");
  return app;
}

async function dismissSheet() {
  await pressButton("Đóng");
  await advanceTime(1000);
}

function getListedTimes() {
  return screen.getAllByText(/^\d+\/\d+\/\d+, /).map((element) => element.props.children);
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

describe("list", () => {
  test("lists the newest reading first", async () => {
    await renderWithReadings("/history");

    expect(getListedTimes()).toEqual(["7/1/2027, 00:15", "5/1/2027, 20:30"]);
  });

  test("keeps the original local times after the device's offset changes to UTC-11", async () => {
    const clock = { getNowMillis: () => Date.now(), getUtcOffsetMinutes: () => -660 };

    await renderWithReadings("/history", { services: { clock } });

    expect(getListedTimes()).toEqual(["7/1/2027, 00:15", "5/1/2027, 20:30"]);
  });

  test("filters by kind", async () => {
    await renderWithReadings("/history");

    await pressButton("Kinh Dịch", "radio");

    expect(getListedTimes()).toEqual(["5/1/2027, 20:30"]);
  });

  test("opens a reading once after a double tap", async () => {
    const { t } = await renderWithReadings("/history");
    const row = screen.getByText(SAVED_CAST.question);
    fireEvent.press(row);
    await pressElement(row);

    await pressButton(t("actions.back"));

    expect(screen).toHavePathname("/history");
  });

  test("opens the I Ching screen from the empty state", async () => {
    await renderApp("/history");

    await pressButton("Gieo một quẻ");

    expect(screen).toHavePathname("/iching");
  });

  test("reports an unreadable record beside the readable ones", async () => {
    await AsyncStorage.setItem("reading:corrupt", "{");

    const { t } = await renderWithReadings("/history");

    expect(screen.getByText(t("storage.unreadable", { recordCount: 1 }))).toBeOnTheScreen();
    expect(getListedTimes()).toHaveLength(2);
  });
});

describe("saved reading", () => {
  async function typeNote(text) {
    const app = await renderWithReadings(CAST_URL);
    await pressButton("Sửa ghi chú");
    await typeText(NOTE_LABEL, text);
    return app;
  }

  test("opens in the current language", async () => {
    const { t } = await renderWithReadings(CAST_URL, { language: "zh" });

    expect(screen.getByText(t("iching:hexagrams.difficultBeginning.lines.fourth"))).toBeOnTheScreen();
  });

  test.each([
    ["Đã nhận việc", "Đã nhận việc"],
    ["  ", null],
  ])("changes only the note when it is edited to %j", async (text, expectedNote) => {
    await typeNote(text);

    await pressButton("Lưu");

    expect(await readStoredRecords("reading:")).toEqual([{ ...SAVED_CAST, note: expectedNote }, SAVED_SPREAD]);
  });

  test("shows markup and interpolation syntax in a note as text", async () => {
    const note = "<b>{{name}}</b> $t(appName)";
    await typeNote(note);

    await pressButton("Lưu");

    expect(screen.getByText(note)).toBeOnTheScreen();
  });

  test("keeps an unsaved note when its sheet is dismissed", async () => {
    await typeNote("Đã nhận việc");
    await dismissSheet();
    expect(screen.queryByLabelText(NOTE_LABEL)).toBeNull();

    await pressButton("Sửa ghi chú");

    expect(screen.getByLabelText(NOTE_LABEL)).toHaveDisplayValue("Đã nhận việc");
  });

  test("keeps the reading when the deletion is cancelled", async () => {
    await renderWithReadings(CAST_URL);
    await pressButton("Xóa lần xem này");

    await pressButton("Hủy");

    expect(await readStoredRecords("reading:")).toHaveLength(2);
  });

  describe("when the deletion is confirmed", () => {
    beforeEach(async () => {
      await renderWithReadings("/history");
      await pressText(SAVED_CAST.question);
      await pressButton("Xóa lần xem này");
      await pressButton("Xóa");
    });

    test("removes the record", async () => {
      expect(await readStoredRecords("reading:")).toEqual([SAVED_SPREAD]);
    });

    test("returns to the list", () => {
      expect(screen).toHavePathname("/history");
    });
  });

  test("reports an unknown id", async () => {
    const { t } = await renderWithReadings("/history/__proto__");

    expect(screen.getByText(t("history:notFound.title"))).toBeOnTheScreen();
  });
});
