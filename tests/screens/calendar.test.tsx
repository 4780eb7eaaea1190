import { screen } from "@testing-library/react-native";

import { NativePager } from "@/services/NativePager";
import { buildEvent } from "@/tests/support/events";
import { createPagerDriver } from "@/tests/support/pagerActions";
import { renderApp } from "@/tests/support/renderApp";
import { seedRecord } from "@/tests/support/storage";
import {
  confirmPickers,
  enterDate,
  openField,
  pressButton,
  pressElement,
  pressText,
  setSwitch,
} from "@/tests/support/userActions";

function expectVisibleMonth(expectedTitle) {
  expect(screen.getByLabelText(`Chọn tháng xem: ${expectedTitle}`)).toBeOnTheScreen();
}

describe("the month calendar", () => {
  test("opens from Today at the month of the selected date", async () => {
    await renderApp("/?date=2028-06-02");
    await pressElement(screen.getByLabelText("Lịch tháng"));
    expectVisibleMonth("Tháng 6, 2028");
  });

  test("opens at the current month for a malformed date parameter", async () => {
    await renderApp("/calendar?date=2027-13-40");
    expectVisibleMonth("Tháng 1, 2027");
  });

  test("labels a day with both dates, its rating and its events", async () => {
    await seedRecord("lunarEvent:grandfather", buildEvent({ id: "grandfather" }));
    await renderApp("/calendar");
    expect(screen.getByLabelText("Thứ Ba, 19/1/2027, âm lịch 12, Ngày bình thường, Giỗ ông nội")).toBeOnTheScreen();
  });

  test("lists the month's occasions, with a countdown for those to come", async () => {
    await renderApp("/calendar");
    expect(screen.getAllByText(/\d âm lịch/).map((text) => text.props.children)).toEqual([
      "24/11 âm lịch",
      "1/12 âm lịch · Ngày mai",
      "15/12 âm lịch · Còn 15 ngày",
      "23/12 âm lịch · Còn 23 ngày",
    ]);
  });

  test("shows the previous year's December after a swipe back from January", async () => {
    await renderApp("/calendar", { services: { Pager: NativePager } });
    await createPagerDriver("month-pager").swipePages(-1);
    expect(screen.getByText("Lễ Giáng sinh")).toBeOnTheScreen();
  });

  test("jumps to the last supported month", async () => {
    await renderApp("/calendar");
    await openField("Chọn tháng xem");
    await confirmPickers({ Tháng: 12, Năm: 2100 });
    expect(screen.getByLabelText(/^Thứ Sáu, 31\/12\/2100/)).toBeOnTheScreen();
  });

  test("returns to the current month", async () => {
    await renderApp("/calendar?date=1900-01-01");
    await pressText("Hôm nay");
    expectVisibleMonth("Tháng 1, 2027");
  });

  test("opens the almanac of a tapped day", async () => {
    await renderApp("/calendar");
    await pressElement(screen.getByLabelText(/22\/1\/2027/));
    expect(screen).toHavePathnameWithParams("/day?date=2027-01-22");
  });
});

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

  test("gives the South's date for Tết 1968, which came a day later there", async () => {
    await enterDate("Dương lịch", "1968-01-29");
    expect(screen.getByText(/ghi ngày này là 30\/12 năm Đinh Mùi/)).toBeOnTheScreen();
  });

  test("starts an event on the converted lunar day and month", async () => {
    await enterDate("Dương lịch", "2028-06-02");
    await pressButton("Lưu làm ngày giỗ, sự kiện");
    expect(screen.getByText("Thứ Hai, 14/6/2027")).toBeOnTheScreen();
  });
});
