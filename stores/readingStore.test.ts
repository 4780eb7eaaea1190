import AsyncStorage from "@react-native-async-storage/async-storage";

import { SAVED_CAST, SAVED_SPREAD } from "@/tests/support/readings";

import { useReadingStore } from "./readingStore";

const [firstCard, ...otherCards] = SAVED_SPREAD.payload.cards;

async function loadReadings(readings) {
  await AsyncStorage.multiSet(readings.map((data) => [`reading:${data.id}`, JSON.stringify({ version: 1, data })]));
  await useReadingStore.getState().load();
  return useReadingStore.getState();
}

function buildSpread(firstCardOverrides) {
  return { ...SAVED_SPREAD, payload: { cards: [{ ...firstCard, ...firstCardOverrides }, ...otherCards] } };
}

beforeEach(async () => {
  useReadingStore.setState(useReadingStore.getInitialState());
  await AsyncStorage.clear();
});

test.each([SAVED_CAST, SAVED_SPREAD])("loads a version 1 $kind reading unchanged", async (reading) => {
  expect((await loadReadings([reading])).items).toEqual([reading]);
});

test("loads all of 2,000 readings, newest first", async () => {
  const readings = Array.from({ length: 2000 }, (_, index) => ({
    ...SAVED_CAST,
    id: String(index),
    createdAt: new Date(Date.UTC(2026, 0, 1, index)).toISOString(),
  }));

  const { items } = await loadReadings(readings);

  expect(items.map((reading) => reading.id)).toEqual(readings.map((reading) => reading.id).reverse());
});

test("keeps one record when a reading is saved twice", async () => {
  await useReadingStore.getState().save(SAVED_CAST);
  await useReadingStore.getState().save(SAVED_CAST);

  expect(useReadingStore.getState().items).toEqual([SAVED_CAST]);
});

test.each([
  ["five lines", { ...SAVED_CAST, payload: { lines: [7, 7, 7, 7, 7] } }],
  ["a line value of 5", { ...SAVED_CAST, payload: { lines: [5, 7, 7, 7, 7, 7] } }],
  ["the payload of the other kind", { ...SAVED_CAST, payload: SAVED_SPREAD.payload }],
  ["a malformed createdAt", { ...SAVED_CAST, createdAt: "yesterday" }],
  ["a utcOffsetMinutes of one day", { ...SAVED_CAST, utcOffsetMinutes: 1440 }],
  ["nine cards", { ...SAVED_SPREAD, payload: { cards: SAVED_SPREAD.payload.cards.slice(0, 9) } }],
  ["card index 78", buildSpread({ index: 78 })],
  ["a repeated card", buildSpread({ index: otherCards[0].index })],
  ["a repeated position", buildSpread({ position: 1 })],
])("counts a reading with %s as unreadable", async (_description, reading) => {
  expect(await loadReadings([reading])).toMatchObject({ items: [], unreadableCount: 1 });
});
