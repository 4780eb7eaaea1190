import { type ReactNode, useState } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { Button } from "@/components/ui/Button";
import { useBottomInset } from "@/hooks/useContentPadding";
import { type Reading, useReadingStore } from "@/stores/readingStore";

import { NoteEditor } from "./NoteEditor";

interface ReadingActionsProps {
  reading: Reading;
  restartLabel: string;
  onRestart: () => void;
}

/** The bar below a new reading. */
export function ReadingActions({ reading, restartLabel, onRestart }: ReadingActionsProps): ReactNode {
  const { t } = useTranslation(["history", "common"]);
  const paddingBottom = useBottomInset();
  const [isEditorOpen, setIsEditorOpen] = useState(false);
  const isSaved = useReadingStore((state) => state.items.some((item) => item.id === reading.id));
  return (
    <View className="border-t border-hairline bg-sheet px-4 pt-3" style={{ paddingBottom }}>
      <View className="flex-row flex-wrap gap-2">
        <View className="grow">
          <Button variant="plain" label={restartLabel} onPress={onRestart} />
        </View>
        <View className="grow">
          <Button
            icon={isSaved ? "checkmark" : "bookmark-outline"}
            label={isSaved ? t("save.done") : t("common:actions.save")}
            disabled={isSaved}
            onPress={() => setIsEditorOpen(true)}
          />
        </View>
      </View>
      <NoteEditor
        title={t("save.title")}
        reading={reading}
        isOpen={isEditorOpen}
        onClose={() => setIsEditorOpen(false)}
      />
    </View>
  );
}
