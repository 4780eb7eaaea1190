import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { Notice } from "@/components/ui/Notice";
import { useServices } from "@/providers/ServicesContext";
import { useReminderStatusStore } from "@/stores/reminderStatusStore";

/** Says why enabled reminders will not arrive. Renders nothing when they will. */
export function ReminderErrorNotice(): ReactNode {
  const { t } = useTranslation("events");
  const { reminderScheduler } = useServices();
  const { isPermitted, hasFailed } = useReminderStatusStore();
  if (isPermitted === false) {
    return (
      <Notice
        kind="warning"
        message={t("reminders.denied")}
        action={{ label: t("reminders.openSettings"), onPress: reminderScheduler.openSystemSettings }}
      />
    );
  }
  return hasFailed && <Notice kind="error" message={t("reminders.failed")} />;
}
