export const PLANS = ["monthly", "yearly", "lifetime"] as const;
export type Plan = (typeof PLANS)[number];

/** The same in both stores. Each plan is its own product, because a Play purchase does not name its base plan. */
export const PRODUCT_IDS: Record<Plan, string> = {
  monthly: "com.tinhlich.app.premium.monthly",
  yearly: "com.tinhlich.app.premium.yearly",
  lifetime: "com.tinhlich.app.premium.lifetime",
};

export const BILLING_PERIOD_MONTHS = { monthly: 1, yearly: 12 } as const;

export interface Product {
  plan: Plan;
  /** Formatted by the store, in the currency of the user's store account. */
  displayPrice: string;
  /** In millionths of that currency's unit. */
  priceMicros: number;
}

/** A subscriber is offered only lifetime: on Play, a second subscription would be billed alongside the first. */
export function selectOfferedProducts(products: Product[], isSubscriber: boolean): Product[] {
  return isSubscriber ? products.filter((product) => product.plan === "lifetime") : products;
}

/** Returns what yearly saves over twelve monthly payments, rounded down, or null when that is unknown or under 1%. */
export function computeYearlySavingPercent(products: Product[]): number | null {
  const monthlyProduct = products.find((product) => product.plan === "monthly");
  const yearlyProduct = products.find((product) => product.plan === "yearly");
  if (!monthlyProduct || !yearlyProduct) return null;
  const monthlyTotalMicros = monthlyProduct.priceMicros * BILLING_PERIOD_MONTHS.yearly;
  const savingPercent = Math.floor((100 * (monthlyTotalMicros - yearlyProduct.priceMicros)) / monthlyTotalMicros);
  return savingPercent > 0 ? savingPercent : null;
}
