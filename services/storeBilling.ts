import { type Plan, PLANS, type Product, PRODUCT_IDS } from "@/lib/premium/plans";
import type { Receipt } from "@/lib/premium/receipt";

import type { Billing, PurchaseResult } from "./billing";
import type { StoreBillingModule, StorePurchase } from "./storeBillingModule";

const STORE_TIMEOUT_MS = 10_000;

/** Closing a payment sheet starts a refresh, and for this long the store's cache may still lack the new purchase. */
const PURCHASE_PROPAGATION_MS = 60_000;

function applyTimeout<Result>(query: Promise<Result>): Promise<Result> {
  return new Promise((resolve, reject) => {
    const timer = setTimeout(() => reject(new Error(`Store query exceeded ${STORE_TIMEOUT_MS} ms`)), STORE_TIMEOUT_MS);
    void query.then(resolve, reject).finally(() => clearTimeout(timer));
  });
}

/** Adds its plan to each record, in the order of `PLANS`, and drops the records of any other product. */
function attachPlans<Item extends { productId: string }>(records: Item[]): (Item & { plan: Plan })[] {
  return PLANS.flatMap((plan) =>
    records.filter((record) => record.productId === PRODUCT_IDS[plan]).map((record) => ({ ...record, plan })),
  );
}

export function createStoreBilling(storeModule: StoreBillingModule): Billing {
  const recentPurchases = new Set<StorePurchase>();

  async function getProducts(): Promise<Product[]> {
    const productIds = Object.values(PRODUCT_IDS);
    const products = attachPlans(await applyTimeout(storeModule.getProducts(productIds)));
    if (products.length === 0) throw new Error(`The store returned none of the productIds ${productIds.join(", ")}`);
    return products;
  }

  async function purchase(plan: Plan): Promise<PurchaseResult> {
    // Play rejects stale product details. Querying here puts that step, and not the payment sheet, under the timeout.
    await getProducts();
    const result = await storeModule.purchase(PRODUCT_IDS[plan]);
    if (result.status !== "purchased") return result;

    recentPurchases.add(result.purchase);
    setTimeout(() => recentPurchases.delete(result.purchase), PURCHASE_PROPAGATION_MS);
    return { status: "purchased", receipt: { ...result.purchase, plan } };
  }

  async function getReceipts(): Promise<Receipt[]> {
    // An unreachable store can respond from an empty cache, so the list is valid only if the product query succeeds too.
    const [purchases] = await Promise.all([applyTimeout(storeModule.getPurchases()), getProducts()]);
    return attachPlans([...purchases, ...recentPurchases]);
  }

  async function restore(): Promise<Receipt[]> {
    await storeModule.syncPurchases();
    return getReceipts();
  }

  function subscribeToUpdates(onUpdate: () => void): () => void {
    const subscription = storeModule.addListener("onPurchasesUpdated", onUpdate);
    return () => subscription.remove();
  }

  return { getProducts, purchase, getReceipts, restore, subscribeToUpdates };
}
