import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { ReminderSettingsForm } from "@/components/events/ReminderSettingsForm";
import { Screen } from "@/components/ui/Screen";

export default function RemindersRoute(): ReactNode {
  const { t } = useTranslation("events");
  return (
    <Screen title={t("reminders.title")}>
      <ReminderSettingsForm />
    </Screen>
  );
}
