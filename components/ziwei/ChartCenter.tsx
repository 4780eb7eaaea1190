import { memo, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { useInstantText } from "@/components/charts/useInstantText";
import { Text } from "@/components/ui/Text";
import { useFormatters } from "@/hooks/useFormatters";
import { getPolarity } from "@/lib/calendar/polarity";
import { BRANCH_IDS } from "@/lib/calendar/stemBranch";
import { getBirthStemBranches, type ZiWeiChart } from "@/lib/ziwei/ziWeiChart";

import type { Density } from "./gridOptions";
import { useChartFacts } from "./useChartFacts";

interface ChartCenterProps {
  name: string;
  chart: ZiWeiChart;
  density: Density;
}

/** The centre has a fixed width of two cells. */
const MAX_TEXT_SCALE = 1.2;

/** The year is named in the lunar date. */
const STEM_BRANCH_UNITS = ["month", "day", "hour"] as const;

/** The birth data in the middle of the grid (thiên bàn). */
export const ChartCenter = memo(function ChartCenter({ name, chart, density }: ChartCenterProps): ReactNode {
  const { t } = useTranslation(["ziwei", "charts", "common"]);
  const { formatLunarDate, formatStemBranch } = useFormatters();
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
  const stemBranches = getBirthStemBranches(chart);
  const stemBranchFacts = STEM_BRANCH_UNITS.map((unit) => ({
    label: t(`common:units.${unit}`),
    value: formatStemBranch(stemBranches[unit]),
  }));
  const factLines = [...stemBranchFacts, ...Object.values(otherFacts)].map(({ label, value }) =>
    t("center.fact", { label, value }),
  );

  return (
    <View className="mb-2 gap-0.5">
      <Text variant="subheading" numberOfLines={2} maxFontSizeMultiplier={MAX_TEXT_SCALE} className="text-center">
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
});
