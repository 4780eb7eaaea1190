import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { ProfileField } from "@/components/profiles/ProfileField";
import { Section } from "@/components/ui/Section";
import { SegmentedControl } from "@/components/ui/SegmentedControl";
import { SelectField } from "@/components/ui/SelectField";
import { Text } from "@/components/ui/Text";
import { TextField } from "@/components/ui/TextField";
import type { ColorName } from "@/constants/colors";
import { GENDERS } from "@/lib/birth/birthData";
import { parseBirthYear } from "@/lib/household/birthYearEntry";

import { PERSON_SOURCES, type PersonInputState } from "./usePersonInput";

function BirthYearFields({ entry, updateEntry }: PersonInputState): ReactNode {
  const { t } = useTranslation(["household", "common"]);
  const { error } = parseBirthYear(entry.birthYearText);
  return (
    <View className="gap-1">
      <View className="flex-row gap-3">
        <View className="flex-1">
          <TextField
            label={t("person.birthYear")}
            value={entry.birthYearText}
            onChangeText={(birthYearText) => updateEntry({ birthYearText })}
            error={error === null || error === "incomplete" ? undefined : t(`person.errors.${error}`)}
            keyboardType="number-pad"
            returnKeyType="done"
            inputAccessoryViewButtonLabel={t("common:actions.done")}
          />
        </View>
        <View className="flex-1">
          <SelectField
            label={t("person.gender")}
            options={GENDERS.map((gender) => ({ value: gender, label: t(`common:genders.${gender}`) }))}
            value={entry.gender}
            onChange={(gender) => updateEntry({ gender })}
          />
        </View>
      </View>
      <Text variant="label" color="tertiary">
        {t("person.birthYearHint")}
      </Text>
    </View>
  );
}

interface PersonInputProps {
  title: string;
  color: ColorName;
  input: PersonInputState;
  excludedProfileId?: string;
}

/** Takes a saved profile, or a birth year and gender, so that checking a relative needs no new profile. */
export function PersonInput({ title, color, input, excludedProfileId }: PersonInputProps): ReactNode {
  const { t } = useTranslation("household");
  const { profile, entry } = input;
  return (
    <Section title={title} color={color}>
      {profile && (
        <SegmentedControl
          label={title}
          options={PERSON_SOURCES.map((source) => ({ value: source, label: t(`person.sources.${source}`) }))}
          value={entry.source}
          onChange={(source) => input.updateEntry({ source })}
        />
      )}
      {profile && entry.source === "profile" ? (
        <ProfileField
          label={t("person.profile")}
          profileId={profile.id}
          excludedId={excludedProfileId}
          onSelect={input.onSelectProfile}
        />
      ) : (
        <BirthYearFields {...input} />
      )}
    </Section>
  );
}
