import { isPremiumActive } from "@/lib/premium/entitlement";
import type { Plan } from "@/lib/premium/plans";
import { useEntitlementStore } from "@/stores/entitlementStore";

import { useNowMillis } from "./useCurrentTime";
import { useLoadedStore } from "./useLoadedStore";

interface CurrentEntitlement {
  /** `loading` until the cached record has been read, so that a paying user never sees the free tier at launch. */
  tier: "loading" | "free" | "premium";
  /** Null unless `tier` is `premium`. */
  plan: Plan | null;
}

/** Returns the tier in effect now, grace period included. */
export function useEntitlement(): CurrentEntitlement {
  const { status, value } = useLoadedStore(useEntitlementStore);
  const nowMillis = useNowMillis();
  if (status === "loading") return { tier: "loading", plan: null };
  return isPremiumActive(value, nowMillis) ? { tier: "premium", plan: value.plan } : { tier: "free", plan: null };
}
