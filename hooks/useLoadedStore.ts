import { useEffect } from "react";
import { type StoreApi, useStore } from "zustand";

import type { LoadState } from "@/stores/storage/loadState";

/** Returns the state of a persisted store, and starts loading it if no other screen has. */
export function useLoadedStore<State extends LoadState>(store: StoreApi<State>): State {
  useEffect(() => {
    void store.getState().load();
  }, [store]);
  return useStore(store);
}
