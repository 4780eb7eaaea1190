import { type ReactNode, useMemo } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { createNumberOptions } from "@/components/ui/choice";
import { IconButton } from "@/components/ui/IconButton";
import { SelectField } from "@/components/ui/SelectField";
import { MAX_YEAR, MIN_YEAR } from "@/lib/calendar/solarDate";

import { useHouseholdFormatters } from "./useHouseholdFormatters";

interface TargetYearFieldProps {
  year: number;
  onChange: (year: number) => void;
}

export function TargetYearField({ year, onChange }: TargetYearFieldProps): ReactNode {
  const { t } = useTranslation("household");
  const { formatYear } = useHouseholdFormatters();
  const options = useMemo(() => createNumberOptions(MIN_YEAR, MAX_YEAR, formatYear), [formatYear]);
  return (
    <View className="flex-row items-end">
      <View className="flex-1">
        <SelectField label={t("targetYear.label")} options={options} value={year} onChange={onChange} />
      </View>
      <View className="-mr-2 flex-row pb-0.5">
        <IconButton
          icon="chevron-back"
          label={t("targetYear.previous")}
          disabled={year <= MIN_YEAR}
          onPress={() => onChange(year - 1)}
        />
        <IconButton
          icon="chevron-forward"
          label={t("targetYear.next")}
          disabled={year >= MAX_YEAR}
          onPress={() => onChange(year + 1)}
        />
      </View>
    </View>
  );
}
