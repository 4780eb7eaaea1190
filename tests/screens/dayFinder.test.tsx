import { screen } from "@testing-library/react-native";

import { renderApp } from "@/tests/support/renderApp";
import { seedProfile } from "@/tests/support/storage";
import { enterDate, openField, pressElement, pressText, selectOption, setSwitch } from "@/tests/support/userActions";

/** Searches 7–9 January 2027 for an opening. Only Friday the 8th, a Đinh Hợi day, matches. */
async function searchThreeDays() {
  await renderApp("/day-finder");
  await enterDate("Đến ngày", "2027-01-09");
  await selectOption("Việc cần làm", "opening");
}

async function chooseProfile(fieldLabel) {
  await openField(fieldLabel);
  await pressText("Lan");
}

describe("the day finder", () => {
  test("describes a result by its dates, reasons and good hours", async () => {
    await searchThreeDays();
    expect(screen.getByTestId("day-result")).toHaveTextContent(
      /Thứ Sáu, 8\/1\/2027.*1\/12 âm lịch.*Hoàng đạo.*Sinh Khí.*Giờ tốt:(1–3)(7–9)(11–13)(13–15)(19–21)(21–23)/,
    );
  });

  test("opens the almanac of a result", async () => {
    await searchThreeDays();
    await pressElement(screen.getByTestId("day-result"));
    expect(screen.getByLabelText("Điểm ngày: 80 trên 100")).toBeOnTheScreen();
  });

  test("keeps the results after returning from a day", async () => {
    await searchThreeDays();
    await pressElement(screen.getByTestId("day-result"));
    await pressElement(screen.getByLabelText("Quay lại"));
    expect(screen.getByText("Có 1 ngày phù hợp")).toBeOnTheScreen();
  });

  test("defaults to the last supported day for a device date after 2100", async () => {
    await renderApp("/day-finder", { now: "2150-06-01T10:00:00+07:00" });
    expect(screen.getByLabelText("Từ ngày: 31/12/2100")).toBeOnTheScreen();
  });

  test("explains a reversed range", async () => {
    await renderApp("/day-finder");
    await enterDate("Đến ngày", "2027-01-06");
    expect(screen.getByText("Ngày kết thúc không được trước ngày bắt đầu.")).toBeOnTheScreen();
  });

  test("excludes a clash with the lunar birth year of a person born before Tết", async () => {
    await seedProfile({ name: "Lan", gender: "female", birthDate: "1990-01-20" });
    await searchThreeDays();
    await chooseProfile("Người thứ hai");
    expect(screen.getByText("Chưa có ngày phù hợp")).toBeOnTheScreen();
  });

  test("offers to include weekdays when only they match", async () => {
    await searchThreeDays();
    await setSwitch("Chỉ thứ Bảy, Chủ Nhật", true);
    await pressText("Xem cả ngày thường");
    expect(screen.getByText("Có 1 ngày phù hợp")).toBeOnTheScreen();
  });

  test("offers the longest range when no day matches", async () => {
    await renderApp("/day-finder");
    await enterDate("Đến ngày", "2027-01-09");
    await pressText("Tìm trong cả năm");
    expect(screen.getByLabelText("Đến ngày: 8/1/2028")).toBeOnTheScreen();
  });

  test("shows the bride's Kim Lâu for each lunar year in the range", async () => {
    await seedProfile({ name: "Lan", gender: "female", birthDate: "2000-06-15" });
    await renderApp("/day-finder");
    await chooseProfile("Cô dâu");
    const rowTexts = screen
      .getAllByText(/^(\S+ \S+ \d{4}$|Tuổi mụ|Không phạm|Kim Lâu Thân)/)
      .map((text) => text.props.children);
    expect(rowTexts).toEqual([
      "Bính Ngọ 2026",
      "Tuổi mụ 27",
      "Không phạm",
      "Đinh Mùi 2027",
      "Tuổi mụ 28",
      "Kim Lâu Thân",
    ]);
  });

  test("omits Kim Lâu for other activities", async () => {
    await seedProfile({ name: "Lan", gender: "female", birthDate: "2000-06-15" });
    await searchThreeDays();
    await chooseProfile("Người thứ nhất");
    expect(screen.queryByText("Kim Lâu của cô dâu")).toBeNull();
  });
});
