import { screen } from "@testing-library/react-native";

import { renderApp, renderWithProfiles, restartApp } from "@/tests/support/renderApp";
import { seedProfile } from "@/tests/support/storage";
import { enterDate, openField, pressElement, pressText, typeText } from "@/tests/support/userActions";

const NAME_LABEL = "Họ và tên đầy đủ";
const DATE_LABEL = "Ngày sinh dương lịch";
const PROFILE_LABEL = "Điền từ hồ sơ";

/** Opens the numerology screen with one stored profile. */
function renderNumerology(profileOverrides, options) {
  return renderWithProfiles("/numerology", [{ name: "Vy", birthDate: "1994-04-12", ...profileOverrides }], options);
}

describe("name numbers", () => {
  test("are computed from a typed name without a profile", async () => {
    await renderApp("/numerology");
    await typeText(NAME_LABEL, "Đặng Thúy Vy");
    expect(screen.getByLabelText("Số sứ mệnh: 3")).toBeOnTheScreen();
    expect(screen.getByLabelText("Số linh hồn: 11")).toBeOnTheScreen();
    expect(screen.getByLabelText("Số nhân cách: 1")).toBeOnTheScreen();
  });

  test("expand to their calculation", async () => {
    await renderNumerology({ name: "Đặng Thúy Vy" });
    await pressElement(screen.getByLabelText("Cách tính: Số sứ mệnh"));
    expect(screen.getByText("4 + 1 + 5 + 7 = 17")).toBeOnTheScreen();
    expect(screen.getByText("8 + 2 + 11 = 21")).toBeOnTheScreen();
  });

  test("are replaced by a notice when the name has no Latin letter", async () => {
    const { t } = await renderNumerology({ name: "王小明" }, { language: "zh" });
    expect(screen.getByText(t("numerology:notices.noLatinLetters"))).toBeOnTheScreen();
  });

  test("are replaced by a field error when the name exceeds 100 characters", async () => {
    await renderApp("/numerology");
    await typeText(NAME_LABEL, "a".repeat(101));
    expect(screen.getByText("Họ tên dài tối đa 100 ký tự.")).toBeOnTheScreen();
    expect(screen.queryByText("Số sứ mệnh")).not.toBeOnTheScreen();
  });
});

describe("date numbers", () => {
  test("format the ruling number of an entered date as 22/4", async () => {
    await renderApp("/numerology");
    await enterDate(DATE_LABEL, "1980-01-03");
    expect(screen.getByLabelText("Số chủ đạo: 22/4")).toBeOnTheScreen();
  });

  test("are shown when the name has no Latin letter", async () => {
    await renderNumerology({ name: "王小明" }, { language: "zh" });
    expect(screen.getByLabelText("主导数: 3")).toBeOnTheScreen();
  });

  test("include the life path when it differs from the ruling number", async () => {
    await renderNumerology({ birthDate: "1985-10-22" });
    expect(screen.getByLabelText("Số đường đời: 1")).toBeOnTheScreen();
  });

  test("omit the life path when it equals the ruling number", async () => {
    await renderNumerology();
    expect(screen.queryByText("Số đường đời")).not.toBeOnTheScreen();
  });

  test("explain every missing digit", async () => {
    await renderNumerology();
    const digits = screen.getAllByText(/^Thiếu số/).map((chip) => chip.props.children.match(/\d/)[0]);
    expect(digits).toEqual(["3", "5", "6", "7", "8"]);
  });

  test("explain full and empty arrows", async () => {
    await renderNumerology({ birthDate: "1978-03-20" });
    const names = screen.getAllByText(/^Mũi tên ./).map((heading) => heading.props.children);
    expect(names).toEqual(["Mũi tên kế hoạch", "Mũi tên hoạt động", "Mũi tên uất giận"]);
  });

  test("take the personal year from the device clock", async () => {
    await renderNumerology({ birthDate: "1990-05-01" }, { now: "2017-06-01T03:00:00Z" });
    expect(screen.getByLabelText("Năm cá nhân: 7")).toBeOnTheScreen();
  });

  test("include the four pinnacles", async () => {
    await renderNumerology({ birthDate: "1991-03-14" });
    expect(screen.getByLabelText("Kim tự tháp bốn đỉnh cao: 8, 7, 6, 5")).toBeOnTheScreen();
  });
});

describe("profile", () => {
  test("is not changed by an edit of the name", async () => {
    await renderNumerology();
    await typeText(NAME_LABEL, "Đặng Thúy Vy");
    await restartApp("/numerology");
    expect(screen.getByLabelText(NAME_LABEL)).toHaveDisplayValue("Vy");
  });

  test("replaces the edited values when it is selected", async () => {
    await seedProfile({ name: "Lan", birthDate: "1979-02-01", createdAt: "2026-06-01T00:00:00.000Z" });
    await renderNumerology();
    await typeText(NAME_LABEL, "Đặng Thúy Vy");
    await openField(PROFILE_LABEL);
    await pressText("Lan");
    expect(screen.getByLabelText(NAME_LABEL)).toHaveDisplayValue("Lan");
    expect(screen.getByLabelText("Số chủ đạo: 11")).toBeOnTheScreen();
  });

  test("is deselected when another birth date is entered", async () => {
    await renderNumerology();
    await enterDate(DATE_LABEL, "1980-01-03");
    expect(screen.getByLabelText(`${PROFILE_LABEL}: Chọn`)).toBeOnTheScreen();
  });
});
