import { screen } from "@testing-library/react-native";

import { NativePager } from "@/services/NativePager";
import { buildEvent } from "@/tests/support/events";
import { createPagerDriver } from "@/tests/support/pagerActions";
import { renderApp } from "@/tests/support/renderApp";
import { seedRecord } from "@/tests/support/storage";
import { confirmPickers, openField, pressElement, pressText } from "@/tests/support/userActions";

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

  test("lists the month's occasions, with a countdown for future ones", async () => {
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
