import { type ReactNode, useState } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { DateSheet } from "@/components/ui/DateField";
import { ScreenFrame } from "@/components/ui/Screen";
import { TitleButton } from "@/components/ui/TitleButton";
import { WindowedPager } from "@/components/ui/WindowedPager";
import { useCurrentDate } from "@/hooks/useCurrentTime";
import { useFormatters } from "@/hooks/useFormatters";
import { addDays, countDaysBetween, findDateError, MAX_DATE, MIN_DATE, parseSolarDate } from "@/lib/calendar/solarDate";

import { DateErrorScreen } from "./DateErrorScreen";
import { DayPage } from "./DayPage";
import { ReturnToTodayButton } from "./ReturnToTodayButton";
import { useSelectedDate } from "./useSelectedDate";

const SUPPORTED_DAY_COUNT = countDaysBetween(MIN_DATE, MAX_DATE) + 1;

/** The almanac for the route's `date` parameter, or for today. `renderActions` adds controls to the header. */
export function AlmanacScreen({ renderActions }: { renderActions?: (date: string) => ReactNode }): ReactNode {
  const { t } = useTranslation("almanac");
  const { formatMonthYear } = useFormatters();
  const currentDate = useCurrentDate();
  const { date, selectDate } = useSelectedDate(currentDate);
  const [isDateSheetOpen, setIsDateSheetOpen] = useState(false);

  const dateError = findDateError(date);
  if (dateError !== null) return <DateErrorScreen error={dateError} onSelectDate={selectDate} />;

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
          {date !== currentDate && <ReturnToTodayButton onPress={() => selectDate(currentDate)} />}
          {renderActions ? renderActions(date) : <View className="w-2" />}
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
