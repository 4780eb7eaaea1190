import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { Text } from "@/components/ui/Text";
import { useNarrowLayout } from "@/hooks/useNarrowLayout";
import type { GridDay } from "@/lib/events/monthGrid";
import { WEEKDAY_IDS } from "@/lib/text/formatters";

import { DayCell, MAX_CELL_TEXT_SCALE } from "./DayCell";
import { MarkerLegend } from "./DayMarkers";
import { useDayCellText } from "./useDayCellText";

export function MonthCard({ weeks, currentDate }: { weeks: GridDay[][]; currentDate: string }): ReactNode {
  const { t } = useTranslation();
  const formatCell = useDayCellText(currentDate);
  // On a small phone the card extends into the screen margins, so that each cell stays 44 wide.
  const widthClass = useNarrowLayout() ? "-mx-3" : "px-2";
  return (
    <View className={`rounded-card border border-hairline bg-card py-3 ${widthClass}`}>
      <View aria-hidden className="flex-row pb-1">
        {WEEKDAY_IDS.map((weekdayId) => (
          <Text
            key={weekdayId}
            variant="label"
            color="tertiary"
            maxFontSizeMultiplier={MAX_CELL_TEXT_SCALE}
            className="flex-1 text-center"
          >
            {t(`shortWeekdays.${weekdayId}`)}
          </Text>
        ))}
      </View>
      {weeks.map((days) => (
        <View key={days[0].date} className="flex-row">
          {days.map((day) => (
            <DayCell key={day.date} day={day} text={formatCell(day)} isToday={day.date === currentDate} />
          ))}
        </View>
      ))}
      <MarkerLegend />
    </View>
  );
}
