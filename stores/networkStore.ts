import { create } from "zustand";

/** `isOnline` is null until the `NetworkMonitor` first reports. It is not persisted. */
export const useNetworkStore = create<{ isOnline: boolean | null }>(() => ({ isOnline: null }));
