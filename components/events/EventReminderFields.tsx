import { router } from "expo-router";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { createNumberOptions } from "@/components/ui/choice";
import { SelectField } from "@/components/ui/SelectField";
import { SwitchRow } from "@/components/ui/SwitchRow";
import { TextLink } from "@/components/ui/TextLink";
import { useFormatters } from "@/hooks/useFormatters";
import { useLoadedStore } from "@/hooks/useLoadedStore";
import { hasReminder } from "@/lib/events/lunarEvent";
import { MAX_LEAD_DAYS, planReminders } from "@/lib/events/reminderPlan";
import { useServices } from "@/providers/ServicesContext";
import { readLocalTime } from "@/services/clock";
import { useReminderSettingsStore } from "@/stores/reminderSettingsStore";
import { requestReminderPermission } from "@/stores/reminderStatusStore";

import type { EventFieldsProps } from "./eventFieldsProps";
import { ReminderErrorNotice } from "./ReminderErrorNotice";
import { useOccasionText } from "./useOccasionText";

const DEFAULT_LEAD_DAYS = 1;

export function EventReminderFields({ draft, onChange }: EventFieldsProps): ReactNode {
  const { t } = useTranslation("events");
  const { formatLeadTime } = useOccasionText();
  const { formatWeekdayDate } = useFormatters();
  const { clock, reminderScheduler } = useServices();
  const settings = useLoadedStore(useReminderSettingsStore).value;
  // Its date shows the user when a long lead time has already passed for this year.
  const nextReminder = planReminders([draft], settings, readLocalTime(clock)).find(
    ({ occasion }) => occasion.type === "event",
  );

  function toggleReminder(isEnabled: boolean): void {
    if (isEnabled) void requestReminderPermission(reminderScheduler);
    onChange({ reminderLeadDays: isEnabled ? DEFAULT_LEAD_DAYS : null });
  }

  return (
    <>
      <SwitchRow
        title={t("editor.reminder")}
        subtitle={t("editor.reminderHint", { time: settings.time })}
        value={hasReminder(draft)}
        onChange={toggleReminder}
      />
      {draft.reminderLeadDays !== null && (
        <>
          <ReminderErrorNotice />
          <SelectField
            label={t("leadTime.label")}
            hint={nextReminder && t("editor.nextReminder", { date: formatWeekdayDate(nextReminder.triggerDate) })}
            options={createNumberOptions(0, MAX_LEAD_DAYS, formatLeadTime)}
            value={draft.reminderLeadDays}
            onChange={(reminderLeadDays) => onChange({ reminderLeadDays })}
          />
          <TextLink label={t("editor.changeTime")} onPress={() => router.navigate("/settings/reminders")} />
        </>
      )}
    </>
  );
}
