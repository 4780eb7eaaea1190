import { type ReactNode, useState } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { ButtonField, type FieldProps } from "@/components/ui/Field";
import { useProfiles } from "@/hooks/useProfiles";

import { type ProfileChoiceProps, ProfileSheet } from "./ProfileSheet";

/** A form field that chooses one of the saved profiles. */
export function ProfileField({ label, hint, error, ...choiceProps }: FieldProps & ProfileChoiceProps): ReactNode {
  const { t } = useTranslation(["profiles", "common"]);
  const profile = useProfiles().find(({ id }) => id === choiceProps.profileId);
  const [isOpen, setIsOpen] = useState(false);
  return (
    <View>
      <ButtonField
        label={label}
        hint={hint}
        error={error}
        text={profile?.name ?? null}
        placeholder={choiceProps.onSelectNone ? t("selector.none") : t("common:choose")}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && <ProfileSheet title={label} onClose={() => setIsOpen(false)} {...choiceProps} />}
    </View>
  );
}
