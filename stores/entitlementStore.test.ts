import AsyncStorage from "@react-native-async-storage/async-storage";

import { createFakeStoreModule } from "@/dev/fakes/fakeStoreModule";
import { PRODUCT_IDS } from "@/lib/premium/plans";
import { createStoreBilling } from "@/services/storeBilling";
import yearlyRecord from "@/tests/fixtures/storage/entitlement.v1.json";

import { purchasePlan, refreshEntitlement, restorePurchases, useEntitlementStore } from "./entitlementStore";

let storeModule;
let services;

const getEntitlement = () => useEntitlementStore.getState().value;

async function loadRecord(record) {
  await AsyncStorage.setItem("entitlement", JSON.stringify(record));
  await useEntitlementStore.getState().load();
}

function setOwnedPlan(plan, purchaseDate = "2027-01-01") {
  return storeModule.setPurchases([{ productId: PRODUCT_IDS[plan], purchasedAtMillis: Date.parse(purchaseDate) }]);
}

beforeEach(async () => {
  await AsyncStorage.clear();
  jest.useFakeTimers({ now: new Date("2027-01-07T03:00:00Z") });
  useEntitlementStore.setState(useEntitlementStore.getInitialState());
  storeModule = createFakeStoreModule();
  services = { billing: createStoreBilling(storeModule), clock: { getNowMillis: () => Date.now() } };
});

describe("the stored record", () => {
  test("loads from version 1", async () => {
    await loadRecord(yearlyRecord);
    expect(getEntitlement()).toEqual(yearlyRecord.data);
  });

  test.each([{ expiresAt: null }, { expiresAt: "next year" }, { plan: null }, { plan: "lifetime" }])(
    "is unreadable when a yearly record has %j",
    async (changes) => {
      await loadRecord({ version: 1, data: { ...yearlyRecord.data, ...changes } });
      expect(useEntitlementStore.getState()).toMatchObject({ unreadableCount: 1, value: { tier: "free" } });
    },
  );
});

describe("refreshEntitlement", () => {
  test("extends a subscription that the store still lists", async () => {
    await setOwnedPlan("monthly", "2026-03-20");
    await refreshEntitlement(services);
    expect(getEntitlement().expiresAt).toBe("2027-01-20T00:00:00.000Z");
  });

  test("ends Premium when the store confirms that nothing is owned", async () => {
    await loadRecord(yearlyRecord);
    await refreshEntitlement(services);
    expect(getEntitlement().tier).toBe("free");
  });

  test.each(["fail", "timeout"])("keeps the cached record in store mode %s", async (mode) => {
    await loadRecord(yearlyRecord);
    storeModule.setMode(mode);
    await Promise.all([refreshEntitlement(services), jest.advanceTimersByTimeAsync(10_000)]);
    expect(getEntitlement()).toEqual(yearlyRecord.data);
  });

  test("keeps a confirmed entitlement when a failed read is retried", async () => {
    services.billing.getReceipts = async () => [{ plan: "lifetime", purchasedAtMillis: 0 }];
    AsyncStorage.multiGet.mockRejectedValueOnce(new Error("database is locked"));
    await refreshEntitlement(services);
    await useEntitlementStore.getState().load();
    expect(getEntitlement().plan).toBe("lifetime");
  });

  test("recovers Premium when the cached record is unreadable", async () => {
    await loadRecord("corrupt");
    await setOwnedPlan("lifetime");
    await refreshEntitlement(services);
    expect(getEntitlement().plan).toBe("lifetime");
  });

  test("discards a response that was requested before a purchase", async () => {
    services.billing.getReceipts = () => new Promise((resolve) => setTimeout(resolve, 5000, []));
    const refresh = refreshEntitlement(services);
    await purchasePlan(services, "yearly");
    await Promise.all([refresh, jest.advanceTimersByTimeAsync(5000)]);
    expect(getEntitlement().plan).toBe("yearly");
  });
});

describe("purchasePlan", () => {
  test("stores the entitlement of the receipt", async () => {
    await purchasePlan(services, "yearly");
    expect(JSON.parse(await AsyncStorage.getItem("entitlement"))).toEqual(yearlyRecord);
  });

  test.each(["cancel", "pending", "decline", "fail"])("changes nothing in store mode %s", async (mode) => {
    await loadRecord(yearlyRecord);
    storeModule.setMode(mode);
    await Promise.allSettled([purchasePlan(services, "lifetime")]);
    expect(getEntitlement()).toEqual(yearlyRecord.data);
  });

  test("grants a plan that the account already owns", async () => {
    await setOwnedPlan("lifetime");
    await purchasePlan(services, "lifetime");
    expect(getEntitlement().plan).toBe("lifetime");
  });

  test("rejects when the store returns an expired transaction", async () => {
    storeModule.purchase = async () => ({
      status: "purchased",
      purchase: { purchasedAtMillis: 0, expiresAtMillis: 1 },
    });
    await expect(purchasePlan(services, "monthly")).rejects.toThrow("without an active receipt");
  });

  test("grants Premium in memory when the write fails", async () => {
    storeModule.purchase = async () => ({ status: "purchased", purchase: { purchasedAtMillis: Date.now() } });
    AsyncStorage.setItem.mockRejectedValueOnce(new Error("disk full"));
    await purchasePlan(services, "yearly");
    expect(getEntitlement().plan).toBe("yearly");
  });
});

test("restorePurchases keeps the cached record when the sign-in is cancelled", async () => {
  await loadRecord(yearlyRecord);
  storeModule.syncPurchases = () => Promise.reject(new Error("userCancelled"));
  await expect(restorePurchases(services)).rejects.toThrow("userCancelled");
  expect(getEntitlement()).toEqual(yearlyRecord.data);
});
