import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import type { LoadState } from "@/stores/storage/loadState";

import { Notice } from "./Notice";

/** Reports a failed read or unreadable records of one store. Renders nothing when the store is intact. */
export function StorageNotice({ state }: { state: LoadState }): ReactNode {
  const { t } = useTranslation();
  if (state.status === "failed") {
    return (
      <Notice
        kind="error"
        message={t("storage.loadFailed")}
        action={{ label: t("actions.retry"), onPress: state.load }}
      />
    );
  }
  if (state.unreadableCount === 0) return null;
  return <Notice kind="warning" message={t("storage.unreadable", { recordCount: state.unreadableCount })} />;
}

export function WriteFailedNotice(): ReactNode {
  const { t } = useTranslation();
  return <Notice kind="error" message={t("storage.writeFailed")} />;
}
