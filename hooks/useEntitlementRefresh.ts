import { useEffect } from "react";
import { AppState } from "react-native";

import { useServices } from "@/providers/ServicesContext";
import { refreshEntitlement } from "@/stores/entitlementStore";
import { useNetworkStore } from "@/stores/networkStore";

/**
 * Refreshes the entitlement at launch, on reconnection, on return to the foreground and on a store update.
 * Offline it asks nothing, because a store then answers from a cache that may be stale or empty.
 */
export function useEntitlementRefresh(): void {
  const services = useServices();
  const isOnline = useNetworkStore((state) => state.isOnline);

  useEffect(() => {
    if (!isOnline) return;
    void refreshEntitlement(services);
    const unsubscribeFromUpdates = services.billing.subscribeToUpdates(() => void refreshEntitlement(services));
    const appStateSubscription = AppState.addEventListener("change", (appState) => {
      if (appState === "active") void refreshEntitlement(services);
    });
    return () => {
      unsubscribeFromUpdates();
      appStateSubscription.remove();
    };
  }, [services, isOnline]);
}
