import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { Chip, ChipGroup } from "@/components/ui/Chip";
import { createNumberOptions } from "@/components/ui/choice";
import { Field } from "@/components/ui/Field";
import { SelectField } from "@/components/ui/SelectField";
import { Text } from "@/components/ui/Text";
import { useCurrentDate } from "@/hooks/useCurrentTime";
import { useDateUnits } from "@/hooks/useDateUnits";
import { useFormatters } from "@/hooks/useFormatters";
import { findNextAnniversaryDate } from "@/lib/calendar/anniversary";
import { MAX_LUNAR_DAY } from "@/lib/calendar/lunarCalendar";
import { MONTHS_PER_COMMON_YEAR } from "@/lib/calendar/lunarMonths";
import { countDaysBetween } from "@/lib/calendar/solarDate";

import type { EventFieldsProps } from "./eventFieldsProps";
import { useOccasionText } from "./useOccasionText";

/** The lunar day and month, and the solar date on which they next fall. */
export function AnniversaryFields({ draft, onChange }: EventFieldsProps): ReactNode {
  const { t } = useTranslation("events");
  const { formatLunarDay, formatLunarMonth, formatWeekdayDate } = useFormatters();
  const { formatCountdown } = useOccasionText();
  const currentDate = useCurrentDate();
  const nextDate = findNextAnniversaryDate(draft, currentDate);
  const units = useDateUnits().filter((unit) => unit !== "year");
  const optionsByUnit = {
    day: createNumberOptions(1, MAX_LUNAR_DAY, formatLunarDay),
    month: createNumberOptions(1, MONTHS_PER_COMMON_YEAR, formatLunarMonth),
  };
  return (
    <>
      <View className="flex-row gap-2">
        {units.map((unit) => (
          <View key={unit} className="flex-1">
            <SelectField
              label={t(`editor.${unit}`)}
              options={optionsByUnit[unit]}
              value={draft[unit]}
              onChange={(value) => onChange({ [unit]: value })}
            />
          </View>
        ))}
      </View>
      {nextDate !== null && (
        <Field label={t("editor.nextDate")} hint={draft.day === MAX_LUNAR_DAY ? t("editor.shortMonthRule") : undefined}>
          <ChipGroup>
            <Text variant="figure">{formatWeekdayDate(nextDate)}</Text>
            <Chip color="lunar" label={formatCountdown(countDaysBetween(currentDate, nextDate))} />
          </ChipGroup>
        </Field>
      )}
      <Text variant="label" color="tertiary">
        {t("editor.leapMonthRule")}
      </Text>
    </>
  );
}
