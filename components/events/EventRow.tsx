import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { Card } from "@/components/ui/Card";
import { Chip, ChipGroup } from "@/components/ui/Chip";
import { Icon } from "@/components/ui/Icon";
import { RowChevron } from "@/components/ui/ListRow";
import { Text } from "@/components/ui/Text";
import { useFormatters } from "@/hooks/useFormatters";
import { countDaysBetween } from "@/lib/calendar/solarDate";
import type { NextOccurrence } from "@/lib/events/upcomingOccasions";

import { EVENT_ICONS } from "./eventIcons";
import { openEventEditor } from "./openEventEditor";
import { useOccasionText } from "./useOccasionText";

export function EventRow({ event, date, currentDate }: NextOccurrence & { currentDate: string }): ReactNode {
  const { t } = useTranslation("events");
  const { formatWeekdayDate } = useFormatters();
  const { formatLunarLabel, formatCountdown, formatLeadTime } = useOccasionText();
  return (
    <Card
      compact
      testID="event-row"
      onPress={() => openEventEditor({ id: event.id })}
      className="flex-row items-center gap-3"
    >
      <Icon name={EVENT_ICONS[event.kind]} size={24} color="charts" />
      <View className="flex-1">
        <Text variant="bodyStrong">{event.title}</Text>
        <Text variant="label" color="secondary">
          {t(`kinds.${event.kind}`)} · {formatLunarLabel(event)}
        </Text>
        {date !== null && (
          <Text variant="label" color="tertiary">
            {formatWeekdayDate(date)}
          </Text>
        )}
        <ChipGroup className="pt-2">
          {date !== null && <Chip color="lunar" label={formatCountdown(countDaysBetween(currentDate, date))} />}
          {event.reminderLeadDays !== null && (
            <Chip icon="notifications-outline" label={formatLeadTime(event.reminderLeadDays)} />
          )}
        </ChipGroup>
      </View>
      <RowChevron />
    </Card>
  );
}
