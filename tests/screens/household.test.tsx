import { screen } from "@testing-library/react-native";

import { mockListLayout } from "@/tests/support/listLayout";
import { buildProfile } from "@/tests/support/profiles";
import { renderApp, renderWithProfiles } from "@/tests/support/renderApp";
import { openField, pressButton, pressElement, pressText, selectOption, typeText } from "@/tests/support/userActions";

const BIRTH_YEAR_LABEL = "Năm sinh âm lịch";
const TARGET_YEAR_LABEL = "Năm xem (âm lịch)";
const NA_YIN_SEARCH_LABEL = "Tìm theo tên hoặc năm sinh";

/** Born before Tết, so the lunar birth year is Kỷ Tỵ, 1989. */
const AN = buildProfile({ name: "An", birthDate: "1990-01-20" });
const BINH = buildProfile({ name: "Bình", birthDate: "1992-08-10", gender: "female" });

beforeAll(mockListLayout);

describe("Lookups hub", () => {
  test.each([
    ["Chọn ngày tốt", "/day-finder"],
    ["Tuổi xây nhà", "/house-building"],
    ["Tuổi vợ chồng", "/compatibility"],
    ["Hướng nhà", "/eight-mansions"],
    ["Nạp âm", "/na-yin"],
    ["Sao hạn", "/yearly-star"],
    ["Kinh Dịch", "/iching"],
    ["Tarot", "/tarot"],
    ["Thần số học", "/numerology"],
    ["Giải mộng", "/dreams"],
  ])("opens %s at %s", async (title, pathname) => {
    await renderApp("/lookups");
    await pressText(title);
    expect(screen).toHaveSegments([pathname.slice(1)]);
  });

  test("opens the history from the header", async () => {
    await renderApp("/lookups");
    await pressButton("Lịch sử");
    expect(screen).toHaveSegments(["history"]);
  });
});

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
    await renderWithProfiles("/house-building", [AN]);
    expect(screen.getByText("Tuổi Kỷ Tỵ 1989 · 38 tuổi mụ")).toBeOnTheScreen();
  });

  test("checks another saved profile", async () => {
    await renderWithProfiles("/house-building", [AN, BINH]);
    await openField("Hồ sơ");
    await pressText("Bình");
    expect(screen.getByText("Tuổi Nhâm Thân 1992 · 35 tuổi mụ")).toBeOnTheScreen();
  });

  test("checks a typed birth year instead of the saved profile", async () => {
    await renderWithProfiles("/house-building", [AN]);
    await pressText("Nhập năm sinh");
    await typeText(BIRTH_YEAR_LABEL, "1966");
    expect(screen.getByText("Tuổi Bính Ngọ 1966 · 61 tuổi mụ")).toBeOnTheScreen();
  });

  test.each([
    ["1850", "Hãy nhập năm từ 1900 đến 2100."],
    ["2030", "Năm xem đang ở trước năm sinh. Hãy chọn từ năm 2030 trở đi."],
  ])("explains why the birth year %s has no result", async (text, message) => {
    await renderApp("/house-building");
    await typeText(BIRTH_YEAR_LABEL, text);
    expect(screen.getByText(message)).toBeOnTheScreen();
  });

  test("shows no error while the birth year is incomplete", async () => {
    await renderApp("/house-building");
    await typeText(BIRTH_YEAR_LABEL, "19");
    expect(screen.queryByRole("alert")).toBeNull();
  });
});

describe("house building", () => {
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

  test("checks a year that is pressed in the strip", async () => {
    await renderWithProfiles("/house-building", [AN]);
    await pressElement(screen.getByLabelText("2028: Được tuổi"));
    expect(screen.getByText("Được tuổi làm nhà")).toBeOnTheScreen();
  });

  test("lists birth years to borrow when a rule fails", async () => {
    await renderWithProfiles("/house-building", [AN]);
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
  ])("starts at the nearest supported year when the device time is %s", async (now, birthDate, expectedAge) => {
    await renderWithProfiles("/house-building", [buildProfile({ birthDate })], { now });
    expect(screen.getByText(` · ${expectedAge}`, { exact: false })).toBeOnTheScreen();
  });

  test("states that no good year follows 2100", async () => {
    await renderWithProfiles("/house-building", [AN]);
    await selectOption(TARGET_YEAR_LABEL, 2100);
    expect(screen.getByText("Không còn năm nào được tuổi cho đến hết năm 2100.")).toBeOnTheScreen();
  });
});

test.each(["/house-building", "/yearly-star"])("%s gives no verdict below lunar age 10", async (url) => {
  await renderApp(url);
  await typeText(BIRTH_YEAR_LABEL, "2018");
  expect(screen.getByText("Chưa đến tuổi xét")).toBeOnTheScreen();
});

describe("compatibility", () => {
  test("explains every branch relation of two profiles", async () => {
    const { t } = await renderWithProfiles("/compatibility", [AN, BINH]);
    for (const relation of ["harmony", "punishment", "break"]) {
      expect(screen.getByText(t(`household:couple.branches.${relation}.meaning`))).toBeOnTheScreen();
    }
  });

  test("compares the only profile with a typed birth year", async () => {
    await renderWithProfiles("/compatibility", [AN]);
    await typeText(BIRTH_YEAR_LABEL, "1994");
    expect(screen.getByText("Kỷ và Giáp hóa Thổ")).toBeOnTheScreen();
  });

  test("offers the only profile as the second person when the first is a typed birth year", async () => {
    await renderWithProfiles("/compatibility", [BINH]);
    await pressText("Nhập năm sinh");
    await typeText(BIRTH_YEAR_LABEL, "1988");
    expect(screen.getByText("1988 Mậu Thìn · 1992 Nhâm Thân")).toBeOnTheScreen();
  });

  test("rejects the same profile on both sides", async () => {
    await renderWithProfiles("/compatibility", [AN, BINH]);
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

  test("starts with the Tết trigram for a birth between Tết and Lập Xuân", async () => {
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
  test.each(["1990", "Canh Ngọ"])("narrows the list to one entry for %j", async (query) => {
    await renderApp("/na-yin");
    await typeText(NA_YIN_SEARCH_LABEL, query);
    const headings = screen.getAllByRole("heading").map((heading) => heading.props.children);
    expect(headings).toEqual(["Nạp âm", "Lộ Bàng Thổ"]);
  });

  test("marks a profile on the entry of its lunar birth year", async () => {
    await renderWithProfiles("/na-yin", [AN]);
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
