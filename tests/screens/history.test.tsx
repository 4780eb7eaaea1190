import AsyncStorage from "@react-native-async-storage/async-storage";
import { fireEvent, screen } from "@testing-library/react-native";

import { NOTE_LABEL, dismissSheet } from "@/tests/support/divination";
import { SAVED_CAST, SAVED_SPREAD } from "@/tests/support/readings";
import { renderApp } from "@/tests/support/renderApp";
import { readStoredRecords, seedRecord } from "@/tests/support/storage";
import { pressButton, pressElement, pressText, typeText } from "@/tests/support/userActions";

const CAST_URL = `/history/${SAVED_CAST.id}`;

async function renderWithReadings(url, options) {
  for (const reading of [SAVED_CAST, SAVED_SPREAD]) await seedRecord(`reading:${reading.id}`, reading);
  return renderApp(url, options);
}

function getListedTimes() {
  return screen.getAllByText(/^\d+\/\d+\/\d+, /).map((element) => element.props.children);
}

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
