import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { EmptyState } from "@/components/ui/EmptyState";

export function NoMatchingProfile(): ReactNode {
  const { t } = useTranslation("profiles");
  return (
    <EmptyState icon="search" color="profiles" title={t("search.emptyTitle")} message={t("search.emptyMessage")} />
  );
}
