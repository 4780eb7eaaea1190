import { router, useNavigation } from "expo-router";
import { useState } from "react";

import { useAsyncAction } from "@/hooks/useAsyncAction";
import type { Plan } from "@/lib/premium/plans";
import { useServices } from "@/providers/ServicesContext";
import { purchasePlan } from "@/stores/entitlementStore";

interface Purchase {
  startPurchase: (plan: Plan) => Promise<void>;
  isRunning: boolean;
  /** The store reports nothing when a pending purchase is declined, so this must not disable the screen. */
  isPending: boolean;
  hasFailed: boolean;
}

/** Buys a plan, and returns to the previous screen on success. */
export function usePurchase(): Purchase {
  const services = useServices();
  const navigation = useNavigation();
  const [isPending, setIsPending] = useState(false);

  const { run, isRunning, hasFailed } = useAsyncAction(async (plan: Plan) => {
    setIsPending(false);
    const outcome = await purchasePlan(services, plan);
    setIsPending(outcome === "pending");
    // The user may have left this screen while the store was processing the payment.
    if (outcome === "purchased" && navigation.isFocused()) router.back();
  });

  return { startPurchase: run, isRunning, isPending, hasFailed };
}
