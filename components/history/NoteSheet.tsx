import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { BottomSheet } from "@/components/ui/BottomSheet";
import { Button } from "@/components/ui/Button";
import { WriteFailedNotice } from "@/components/ui/StorageNotice";
import { TextField } from "@/components/ui/TextField";
import { useAsyncAction } from "@/hooks/useAsyncAction";
import { countReadingCharacters, MAX_NOTE_LENGTH, normalizeReadingText } from "@/lib/history/readingText";
import { type Reading, useReadingStore } from "@/stores/readingStore";

interface NoteSheetProps {
  title: string;
  reading: Reading;
  /** The caller holds the text, so that dismissing the sheet does not discard it. */
  noteText: string;
  onChangeNoteText: (noteText: string) => void;
  onClose: () => void;
}

/** Saves `reading` with `noteText` as its note. */
export function NoteSheet({ title, reading, noteText, onChangeNoteText, onClose }: NoteSheetProps): ReactNode {
  const { t } = useTranslation(["history", "common"]);
  const saveReading = useReadingStore((state) => state.save);
  const lengths = { characterCount: countReadingCharacters(noteText), maxLength: MAX_NOTE_LENGTH };
  const isTooLong = lengths.characterCount > MAX_NOTE_LENGTH;

  const saveAction = useAsyncAction(async () => {
    await saveReading({ ...reading, note: normalizeReadingText(noteText) });
    onClose();
  });

  return (
    <BottomSheet title={title} onClose={onClose}>
      <TextField
        multiline
        label={t("note.label")}
        placeholder={t("note.placeholder")}
        hint={t("note.length", lengths)}
        error={isTooLong ? t("tooLong", lengths) : undefined}
        value={noteText}
        onChangeText={onChangeNoteText}
      />
      {saveAction.hasFailed && <WriteFailedNotice />}
      <Button
        label={t("common:actions.save")}
        disabled={isTooLong}
        busy={saveAction.isRunning}
        onPress={saveAction.run}
      />
    </BottomSheet>
  );
}
