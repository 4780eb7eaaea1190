import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { SwitchRow } from "@/components/ui/SwitchRow";
import { TimeField } from "@/components/ui/TimeField";

import type { DraftFieldsProps } from "./draftFieldsProps";

export function BirthTimeFields({ draft, errors, onChange }: DraftFieldsProps): ReactNode {
  const { t } = useTranslation("profiles");
  return (
    <>
      {!draft.timeUnknown && (
        <TimeField
          label={t("birthTime.label")}
          hint={t("birthTime.hint")}
          value={draft.birthTime}
          error={errors.birthTime ? t("birthTime.required") : undefined}
          onChange={(birthTime) => onChange({ birthTime })}
        />
      )}
      <SwitchRow
        title={t("birthTime.unknown")}
        subtitle={draft.timeUnknown ? t("birthTime.unknownHint") : undefined}
        value={draft.timeUnknown}
        onChange={(timeUnknown) => onChange({ timeUnknown })}
      />
    </>
  );
}
