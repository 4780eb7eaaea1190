import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { useInstantText } from "@/components/charts/useInstantText";
import { Text } from "@/components/ui/Text";
import { useFormatters } from "@/hooks/useFormatters";
import { getPolarity } from "@/lib/calendar/polarity";
import { BRANCH_IDS } from "@/lib/calendar/stemBranch";
import type { ZiWeiChart } from "@/lib/ziwei/ziWeiChart";

import type { Density } from "./gridOptions";
import { useChartFacts } from "./useChartFacts";

interface ChartCenterProps {
  name: string;
  chart: ZiWeiChart;
  density: Density;
}

/** The centre cannot grow beyond the two rows of cells beside it. */
const MAX_TEXT_SCALE = 1.2;

/** The birth data in the middle of the grid (thiên bàn). */
export function ChartCenter({ name, chart, density }: ChartCenterProps): ReactNode {
  const { t } = useTranslation(["ziwei", "charts", "common"]);
  const { formatLunarDate } = useFormatters();
  const { birthElement, bureau, ...otherFacts } = useChartFacts(chart);
  const timeText = useInstantText(chart.clock.utcMillis, chart.clock.offsetMinutes);
  const birthLines = [
    t("center.polarityAndHour", {
      polarity: t(`charts:polarities.${getPolarity(chart.year.stem)}`),
      gender: t(`common:genders.${chart.gender}`),
      hour: t(`common:branches.${BRANCH_IDS[chart.clock.hourBranch]}`),
    }),
    formatLunarDate(chart.lunarDate),
    timeText,
  ];
  const factLines = Object.values(otherFacts).map(({ label, value }) => t("center.fact", { label, value }));

  return (
    <View className="mb-2 gap-0.5">
      <Text variant="subheading" numberOfLines={1} maxFontSizeMultiplier={MAX_TEXT_SCALE} className="text-center">
        {name}
      </Text>
      {(density === "full" ? [...birthLines, ...factLines] : birthLines).map((line) => (
        <Text key={line} variant="cell" color="secondary" className="text-center">
          {line}
        </Text>
      ))}
      {[birthElement, bureau].map(({ label, value, color }) => (
        <Text
          key={label}
          variant="labelStrong"
          color={color}
          maxFontSizeMultiplier={MAX_TEXT_SCALE}
          className="text-center"
        >
          {value}
        </Text>
      ))}
    </View>
  );
}
