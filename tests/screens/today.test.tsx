import { screen } from "@testing-library/react-native";

import { MILLIS_PER_MINUTE } from "@/lib/calendar/solarDate";
import { NativePager } from "@/services/NativePager";
import { createPagerDriver } from "@/tests/support/pagerActions";
import { advanceTime, renderApp, resumeApp, returnToForeground } from "@/tests/support/renderApp";
import { enterDate, openUrl, pressElement, pressText } from "@/tests/support/userActions";

const DATE_HEADING = /^(Thứ \S+|Chủ Nhật), /;
const ONE_MINUTE_TO_MIDNIGHT = "2027-01-07T23:59:00+07:00";
const AFTER_SUPPORTED_RANGE = "2150-06-01T10:00:00+07:00";

function getPageDates(queryOptions) {
  return screen
    .getAllByLabelText(DATE_HEADING, queryOptions)
    .map((heading) => heading.props["aria-label"].replace(DATE_HEADING, ""));
}

function expectVisibleDate(expectedDate) {
  expect(getPageDates()).toEqual([expectedDate]);
}

async function renderPager(url, options) {
  await renderApp(url, { ...options, services: { Pager: NativePager } });
  return createPagerDriver("day-pager");
}

describe("the day page", () => {
  test.each([
    ["a leap month", "2033-12-22", "1/11 nhuận"],
    ["a festival", "2027-02-06", "Tết Nguyên Đán"],
    ["the first day of a solar term", "2021-12-21", "Bắt đầu tiết Đông Chí"],
    ["the avoided activities", "2027-01-08", "Cưới hỏi, xuất hành, an táng"],
    ["an empty list of favoured activities", "2027-01-09", "Không có gì đặc biệt"],
  ])("shows %s", async (_, date, expectedText) => {
    await renderApp(`/?date=${date}`);
    expect(screen.getAllByText(expectedText)[0]).toBeOnTheScreen();
  });

  test.each([
    ["Sinh Khí", "stars.sinhKhi"],
    ["Trực Thu", "officers.thu"],
    ["Thiên Hình", "deities.thienHinh"],
    ["Sao Giác", "lunarMansions.horn"],
    ["Tiết Tiểu Hàn", "solarTerms.tieuHan"],
    ["Nguyệt Tận", "tabooDays.nguyetTan"],
    ["7–9", "deities.thanhLong"],
  ])("opens the explanation of %s", async (label, noteKey) => {
    const { t } = await renderApp("/");
    await pressText(label);
    expect(screen.getByText(t(`almanacNotes:${noteKey}`))).toBeOnTheScreen();
  });

  test("lists the components of the score", async () => {
    await renderApp("/?date=2027-01-08");
    await pressElement(screen.getByLabelText("Điểm ngày: 80 trên 100"));
    expect(screen.getAllByText(/^[+−]\d+$/).map((text) => text.props.children)).toEqual(["+12", "+6", "+20", "−8"]);
  });
});

describe("date selection", () => {
  test("shows the picked date", async () => {
    await renderApp("/");
    await enterDate("Chọn ngày xem", "1985-01-21");
    expectVisibleDate("21/1/1985");
  });

  test("returns to today in one tap", async () => {
    await renderApp("/day?date=1985-01-21");
    await pressText("Hôm nay");
    expectVisibleDate("7/1/2027");
  });

  test.each([
    ["2027-02-30", "Liên kết này không ghi một ngày có thật."],
    ["2027-01-01&date=2027-01-02", "Liên kết này không ghi một ngày có thật."],
    ["2101-01-01", "Lịch chỉ có các năm từ 1900 đến 2100."],
  ])("explains the invalid parameter date=%s", async (date, expectedMessage) => {
    await renderApp(`/?date=${date}`);
    expect(screen.getByText(expectedMessage)).toBeOnTheScreen();
  });

  test("recovers from an invalid parameter", async () => {
    await renderApp("/?date=tomorrow");
    await pressText("Về hôm nay");
    expectVisibleDate("7/1/2027");
  });

  test("applies the same link again after a swipe", async () => {
    const pager = await renderPager("/?date=2030-05-05");
    await pager.swipePages(1);
    await openUrl("/?date=2030-05-05");
    expectVisibleDate("5/5/2030");
  });
});

