import { type ReactNode, useState } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { useFormatters } from "@/hooks/useFormatters";
import { getLeapMonth, type LunarDate, MAX_LUNAR_DAY, MIN_LUNAR_YEAR } from "@/lib/calendar/lunarCalendar";

import { DateColumns } from "./DateField";
import { ButtonField, type FieldProps } from "./Field";
import { PickerSheet } from "./PickerSheet";
import { SwitchRow } from "./SwitchRow";

interface LunarDateFieldProps extends FieldProps {
  value: LunarDate;
  /** Can receive a date that does not exist, such as day 30 of a short month: check it with `findLunarDateError`. */
  onChange: (lunarDate: LunarDate) => void;
}

function LunarDateSheet({ label, value, onChange, onClose }: LunarDateFieldProps & { onClose: () => void }): ReactNode {
  const { t } = useTranslation();
  const { formatLunarDate } = useFormatters();
  const [draft, setDraft] = useState(value);
  const changeDraft = (changes: Partial<LunarDate>): void => setDraft({ ...draft, ...changes });
  return (
    <PickerSheet title={label} subtitle={formatLunarDate(draft)} onConfirm={() => onChange(draft)} onClose={onClose}>
      <View className="flex-1 gap-2">
        <View className="flex-row gap-2">
          <DateColumns value={draft} dayCount={MAX_LUNAR_DAY} minYear={MIN_LUNAR_YEAR} onChange={changeDraft} />
        </View>
        <SwitchRow
          title={t("leapMonth.label")}
          subtitle={getLeapMonth(draft.year) === draft.month ? t("leapMonth.hint") : undefined}
          value={draft.leap}
          onChange={(leap) => changeDraft({ leap })}
        />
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
