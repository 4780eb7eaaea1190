import AsyncStorage from "@react-native-async-storage/async-storage";

import versionOneRecord from "@/tests/fixtures/storage/reminderSettings.v1.json";

import { useReminderSettingsStore } from "./reminderSettingsStore";

test("loads a version 1 record", async () => {
  await AsyncStorage.setItem("reminderSettings", JSON.stringify(versionOneRecord));
  await useReminderSettingsStore.getState().load();
  expect(useReminderSettingsStore.getState().value).toEqual(versionOneRecord.data);
});
