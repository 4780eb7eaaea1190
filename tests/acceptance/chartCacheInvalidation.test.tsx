import AsyncStorage from "@react-native-async-storage/async-storage";

import { editBirthTime, getPalaceCell, renderChart } from "@/tests/support/charts";
import { SAIGON } from "@/tests/support/profiles";
import { pressText } from "@/tests/support/userActions";

async function readCacheEntry(type) {
  return JSON.parse(await AsyncStorage.getItem(`chartCache:id-Minh:${type}`))?.data;
}

test("check 11: editing the birth time recomputes the charts and removes the old cache", async () => {
  await renderChart("bazi", { ...SAIGON, birthDate: "1970-06-15", birthTime: "11:30" });
  await pressText("Tử Vi");
  expect(await readCacheEntry("bazi")).toBeDefined();
  expect(JSON.parse((await readCacheEntry("ziwei")).json)).toMatchObject({ lifePalace: 1 });

  await editBirthTime("09:30");

  expect(getPalaceCell("Mệnh")).toHaveAccessibleName(/Mậu Dần/);
  expect(await readCacheEntry("bazi")).toBeUndefined();
  expect(JSON.parse((await readCacheEntry("ziwei")).json)).toMatchObject({ lifePalace: 2 });
});
