import { router, useLocalSearchParams } from "expo-router";
import { type ReactNode, useEffect, useState } from "react";
import { useTranslation } from "react-i18next";

import { MissingReading } from "@/components/history/MissingReading";
import { SavedReading } from "@/components/history/SavedReading";
import { ConfirmSheet } from "@/components/ui/ConfirmSheet";
import { IconButton } from "@/components/ui/IconButton";
import { Screen } from "@/components/ui/Screen";
import { useLoadedStore } from "@/hooks/useLoadedStore";
import { useReadingStore } from "@/stores/readingStore";

export default function SavedReadingRoute(): ReactNode {
  const { t } = useTranslation(["history", "common"]);
  const { id } = useLocalSearchParams<{ id: string }>();
  const store = useLoadedStore(useReadingStore);
  const reading = store.items.find((item) => item.id === id);
  const [isConfirming, setIsConfirming] = useState(false);
  const [isDeleted, setIsDeleted] = useState(false);

  async function deleteReading(): Promise<void> {
    await store.remove(id);
    setIsDeleted(true);
  }

  // Navigation waits for the render that unmounts the note's `UnsavedChangesGuard`.
  useEffect(() => {
    if (isDeleted) router.dismissTo("/history");
  }, [isDeleted]);

  return (
    <Screen
      title={reading ? t(`kinds.${reading.kind}`) : t("title")}
      actions={
        reading && <IconButton icon="trash-outline" label={t("delete.action")} onPress={() => setIsConfirming(true)} />
      }
    >
      {reading && <SavedReading key={reading.id} reading={reading} />}
      {!reading && !isDeleted && <MissingReading state={store} />}
      {isConfirming && (
        <ConfirmSheet
          title={t("delete.title")}
          message={t("delete.message")}
          confirmLabel={t("common:actions.delete")}
          onConfirm={deleteReading}
          onClose={() => setIsConfirming(false)}
        />
      )}
    </Screen>
  );
}
