import { addNetworkStateListener } from "expo-network";
import { AppState } from "react-native";

import { deviceNetworkMonitor } from "./networkMonitor";

jest.mock("expo-network", () => ({
  getNetworkStateAsync: () => Promise.resolve({ isConnected: true, isInternetReachable: false }),
  addNetworkStateListener: jest.fn(),
}));
jest.mock("react-native", () => ({ AppState: { addEventListener: jest.fn() } }));

const onStatus = jest.fn();

function waitForQuery() {
  return new Promise(setImmediate);
}

function emitDisconnection() {
  const [listener] = addNetworkStateListener.mock.lastCall;
  listener({ isConnected: false });
}

function emitForeground() {
  const [, listener] = AppState.addEventListener.mock.lastCall;
  listener("active");
}

beforeEach(() => onStatus.mockClear());

test("reports a connection that the system has not validated as online", async () => {
  deviceNetworkMonitor.subscribeToStatus(onStatus);
  await waitForQuery();
  expect(onStatus).toHaveBeenLastCalledWith(true);
});

test("reports a lost connection as offline", async () => {
  deviceNetworkMonitor.subscribeToStatus(onStatus);
  await waitForQuery();
  emitDisconnection();
  expect(onStatus).toHaveBeenLastCalledWith(false);
});

test("discards a query result that is older than an event", async () => {
  deviceNetworkMonitor.subscribeToStatus(onStatus);
  emitDisconnection();
  await waitForQuery();
  expect(onStatus).toHaveBeenLastCalledWith(false);
});

test("reports a reconnection without an event on return to the foreground", async () => {
  deviceNetworkMonitor.subscribeToStatus(onStatus);
  emitDisconnection();
  emitForeground();
  await waitForQuery();
  expect(onStatus).toHaveBeenLastCalledWith(true);
});
