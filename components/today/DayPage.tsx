import { memo, type ReactNode } from "react";

import { AdBanner } from "@/components/ads/AdBanner";
import { AddEventButton } from "@/components/events/AddEventButton";
import { DayEvents } from "@/components/events/DayEvents";
import { UpcomingSection } from "@/components/events/UpcomingSection";
import { Disclaimer } from "@/components/ui/Disclaimer";
import { ScreenScrollView } from "@/components/ui/Screen";
import { computeDayAlmanac } from "@/lib/almanac/dayAlmanac";

import { ActivityCards } from "./ActivityCards";
import { ClashSection, DeityAndMansionSection, DepartureSection } from "./DayDetails";
import { DaySummaryCard } from "./DaySummaryCard";
import { HourGrid } from "./HourGrid";
import { StarSections } from "./StarSections";

/** Memoized, so a swipe computes and renders only the page that enters the pager's window. */
export const DayPage = memo(function DayPage({ date }: { date: string }): ReactNode {
  const almanac = computeDayAlmanac(date);
  return (
    <ScreenScrollView>
      <DaySummaryCard almanac={almanac} />
      <DayEvents date={date} />
      <HourGrid almanac={almanac} />
      <ActivityCards almanac={almanac} />
      <AdBanner placement="today" />
      <StarSections almanac={almanac} />
      <UpcomingSection date={date} />
      <DeityAndMansionSection almanac={almanac} />
      <DepartureSection almanac={almanac} />
      <ClashSection almanac={almanac} />
      <AddEventButton date={date} />
      <Disclaimer />
    </ScreenScrollView>
  );
});
