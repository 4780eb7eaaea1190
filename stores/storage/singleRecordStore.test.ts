import AsyncStorage from "@react-native-async-storage/async-storage";
import { z } from "zod/v3";

import { createSingleRecordStore } from "./singleRecordStore";

const FORMAT = { name: "size", version: 1, schema: z.object({ width: z.number(), height: z.number() }) };
const DEFAULT_VALUE = { width: 0, height: 0 };
const STORED_JSON = '{"version":1,"data":{"width":3,"height":4}}';

const createStore = () => createSingleRecordStore(FORMAT, DEFAULT_VALUE);

beforeEach(() => AsyncStorage.clear());

describe.each([
  ["corrupt JSON", '{"version":1,'],
  ["a wrong shape", '{"version":1,"data":{"width":"3"}}'],
  ["a newer version", '{"version":2,"data":{"width":3,"height":4}}'],
])("a record with %s", (_, json) => {
  beforeEach(() => AsyncStorage.setItem("size", json));

  test("loads as the default value and is counted as unreadable", async () => {
    const store = createStore();
    await store.getState().load();
    expect(store.getState()).toMatchObject({ status: "ready", value: DEFAULT_VALUE, unreadableCount: 1 });
  });

  test("is copied before an update replaces it", async () => {
    await createStore().getState().update({ width: 5 });
    expect(await AsyncStorage.getItem("unreadable:size")).toBe(json);
  });
});

test("an update before loading keeps the other stored fields", async () => {
  await AsyncStorage.setItem("size", STORED_JSON);
  await createStore().getState().update({ width: 5 });
  expect(JSON.parse(await AsyncStorage.getItem("size")).data).toEqual({ width: 5, height: 4 });
});

test("concurrent updates of different fields both apply", async () => {
  const store = createStore();
  await Promise.all([store.getState().update({ width: 5 }), store.getState().update({ height: 6 })]);
  expect(store.getState().value).toEqual({ width: 5, height: 6 });
});

test("an update writes nothing when the read fails", async () => {
  await AsyncStorage.setItem("size", STORED_JSON);
  AsyncStorage.multiGet.mockRejectedValueOnce(new Error("I/O error"));
  await expect(createStore().getState().update({ width: 5 })).rejects.toThrow('received "failed"');
  expect(await AsyncStorage.getItem("size")).toBe(STORED_JSON);
});

test("a failed write is not applied and does not block the next update", async () => {
  const store = createStore();
  AsyncStorage.setItem.mockRejectedValueOnce(new Error("disk full"));
  await expect(store.getState().update({ width: 5 })).rejects.toThrow("disk full");
  await store.getState().update({ height: 6 });
  expect(store.getState().value).toEqual({ width: 0, height: 6 });
});
