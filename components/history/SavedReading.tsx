import { type ReactNode, useState } from "react";
import { useTranslation } from "react-i18next";

import { CastView } from "@/components/iching/CastView";
import { SpreadView } from "@/components/tarot/SpreadView";
import { Button } from "@/components/ui/Button";
import { Disclaimer } from "@/components/ui/Disclaimer";
import { IconButton } from "@/components/ui/IconButton";
import { Text } from "@/components/ui/Text";
import { UnsavedChangesGuard } from "@/components/ui/UnsavedChangesGuard";
import { normalizeReadingText } from "@/lib/history/readingText";
import type { Reading } from "@/stores/readingStore";

import { NoteSheet } from "./NoteSheet";
import { useReadingTime } from "./useReadingTime";
import { UserTextCard } from "./UserTextCard";

function ReadingNote({ reading }: { reading: Reading }): ReactNode {
  const { t } = useTranslation("history");
  const [noteText, setNoteText] = useState(reading.note ?? "");
  const [isEditorOpen, setIsEditorOpen] = useState(false);
  const openEditor = (): void => setIsEditorOpen(true);
  return (
    <>
      {reading.note === null ? (
        <Button variant="tinted" icon="create-outline" label={t("note.add")} onPress={openEditor} />
      ) : (
        <UserTextCard
          title={t("note.title")}
          text={reading.note}
          action={<IconButton icon="create-outline" color="action" label={t("note.edit")} onPress={openEditor} />}
        />
      )}
      {isEditorOpen && (
        <NoteSheet
          title={t("note.title")}
          reading={reading}
          noteText={noteText}
          onChangeNoteText={setNoteText}
          onClose={() => setIsEditorOpen(false)}
        />
      )}
      <UnsavedChangesGuard hasChanges={normalizeReadingText(noteText) !== reading.note} />
    </>
  );
}

export function SavedReading({ reading }: { reading: Reading }): ReactNode {
  const { t } = useTranslation("history");
  const readingTime = useReadingTime(reading);
  return (
    <>
      <Text variant="labelStrong" color={reading.kind}>
        {readingTime}
      </Text>
      {reading.question !== null && <UserTextCard title={t("question.title")} text={reading.question} />}
      <ReadingNote reading={reading} />
      {reading.kind === "iching" ? (
        <CastView lines={reading.payload.lines} />
      ) : (
        <SpreadView cards={reading.payload.cards} initiallyRevealed />
      )}
      <Disclaimer />
    </>
  );
}
