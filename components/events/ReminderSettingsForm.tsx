import { router } from "expo-router";
import { type ReactNode, useState } from "react";
import { useTranslation } from "react-i18next";

import { Card } from "@/components/ui/Card";
import { createNumberOptions } from "@/components/ui/choice";
import { Field } from "@/components/ui/Field";
import { ListRow } from "@/components/ui/ListRow";
import { Notice } from "@/components/ui/Notice";
import { Section } from "@/components/ui/Section";
import { SegmentedControl } from "@/components/ui/SegmentedControl";
import { StorageNotice, WriteFailedNotice } from "@/components/ui/StorageNotice";
import { SwitchRow } from "@/components/ui/SwitchRow";
import { TimeField } from "@/components/ui/TimeField";
import { useFormatters } from "@/hooks/useFormatters";
import { useLoadedStore } from "@/hooks/useLoadedStore";
import { hasReminder } from "@/lib/events/lunarEvent";
import { MOON_DAYS, type MoonDayId } from "@/lib/events/occasions";
import type { ReminderSettings } from "@/lib/events/reminderPlan";
import { useServices } from "@/providers/ServicesContext";
import { useEventStore } from "@/stores/eventStore";
import { useReminderSettingsStore } from "@/stores/reminderSettingsStore";
import { requestReminderPermission, useReminderStatusStore } from "@/stores/reminderStatusStore";

import { ReminderErrorNotice } from "./ReminderErrorNotice";
import { useOccasionText } from "./useOccasionText";

const MAX_MOON_DAY_LEAD_DAYS = 1;

export function ReminderSettingsForm(): ReactNode {
  const { t } = useTranslation("events");
  const { formatDate } = useFormatters();
  const { formatLeadTime } = useOccasionText();
  const { reminderScheduler } = useServices();
  const settingsStore = useLoadedStore(useReminderSettingsStore);
  const eventStore = useLoadedStore(useEventStore);
  const lastTriggerDate = useReminderStatusStore((status) => status.lastTriggerDate);
  const [hasWriteFailed, setHasWriteFailed] = useState(false);

  const settings = settingsStore.value;
  const isMoonDayEnabled = MOON_DAYS.some(({ id }) => settings[id]);
  const eventCount = eventStore.items.length;
  const enabledCount = eventStore.items.filter(hasReminder).length;

  // `useAsyncAction` would drop a change that is made while the previous one is being written.
  function saveSettings(changes: Partial<ReminderSettings>): void {
    setHasWriteFailed(false);
    settingsStore.update(changes).catch(() => setHasWriteFailed(true));
  }

  function toggleMoonDay(moonDayId: MoonDayId, isEnabled: boolean): void {
    if (isEnabled) void requestReminderPermission(reminderScheduler);
    saveSettings({ [moonDayId]: isEnabled });
  }

  return (
    <>
      <StorageNotice state={settingsStore} />
      <Card>
        <TimeField
          label={t("reminders.time")}
          hint={t("reminders.timeHint")}
          value={settings.time}
          onChange={(time) => saveSettings({ time })}
        />
      </Card>
      <Section title={t("reminders.moonDaySection")}>
        <Card className="gap-2">
          {MOON_DAYS.map(({ id }) => (
            <SwitchRow
              key={id}
              title={t(`reminders.moonDays.${id}`)}
              value={settings[id]}
              onChange={(isEnabled) => toggleMoonDay(id, isEnabled)}
            />
          ))}
          {isMoonDayEnabled && (
            <Field label={t("leadTime.label")}>
              <SegmentedControl
                label={t("leadTime.label")}
                options={createNumberOptions(0, MAX_MOON_DAY_LEAD_DAYS, formatLeadTime)}
                value={settings.moonDayLeadDays}
                onChange={(moonDayLeadDays) => saveSettings({ moonDayLeadDays })}
              />
            </Field>
          )}
        </Card>
      </Section>
      {hasWriteFailed && <WriteFailedNotice />}
      {isMoonDayEnabled || enabledCount > 0 ? <ReminderErrorNotice /> : <Notice message={t("reminders.noneEnabled")} />}
      {lastTriggerDate !== null && (
        <Notice kind="success" message={t("reminders.scheduledUntil", { date: formatDate(lastTriggerDate) })} />
      )}
      <Section title={t("title")} color="charts">
        <StorageNotice state={eventStore} />
        <ListRow
          title={t("reminders.manageEvents")}
          subtitle={eventCount > 0 ? t("reminders.eventSummary", { enabledCount, eventCount }) : undefined}
          onPress={() => router.navigate("/events")}
        />
      </Section>
    </>
  );
}
