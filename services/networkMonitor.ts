import { addNetworkStateListener, getNetworkStateAsync } from "expo-network";
import { AppState } from "react-native";

export interface NetworkMonitor {
  /** Calls `onStatus` with the current status and after each change. Returns the unsubscribe function. */
  subscribeToStatus: (onStatus: (isOnline: boolean) => void) => () => void;
}

/**
 * Reads the operating system's state and sends no request. A status that is wrongly offline hides a subscriber's
 * renewals, so `isInternetReachable` is not used: on Android it can stay false on a working network or VPN.
 */
export const deviceNetworkMonitor: NetworkMonitor = {
  subscribeToStatus: (onStatus) => {
    let eventCount = 0;

    async function queryStatus(): Promise<void> {
      const initialEventCount = eventCount;
      const { isConnected } = await getNetworkStateAsync();
      // An event that arrived during the query is newer than its result.
      if (eventCount === initialEventCount) onStatus(isConnected === true);
    }

    const networkSubscription = addNetworkStateListener(({ isConnected }) => {
      eventCount++;
      onStatus(isConnected === true);
    });
    // Android can omit the event of a reconnection in the background (https://github.com/expo/expo/issues/47846).
    const appStateSubscription = AppState.addEventListener("change", (appState) => {
      if (appState === "active") void queryStatus();
    });
    void queryStatus();

    return () => {
      networkSubscription.remove();
      appStateSubscription.remove();
    };
  },
};
