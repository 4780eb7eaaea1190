import { type ReactNode, useState } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { NoteSheet } from "@/components/history/NoteSheet";
import { Button } from "@/components/ui/Button";
import { ConfirmSheet } from "@/components/ui/ConfirmSheet";
import { UnsavedChangesGuard } from "@/components/ui/UnsavedChangesGuard";
import { useBottomInset } from "@/hooks/useContentPadding";
import { type Reading, useReadingStore } from "@/stores/readingStore";

interface ReadingActionsProps {
  reading: Reading;
  restartLabel: string;
  onRestart: () => void;
}

/** The bar below a new reading. Restarting or leaving asks first if that would discard a typed question or note. */
export function ReadingActions({ reading, restartLabel, onRestart }: ReadingActionsProps): ReactNode {
  const { t } = useTranslation(["history", "common"]);
  const paddingBottom = useBottomInset();
  const [noteText, setNoteText] = useState("");
  const [openSheet, setOpenSheet] = useState<"save" | "discard" | null>(null);
  const closeSheet = (): void => setOpenSheet(null);
  const isSaved = useReadingStore((state) => state.items.some((item) => item.id === reading.id));
  const hasUnsavedText = !isSaved && (reading.question !== null || noteText.trim() !== "");
  return (
    <View className="border-t border-hairline bg-sheet px-4 pt-3" style={{ paddingBottom }}>
      <View className="flex-row flex-wrap gap-2">
        <View className="grow">
          <Button
            variant="plain"
            label={restartLabel}
            onPress={hasUnsavedText ? () => setOpenSheet("discard") : onRestart}
          />
        </View>
        <View className="grow">
          <Button
            icon={isSaved ? "checkmark" : "bookmark-outline"}
            label={isSaved ? t("save.done") : t("common:actions.save")}
            disabled={isSaved}
            onPress={() => setOpenSheet("save")}
          />
        </View>
      </View>
      {openSheet === "save" && (
        <NoteSheet
          title={t("save.title")}
          reading={reading}
          noteText={noteText}
          onChangeNoteText={setNoteText}
          onClose={closeSheet}
        />
      )}
      {openSheet === "discard" && (
        <ConfirmSheet
          title={t("discard.title")}
          message={t("discard.message")}
          confirmLabel={t("discard.action")}
          onConfirm={onRestart}
          onClose={closeSheet}
        />
      )}
      <UnsavedChangesGuard hasChanges={hasUnsavedText} />
    </View>
  );
}
