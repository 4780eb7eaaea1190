import AsyncStorage from "@react-native-async-storage/async-storage";
import { fireEvent, renderHook, screen, waitFor, within } from "@testing-library/react-native";
import { ScrollView } from "react-native";

import { useChart } from "@/hooks/useChart";
import { getPalaceCell, REFERENCE_BIRTH, renderChart } from "@/tests/support/charts";
import { buildProfile, SAIGON } from "@/tests/support/profiles";
import { renderApp } from "@/tests/support/renderApp";
import { seedProfile } from "@/tests/support/storage";
import { pressElement, pressText, selectOption } from "@/tests/support/userActions";

describe("useChart", () => {
  test("returns the cached chart on a second mount without calling the engine", async () => {
    const profile = buildProfile();
    const computeChart = jest.fn(() => ({ lifePalace: 4 }));
    renderHook(() => useChart("ziwei", profile, computeChart));
    await waitFor(async () => expect(await AsyncStorage.getAllKeys()).toHaveLength(1));

    const { result } = renderHook(() => useChart("ziwei", profile, computeChart));

    expect(result.current).toEqual({ lifePalace: 4 });
    expect(computeChart).toHaveBeenCalledTimes(1);
  });
});

describe("the Charts tab", () => {
  test("prompts for a profile when there is none", async () => {
    const { t } = await renderApp("/charts");

    expect(screen.getByText(t("profiles:prompt.action"))).toBeOnTheScreen();
  });

  test("shows Zi Wei for an unknown type parameter", async () => {
    await renderChart("constructor", REFERENCE_BIRTH);

    expect(getPalaceCell("Mệnh")).toBeOnTheScreen();
  });

  test("resets the viewed year when another profile is selected", async () => {
    await seedProfile({ name: "Vy", birthDate: "2010-06-01" });
    await renderChart("ziwei", REFERENCE_BIRTH);
    await selectOption("Năm xem", 1980);

    await pressElement(screen.getByLabelText("Hồ sơ: Minh"));
    await pressText("Vy");

    expect(screen.getByText(/Năm Bính Ngọ: 17 tuổi mụ/)).toBeOnTheScreen();
  });

  test.each([
    ["ziwei", "1900-01-01", "00:00", /Kỷ Hợi/],
    ["ziwei", "2100-12-31", "23:59", /Canh Thân/],
    ["bazi", "1900-01-01", "00:00", /Kỷ Hợi/],
    ["bazi", "2100-12-31", "23:59", /Canh Thân/],
  ])("renders %s for the boundary birth %s %s", async (type, birthDate, birthTime, expectedYearName) => {
    await renderChart(type, { birthDate, birthTime });

    expect(screen.getAllByText(/^\d+\/\d+ năm /).at(-1)).toHaveTextContent(expectedYearName);
  });
});

describe("on a short screen, the button to the selected reading", () => {
  const BUTTON_LABEL = "Đọc: Cung Mệnh";

  async function selectLifePalace() {
    await renderChart("ziwei", REFERENCE_BIRTH);
    fireEvent(screen.getByTestId("chart-viewport"), "layout", { nativeEvent: { layout: { height: 500 } } });
    fireEvent(screen.getByTestId("selectable-chart"), "layout", { nativeEvent: { layout: { y: 60, height: 700 } } });
    await pressElement(getPalaceCell("Mệnh"));
  }

  test("scrolls to the end of the chart", async () => {
    await selectLifePalace();

    await pressText(BUTTON_LABEL);

    expect(ScrollView.prototype.scrollTo).toHaveBeenCalledWith({ y: 760, animated: true });
  });

  test("is removed when the reading scrolls into the viewport", async () => {
    await selectLifePalace();

    fireEvent.scroll(screen.getByTestId("selectable-chart"), { nativeEvent: { contentOffset: { y: 450 } } });

    expect(screen.queryByText(BUTTON_LABEL)).toBeNull();
  });

  test("is removed when the chart type changes", async () => {
    await selectLifePalace();

    await pressText("Bát Tự");

    expect(screen.queryByText(BUTTON_LABEL)).toBeNull();
  });
});

