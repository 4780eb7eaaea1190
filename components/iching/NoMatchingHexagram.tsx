import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { EmptyState } from "@/components/ui/EmptyState";

export function NoMatchingHexagram({ onShowAll }: { onShowAll: () => void }): ReactNode {
  const { t } = useTranslation("iching");
  return (
    <EmptyState
      icon="search"
      color="iching"
      title={t("browser.noMatchTitle")}
      message={t("browser.noMatchMessage")}
      action={{ label: t("browser.showAll"), onPress: onShowAll }}
    />
  );
}
