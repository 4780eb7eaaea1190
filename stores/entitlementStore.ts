import { z } from "zod/v3";

import { createEntitlement, type Entitlement, isPremiumActive } from "@/lib/premium/entitlement";
import { type Plan, PLANS } from "@/lib/premium/plans";
import type { Billing } from "@/services/billing";
import type { Clock } from "@/services/clock";

import { createSingleRecordStore } from "./storage/singleRecordStore";

export type PurchaseOutcome = "purchased" | "cancelled" | "pending";
export type RestoreOutcome = "restored" | "notFound";

interface BillingServices {
  billing: Billing;
  clock: Clock;
}

const entitlementSchema = z
  .object({
    tier: z.enum(["free", "premium"]),
    plan: z.enum(PLANS).nullable(),
    verifiedAt: z.string().datetime(),
    expiresAt: z.string().datetime().nullable(),
  })
  .refine(({ tier, plan }) => (tier === "free") === (plan === null))
  .refine(({ plan, expiresAt }) => (plan === null || plan === "lifetime") === (expiresAt === null));

/** The cached entitlement. Only the functions of this module write it. */
export const useEntitlementStore = createSingleRecordStore<Entitlement>(
  { name: "entitlement", version: 1, schema: entitlementSchema },
  createEntitlement([], 0),
);

// A refresh can overlap another or a purchase. Sequence numbers keep an older response from replacing a newer one.
let nextSequenceNumber = 1;
let savedSequenceNumber = 0;

async function saveEntitlement(entitlement: Entitlement, sequenceNumber: number): Promise<void> {
  if (sequenceNumber < savedSequenceNumber) return;
  savedSequenceNumber = sequenceNumber;
  try {
    await useEntitlementStore.getState().update(entitlement);
  } catch {
    // After a storage failure the entitlement applies in memory, and the next refresh repeats the write.
    // The status keeps a retried read from replacing it with the older record.
    useEntitlementStore.setState({ value: entitlement, status: "ready" });
  }
}

/** Replaces the cached record with the store's response. Never rejects: without a response, the record is kept. */
export async function refreshEntitlement({ billing, clock }: BillingServices): Promise<void> {
  const sequenceNumber = nextSequenceNumber++;
  const receipts = await billing.getReceipts().catch(() => null);
  if (receipts !== null) await saveEntitlement(createEntitlement(receipts, clock.getNowMillis()), sequenceNumber);
}

/** Rejects when the store refuses. Only the outcome `purchased` changes the record. */
export async function purchasePlan({ billing, clock }: BillingServices, plan: Plan): Promise<PurchaseOutcome> {
  const result = await billing.purchase(plan);
  if (result.status === "cancelled" || result.status === "pending") return result.status;

  const receipts = result.status === "purchased" ? [result.receipt] : await billing.getReceipts();
  const nowMillis = clock.getNowMillis();
  const entitlement = createEntitlement(receipts, nowMillis);
  if (!isPremiumActive(entitlement, nowMillis)) {
    throw new Error(`The store returned status "${result.status}" for plan "${plan}" without an active receipt`);
  }
  await saveEntitlement(entitlement, nextSequenceNumber++);
  return "purchased";
}

/** Rejects, and keeps the record, when the store is unreachable or the user does not sign in. */
export async function restorePurchases({ billing, clock }: BillingServices): Promise<RestoreOutcome> {
  const receipts = await billing.restore();
  const nowMillis = clock.getNowMillis();
  const entitlement = createEntitlement(receipts, nowMillis);
  await saveEntitlement(entitlement, nextSequenceNumber++);
  return isPremiumActive(entitlement, nowMillis) ? "restored" : "notFound";
}