describe("the Zi Wei chart", () => {
  test("opens on the palace of the current decade", async () => {
    const { t } = await renderChart("ziwei", REFERENCE_BIRTH);

    expect(getPalaceCell("Quan Lộc")).toHaveAccessibleName(/42–51, Đại hạn/);
    expect(screen.getByText(t("ziweiReadings:decades.career"))).toBeOnTheScreen();
  });

  test("opens on the life palace before the first decade", async () => {
    await renderChart("ziwei", { birthDate: "2026-06-01" });

    expect(getPalaceCell("Mệnh")).toBeChecked();
    expect(getPalaceCell("Mệnh")).not.toHaveAccessibleName(/Đại hạn/);
  });

  test("opens on the last year of its cycles when the device date is after 2100", async () => {
    await renderChart("ziwei", REFERENCE_BIRTH, { now: "2150-06-01T00:00:00Z" });

    expect(screen.getByText(/: 121 tuổi mụ/)).toBeOnTheScreen();
  });

  test("highlights the palace of the selected decade", async () => {
    await renderChart("ziwei", REFERENCE_BIRTH);

    await selectOption("Đại hạn", 1997);

    expect(getPalaceCell("Phúc Đức")).toHaveAccessibleName(/22–31, Đại hạn/);
  });

  test("marks the annual palace of the selected year", async () => {
    await renderChart("ziwei", REFERENCE_BIRTH);

    await selectOption("Năm xem", 2041);

    expect(getPalaceCell("Huynh Đệ")).toHaveAccessibleName(/Tiểu hạn/);
  });

  test("places the annual stars of the selected year", async () => {
    await renderChart("ziwei", REFERENCE_BIRTH);
    await pressText("Đầy đủ");

    await selectOption("Năm xem", 2041);

    expect(within(getPalaceCell("Nô Bộc")).getByText("L. Thái Tuế")).toBeOnTheScreen();
  });

  test("shows minor stars only in the full view", async () => {
    await renderChart("ziwei", REFERENCE_BIRTH);
    expect(within(getPalaceCell("Mệnh")).queryByText("Hoa Cái")).toBeNull();

    await pressText("Đầy đủ");

    expect(within(getPalaceCell("Mệnh")).getByText("Hoa Cái")).toBeOnTheScreen();
  });

  test("marks the opposite and trine palaces of the pressed palace", async () => {
    await renderChart("ziwei", REFERENCE_BIRTH);

    await pressElement(getPalaceCell("Mệnh"));

    expect(getPalaceCell("Thiên Di")).toHaveAccessibleName(/Xung chiếu/);
    expect(getPalaceCell("Quan Lộc")).toHaveAccessibleName(/Tam hợp/);
    expect(getPalaceCell("Tài Bạch")).toHaveAccessibleName(/Tam hợp/);
  });

  test("does not render the stars of a pressed palace again", async () => {
    await renderChart("ziwei", REFERENCE_BIRTH);
    const { props } = screen.getByText("Tham Lang V");

    await pressElement(getPalaceCell("Mệnh"));

    expect(screen.getByText("Tham Lang V").props).toBe(props);
  });

  test("shows the notes of the pressed palace", async () => {
    const { t } = await renderChart("ziwei", REFERENCE_BIRTH);

    await pressElement(getPalaceCell("Tử Tức"));

    expect(screen.getByText(t("ziweiReadings:majorStars.thienCo.children"))).toBeOnTheScreen();
    expect(screen.getByText(t("ziweiReadings:transformations.hoaQuyen.children"))).toBeOnTheScreen();
    expect(screen.getByText(t("ziweiReadings:concepts.tuan"))).toBeOnTheScreen();
    expect(screen.getByText(t("ziweiReadings:stars.anQuang"))).toBeOnTheScreen();
  });

  test("reads a palace without a major star through its opposite", async () => {
    const { t } = await renderChart("ziwei", { gender: "female", birthDate: "1978-12-20", birthTime: "14:53" });

    await pressElement(getPalaceCell("Phu Thê"));

    expect(screen.getByText("Mượn từ cung Quan Lộc · hành Thủy")).toBeOnTheScreen();
    expect(screen.getByText(t("ziweiReadings:majorStars.cuMon.spouse"))).toBeOnTheScreen();
  });

  test("opens the explanation of a summary card", async () => {
    const { t } = await renderChart("ziwei", REFERENCE_BIRTH);

    await pressText("Cục");

    expect(screen.getByText(t("ziweiReadings:concepts.bureau"))).toBeOnTheScreen();
  });

  test("states the adjusted time and the conventions that affect the chart", async () => {
    const { t } = await renderChart("ziwei", { ...SAIGON, birthDate: "1970-06-15", birthTime: "09:30" });

    expect(screen.getAllByText("08:30, 15/6/1970 (UTC+7)")).toHaveLength(2);
    expect(screen.getByText(t("charts:conventions.vietnamTime", { recordedTime: "09:30" }))).toBeOnTheScreen();
    expect(screen.getByText(t("ziwei:conventions.canhTransformations"))).toBeOnTheScreen();
  });

  test("states the lunar date of the historical calendar when it differs", async () => {
    await renderChart("ziwei", { ...SAIGON, birthDate: "1968-01-30" });

    expect(screen.getByText(/ghi ngày sinh là 1\/1 năm Mậu Thân/)).toBeOnTheScreen();
  });
});

describe("the BaZi chart", () => {
  /** Đinh Tỵ, Kỷ Dậu, Quý Mùi, Nhâm Tuất: the worked example of china-testing/bazi. */
  const PUBLISHED_BIRTH = { birthDate: "1977-09-23", birthTime: "19:30" };

  test("shows the sum behind the day master's strength", async () => {
    const { t } = await renderChart("bazi", PUBLISHED_BIRTH);

    expect(screen.getByText("Thủy 10 + Kim 19 = 29 trên 60 điểm")).toBeOnTheScreen();
    expect(screen.getByText(t("baziReadings:dayMasters.quy.weak"))).toBeOnTheScreen();
  });

  test("reads the dominant and the lacking element", async () => {
    const { t } = await renderChart("bazi", PUBLISHED_BIRTH);

    expect(screen.getByText(t("baziReadings:elements.metal.dominant"))).toBeOnTheScreen();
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

  test("reads a pressed luck pillar", async () => {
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

  test("states above the pillars that the birth time was adjusted", async () => {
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
