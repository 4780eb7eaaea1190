import { screen } from "@testing-library/react-native";

import { renderWithProfiles } from "./renderApp";
import { enterTime, pressElement, pressText } from "./userActions";

/** The first chart of ziwei-charts.json: Mệnh is at Nhâm Thìn with Tham Lang, and the lunar age in 2026 is 51. */
export const REFERENCE_BIRTH = { gender: "male", birthDate: "1977-02-13", birthTime: "18:09" };

/** Opens the Charts tab with one stored profile, whose id is "id-Minh". */
export function renderChart(type, profileOverrides, options) {
  return renderWithProfiles(`/charts?type=${type}`, [profileOverrides], options);
}

/** Returns a Zi Wei cell. Its accessible name lists the palace, stem-branch, stars, voids, ages and markers. */
export function getPalaceCell(palaceName) {
  return screen.getByLabelText(new RegExp(`^${palaceName}[,、 ]`));
}

/** Selects Chinese in the settings, and returns to the Charts tab. */
export async function switchChartToChinese() {
  await pressText("Hồ sơ");
  await pressElement(screen.getByLabelText("Cài đặt"));
  await pressText("中文");
  await pressElement(screen.getByLabelText("返回"));
  await pressText("命盘");
}

/** Saves `birthTime` in the profile of `renderChart`, and returns to the Charts tab. */
export async function editBirthTime(birthTime) {
  await pressText("Hồ sơ");
  await pressElement(screen.getByLabelText("Sửa hồ sơ Minh"));
  await enterTime("Giờ sinh", birthTime);
  await pressText("Lưu");
  await pressText("Lá số");
}
