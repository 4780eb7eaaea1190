import { type ReactNode, useState } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { useFormatters } from "@/hooks/useFormatters";
import { getLeapMonth, getLunarMonthDayCount, type LunarDate } from "@/lib/calendar/lunarCalendar";
import { clampLunarDate } from "@/lib/calendar/lunarDateClamp";
import { MIN_YEAR } from "@/lib/calendar/solarDate";

import { DateColumns } from "./DateField";
import { ButtonField, type FieldProps } from "./Field";
import { PickerSheet } from "./PickerSheet";
import { SwitchRow } from "./SwitchRow";

/** January 1900 belongs to the lunar year 1899. */
const MIN_LUNAR_YEAR = MIN_YEAR - 1;

interface LunarDateFieldProps extends FieldProps {
  value: LunarDate;
  /** Receives only dates that exist and fall in the solar years 1900–2100. */
  onChange: (lunarDate: LunarDate) => void;
}

function LunarDateSheet({ label, value, onChange, onClose }: LunarDateFieldProps & { onClose: () => void }): ReactNode {
  const { t } = useTranslation();
  const { formatLunarDate } = useFormatters();
  const [draft, setDraft] = useState(value);
  const changeDraft = (changes: Partial<LunarDate>): void => setDraft(clampLunarDate({ ...draft, ...changes }));
  return (
    <PickerSheet title={label} subtitle={formatLunarDate(draft)} onConfirm={() => onChange(draft)} onClose={onClose}>
      <View className="flex-1 gap-2">
        <View className="flex-row gap-2">
          <DateColumns
            value={draft}
            dayCount={getLunarMonthDayCount(draft)}
            minYear={MIN_LUNAR_YEAR}
            onChange={changeDraft}
          />
        </View>
        {getLeapMonth(draft.year) === draft.month && (
          <SwitchRow
            title={t("leapMonth.label")}
            subtitle={t("leapMonth.hint")}
            value={draft.leap}
            onChange={(leap) => changeDraft({ leap })}
          />
        )}
      </View>
    </PickerSheet>
  );
}

export function LunarDateField(props: LunarDateFieldProps): ReactNode {
  const { label, hint, error, value } = props;
  const { formatLunarDate } = useFormatters();
  const [isOpen, setIsOpen] = useState(false);
  return (
    <View>
      <ButtonField
        label={label}
        hint={hint}
        error={error}
        icon="moon-outline"
        text={formatLunarDate(value)}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && <LunarDateSheet {...props} onClose={() => setIsOpen(false)} />}
    </View>
  );
}
