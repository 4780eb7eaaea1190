import { memo, type ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { AddEventButton } from "@/components/events/AddEventButton";
import { EventLinks } from "@/components/events/EventLinks";
import { ScreenScrollView } from "@/components/ui/Screen";
import { Section } from "@/components/ui/Section";
import { StorageNotice } from "@/components/ui/StorageNotice";
import { useLoadedStore } from "@/hooks/useLoadedStore";
import { containsDate } from "@/lib/calendar/dateRange";
import { computeMonthGrid, type SolarMonth } from "@/lib/events/monthGrid";
import { getOccasionKey } from "@/lib/events/occasions";
import { useEventStore } from "@/stores/eventStore";

import { MonthCard } from "./MonthCard";
import { OccasionRow } from "./OccasionRow";

interface MonthPageProps extends SolarMonth {
  currentDate: string;
}

/** Memoized, so a swipe renders only the month that enters the pager's window. */
export const MonthPage = memo(function MonthPage({ year, month, currentDate }: MonthPageProps): ReactNode {
  const { t } = useTranslation("calendar");
  const eventStore = useLoadedStore(useEventStore);
  const { monthRange, weeks, occasions } = computeMonthGrid({ year, month }, eventStore.items);
  return (
    <ScreenScrollView>
      <MonthCard weeks={weeks} currentDate={currentDate} />
      <StorageNotice state={eventStore} />
      <Section title={t("inMonth")}>
        {occasions.map((occasion) => (
          <OccasionRow key={getOccasionKey(occasion)} occasion={occasion} currentDate={currentDate} />
        ))}
      </Section>
      <AddEventButton date={containsDate(monthRange, currentDate) ? currentDate : monthRange.startDate} />
      <EventLinks />
    </ScreenScrollView>
  );
});
