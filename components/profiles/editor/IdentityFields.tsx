import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import type { Option } from "@/components/ui/choice";
import { SelectField } from "@/components/ui/SelectField";
import { TextField } from "@/components/ui/TextField";
import { type Gender, GENDERS } from "@/lib/birth/birthData";
import { MAX_NAME_LENGTH } from "@/lib/profiles/profileName";

import type { DraftFieldsProps } from "./draftFieldsProps";

/** Gender reverses the direction of a chart's cycles, so a new profile has no default. */
const NO_GENDER = "none";

export function IdentityFields({ draft, errors, onChange }: DraftFieldsProps): ReactNode {
  const { t } = useTranslation(["profiles", "common"]);
  const genderOptions: Option<Gender | typeof NO_GENDER>[] = [
    { value: NO_GENDER, label: t("common:choose") },
    ...GENDERS.map((gender) => ({ value: gender, label: t(`common:genders.${gender}`) })),
  ];
  return (
    <>
      <TextField
        label={t("name.label")}
        placeholder={t("name.placeholder")}
        autoCapitalize="words"
        autoCorrect={false}
        returnKeyType="done"
        value={draft.name}
        error={errors.name ? t(`name.errors.${errors.name}`, { maxLength: MAX_NAME_LENGTH }) : undefined}
        onChangeText={(name) => onChange({ name })}
      />
      <SelectField
        label={t("gender.label")}
        options={genderOptions}
        value={draft.gender ?? NO_GENDER}
        emptyValue={NO_GENDER}
        error={errors.gender ? t("gender.required") : undefined}
        onChange={(gender) => onChange({ gender: gender === NO_GENDER ? null : gender })}
      />
    </>
  );
}
