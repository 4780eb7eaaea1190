import AsyncStorage from "@react-native-async-storage/async-storage";
import { fireEvent, renderHook, screen, waitFor } from "@testing-library/react-native";
import { ScrollView } from "react-native";

import { useChart } from "@/hooks/useChart";
import { getPalaceCell, REFERENCE_BIRTH, renderChart } from "@/tests/support/charts";
import { buildProfile } from "@/tests/support/profiles";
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

describe("the scroll-to-reading button in a short viewport", () => {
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
