import { useEffect } from "react";

import { useServices } from "@/providers/ServicesContext";
import { useNetworkStore } from "@/stores/networkStore";

/** Keeps `useNetworkStore` current. Call it once, in the root layout. */
export function useNetworkMonitor(): void {
  const { networkMonitor } = useServices();
  useEffect(
    () => networkMonitor.subscribeToStatus((isOnline) => useNetworkStore.setState({ isOnline })),
    [networkMonitor],
  );
}
