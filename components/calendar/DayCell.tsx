import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { useOccasionText } from "@/components/events/useOccasionText";
import { openDay } from "@/components/today/openDay";
import { Text } from "@/components/ui/Text";
import { Touchable } from "@/components/ui/Touchable";
import { type ColorName, getTintStyle } from "@/constants/colors";
import { useFormatters } from "@/hooks/useFormatters";
import { parseSolarDate } from "@/lib/calendar/solarDate";
import type { GridDay } from "@/lib/events/monthGrid";

import { DayMarkers } from "./DayMarkers";

/** Seven cells share the width of the screen at every text size. */
export const MAX_CELL_TEXT_SCALE = 1.3;

function getSolarDayColor({ isInMonth }: GridDay, isToday: boolean): ColorName {
  if (isToday) return "action";
  return isInMonth ? "primary" : "tertiary";
}

export function DayCell({ day, isToday }: { day: GridDay; isToday: boolean }): ReactNode {
  const { date, lunarDate, rating, isInMonth, isMoonDay, occasions } = day;
  const { t } = useTranslation(["calendar", "almanac"]);
  const { formatWeekdayDate, formatLunarDay, formatLunarMonth, formatList } = useFormatters();
  const { formatTitle, formatLunarLabel } = useOccasionText();

  const lunarText =
    lunarDate.day === 1
      ? t(lunarDate.leap ? "leapMonthStart" : "monthStart", { month: formatLunarMonth(lunarDate.month) })
      : formatLunarDay(lunarDate.day);
  const accessibleLabel = formatList([
    ...(isToday ? [t("almanac:header.returnToToday")] : []),
    formatWeekdayDate(date),
    formatLunarLabel(lunarDate),
    t(`almanac:ratings.${rating}`),
    ...occasions.map(formatTitle),
  ]);

  return (
    <Touchable
      aria-label={accessibleLabel}
      onPress={() => openDay(date)}
      className={`min-h-16 w-[14.28%] items-center rounded-compact ${isToday ? "border py-[3px]" : "py-1"}`}
      style={isToday && getTintStyle("action")}
    >
      <Text
        variant={isInMonth ? "bodyStrong" : "body"}
        color={getSolarDayColor(day, isToday)}
        maxFontSizeMultiplier={MAX_CELL_TEXT_SCALE}
      >
        {parseSolarDate(date).day}
      </Text>
      <Text
        variant={isInMonth && isMoonDay ? "labelStrong" : "label"}
        color={isInMonth && isMoonDay ? "lunar" : "tertiary"}
        maxFontSizeMultiplier={MAX_CELL_TEXT_SCALE}
        numberOfLines={1}
        adjustsFontSizeToFit
      >
        {lunarText}
      </Text>
      {isInMonth && <DayMarkers day={day} />}
    </Touchable>
  );
}
