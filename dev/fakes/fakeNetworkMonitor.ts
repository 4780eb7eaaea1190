import type { NetworkMonitor } from "@/services/networkMonitor";

interface FakeNetworkMonitor extends NetworkMonitor {
  setOnline: (isOnline: boolean) => void;
}

export function createFakeNetworkMonitor({ isOnline }: { isOnline: boolean }): FakeNetworkMonitor {
  let currentStatus = isOnline;
  const listeners = new Set<(isOnline: boolean) => void>();
  return {
    subscribeToStatus: (onStatus) => {
      listeners.add(onStatus);
      onStatus(currentStatus);
      return () => listeners.delete(onStatus);
    },
    setOnline: (nextStatus) => {
      currentStatus = nextStatus;
      listeners.forEach((onStatus) => onStatus(nextStatus));
    },
  };
}
