import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { HubRow } from "@/components/ui/HubRow";
import { IconButton } from "@/components/ui/IconButton";
import { Text } from "@/components/ui/Text";
import { LOOKUP_GRADIENTS } from "@/constants/colors";
import { useCanWriteProfile } from "@/hooks/useCanWriteProfile";
import { convertDateToDayNumber } from "@/lib/calendar/solarDate";
import { getNameInitial } from "@/lib/profiles/profileName";
import type { Profile } from "@/stores/profileStore";

import { openProfileEditor } from "./openProfileEditor";
import { useProfileSummary } from "./useProfileSummary";

/** Dark enough for a white initial. The birth date selects one, so a person keeps their colour. */
const GRADIENT_NAMES = ["directions", "tarot", "numerology", "iching", "naYin", "yearlyStar"] as const;

interface ProfileCardProps {
  profile: Profile;
  onDelete: (profile: Profile) => void;
}

export function ProfileCard({ profile, onDelete }: ProfileCardProps): ReactNode {
  const { t } = useTranslation(["profiles", "premium"]);
  const { id, name, birthDate } = profile;
  const isEditable = useCanWriteProfile(id);
  const gradientName = GRADIENT_NAMES[convertDateToDayNumber(birthDate) % GRADIENT_NAMES.length];
  const openEditor = (): void => openProfileEditor(id);
  return (
    <HubRow
      title={name}
      subtitle={useProfileSummary(profile, "stacked")}
      gradient={LOOKUP_GRADIENTS[gradientName]}
      emblem={
        <Text aria-hidden variant="title">
          {getNameInitial(name)}
        </Text>
      }
      onPress={openEditor}
      actions={
        <View className="pr-1">
          <IconButton
            icon={isEditable ? "create-outline" : "lock-closed-outline"}
            color="secondary"
            label={t(isEditable ? "edit" : "premium:profileLimit.viewOnlyLabel", { name })}
            onPress={openEditor}
          />
          <IconButton
            icon="trash-outline"
            color="tertiary"
            label={t("delete.action", { name })}
            onPress={() => onDelete(profile)}
          />
        </View>
      }
    />
  );
}
