import { getSolarMonthDayCount } from "@/lib/calendar/solarDate";

import { BILLING_PERIOD_MONTHS, type Plan } from "./plans";

/** A paid purchase that the store lists as owned. */
export interface Receipt {
  plan: Plan;
  /** Play keeps this at the first payment across renewals. */
  purchasedAtMillis: number;
  /** The end of the paid period. Only App Store subscriptions have it. */
  expiresAtMillis?: number;
  /** Present while the App Store retries a failed renewal and keeps the subscription in service. */
  billingGraceEndsAtMillis?: number;
}

/** Adds calendar months in UTC. A day that the resulting month lacks becomes its last day. */
function addMonths(utcMillis: number, monthCount: number): number {
  const date = new Date(utcMillis);
  const day = date.getUTCDate();
  date.setUTCMonth(date.getUTCMonth() + monthCount, 1);
  return date.setUTCDate(Math.min(day, getSolarMonthDayCount(date.getUTCFullYear(), date.getUTCMonth() + 1)));
}

/**
 * Returns Infinity for lifetime. Play reports no expiry, so its subscriptions get the first renewal after `nowMillis`.
 * Pauses and holds move the real date, so that estimate only bounds the cache and must not be displayed.
 */
export function computeExpiryMillis(receipt: Receipt, nowMillis: number): number {
  const { plan, purchasedAtMillis, expiresAtMillis, billingGraceEndsAtMillis = 0 } = receipt;
  if (plan === "lifetime") return Infinity;
  if (expiresAtMillis !== undefined) return Math.max(expiresAtMillis, billingGraceEndsAtMillis);
  const periodMonths = BILLING_PERIOD_MONTHS[plan];
  let monthCount: number = periodMonths;
  while (addMonths(purchasedAtMillis, monthCount) <= nowMillis) monthCount += periodMonths;
  return addMonths(purchasedAtMillis, monthCount);
}
