import { router } from "expo-router";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { SettingsGroup, SettingsRow } from "@/components/settings/SettingsGroup";

/** Opens the event list and the reminder settings. */
export function EventLinks(): ReactNode {
  const { t } = useTranslation("events");
  return (
    <SettingsGroup>
      <SettingsRow icon="flower-outline" title={t("title")} onPress={() => router.navigate("/events")} />
      <SettingsRow
        icon="notifications-outline"
        title={t("reminders.title")}
        onPress={() => router.navigate("/settings/reminders")}
      />
    </SettingsGroup>
  );
}