describe("the pager", () => {
  test("mounts only the selected day and its neighbours", async () => {
    await renderPager("/");
    expect(getPageDates({ includeHiddenElements: true })).toEqual(["6/1/2027", "7/1/2027", "8/1/2027"]);
  });

  test.each([
    ["2027-01-01", -1, "31/12/2026"],
    ["1900-01-02", -3, "1/1/1900"],
    ["2100-12-30", 3, "31/12/2100"],
  ])("from %s, %i swipes reach %s", async (date, pageOffset, expectedDate) => {
    const pager = await renderPager(`/?date=${date}`);
    await pager.swipePages(pageOffset);
    expectVisibleDate(expectedDate);
  });

  test("stops at the last day after it is picked", async () => {
    const pager = await renderPager("/");
    await enterDate("Chọn ngày xem", "2100-12-31");
    await pager.swipePages(1);
    expect(getPageDates({ includeHiddenElements: true })).toEqual(["30/12/2100", "31/12/2100"]);
  });

  test("does not re-centre during a gesture", async () => {
    const pager = await renderPager("/");
    await pager.dragPages(11);
    expect(pager.jumpSpy).not.toHaveBeenCalled();
  });

  test("shows the selected day in both slots until the pager reports the jump", async () => {
    const pager = await renderPager("/");
    pager.jumpSpy.mockImplementation(() => {});
    await pager.swipePages(11);
    expect(getPageDates({ includeHiddenElements: true })).toEqual(["18/1/2027", "17/1/2027", "18/1/2027", "19/1/2027"]);
  });

  test("continues past the end of the initial window", async () => {
    const pager = await renderPager("/");
    await pager.swipePages(16);
    await pager.swipePages(16);
    expectVisibleDate("8/2/2027");
  });
});

describe("the clock", () => {
  test("updates the current hour while the app is open", async () => {
    await renderApp("/", { now: "2027-01-07T10:59:00+07:00" });
    await advanceTime(MILLIS_PER_MINUTE);
    expect(screen.getByLabelText(/^Đang là giờ/)).toHaveTextContent("Ngọ11–13");
  });

  test("shows the next day's Tý from 23:00", async () => {
    await renderApp("/", { now: ONE_MINUTE_TO_MIDNIGHT });
    expect(screen.getByText("Đã sang giờ Canh Tý của ngày mai · Hắc đạo")).toBeOnTheScreen();
  });

  test("marks no hour as current on another day", async () => {
    await renderApp("/?date=2027-01-09");
    expect(screen.queryByLabelText(/^Đang là giờ/)).toBeNull();
  });

  test("advances the date at midnight", async () => {
    await renderApp("/", { now: ONE_MINUTE_TO_MIDNIGHT });
    await advanceTime(MILLIS_PER_MINUTE);
    expectVisibleDate("8/1/2027");
  });

  test("keeps another selected date at midnight", async () => {
    const pager = await renderPager("/", { now: ONE_MINUTE_TO_MIDNIGHT });
    await pager.swipePages(-1);
    await advanceTime(MILLIS_PER_MINUTE);
    expectVisibleDate("6/1/2027");
  });

  test("advances a selected future date once it has become the current date", async () => {
    const pager = await renderPager("/", { now: ONE_MINUTE_TO_MIDNIGHT });
    await pager.swipePages(1);
    await advanceTime(MILLIS_PER_MINUTE);
    await resumeApp("2027-01-09T10:00:00+07:00");
    expectVisibleDate("9/1/2027");
  });

  test("advances the date on return to the foreground", async () => {
    await renderApp("/");
    await resumeApp("2027-01-09T10:00:00+07:00");
    expectVisibleDate("9/1/2027");
  });

  test("asks the user to check a device date after 2100", async () => {
    await renderApp("/", { now: AFTER_SUPPORTED_RANGE });
    expect(screen.getByText(/Hãy kiểm tra cài đặt ngày giờ/)).toBeOnTheScreen();
  });

  test("offers the last supported day for a device date after 2100", async () => {
    await renderApp("/", { now: AFTER_SUPPORTED_RANGE });
    await pressText("Xem ngày 31/12/2100");
    expectVisibleDate("31/12/2100");
  });

  test("follows a change of the device's zone", async () => {
    const { services } = await renderApp("/");
    services.clock.getUtcOffsetMinutes = () => -480;
    await returnToForeground();
    expectVisibleDate("6/1/2027");
  });
});
