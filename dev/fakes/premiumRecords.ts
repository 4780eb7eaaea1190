import { createEntitlement } from "@/lib/premium/entitlement";
import { type Plan, PRODUCT_IDS } from "@/lib/premium/plans";

const purchasedAtMillis = Date.parse("2027-01-01T00:00:00Z");

/** Returns the data, by storage key, of a phone whose user bought `plan` from the fake store on 2027-01-01. */
export function buildPremiumRecords(plan: Plan = "lifetime"): Record<string, unknown> {
  return {
    entitlement: createEntitlement([{ plan, purchasedAtMillis }], purchasedAtMillis),
    fakePurchases: [{ productId: PRODUCT_IDS[plan], purchasedAtMillis }],
  };
}
