import { type ReactNode, useState } from "react";
import { useTranslation } from "react-i18next";

import { Button } from "@/components/ui/Button";
import { Card } from "@/components/ui/Card";
import { Notice } from "@/components/ui/Notice";
import { WriteFailedNotice } from "@/components/ui/StorageNotice";
import { UnsavedChangesGuard } from "@/components/ui/UnsavedChangesGuard";
import {
  createDraft,
  EMPTY_DRAFT,
  evaluateDraft,
  hasDraftChanged,
  selectInputErrors,
  updateDraft,
} from "@/lib/profiles/profileDraft";
import type { Profile } from "@/stores/profileStore";

import { BirthDateFields } from "./BirthDateFields";
import { BirthplaceField } from "./BirthplaceField";
import { BirthTimeFields } from "./BirthTimeFields";
import { ConvertedBirthDate } from "./ConvertedBirthDate";
import type { DraftFieldsProps } from "./draftFieldsProps";
import { IdentityFields } from "./IdentityFields";
import { useProfileSave } from "./useProfileSave";
import { UtcOffsetField } from "./UtcOffsetField";

/** Edits `profile`, or a new profile when it is null. */
export function ProfileForm({ profile }: { profile: Profile | null }): ReactNode {
  const { t } = useTranslation(["profiles", "common"]);
  const initialDraft = profile ? createDraft(profile) : EMPTY_DRAFT;
  const [draft, setDraft] = useState(initialDraft);
  const [isSubmitted, setIsSubmitted] = useState(false);
  const { saveFields, isSaving, isSaved, hasFailed } = useProfileSave(profile);
  const { errors, dateResolution, offsetOptions, fields } = evaluateDraft(draft);

  const fieldsProps: DraftFieldsProps = {
    draft,
    errors: isSubmitted ? errors : selectInputErrors(errors),
    onChange: (changes) => setDraft((currentDraft) => updateDraft(currentDraft, changes)),
  };

  function submitDraft(): void {
    setIsSubmitted(true);
    if (fields !== null) void saveFields(fields);
  }

  return (
    <>
      <Card className="gap-3">
        <IdentityFields {...fieldsProps} />
        <BirthplaceField {...fieldsProps} />
      </Card>
      <Card className="gap-3">
        <BirthDateFields {...fieldsProps} />
        <ConvertedBirthDate {...fieldsProps} resolution={dateResolution} />
      </Card>
      <Card className="gap-3">
        <BirthTimeFields {...fieldsProps} />
        <UtcOffsetField {...fieldsProps} options={offsetOptions} />
      </Card>
      {isSubmitted && fields === null && <Notice kind="error" message={t("editor.hasErrors")} />}
      {hasFailed && <WriteFailedNotice />}
      <Button label={t("common:actions.save")} busy={isSaving || isSaved} onPress={submitDraft} />
      <UnsavedChangesGuard hasChanges={!isSaved && hasDraftChanged(initialDraft, draft)} />
    </>
  );
}
