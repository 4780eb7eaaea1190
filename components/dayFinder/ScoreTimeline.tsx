import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import Svg, { Path } from "react-native-svg";

import { Text } from "@/components/ui/Text";
import { COLORS } from "@/constants/colors";
import { useFormatters } from "@/hooks/useFormatters";
import type { DayAlmanac } from "@/lib/almanac/dayAlmanac";
import { MAX_SCORE } from "@/lib/almanac/dayScore";
import { RATINGS } from "@/lib/almanac/rating";
import type { DateRange } from "@/lib/calendar/dateRange";
import { countDaysBetween } from "@/lib/calendar/solarDate";

const CHART_HEIGHT = 56;
/** The view box is one unit wide per day and one unit high per point. */
const BAR_WIDTH_DAYS = 0.75;

/** Shows where the matching days fall in the range: one bar per day, as high as its score. */
export function ScoreTimeline({ days, range }: { days: DayAlmanac[]; range: DateRange }): ReactNode {
  const { startDate, endDate } = range;
  const { t } = useTranslation("dayFinder");
  const { formatDate } = useFormatters();
  const labels = { startDate: formatDate(startDate), endDate: formatDate(endDate) };
  const dayCount = countDaysBetween(startDate, endDate) + 1;

  function formatBarPath({ date, score }: DayAlmanac): string {
    return `M${countDaysBetween(startDate, date) + 0.5} ${MAX_SCORE}v${-score}`;
  }

  return (
    <View accessible role="img" aria-label={t("timeline", labels)}>
      <Svg width="100%" height={CHART_HEIGHT} viewBox={`0 0 ${dayCount} ${MAX_SCORE}`} preserveAspectRatio="none">
        {RATINGS.map((rating) => {
          const barPaths = days.filter((day) => day.rating === rating).map(formatBarPath);
          return <Path key={rating} d={barPaths.join("")} stroke={COLORS[rating]} strokeWidth={BAR_WIDTH_DAYS} />;
        })}
      </Svg>
      <View className="flex-row flex-wrap justify-between border-t border-outline pt-1">
        <Text variant="label" color="tertiary">
          {labels.startDate}
        </Text>
        <Text variant="label" color="tertiary">
          {labels.endDate}
        </Text>
      </View>
    </View>
  );
}
