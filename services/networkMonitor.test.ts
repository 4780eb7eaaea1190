import { addNetworkStateListener } from "expo-network";

import { deviceNetworkMonitor } from "./networkMonitor";

jest.mock("expo-network", () => ({
  getNetworkStateAsync: () => Promise.resolve({ isConnected: true, isInternetReachable: false }),
  addNetworkStateListener: jest.fn(),
}));

async function subscribeWithSpy() {
  const onStatus = jest.fn();
  deviceNetworkMonitor.subscribeToStatus(onStatus);
  await Promise.resolve();
  return onStatus;
}

test("reports a connection that the system has not validated as online", async () => {
  expect(await subscribeWithSpy()).toHaveBeenLastCalledWith(true);
});

test("reports a lost connection as offline", async () => {
  const onStatus = await subscribeWithSpy();
  const [listener] = addNetworkStateListener.mock.lastCall;
  listener({ isConnected: false });
  expect(onStatus).toHaveBeenLastCalledWith(false);
});
