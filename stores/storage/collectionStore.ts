import AsyncStorage from "@react-native-async-storage/async-storage";
import { create, type StoreApi, type UseBoundStore } from "zustand";

import { createLoadState, type LoadState, waitUntilLoaded } from "./loadState";
import { getRecordKey, listRecordKeys, readRecords, type RecordFormat, writeRecord } from "./records";

/** `save` and `remove` change `items` only after the storage has confirmed, and reject when it fails. */
interface CollectionState<Item> extends LoadState {
  items: Item[];
  /** Inserts `item`, or replaces the item that has its id. */
  save: (item: Item) => Promise<void>;
  remove: (id: string) => Promise<void>;
}

/** Creates a store that keeps each item under its own key, and `items` sorted by `compareItems`. */
export function createCollectionStore<Item extends { id: string }>(
  format: RecordFormat<Item>,
  compareItems: (first: Item, second: Item) => number,
): UseBoundStore<StoreApi<CollectionState<Item>>> {
  return create<CollectionState<Item>>((setState, getState) => {
    const getOtherItems = (id: string): Item[] => getState().items.filter((item) => item.id !== id);

    async function readStorage(): Promise<void> {
      const { records, unreadableCount } = await readRecords(format, await listRecordKeys(format));
      setState({ items: records.sort(compareItems), unreadableCount });
    }

    return {
      ...createLoadState({ getState, setState, readStorage }),
      items: [],
      save: async (item) => {
        await waitUntilLoaded(getState);
        await writeRecord(format, getRecordKey(format, item.id), item);
        setState({ items: [...getOtherItems(item.id), item].sort(compareItems) });
      },
      remove: async (id) => {
        await waitUntilLoaded(getState);
        await AsyncStorage.removeItem(getRecordKey(format, id));
        setState({ items: getOtherItems(id) });
      },
    };
  });
}
