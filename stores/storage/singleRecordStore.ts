import AsyncStorage from "@react-native-async-storage/async-storage";
import { create, type StoreApi, type UseBoundStore } from "zustand";

import { createLoadState, type LoadState, waitUntilLoaded } from "./loadState";
import { parseRecord, readRecords, type RecordFormat, writeRecord } from "./records";

interface SingleRecordState<Value> extends LoadState {
  value: Value;
  /** Changes `value` after the storage has confirmed, and rejects when it fails. */
  update: (changes: Partial<Value>) => Promise<void>;
}

/** A single record has only one key, so an unreadable value is copied to `unreadable:<name>` before it is replaced. */
async function backUpUnreadableValue<Value>(format: RecordFormat<Value>): Promise<void> {
  const json = await AsyncStorage.getItem(format.name);
  if (json !== null && parseRecord(format, json) === null) {
    await AsyncStorage.setItem(`unreadable:${format.name}`, json);
  }
}

/** Creates a store for one record, which has `defaultValue` until a readable one is stored. */
export function createSingleRecordStore<Value extends object>(
  format: RecordFormat<Value>,
  defaultValue: NoInfer<Value>,
): UseBoundStore<StoreApi<SingleRecordState<Value>>> {
  return create<SingleRecordState<Value>>((setState, getState) => {
    async function readStorage(): Promise<void> {
      const { records, unreadableCount } = await readRecords(format, [format.name]);
      setState({ value: records[0] ?? defaultValue, unreadableCount });
    }

    async function applyChanges(changes: Partial<Value>): Promise<void> {
      await waitUntilLoaded(getState);
      await backUpUnreadableValue(format);
      const value = { ...getState().value, ...changes };
      await writeRecord(format, format.name, value);
      setState({ value, unreadableCount: 0 });
    }

    let lastUpdate = Promise.resolve();

    return {
      ...createLoadState({ getState, setState, readStorage }),
      value: defaultValue,
      update: (changes) => {
        // Updates run in sequence, so that each one merges into the result of the previous one.
        lastUpdate = Promise.allSettled([lastUpdate]).then(() => applyChanges(changes));
        return lastUpdate;
      },
    };
  });
}
