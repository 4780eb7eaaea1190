import { screen, within } from "@testing-library/react-native";

import { renderChart } from "@/tests/support/charts";
import { SAIGON } from "@/tests/support/profiles";
import { pressText } from "@/tests/support/userActions";

describe("the BaZi chart", () => {
  /** Đinh Tỵ, Kỷ Dậu, Quý Mùi, Nhâm Tuất: the worked example of china-testing/bazi. */
  const PUBLISHED_BIRTH = { birthDate: "1977-09-23", birthTime: "19:30" };

  test("shows the calculation of the day master's strength", async () => {
    await renderChart("bazi", PUBLISHED_BIRTH);

    expect(screen.getByText("Thủy 10 + Kim 19 = 29 trên 60 điểm")).toBeOnTheScreen();
  });

  test("shows the reading of a weak day master", async () => {
    const { t } = await renderChart("bazi", PUBLISHED_BIRTH);

    expect(screen.getByText(t("baziReadings:dayMasters.quy.weak"))).toBeOnTheScreen();
  });

  test("shows the reading of the dominant element", async () => {
    const { t } = await renderChart("bazi", PUBLISHED_BIRTH);

    expect(screen.getByText(t("baziReadings:elements.metal.dominant"))).toBeOnTheScreen();
  });

  test("shows the reading of the lacking element", async () => {
    const { t } = await renderChart("bazi", PUBLISHED_BIRTH);

    expect(screen.getByText(t("baziReadings:elements.wood.lacking"))).toBeOnTheScreen();
  });

  test("explains the hidden stems of a pressed pillar", async () => {
    await renderChart("bazi", PUBLISHED_BIRTH);

    await pressText("Tháng");

    expect(screen.getByText("Tân · Thiên Ấn")).toBeOnTheScreen();
  });

  test("opens on the current luck pillar", async () => {
    await renderChart("bazi", PUBLISHED_BIRTH);

    const selectedPillar = within(screen.getByLabelText("Đại vận")).getByRole("radio", { checked: true });

    expect(selectedPillar).toHaveTextContent(/Giáp.*Thìn.*Hiện tại/);
  });

  test("shows the reading of a pressed luck pillar", async () => {
    await renderChart("bazi", PUBLISHED_BIRTH);

    await pressText("5 tuổi");

    expect(screen.getByText("Mậu Thân · Chính Quan")).toBeOnTheScreen();
  });

  test.each([
    ["2025-01-31", /đã qua Tết Ất Tỵ .* vẫn theo năm Giáp Thìn/],
    ["2024-02-06", /còn là năm Quý Mão .* theo năm Giáp Thìn/],
  ])("explains the year pillar of a birth on %s, between Tết and Lập Xuân", async (birthDate, expectedText) => {
    await renderChart("bazi", { birthDate });

    expect(screen.getByText(expectedText)).toBeOnTheScreen();
  });

  test("states that the birth time was adjusted", async () => {
    await renderChart("bazi", { ...SAIGON, birthDate: "1970-06-15", birthTime: "09:30" });

    expect(screen.getByText("Giờ sinh 09:30 được quy về 08:30")).toBeOnTheScreen();
  });

  test("omits the hour pillar when the birth time is unknown", async () => {
    const { t } = await renderChart("bazi", { birthTime: null });

    expect(screen.getAllByText(/^(Năm|Tháng|Ngày|Giờ)$/)).toHaveLength(3);
    expect(screen.getByText(t("bazi:missingTime"))).toBeOnTheScreen();
  });

  test("offers both sides of a sectional term when the birth time is unknown", async () => {
    await renderChart("bazi", { birthDate: "2024-02-04", birthTime: null });
    expect(screen.getByText("Nạp âm của trụ năm Quý Mão")).toBeOnTheScreen();

    await pressText("Sinh sau 15:27");

    expect(screen.getByText("Nạp âm của trụ năm Giáp Thìn")).toBeOnTheScreen();
  });
});
