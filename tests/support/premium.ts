import { act } from "@testing-library/react-native";

import { createFakeNetworkMonitor } from "@/dev/fakes/fakeNetworkMonitor";
import { createFakeStoreModule } from "@/dev/fakes/fakeStoreModule";
import { buildPremiumRecords } from "@/dev/fakes/premiumRecords";
import { createStoreBilling } from "@/services/storeBilling";

import { advanceTime, renderApp } from "./renderApp";
import { seedRecord } from "./storage";

/** Stores a purchase of `plan` on 2027-01-01, in the app's cache and in the fake store. */
export async function seedPremium(plan) {
  for (const [key, data] of Object.entries(buildPremiumRecords(plan))) await seedRecord(key, data);
}

/** Like `renderApp`, but with a network and a fake store in `billingMode`. Also returns the controls of both. */
export async function renderOnlineApp(url, { billingMode, services, ...options } = {}) {
  const storeModule = createFakeStoreModule(billingMode);
  const networkMonitor = createFakeNetworkMonitor({ isOnline: true });
  const billing = createStoreBilling(storeModule);
  const { t } = await renderApp(url, { ...options, services: { billing, networkMonitor, ...services } });

  async function setOnline(isOnline) {
    act(() => networkMonitor.setOnline(isOnline));
    await advanceTime();
  }

  return { t, storeModule, setOnline };
}
