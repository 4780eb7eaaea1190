import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { openDay } from "@/components/today/openDay";
import { ListRow } from "@/components/ui/ListRow";
import { Section } from "@/components/ui/Section";
import { Text } from "@/components/ui/Text";
import { useCurrentDate } from "@/hooks/useCurrentTime";
import { useFormatters } from "@/hooks/useFormatters";
import { useLoadedStore } from "@/hooks/useLoadedStore";
import { countDaysBetween } from "@/lib/calendar/solarDate";
import { getOccasionKey } from "@/lib/events/occasions";
import { listUpcomingOccasions } from "@/lib/events/upcomingOccasions";
import { useEventStore } from "@/stores/eventStore";

import { useOccasionText } from "./useOccasionText";

/** Renders only when `date` is the current date, because "tomorrow" would be ambiguous on another day's page. */
export function UpcomingSection({ date }: { date: string }): ReactNode {
  const { t } = useTranslation("events");
  const { formatWeekdayDate } = useFormatters();
  const { formatTitle, formatCountdown } = useOccasionText();
  const events = useLoadedStore(useEventStore).items;
  const currentDate = useCurrentDate();
  if (date !== currentDate) return null;
  return (
    <Section title={t("upcoming")} color="action">
      {listUpcomingOccasions(events, date).map((occasion) => (
        <ListRow
          key={getOccasionKey(occasion)}
          title={formatTitle(occasion)}
          subtitle={formatWeekdayDate(occasion.date)}
          trailing={
            <Text variant="labelStrong" color="lunar" className="max-w-[40%] text-right">
              {formatCountdown(countDaysBetween(date, occasion.date))}
            </Text>
          }
          onPress={() => openDay(occasion.date)}
        />
      ))}
    </Section>
  );
}
