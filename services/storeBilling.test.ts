import AsyncStorage from "@react-native-async-storage/async-storage";

import { createFakeStoreModule } from "@/dev/fakes/fakeStoreModule";
import { PRODUCT_IDS } from "@/lib/premium/plans";

import { createStoreBilling } from "./storeBilling";

let storeModule;
let billing;

beforeEach(async () => {
  await AsyncStorage.clear();
  jest.useFakeTimers();
  storeModule = createFakeStoreModule();
  billing = createStoreBilling(storeModule);
});

function resolveAfterOneMinute(value) {
  return new Promise((resolve) => setTimeout(resolve, 60_000, value));
}

describe("getProducts", () => {
  test("returns the plans on sale in display order", async () => {
    storeModule.getProducts = async () => [{ productId: PRODUCT_IDS.lifetime }, { productId: PRODUCT_IDS.monthly }];
    expect(await billing.getProducts()).toMatchObject([{ plan: "monthly" }, { plan: "lifetime" }]);
  });

  test("rejects when the store returns no product", async () => {
    storeModule.getProducts = async () => [];
    await expect(billing.getProducts()).rejects.toThrow("none of the productIds");
  });
});

describe("getReceipts", () => {
  test("ignores a purchase of an unknown product", async () => {
    await storeModule.setPurchases([{ productId: "unknown", purchasedAtMillis: 0 }]);
    expect(await billing.getReceipts()).toEqual([]);
  });

  test("rejects an empty purchase list when the product query fails", async () => {
    storeModule.getProducts = () => Promise.reject(new Error("network error"));
    await expect(billing.getReceipts()).rejects.toThrow("network error");
  });

  describe("after a purchase that the store's cache lacks", () => {
    beforeEach(async () => {
      storeModule.getPurchases = async () => [];
      await billing.purchase("yearly");
    });

    test("includes it within the first minute", async () => {
      jest.advanceTimersByTime(59_999);
      expect(await billing.getReceipts()).toMatchObject([{ plan: "yearly" }]);
    });

    test("omits it after one minute", async () => {
      jest.advanceTimersByTime(60_000);
      expect(await billing.getReceipts()).toEqual([]);
    });
  });
});

test.each([
  ["getReceipts", 0],
  ["restore", 1],
])("%s prompts for sign-in %d times", async (methodName, expectedCount) => {
  jest.spyOn(storeModule, "syncPurchases");
  await billing[methodName]();
  expect(storeModule.syncPurchases).toHaveBeenCalledTimes(expectedCount);
});

describe("the timeout", () => {
  test.each(["getProducts", "getReceipts", "restore", "purchase"])(
    "rejects %s when the store does not respond for 10 seconds",
    async (methodName) => {
      storeModule.setMode("timeout");
      const assertion = expect(billing[methodName]("yearly")).rejects.toThrow("exceeded 10000 ms");
      await jest.advanceTimersByTimeAsync(10_000);
      await assertion;
    },
  );

  test("does not apply to the payment sheet", async () => {
    storeModule.purchase = () => resolveAfterOneMinute({ status: "cancelled" });
    const result = billing.purchase("yearly");
    await jest.advanceTimersByTimeAsync(60_000);
    expect(await result).toEqual({ status: "cancelled" });
  });

  test("does not apply to the sign-in prompt", async () => {
    storeModule.syncPurchases = resolveAfterOneMinute;
    const receipts = billing.restore();
    await jest.advanceTimersByTimeAsync(60_000);
    expect(await receipts).toEqual([]);
  });
});
