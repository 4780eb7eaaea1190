import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { EmptyState } from "@/components/ui/EmptyState";
import { Section } from "@/components/ui/Section";
import { Spinner } from "@/components/ui/Spinner";
import { selectOfferedProducts } from "@/lib/premium/plans";
import { PLATFORM_STORE } from "@/services/platformStore";

import { PurchaseForm } from "./PurchaseForm";
import { useProducts } from "./useProducts";

/** The plans on sale, or the reason why the store cannot show them. */
export function StoreOffer({ isSubscriber }: { isSubscriber: boolean }): ReactNode {
  const { t } = useTranslation(["premium", "common"]);
  const { query, retryQuery } = useProducts();

  if (query.status === "loading") return <Spinner />;
  if (query.status !== "ready") {
    return (
      <EmptyState
        icon="cloud-offline-outline"
        color="neutral"
        title={t("unavailable.title")}
        message={t(`unavailable.${query.status}`, { store: PLATFORM_STORE.name })}
        action={{ label: t("common:actions.retry"), onPress: retryQuery }}
      />
    );
  }
  const products = selectOfferedProducts(query.products, isSubscriber);
  if (products.length === 0) return null;
  if (!isSubscriber) return <PurchaseForm products={products} />;
  return (
    <Section title={t("upgrade")} color="gold">
      <PurchaseForm products={products} />
    </Section>
  );
}
