import { screen } from "@testing-library/react-native";

import { renderWithProfiles } from "./renderApp";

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
