import { router } from "expo-router";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { EmptyState } from "@/components/ui/EmptyState";
import { Spinner } from "@/components/ui/Spinner";
import { StorageNotice } from "@/components/ui/StorageNotice";
import type { LoadState } from "@/stores/storage/loadState";

/** Shown for an id that the store does not hold: it is loading, it failed to load, or it has no such reading. */
export function MissingReading({ state }: { state: LoadState }): ReactNode {
  const { t } = useTranslation("history");
  if (state.status === "loading") return <Spinner />;
  if (state.status === "failed") return <StorageNotice state={state} />;
  return (
    <EmptyState
      icon="time-outline"
      title={t("notFound.title")}
      message={t("notFound.message")}
      action={{ label: t("notFound.action"), onPress: () => router.dismissTo("/history") }}
    />
  );
}
