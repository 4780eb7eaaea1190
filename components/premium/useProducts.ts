import { useEffect, useState } from "react";

import type { Product } from "@/lib/premium/plans";
import { useServices } from "@/providers/ServicesContext";
import { useNetworkStore } from "@/stores/networkStore";

type ProductQuery = { status: "loading" } | { status: "offline" | "failed" } | { status: "ready"; products: Product[] };

/** Queries the store's products as soon as the phone is online, and again after `retryQuery`. */
export function useProducts(): { query: ProductQuery; retryQuery: () => void } {
  const { billing } = useServices();
  const isOffline = useNetworkStore((state) => state.isOnline === false);
  const [query, setQuery] = useState<ProductQuery>({ status: "loading" });

  useEffect(() => {
    if (query.status !== "loading" || isOffline) return;
    let isCurrent = true;
    billing.getProducts().then(
      (products) => isCurrent && setQuery({ status: "ready", products }),
      () => isCurrent && setQuery({ status: "failed" }),
    );
    return () => {
      isCurrent = false;
    };
  }, [billing, query.status, isOffline]);

  return {
    // Loaded products stay on screen, so that a network change cannot unmount a purchase in progress.
    query: isOffline && query.status !== "ready" ? { status: "offline" } : query,
    retryQuery: () => setQuery({ status: "loading" }),
  };
}
