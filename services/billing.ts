import type { Plan, Product } from "@/lib/premium/plans";
import type { Receipt } from "@/lib/premium/receipt";

/** A `pending` purchase awaits approval or payment outside the app, and arrives later as an update. */
export type UnpaidStatus = "cancelled" | "pending" | "alreadyOwned";

export type PurchaseResult = { status: "purchased"; receipt: Receipt } | { status: UnpaidStatus };

/** Each promise rejects when the store refuses or a query times out. Prompts and payment sheets have no timeout. */
export interface Billing {
  /** Returns the plans on sale, at least one, in the order of `PLANS`. */
  getProducts: () => Promise<Product[]>;
  purchase: (plan: Plan) => Promise<PurchaseResult>;
  /** Returns what the store account owns, without a prompt. An empty list confirms that it owns nothing. */
  getReceipts: () => Promise<Receipt[]>;
  /** Like `getReceipts`, but may ask the user to sign in, so only a tap may call it. */
  restore: () => Promise<Receipt[]>;
  /** Calls `onUpdate` when the store reports a change, such as an approval. Returns the unsubscribe function. */
  subscribeToUpdates: (onUpdate: () => void) => () => void;
}
