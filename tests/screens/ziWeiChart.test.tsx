import { screen, within } from "@testing-library/react-native";

import { getPalaceCell, REFERENCE_BIRTH, renderChart } from "@/tests/support/charts";
import { SAIGON } from "@/tests/support/profiles";
import { resumeApp } from "@/tests/support/renderApp";
import { pressElement, pressText, selectOption } from "@/tests/support/userActions";

describe("the Zi Wei chart", () => {
  test("advances its default year at Tết", async () => {
    await renderChart("ziwei", REFERENCE_BIRTH);

    await resumeApp("2027-02-06T08:00:00+07:00");

    expect(screen.getByText(/Năm Đinh Mùi: 52 tuổi mụ/)).toBeOnTheScreen();
  });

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

  test("shows the annual stars of the selected year", async () => {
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

  test("does not re-render the stars of a pressed palace", async () => {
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

  test("uses the major stars of the opposite palace for a palace that has none", async () => {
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

  test("shows the birth time adjusted to UTC+7", async () => {
    const { t } = await renderChart("ziwei", { ...SAIGON, birthDate: "1970-06-15", birthTime: "09:30" });

    expect(screen.getAllByText("08:30, 15/6/1970 (UTC+7)")).toHaveLength(2);
    expect(screen.getByText(t("charts:conventions.vietnamTime", { recordedTime: "09:30" }))).toBeOnTheScreen();
  });

  test("states the transformation convention for a Canh birth year", async () => {
    const { t } = await renderChart("ziwei", { ...SAIGON, birthDate: "1970-06-15", birthTime: "09:30" });

    expect(screen.getByText(t("ziwei:conventions.canhTransformations"))).toBeOnTheScreen();
  });

  test("states the lunar date of the Chinese calendar when it differs", async () => {
    await renderChart("ziwei", { ...SAIGON, birthDate: "1968-01-30" });

    expect(screen.getByText(/ghi ngày sinh là 1\/1 năm Mậu Thân/)).toBeOnTheScreen();
  });
});
