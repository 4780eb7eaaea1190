import AsyncStorage from "@react-native-async-storage/async-storage";
import { screen } from "@testing-library/react-native";

import { renderWithEvents, STORED_EVENT } from "@/tests/support/eventScreens";
import { renderApp, restartApp } from "@/tests/support/renderApp";
import { readStoredRecords } from "@/tests/support/storage";
import { pressButton, pressText, selectOption, typeText } from "@/tests/support/userActions";

async function openStoredEvent() {
  await renderWithEvents("/events");
  await pressText(STORED_EVENT.title);
}

describe("the event editor", () => {
  test("adds an event that is still listed after a restart", async () => {
    await renderApp("/event-editor");
    await typeText("Tên sự kiện", "Sinh nhật mẹ");
    await pressButton("Sinh nhật âm", "radio");
    await selectOption("Ngày âm", 30);
    await selectOption("Tháng âm", 12);
    await pressButton("Lưu");
    await restartApp("/events");
    expect(screen.getByTestId("event-row")).toHaveTextContent(
      /Sinh nhật mẹ.*Sinh nhật âm · 30\/12 âm lịch.*5\/2\/2027/,
    );
  });

  test("normalizes the whitespace and the Unicode form of the title", async () => {
    await renderApp("/event-editor");
    await typeText("Tên sự kiện", "  Sinh nhật   mẹ ".normalize("NFD"));
    await pressButton("Lưu");
    expect(await readStoredRecords("lunarEvent:")).toMatchObject([{ title: "Sinh nhật mẹ" }]);
  });

  test("shows an edit in the list", async () => {
    await openStoredEvent();
    await typeText("Tên sự kiện", "Giỗ bà nội");
    await pressButton("Lưu");
    expect(screen.getByTestId("event-row")).toHaveTextContent(/Giỗ bà nội/);
  });

  test("deletes an event with unsaved changes after one confirmation", async () => {
    await openStoredEvent();
    await typeText("Tên sự kiện", "Giỗ bà nội");
    await pressButton("Xóa sự kiện");
    await pressButton("Xóa");
    expect(screen.getByText("Chưa có sự kiện nào")).toBeOnTheScreen();
  });

  test.each([
    ["a blank title", "  ", "Hãy nhập tên sự kiện."],
    ["a title of 61 characters", "a".repeat(61), "Tên sự kiện dài tối đa 60 ký tự."],
  ])("rejects %s", async (_, title, expectedMessage) => {
    await renderApp("/event-editor");
    await typeText("Tên sự kiện", title);
    await pressButton("Lưu");
    expect(screen.getAllByText(expectedMessage)[0]).toBeOnTheScreen();
  });

  describe("when the write fails", () => {
    beforeEach(async () => {
      await renderApp("/event-editor");
      await typeText("Tên sự kiện", "Giỗ bà nội");
      AsyncStorage.setItem.mockRejectedValueOnce(new Error("disk full"));
      await pressButton("Lưu");
    });

    test("shows an error", () => {
      expect(screen.getByText(/Chưa lưu được thay đổi/)).toBeOnTheScreen();
    });

    test("keeps the typed title", () => {
      expect(screen.getByLabelText("Tên sự kiện")).toHaveDisplayValue("Giỗ bà nội");
    });
  });

  test("requests confirmation before discarding typed text", async () => {
    await renderApp("/event-editor");
    await typeText("Tên sự kiện", "Giỗ bà nội");
    await pressButton("Quay lại");
    expect(screen.getByText("Bỏ các thay đổi?")).toBeOnTheScreen();
  });

  test("shows next year's reminder date when the lead time has already passed", async () => {
    await openStoredEvent();
    await selectOption("Nhắc khi nào", 14);
    expect(screen.getByText("Lần nhắc tới: Thứ Bảy, 25/12/2027")).toBeOnTheScreen();
  });

  test.each([
    ["/events", "/event-editor?date=2027-01-07"],
    ["/day?date=2027-02-06", "/event-editor?date=2027-02-06"],
    ["/calendar?date=2027-03-15", "/event-editor?date=2027-03-01"],
  ])("opens from %s as %s", async (url, expectedUrl) => {
    await renderApp(url);
    await pressText("Thêm ngày giỗ, sự kiện");
    expect(screen).toHavePathnameWithParams(expectedUrl);
  });

  test.each(["__proto__", "grandfather&id=grandfather"])("reports id=%s as not found", async (id) => {
    await renderWithEvents(`/event-editor?id=${id}`);
    expect(screen.getByText("Không tìm thấy sự kiện")).toBeOnTheScreen();
  });
});

describe("Today", () => {
  test("shows the days remaining until the next event and festivals", async () => {
    await renderWithEvents("/");
    const countdowns = screen.getAllByText(/^Còn \d+ ngày$/).map((text) => text.props.children);
    expect(countdowns).toEqual(["Còn 12 ngày", "Còn 23 ngày", "Còn 27 ngày"]);
  });

  test("shows an event on its own day", async () => {
    await renderWithEvents("/?date=2027-01-19");
    expect(screen.getByText(STORED_EVENT.title)).toBeOnTheScreen();
  });
});
