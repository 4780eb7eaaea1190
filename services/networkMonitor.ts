import { addNetworkStateListener, getNetworkStateAsync, type NetworkState } from "expo-network";

export interface NetworkMonitor {
  /** Calls `onStatus` with the current status and after each change. Returns the unsubscribe function. */
  subscribeToStatus: (onStatus: (isOnline: boolean) => void) => () => void;
}

/**
 * Reads the operating system's state and sends no request. `isInternetReachable` is not used: on Android it can stay
 * false on a working network or VPN, and a subscriber's renewals would then never be seen.
 */
export const deviceNetworkMonitor: NetworkMonitor = {
  subscribeToStatus: (onStatus) => {
    const reportState = (state: NetworkState): void => onStatus(state.isConnected === true);
    void getNetworkStateAsync().then(reportState);
    const subscription = addNetworkStateListener(reportState);
    return () => subscription.remove();
  },
};
