import { z } from "zod/v3";

import { PRODUCT_IDS } from "@/lib/premium/plans";
import type { StoreBillingModule, StoreProduct, StorePurchase } from "@/services/storeBillingModule";
import { readRecords, type RecordFormat, writeRecord } from "@/stores/storage/records";

/** `cancel`, `pending` and `decline` affect only the payment sheet. `timeout` and `fail` affect every query. */
export const FAKE_BILLING_MODES = ["succeed", "cancel", "pending", "decline", "timeout", "fail"] as const;
export type FakeBillingMode = (typeof FAKE_BILLING_MODES)[number];

export interface FakeStoreModule extends StoreBillingModule {
  setMode: (mode: FakeBillingMode) => void;
  /** Replaces what the account owns and emits an update, as an approval or a refund does. */
  setPurchases: (purchases: StorePurchase[]) => Promise<void>;
}

const PRODUCTS: StoreProduct[] = [
  { productId: PRODUCT_IDS.monthly, displayPrice: "29.000 ₫", priceMicros: 29_000e6 },
  { productId: PRODUCT_IDS.yearly, displayPrice: "199.000 ₫", priceMicros: 199_000e6 },
  { productId: PRODUCT_IDS.lifetime, displayPrice: "499.000 ₫", priceMicros: 499_000e6 },
];

const PURCHASES_FORMAT: RecordFormat<StorePurchase[]> = {
  name: "fakePurchases",
  version: 1,
  schema: z.array(z.object({ productId: z.string(), purchasedAtMillis: z.number() })),
};

async function readPurchases(): Promise<StorePurchase[]> {
  const { records } = await readRecords(PURCHASES_FORMAT, [PURCHASES_FORMAT.name]);
  return records.flat();
}

/** Stands in for `modules/store-billing`. Purchases survive a reload, and subscriptions renew without end. */
export function createFakeStoreModule(initialMode: FakeBillingMode = "succeed"): FakeStoreModule {
  let mode = initialMode;
  const listeners = new Set<() => void>();

  async function simulateConnection(): Promise<void> {
    if (mode === "fail") throw new Error('The fake store refuses queries in mode "fail"');
    if (mode === "timeout") await new Promise(() => {});
  }

  async function setPurchases(purchases: StorePurchase[]): Promise<void> {
    await writeRecord(PURCHASES_FORMAT, PURCHASES_FORMAT.name, purchases);
    listeners.forEach((listener) => listener());
  }

  return {
    getProducts: async (productIds) => {
      await simulateConnection();
      return PRODUCTS.filter((product) => productIds.includes(product.productId));
    },
    purchase: async (productId) => {
      if (mode === "cancel") return { status: "cancelled" };
      if (mode === "pending") return { status: "pending" };
      if (mode === "decline") throw new Error(`The fake store refuses productId ${productId} in mode "decline"`);
      const purchases = await readPurchases();
      if (purchases.some((purchase) => purchase.productId === productId)) return { status: "alreadyOwned" };
      const purchase = { productId, purchasedAtMillis: Date.now() };
      await setPurchases([...purchases, purchase]);
      return { status: "purchased", purchase };
    },
    getPurchases: async () => {
      await simulateConnection();
      return readPurchases();
    },
    syncPurchases: () => Promise.resolve(),
    addListener: (_eventName, listener) => {
      listeners.add(listener);
      return { remove: () => listeners.delete(listener) };
    },
    setMode: (nextMode) => {
      mode = nextMode;
    },
    setPurchases,
  };
}
