import { type ReactNode, useState } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { Chip } from "@/components/ui/Chip";
import { DateSheet } from "@/components/ui/DateField";
import { EmptyState } from "@/components/ui/EmptyState";
import { Screen, ScreenFrame } from "@/components/ui/Screen";
import { TitleButton } from "@/components/ui/TitleButton";
import { WindowedPager } from "@/components/ui/WindowedPager";
import { useCurrentTime } from "@/hooks/useCurrentTime";
import { useFormatters } from "@/hooks/useFormatters";
import {
  addDays,
  countDaysBetween,
  findDateError,
  MAX_DATE,
  MAX_YEAR,
  MIN_DATE,
  MIN_YEAR,
  parseSolarDate,
} from "@/lib/calendar/solarDate";

import { DayPage } from "./DayPage";
import { useSelectedDate } from "./useSelectedDate";

const SUPPORTED_DAY_COUNT = countDaysBetween(MIN_DATE, MAX_DATE) + 1;

/** The almanac for the route's `date` parameter, or for today. `renderActions` adds controls to the header. */
export function AlmanacScreen({ renderActions }: { renderActions?: (date: string) => ReactNode }): ReactNode {
  const { t } = useTranslation(["almanac", "common"]);
  const { formatMonthYear } = useFormatters();
  const currentDate = useCurrentTime().date;
  const { date, selectDate } = useSelectedDate(currentDate);
  const [isDateSheetOpen, setIsDateSheetOpen] = useState(false);

  const dateError = findDateError(date);
  if (dateError !== null) {
    return (
      <Screen title={t("common:appName")}>
        <EmptyState
          icon="calendar-outline"
          title={t("dateError.title")}
          message={t(`dateError.${dateError}`, { minYear: MIN_YEAR, maxYear: MAX_YEAR })}
          action={{ label: t("dateError.action"), onPress: () => selectDate(currentDate) }}
        />
      </Screen>
    );
  }

  return (
    <ScreenFrame
      title={
        <TitleButton
          title={formatMonthYear(parseSolarDate(date))}
          label={t("header.pickDate")}
          onPress={() => setIsDateSheetOpen(true)}
        />
      }
      actions={
        <>
          {date !== currentDate && (
            <View className={renderActions ? "" : "pr-2"}>
              <Chip label={t("header.returnToToday")} color="action" onPress={() => selectDate(currentDate)} />
            </View>
          )}
          {renderActions?.(date)}
        </>
      }
    >
      <WindowedPager
        testID="day-pager"
        pageCount={SUPPORTED_DAY_COUNT}
        pageIndex={countDaysBetween(MIN_DATE, date)}
        onPageChange={(pageIndex) => selectDate(addDays(MIN_DATE, pageIndex))}
        renderPage={(pageIndex) => <DayPage key={pageIndex} date={addDays(MIN_DATE, pageIndex)} />}
      />
      {isDateSheetOpen && (
        <DateSheet
          title={t("header.pickDate")}
          initialDate={date}
          onSelect={selectDate}
          onClose={() => setIsDateSheetOpen(false)}
        />
      )}
    </ScreenFrame>
  );
}
