import AsyncStorage from "@react-native-async-storage/async-storage";
import { screen, within } from "@testing-library/react-native";

import { BRANCH_IDS } from "@/lib/calendar/stemBranch";
import { PALACE_IDS } from "@/lib/ziwei/palaces";
import { MAJOR_STAR_IDS } from "@/lib/ziwei/stars";
import { createI18n } from "@/locales/i18n";
import { getPalaceCell, REFERENCE_BIRTH, renderChart, switchChartToChinese } from "@/tests/support/charts";

const CACHE_KEY = "chartCache:id-Minh:ziwei";

/** Reads each palace's branch and major stars from the grid, as ids. */
function readPositions(t) {
  return PALACE_IDS.map((palaceId) => {
    const cell = within(getPalaceCell(t(`ziwei:palaces.${palaceId}`)));
    return {
      branchId: BRANCH_IDS.find((id) => cell.queryByText(t(`branches.${id}`))),
      starIds: MAJOR_STAR_IDS.filter((id) => cell.queryByText(t(`ziwei:shortStars.${id}`), { exact: false })),
    };
  });
}

test("check 5: switching to zh translates the chart reading and changes no position", async () => {
  const { t } = await renderChart("ziwei", REFERENCE_BIRTH);
  const expectedPositions = readPositions(t);
  const cachedChart = await AsyncStorage.getItem(CACHE_KEY);
  expect(expectedPositions[0]).toEqual({ branchId: "dragon", starIds: ["thamLang"] });

  await switchChartToChinese();

  const translateToChinese = createI18n("zh").t;
  expect(screen.getByText(translateToChinese("ziweiReadings:majorStars.thatSat.career"))).toBeOnTheScreen();
  expect(readPositions(translateToChinese)).toEqual(expectedPositions);
  expect(await AsyncStorage.getItem(CACHE_KEY)).toBe(cachedChart);
});
