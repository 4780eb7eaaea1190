import type { ReactNode } from "react";

import { useOccasionText } from "@/components/events/useOccasionText";
import { openDay } from "@/components/today/openDay";
import { ListRow } from "@/components/ui/ListRow";
import { Text } from "@/components/ui/Text";
import type { ColorName } from "@/constants/colors";
import { convertSolarToLunar } from "@/lib/calendar/lunarCalendar";
import { countDaysBetween, parseSolarDate } from "@/lib/calendar/solarDate";
import type { Occasion } from "@/lib/events/occasions";

/** The colours that mark each type in the grid. */
const TYPE_COLORS: Record<Occasion["type"], ColorName> = { event: "charts", festival: "action", moonDay: "lunar" };
const MAX_COUNTDOWN_DAYS = 400;

export function OccasionRow({ occasion, currentDate }: { occasion: Occasion; currentDate: string }): ReactNode {
  const { date, type } = occasion;
  const { formatTitle, formatLunarLabel, formatCountdown } = useOccasionText();
  const lunarLabel = formatLunarLabel(convertSolarToLunar(date));
  const remainingDays = countDaysBetween(currentDate, date);
  const hasCountdown = remainingDays >= 0 && remainingDays <= MAX_COUNTDOWN_DAYS;
  return (
    <ListRow
      leading={
        <Text variant="figure" color={TYPE_COLORS[type]} className="min-w-7 text-center">
          {parseSolarDate(date).day}
        </Text>
      }
      title={formatTitle(occasion)}
      subtitle={hasCountdown ? `${lunarLabel} · ${formatCountdown(remainingDays)}` : lunarLabel}
      onPress={() => openDay(date)}
    />
  );
}
