import type { Product } from "@/lib/premium/plans";
import type { Receipt } from "@/lib/premium/receipt";

import type { UnpaidStatus } from "./billing";

export type StoreProduct = Omit<Product, "plan"> & { productId: string };
export type StorePurchase = Omit<Receipt, "plan"> & { productId: string };

/** The JavaScript interface of `modules/store-billing`, identical on iOS and Android. */
export interface StoreBillingModule {
  /** Omits the ids that the store does not sell. */
  getProducts: (productIds: string[]) => Promise<StoreProduct[]>;
  /** Shows the payment sheet. `getProducts` must have returned `productId`. */
  purchase: (productId: string) => Promise<{ status: "purchased"; purchase: StorePurchase } | { status: UnpaidStatus }>;
  /** Returns the paid purchases that are neither expired nor refunded, from the store's cache on the device. */
  getPurchases: () => Promise<StorePurchase[]>;
  /** Updates that cache. On iOS it asks the user to sign in. */
  syncPurchases: () => Promise<void>;
  addListener: (eventName: "onPurchasesUpdated", listener: () => void) => { remove: () => void };
}
