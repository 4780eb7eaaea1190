import AsyncStorage from "@react-native-async-storage/async-storage";
import { screen } from "@testing-library/react-native";

import { getPalaceCell, renderChart } from "../support/charts";
import { SAIGON } from "../support/profiles";
import { enterTime, pressElement } from "../support/userActions";

async function readCacheEntry(type) {
  return JSON.parse(await AsyncStorage.getItem(`chartCache:id-Minh:${type}`))?.data;
}

test("check 11: editing the birth time recomputes the charts and removes the old cache", async () => {
  await renderChart("bazi", { ...SAIGON, birthDate: "1970-06-15", birthTime: "11:30" });
  await pressElement(screen.getByText("Tử Vi"));
  expect(await readCacheEntry("bazi")).toBeDefined();
  expect(JSON.parse((await readCacheEntry("ziwei")).json)).toMatchObject({ lifePalace: 1 });

  await pressElement(screen.getByText("Hồ sơ"));
  await pressElement(screen.getByLabelText("Sửa hồ sơ Minh"));
  await enterTime("Giờ sinh", "09:30");
  await pressElement(screen.getByText("Lưu"));
  await pressElement(screen.getByText("Lá số"));

  expect(getPalaceCell("Mệnh")).toHaveAccessibleName(/Mậu Dần/);
  expect(await readCacheEntry("bazi")).toBeUndefined();
  expect(JSON.parse((await readCacheEntry("ziwei")).json)).toMatchObject({ lifePalace: 2 });
});
