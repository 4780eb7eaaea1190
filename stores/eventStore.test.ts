import AsyncStorage from "@react-native-async-storage/async-storage";

import versionOneRecord from "@/tests/fixtures/storage/lunarEvent.v1.json";

import { useEventStore } from "./eventStore";

async function loadRecord(record) {
  useEventStore.setState(useEventStore.getInitialState());
  await AsyncStorage.setItem(`lunarEvent:${versionOneRecord.data.id}`, JSON.stringify(record));
  await useEventStore.getState().load();
  return useEventStore.getState();
}

test("loads a version 1 record", async () => {
  expect((await loadRecord(versionOneRecord)).items).toEqual([versionOneRecord.data]);
});

test.each([{ day: 31 }, { month: 13 }, { title: " " }, { kind: "wedding" }, { reminderLeadDays: 15 }])(
  "counts a record with %j as unreadable",
  async (changes) => {
    const state = await loadRecord({ version: 1, data: { ...versionOneRecord.data, ...changes } });
    expect(state).toMatchObject({ items: [], unreadableCount: 1 });
  },
);
