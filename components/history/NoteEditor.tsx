import { type ReactNode, useState } from "react";
import { useTranslation } from "react-i18next";

import { BottomSheet } from "@/components/ui/BottomSheet";
import { Button } from "@/components/ui/Button";
import { WriteFailedNotice } from "@/components/ui/StorageNotice";
import { TextField } from "@/components/ui/TextField";
import { UnsavedChangesGuard } from "@/components/ui/UnsavedChangesGuard";
import { useAsyncAction } from "@/hooks/useAsyncAction";
import { countReadingCharacters, MAX_NOTE_LENGTH, normalizeReadingText } from "@/lib/history/readingText";
import { type Reading, useReadingStore } from "@/stores/readingStore";

interface NoteEditorProps {
  title: string;
  reading: Reading;
  isOpen: boolean;
  onClose: () => void;
}

/** Saves `reading` with a note. It stays mounted while closed, so that dismissing the sheet keeps the typed text. */
export function NoteEditor({ title, reading, isOpen, onClose }: NoteEditorProps): ReactNode {
  const { t } = useTranslation(["history", "common"]);
  const saveReading = useReadingStore((state) => state.save);
  const [unsavedText, setUnsavedText] = useState<string | null>(null);
  const text = unsavedText ?? reading.note ?? "";
  const note = normalizeReadingText(text);
  const lengths = { characterCount: countReadingCharacters(text), maxLength: MAX_NOTE_LENGTH };
  const isTooLong = lengths.characterCount > MAX_NOTE_LENGTH;

  const saveAction = useAsyncAction(async () => {
    await saveReading({ ...reading, note });
    setUnsavedText(null);
    onClose();
  });

  return (
    <>
      <UnsavedChangesGuard hasChanges={note !== reading.note} />
      {isOpen && (
        <BottomSheet title={title} onClose={onClose}>
          <TextField
            multiline
            label={t("note.label")}
            placeholder={t("note.placeholder")}
            hint={t("note.length", lengths)}
            error={isTooLong ? t("tooLong", lengths) : undefined}
            value={text}
            onChangeText={setUnsavedText}
          />
          {saveAction.hasFailed && <WriteFailedNotice />}
          <Button
            label={t("common:actions.save")}
            disabled={isTooLong}
            busy={saveAction.isRunning}
            onPress={saveAction.run}
          />
        </BottomSheet>
      )}
    </>
  );
}
