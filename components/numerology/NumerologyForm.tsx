import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { ProfileField } from "@/components/profiles/ProfileField";
import { Card } from "@/components/ui/Card";
import { DateField } from "@/components/ui/DateField";
import { StorageNotice } from "@/components/ui/StorageNotice";
import { TextField } from "@/components/ui/TextField";
import { useLoadedStore } from "@/hooks/useLoadedStore";
import { isFullNameTooLong, MAX_FULL_NAME_LENGTH } from "@/lib/numerology/nameNumbers";
import { useProfileStore } from "@/stores/profileStore";

import type { NumerologyFormState } from "./useNumerologyForm";

export function NumerologyForm({ form }: { form: NumerologyFormState }): ReactNode {
  const { t } = useTranslation("numerology");
  const profiles = useLoadedStore(useProfileStore);
  return (
    <Card className="gap-3">
      <StorageNotice state={profiles} />
      {profiles.items.length > 0 && (
        <ProfileField label={t("form.profile")} profileId={form.profileId} onSelect={form.fillFromProfile} />
      )}
      <TextField
        label={t("form.fullName")}
        hint={t("form.fullNameHint")}
        error={
          isFullNameTooLong(form.fullName) ? t("form.nameTooLong", { maxLength: MAX_FULL_NAME_LENGTH }) : undefined
        }
        value={form.fullName}
        onChangeText={(fullName) => form.updateValues({ fullName })}
        autoCapitalize="words"
        autoComplete="name"
        autoCorrect={false}
        returnKeyType="done"
      />
      <DateField
        label={t("form.birthDate")}
        value={form.birthDate}
        onChange={(birthDate) => form.updateValues({ birthDate })}
      />
    </Card>
  );
}
