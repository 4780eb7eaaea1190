import { router } from "expo-router";
import { type ReactNode, useState } from "react";
import { useTranslation } from "react-i18next";

import { MonthPage } from "@/components/calendar/MonthPage";
import { MonthSheet } from "@/components/calendar/MonthSheet";
import { ReturnToTodayButton } from "@/components/today/ReturnToTodayButton";
import { IconButton } from "@/components/ui/IconButton";
import { ScreenFrame } from "@/components/ui/Screen";
import { TitleButton } from "@/components/ui/TitleButton";
import { WindowedPager } from "@/components/ui/WindowedPager";
import { useCurrentDate } from "@/hooks/useCurrentTime";
import { useDateParameter } from "@/hooks/useDateParameter";
import { useFormatters } from "@/hooks/useFormatters";
import { clampDate } from "@/lib/calendar/dateRange";
import { parseSolarDate } from "@/lib/calendar/solarDate";
import { convertIndexToMonth, convertMonthToIndex, SUPPORTED_MONTH_COUNT } from "@/lib/events/monthGrid";

export default function CalendarRoute(): ReactNode {
  const { t } = useTranslation("calendar");
  const { formatMonthYear } = useFormatters();
  const currentDate = useCurrentDate();
  const initialDate = useDateParameter();
  const [monthIndex, setMonthIndex] = useState(convertMonthToIndex(parseSolarDate(initialDate)));
  const [isMonthSheetOpen, setIsMonthSheetOpen] = useState(false);
  const currentMonthIndex = convertMonthToIndex(parseSolarDate(clampDate(currentDate)));
  const selectedMonth = convertIndexToMonth(monthIndex);

  return (
    <ScreenFrame
      title={
        <TitleButton
          title={formatMonthYear(selectedMonth)}
          label={t("pickMonth")}
          onPress={() => setIsMonthSheetOpen(true)}
        />
      }
      actions={
        <>
          {monthIndex !== currentMonthIndex && <ReturnToTodayButton onPress={() => setMonthIndex(currentMonthIndex)} />}
          <IconButton
            icon="swap-horizontal-outline"
            label={t("converter.title")}
            onPress={() => router.navigate("/date-converter")}
          />
        </>
      }
    >
      <WindowedPager
        testID="month-pager"
        pageCount={SUPPORTED_MONTH_COUNT}
        pageIndex={monthIndex}
        onPageChange={setMonthIndex}
        renderPage={(pageIndex) => (
          <MonthPage key={pageIndex} {...convertIndexToMonth(pageIndex)} currentDate={currentDate} />
        )}
      />
      {isMonthSheetOpen && (
        <MonthSheet
          initialMonth={selectedMonth}
          onSelect={(solarMonth) => setMonthIndex(convertMonthToIndex(solarMonth))}
          onClose={() => setIsMonthSheetOpen(false)}
        />
      )}
    </ScreenFrame>
  );
}
