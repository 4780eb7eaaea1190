import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { useProfileSummary } from "@/components/profiles/useProfileSummary";
import { SettingsGroup, SettingsRow } from "@/components/settings/SettingsGroup";
import { Chip } from "@/components/ui/Chip";
import { ListRow } from "@/components/ui/ListRow";
import { formatBirthplace } from "@/lib/cities/cities";
import { useLanguage } from "@/providers/LanguageProvider";
import type { Profile } from "@/stores/profileStore";

import { ProfileLimitNotice } from "./ProfileLimitNotice";

/** Replaces the editor for a profile beyond the free tier's limit. */
export function ViewOnlyProfile({ profile }: { profile: Profile }): ReactNode {
  const { t } = useTranslation(["profiles", "premium"]);
  const birthplace = formatBirthplace(profile, useLanguage());
  return (
    <>
      <ListRow
        title={profile.name}
        subtitle={useProfileSummary(profile, "stacked")}
        trailing={<Chip icon="lock-closed-outline" label={t("premium:profileLimit.viewOnly")} />}
      />
      <SettingsGroup>
        <SettingsRow
          icon="time-outline"
          title={t("birthTime.label")}
          value={profile.birthTime ?? t("birthTime.unknown")}
        />
        <SettingsRow icon="location-outline" title={t("birthplace.label")} value={birthplace} />
      </SettingsGroup>
      <ProfileLimitNotice />
    </>
  );
}
