import AsyncStorage from "@react-native-async-storage/async-storage";

import versionOneRecord from "@/tests/fixtures/storage/settings.v1.json";

import { useSettingsStore } from "./settingsStore";

test("loads a version 1 record", async () => {
  await AsyncStorage.setItem("settings", JSON.stringify(versionOneRecord));
  await useSettingsStore.getState().load();
  expect(useSettingsStore.getState().value).toEqual(versionOneRecord.data);
});
