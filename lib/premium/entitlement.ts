import { MILLIS_PER_DAY } from "@/lib/calendar/solarDate";

import type { Plan } from "./plans";
import { computeExpiryMillis, type Receipt } from "./receipt";

export const GRACE_PERIOD_DAYS = 3;

/** The store's last confirmed response. Instants are ISO 8601 in UTC. */
export interface Entitlement {
  tier: "free" | "premium";
  plan: Plan | null;
  verifiedAt: string;
  /** Null for the free tier and for lifetime. */
  expiresAt: string | null;
}

/**
 * The grace period covers a renewal that the app could not see. When the store confirms an expiry or a refund, the
 * record itself becomes free, so no grace applies.
 */
export function isPremiumActive({ tier, expiresAt }: Entitlement, nowMillis: number): boolean {
  if (tier === "free") return false;
  return expiresAt === null || nowMillis < Date.parse(expiresAt) + GRACE_PERIOD_DAYS * MILLIS_PER_DAY;
}

/** Returns the entitlement of the receipt that expires last, or the free tier when `receipts` is empty. */
export function createEntitlement(receipts: Receipt[], nowMillis: number): Entitlement {
  const verifiedAt = new Date(nowMillis).toISOString();
  if (receipts.length === 0) return { tier: "free", plan: null, verifiedAt, expiresAt: null };

  const expiriesMillis = receipts.map((receipt) => computeExpiryMillis(receipt, nowMillis));
  const lastExpiryMillis = Math.max(...expiriesMillis);
  const { plan } = receipts[expiriesMillis.indexOf(lastExpiryMillis)];
  const expiresAt = plan === "lifetime" ? null : new Date(lastExpiryMillis).toISOString();
  return { tier: "premium", plan, verifiedAt, expiresAt };
}
