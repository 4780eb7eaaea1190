import { memo, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { createNumberOptions } from "@/components/ui/choice";
import { SelectField } from "@/components/ui/SelectField";
import { findDecadeCycle, getCycleYearRange, listDecadeCycles } from "@/lib/ziwei/cycles";
import type { ZiWeiChart } from "@/lib/ziwei/ziWeiChart";

interface CycleSelectorsProps {
  chart: ZiWeiChart;
  lunarYear: number;
  onChange: (lunarYear: number) => void;
}

/** Both fields set the viewed lunar year, so they cannot disagree: a decade stands for its first year. */
export const CycleSelectors = memo(function CycleSelectors({
  chart,
  lunarYear,
  onChange,
}: CycleSelectorsProps): ReactNode {
  const { t } = useTranslation("ziwei");
  const { firstYear, lastYear } = getCycleYearRange(chart);
  const decadeOptions = [
    { value: firstYear, label: t("cycles.beforeFirstDecade") },
    ...listDecadeCycles(chart).map((cycle) => ({
      value: cycle.startYear,
      label: t("cycles.ageRange", { ...cycle }),
    })),
  ];
  const decadeStartYear = findDecadeCycle(chart, lunarYear)?.startYear ?? firstYear;

  function selectDecade(startYear: number): void {
    onChange(startYear === decadeStartYear ? lunarYear : startYear);
  }

  return (
    <View className="flex-row gap-2">
      <View className="flex-[3]">
        <SelectField
          label={t("concepts.decadeCycle")}
          options={decadeOptions}
          value={decadeStartYear}
          onChange={selectDecade}
        />
      </View>
      <View className="flex-[2]">
        <SelectField
          label={t("cycles.year")}
          options={createNumberOptions(firstYear, lastYear)}
          value={lunarYear}
          onChange={onChange}
        />
      </View>
    </View>
  );
});
