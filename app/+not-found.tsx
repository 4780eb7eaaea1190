import { router } from "expo-router";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { EmptyState } from "@/components/ui/EmptyState";
import { Screen } from "@/components/ui/Screen";

export default function NotFoundRoute(): ReactNode {
  const { t } = useTranslation();
  return (
    <Screen title={t("appName")}>
      <EmptyState
        icon="telescope-outline"
        title={t("notFound.title")}
        message={t("notFound.message")}
        action={{ label: t("notFound.action"), onPress: () => router.dismissTo("/") }}
      />
    </Screen>
  );
}
