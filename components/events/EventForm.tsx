import { router } from "expo-router";
import { type ReactNode, useEffect, useState } from "react";
import { useTranslation } from "react-i18next";
import { shallow } from "zustand/shallow";

import { Button } from "@/components/ui/Button";
import { Card } from "@/components/ui/Card";
import { Field } from "@/components/ui/Field";
import { Notice } from "@/components/ui/Notice";
import { SegmentedControl } from "@/components/ui/SegmentedControl";
import { WriteFailedNotice } from "@/components/ui/StorageNotice";
import { TextField } from "@/components/ui/TextField";
import { UnsavedChangesGuard } from "@/components/ui/UnsavedChangesGuard";
import { useAsyncAction } from "@/hooks/useAsyncAction";
import { EVENT_KINDS, findTitleError, type LunarEvent, MAX_TITLE_LENGTH } from "@/lib/events/lunarEvent";
import { normalizeText } from "@/lib/text/folding";
import { useEventStore } from "@/stores/eventStore";

import { AnniversaryFields } from "./AnniversaryFields";
import { DeleteEventButton } from "./DeleteEventButton";
import { EventReminderFields } from "./EventReminderFields";

export function EventForm({ initialEvent, isNew }: { initialEvent: LunarEvent; isNew: boolean }): ReactNode {
  const { t } = useTranslation(["events", "common"]);
  const saveEvent = useEventStore((store) => store.save);
  const [draft, setDraft] = useState(initialEvent);
  const [isSubmitted, setIsSubmitted] = useState(false);
  const [isClosing, setIsClosing] = useState(false);
  const changeDraft = (changes: Partial<LunarEvent>): void => setDraft((current) => ({ ...current, ...changes }));

  const titleError = findTitleError(draft.title);
  const isErrorVisible = titleError === "tooLong" || (titleError === "required" && isSubmitted);
  const errorMessage = isErrorVisible
    ? t(`editor.titleErrors.${titleError}`, { maxLength: MAX_TITLE_LENGTH })
    : undefined;

  const submission = useAsyncAction(async () => {
    setIsSubmitted(true);
    if (titleError !== null) return;
    await saveEvent({ ...draft, title: normalizeText(draft.title) });
    setIsClosing(true);
  });

  // Navigation waits for the render that turns off `UnsavedChangesGuard`.
  useEffect(() => {
    if (isClosing) router.back();
  }, [isClosing]);

  return (
    <>
      <Card className="gap-3">
        <TextField
          label={t("editor.titleLabel")}
          placeholder={t(`editor.titleExamples.${draft.kind}`)}
          error={errorMessage}
          returnKeyType="done"
          value={draft.title}
          onChangeText={(title) => changeDraft({ title })}
        />
        <Field label={t("editor.kind")}>
          <SegmentedControl
            label={t("editor.kind")}
            options={EVENT_KINDS.map((kind) => ({ value: kind, label: t(`kinds.${kind}`) }))}
            value={draft.kind}
            onChange={(kind) => changeDraft({ kind })}
          />
        </Field>
      </Card>
      <Card className="gap-3">
        <AnniversaryFields draft={draft} onChange={changeDraft} />
      </Card>
      <Card className="gap-2">
        <EventReminderFields draft={draft} onChange={changeDraft} />
      </Card>
      {/* On a small phone the title field is out of view when the save button is pressed. */}
      {isSubmitted && errorMessage !== undefined && <Notice kind="error" message={errorMessage} />}
      {submission.hasFailed && <WriteFailedNotice />}
      <Button label={t("common:actions.save")} busy={submission.isRunning || isClosing} onPress={submission.run} />
      {!isNew && <DeleteEventButton event={initialEvent} onDeleted={() => setIsClosing(true)} />}
      <UnsavedChangesGuard hasChanges={!isClosing && !shallow(draft, initialEvent)} />
    </>
  );
}
