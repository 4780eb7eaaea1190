import { useCallback, useEffect } from "react";

import { useServices } from "@/providers/ServicesContext";
import { refreshEntitlement } from "@/stores/entitlementStore";
import { useNetworkStore } from "@/stores/networkStore";

import { useForegroundEffect } from "./useForegroundEffect";

/**
 * Refreshes the entitlement at launch, on reconnection, on return to the foreground and on a store update.
 * Offline it sends no query, because a store then responds from a cache that may be stale or empty.
 */
export function useEntitlementRefresh(): void {
  const services = useServices();
  const isOnline = useNetworkStore((state) => state.isOnline);
  const requestRefresh = useCallback(() => {
    if (isOnline) void refreshEntitlement(services);
  }, [services, isOnline]);

  useForegroundEffect(requestRefresh);
  useEffect(() => services.billing.subscribeToUpdates(requestRefresh), [services, requestRefresh]);
}
