import { screen } from "@testing-library/react-native";

import { renderApp } from "@/tests/support/renderApp";
import { confirmPickers, enterDate, openField, pressButton, setSwitch } from "@/tests/support/userActions";

describe("the date converter", () => {
  async function enterLunarDate({ year, month, day, leap = false }) {
    await openField("Âm lịch");
    await setSwitch("Tháng nhuận", leap);
    await confirmPickers({ Năm: year, Tháng: month, Ngày: day });
  }

  beforeEach(() => renderApp("/date-converter"));

  test("converts a solar date", async () => {
    await enterDate("Dương lịch", "2028-06-02");
    expect(screen.getByLabelText("Âm lịch: 10/5 năm Mậu Thân")).toBeOnTheScreen();
  });

  test("converts a date in a leap month", async () => {
    await enterLunarDate({ year: 2028, month: 5, day: 10, leap: true });
    expect(screen.getByLabelText("Dương lịch: 2/7/2028")).toBeOnTheScreen();
  });

  test.each([
    [{ year: 2026, month: 12, day: 30 }, /tháng thiếu, chỉ có 29 ngày/],
    [{ year: 2027, month: 5, day: 1, leap: true }, /2027 không có tháng nhuận/],
    [{ year: 2028, month: 6, day: 1, leap: true }, /nhuận tháng 5, không nhuận tháng 6/],
    [{ year: 1899, month: 1, day: 1 }, /từ 1900 đến 2100/],
  ])("explains why %j has no solar date", async (lunarDate, expectedMessage) => {
    await enterLunarDate(lunarDate);
    expect(screen.getByText(expectedMessage)).toBeOnTheScreen();
  });

  test("offers the closest date for one that does not exist", async () => {
    await enterLunarDate({ year: 2026, month: 12, day: 30 });
    await pressButton("Dùng ngày 29/12 năm Bính Ngọ");
    expect(screen.getByLabelText("Dương lịch: 5/2/2027")).toBeOnTheScreen();
  });

  test("shows the Chinese calendar's date for the North's Tết 1968", async () => {
    await enterDate("Dương lịch", "1968-01-29");
    expect(screen.getByText(/ghi ngày này là 30\/12 năm Đinh Mùi/)).toBeOnTheScreen();
  });

  test("prefills a new event with the converted lunar day and month", async () => {
    await enterDate("Dương lịch", "2028-06-02");
    await pressButton("Lưu làm ngày giỗ, sự kiện");
    expect(screen.getByText("Thứ Hai, 14/6/2027")).toBeOnTheScreen();
  });
});
