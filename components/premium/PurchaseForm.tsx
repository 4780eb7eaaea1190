import { type ReactNode, useState } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { Button } from "@/components/ui/Button";
import { Notice } from "@/components/ui/Notice";
import { Text } from "@/components/ui/Text";
import { computeYearlySavingPercent, type Plan, type Product } from "@/lib/premium/plans";
import { PLATFORM_STORE } from "@/services/platformStore";

import { PlanCard } from "./PlanCard";
import { usePurchase } from "./usePurchase";

/** The plan cards, the purchase button and the selected plan's terms. `products` must not be empty. */
export function PurchaseForm({ products }: { products: Product[] }): ReactNode {
  const { t } = useTranslation("premium");
  const { startPurchase, isRunning, isPending, hasFailed } = usePurchase();
  const [preferredPlan, setPreferredPlan] = useState<Plan>("yearly");
  const { plan, displayPrice } = products.find((product) => product.plan === preferredPlan) ?? products[0];
  const store = PLATFORM_STORE.name;
  return (
    <View className="gap-3">
      <View role="radiogroup" aria-label={t("planGroup")} className="gap-2">
        {products.map((product) => (
          <PlanCard
            key={product.plan}
            product={product}
            savingPercent={product.plan === "yearly" ? computeYearlySavingPercent(products) : null}
            selected={product.plan === plan}
            onPress={() => setPreferredPlan(product.plan)}
          />
        ))}
      </View>
      {isPending && <Notice kind="warning" message={t("purchase.pending", { store })} />}
      {hasFailed && <Notice kind="error" message={t("purchase.failed", { store })} />}
      <Button label={t(`plans.${plan}.action`)} busy={isRunning} onPress={() => startPurchase(plan)} />
      <Text variant="label" color="secondary" className="text-center">
        {t(`plans.${plan}.terms`, { store, price: displayPrice })}
      </Text>
    </View>
  );
}
