/** The lookups that check one person against a target year: house building and the yearly star. */
import { screen } from "@testing-library/react-native";

import { AN_PROFILE, BIRTH_YEAR_LABEL } from "@/tests/support/household";
import { buildProfile } from "@/tests/support/profiles";
import { renderApp, renderWithProfiles, resumeApp } from "@/tests/support/renderApp";
import { pressElement, selectOption, typeText } from "@/tests/support/userActions";

const TARGET_YEAR_LABEL = "Năm xem (âm lịch)";

describe("house building", () => {
  test("advances its default year at Tết", async () => {
    await renderWithProfiles("/house-building", [AN_PROFILE]);

    await resumeApp("2027-02-06T08:00:00+07:00");

    expect(screen.getByText("Tuổi Kỷ Tỵ 1989 · 39 tuổi mụ")).toBeOnTheScreen();
  });

  test("shows the outcome of each rule", async () => {
    await renderApp("/house-building");
    await typeText(BIRTH_YEAR_LABEL, "1988");
    expect(screen.getByLabelText("Kim Lâu: Phạm, Hoang Ốc: Phạm, Tam Tai: Không phạm")).toBeOnTheScreen();
  });

  test("names the kind of a failed rule", async () => {
    await renderApp("/house-building");
    await typeText(BIRTH_YEAR_LABEL, "1988");
    expect(screen.getByText("Kim Lâu Thê")).toBeOnTheScreen();
  });

  test("checks a year that is pressed in the year strip", async () => {
    await renderWithProfiles("/house-building", [AN_PROFILE]);
    await pressElement(screen.getByLabelText("2028: Được tuổi"));
    expect(screen.getByText("Được tuổi làm nhà")).toBeOnTheScreen();
  });

  test("lists birth years to borrow when a rule fails", async () => {
    await renderWithProfiles("/house-building", [AN_PROFILE]);
    expect(screen.getByText("1966 Bính Ngọ")).toBeOnTheScreen();
  });

  test("omits borrowing when every rule passes", async () => {
    await renderApp("/house-building");
    await typeText(BIRTH_YEAR_LABEL, "1984");
    expect(screen.queryByText("Mượn tuổi năm 2026")).toBeNull();
  });

  test.each([
    ["1890-06-01T00:00:00Z", "1900-06-01", "1 tuổi mụ"],
    ["2150-06-01T00:00:00Z", "2000-06-01", "101 tuổi mụ"],
  ])("defaults to the nearest supported year when the device time is %s", async (now, birthDate, expectedAge) => {
    await renderWithProfiles("/house-building", [buildProfile({ birthDate })], { now });
    expect(screen.getByText(` · ${expectedAge}`, { exact: false })).toBeOnTheScreen();
  });

  test("states that no good year follows 2100", async () => {
    await renderWithProfiles("/house-building", [AN_PROFILE]);
    await selectOption(TARGET_YEAR_LABEL, 2100);
    expect(screen.getByText("Không còn năm nào được tuổi cho đến hết năm 2100.")).toBeOnTheScreen();
  });
});

describe("yearly star", () => {
  test("shows the star, affliction and Tam Tai of the current lunar year", async () => {
    await renderApp("/yearly-star");
    await typeText(BIRTH_YEAR_LABEL, "1988");
    for (const name of ["Sao Thủy Diệu", "Hạn Thiên Tinh", "Không phạm Tam Tai"]) {
      expect(screen.getByRole("button", { name })).toBeOnTheScreen();
    }
  });

  test("shows a result for a profile born on the first supported date", async () => {
    await renderWithProfiles("/yearly-star", [buildProfile({ birthDate: "1900-01-01" })]);
    expect(screen.getByText("Tuổi Kỷ Hợi 1899 · 128 tuổi mụ")).toBeOnTheScreen();
  });

  test("steps to the next year", async () => {
    await renderApp("/yearly-star");
    await typeText(BIRTH_YEAR_LABEL, "1957");
    await pressElement(screen.getByLabelText("Năm sau"));
    expect(screen.getByText("Sao Thái Âm chiếu mệnh")).toBeOnTheScreen();
  });
});

test.each(["/house-building", "/yearly-star"])("%s shows no verdict below lunar age 10", async (url) => {
  await renderApp(url);
  await typeText(BIRTH_YEAR_LABEL, "2018");
  expect(screen.getByText("Chưa đến tuổi xét")).toBeOnTheScreen();
});
