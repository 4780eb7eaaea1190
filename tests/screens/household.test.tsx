import { screen } from "@testing-library/react-native";

import { AN_PROFILE, BIRTH_YEAR_LABEL } from "@/tests/support/household";
import { mockListLayout } from "@/tests/support/listLayout";
import { buildProfile } from "@/tests/support/profiles";
import { renderApp, renderWithProfiles } from "@/tests/support/renderApp";
import { openField, pressButton, pressElement, pressText, selectOption, typeText } from "@/tests/support/userActions";

const NA_YIN_SEARCH_LABEL = "Tìm theo tên hoặc năm sinh";

const BINH_PROFILE = buildProfile({ name: "Bình", birthDate: "1992-08-10", gender: "female" });

beforeAll(mockListLayout);

describe("person input", () => {
  test.each(["/house-building", "/compatibility", "/eight-mansions"])(
    "offers to create a profile on %s when there is none",
    async (url) => {
      await renderApp(url);
      await pressButton("Tạo hồ sơ");
      expect(screen).toHavePathname("/profile-editor");
    },
  );

  test("uses the lunar birth year of a profile born before Tết", async () => {
    await renderWithProfiles("/house-building", [AN_PROFILE]);
    expect(screen.getByText("Tuổi Kỷ Tỵ 1989 · 38 tuổi mụ")).toBeOnTheScreen();
  });

  test("checks another saved profile", async () => {
    await renderWithProfiles("/house-building", [AN_PROFILE, BINH_PROFILE]);
    await openField("Hồ sơ");
    await pressText("Bình");
    expect(screen.getByText("Tuổi Nhâm Thân 1992 · 35 tuổi mụ")).toBeOnTheScreen();
  });

  test("checks a typed birth year instead of the saved profile", async () => {
    await renderWithProfiles("/house-building", [AN_PROFILE]);
    await pressText("Nhập năm sinh");
    await typeText(BIRTH_YEAR_LABEL, "1966");
    expect(screen.getByText("Tuổi Bính Ngọ 1966 · 61 tuổi mụ")).toBeOnTheScreen();
  });

  test.each([
    ["1850", "Hãy nhập năm từ 1900 đến 2100."],
    ["2030", "Năm xem đang ở trước năm sinh. Hãy chọn từ năm 2030 trở đi."],
  ])("explains why the birth year %s has no result", async (birthYearText, expectedMessage) => {
    await renderApp("/house-building");
    await typeText(BIRTH_YEAR_LABEL, birthYearText);
    expect(screen.getByText(expectedMessage)).toBeOnTheScreen();
  });

  test("shows no error while the birth year is incomplete", async () => {
    await renderApp("/house-building");
    await typeText(BIRTH_YEAR_LABEL, "19");
    expect(screen.queryByRole("alert")).toBeNull();
  });
});

describe("compatibility", () => {
  test("explains every branch relation of two profiles", async () => {
    const { t } = await renderWithProfiles("/compatibility", [AN_PROFILE, BINH_PROFILE]);
    for (const relation of ["harmony", "punishment", "break"]) {
      expect(screen.getByText(t(`household:couple.branches.${relation}.meaning`))).toBeOnTheScreen();
    }
  });

  test("compares the only profile with a typed birth year", async () => {
    await renderWithProfiles("/compatibility", [AN_PROFILE]);
    await typeText(BIRTH_YEAR_LABEL, "1994");
    expect(screen.getByText("Kỷ và Giáp hóa Thổ")).toBeOnTheScreen();
  });

  test("offers the only profile as the second person when the first is a typed birth year", async () => {
    await renderWithProfiles("/compatibility", [BINH_PROFILE]);
    await pressText("Nhập năm sinh");
    await typeText(BIRTH_YEAR_LABEL, "1988");
    expect(screen.getByText("1988 Mậu Thìn · 1992 Nhâm Thân")).toBeOnTheScreen();
  });

  test("rejects the same profile as both persons", async () => {
    await renderWithProfiles("/compatibility", [AN_PROFILE, BINH_PROFILE]);
    await pressElement(screen.getAllByText("Nhập năm sinh")[0]);
    await openField("Hồ sơ");
    await pressText("An");
    await pressElement(screen.getAllByText("Hồ sơ đã lưu")[0]);
    expect(screen.getByRole("alert")).toHaveTextContent(/cùng một hồ sơ/);
  });
});

describe("Eight Mansions", () => {
  const boundaryProfile = buildProfile({ birthDate: "1990-01-30" });

  test("labels the eight directions good or bad", async () => {
    await renderApp("/eight-mansions");
    await typeText(BIRTH_YEAR_LABEL, "1972");
    expect(screen.getByRole("img")).toHaveAccessibleName(
      "Bắc: Phục Vị (Tốt), Đông Bắc: Ngũ Quỷ (Xấu), Đông: Thiên Y (Tốt), Đông Nam: Sinh Khí (Tốt), " +
        "Nam: Diên Niên (Tốt), Tây Nam: Tuyệt Mệnh (Xấu), Tây: Họa Hại (Xấu), Tây Bắc: Lục Sát (Xấu)",
    );
  });

  test("uses the chosen gender", async () => {
    await renderApp("/eight-mansions");
    await typeText(BIRTH_YEAR_LABEL, "1972");
    await selectOption("Giới tính", "female");
    expect(screen.getByText("Cung Cấn")).toBeOnTheScreen();
  });

  test("defaults to the Tết trigram for a birth between Tết and Lập Xuân", async () => {
    await renderWithProfiles("/eight-mansions", [boundaryProfile]);
    expect(screen.getByText("Cung Khảm")).toBeOnTheScreen();
  });

  test("switches to the Lập Xuân trigram", async () => {
    await renderWithProfiles("/eight-mansions", [boundaryProfile]);
    await pressText("Theo Lập Xuân: Khôn");
    expect(screen.getByText("Cung Khôn")).toBeOnTheScreen();
  });
});

describe("Na Yin list", () => {
  test.each([
    ["1990", "Lộ Bàng Thổ"],
    ["Canh Ngọ", "Lộ Bàng Thổ"],
    ["tuổi Canh Ngọ", "Lộ Bàng Thổ"],
    ["Kỉ Tị", "Đại Lâm Mộc"],
    ["qui hoi", "Đại Hải Thủy"],
  ])("filters the list for %j to %s", async (query, expectedName) => {
    await renderApp("/na-yin");
    await typeText(NA_YIN_SEARCH_LABEL, query);
    const headings = screen.getAllByRole("heading").map((heading) => heading.props.children);
    expect(headings).toEqual(["Nạp âm", expectedName]);
  });

  test("marks a profile on the entry of its lunar birth year", async () => {
    await renderWithProfiles("/na-yin", [AN_PROFILE]);
    await typeText(NA_YIN_SEARCH_LABEL, "Đại Lâm Mộc");
    expect(screen.getByText("An")).toBeOnTheScreen();
  });

  test("restores the list from the empty state", async () => {
    await renderApp("/na-yin");
    await typeText(NA_YIN_SEARCH_LABEL, "1850");
    await pressButton("Xem cả ba mươi");
    expect(screen.getByText("Hải Trung Kim")).toBeOnTheScreen();
  });
});
