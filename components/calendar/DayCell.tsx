import type { ReactNode } from "react";

import { openDay } from "@/components/today/openDay";
import { Text } from "@/components/ui/Text";
import { Touchable } from "@/components/ui/Touchable";
import { type ColorName, getTintStyle } from "@/constants/colors";
import { parseSolarDate } from "@/lib/calendar/solarDate";
import { DAYS_PER_WEEK, type GridDay } from "@/lib/events/monthGrid";

import { DayMarkers } from "./DayMarkers";
import type { DayCellText } from "./useDayCellText";

/** Seven cells share the width of the screen at every text size. */
export const MAX_CELL_TEXT_SCALE = 1.3;

const CELL_STYLE = { width: `${100 / DAYS_PER_WEEK}%`, borderColor: "transparent" } as const;

function getSolarDayColor({ isInMonth }: GridDay, isToday: boolean): ColorName {
  if (isToday) return "action";
  return isInMonth ? "primary" : "tertiary";
}

export function DayCell({ day, text, isToday }: { day: GridDay; text: DayCellText; isToday: boolean }): ReactNode {
  const { date, isInMonth, isMoonDay } = day;
  return (
    <Touchable
      aria-label={text.label}
      onPress={() => openDay(date)}
      className="min-h-16 items-center rounded-compact border py-1"
      style={[CELL_STYLE, isToday && getTintStyle("action")]}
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
        {text.lunarDay}
      </Text>
      {isInMonth && <DayMarkers day={day} />}
    </Touchable>
  );
}
