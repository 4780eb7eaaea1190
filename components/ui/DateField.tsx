import { type ReactNode, useState } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { useDateUnits } from "@/hooks/useDateUnits";
import { useFormatters } from "@/hooks/useFormatters";
import { formatSolarDate, getSolarMonthDayCount, MAX_YEAR, MIN_YEAR, parseSolarDate } from "@/lib/calendar/solarDate";

import { createNumberOptions } from "./choice";
import { ButtonField, type FieldProps } from "./Field";
import { PickerColumn, PickerSheet } from "./PickerSheet";

/** Where the pickers start when the field is empty. */
const DEFAULT_DATE = "1990-01-01";

interface DateParts {
  year: number;
  month: number;
  day: number;
}

interface DateColumnsProps {
  value: DateParts;
  dayCount: number;
  minYear?: number;
  onChange: (value: DateParts) => void;
}

/** The day, month and year pickers of a solar or a lunar date. */
export function DateColumns({ value, dayCount, minYear = MIN_YEAR, onChange }: DateColumnsProps): ReactNode {
  const { t } = useTranslation();
  const units = useDateUnits();
  const optionsByUnit = {
    day: createNumberOptions(1, dayCount),
    month: createNumberOptions(1, 12),
    year: createNumberOptions(minYear, MAX_YEAR),
  };
  return units.map((unit) => (
    <PickerColumn
      key={unit}
      flex={unit === "year" ? 1.25 : 1}
      label={t(`units.${unit}`)}
      options={optionsByUnit[unit]}
      value={value[unit]}
      onChange={(unitValue) => onChange({ ...value, [unit]: unitValue })}
    />
  ));
}

interface DateSheetProps {
  title: string;
  initialDate: string;
  onSelect: (date: string) => void;
  onClose: () => void;
}

/** Picks a solar date in 1900–2100. A day past the end of the chosen month becomes its last day. */
export function DateSheet({ title, initialDate, onSelect, onClose }: DateSheetProps): ReactNode {
  const { formatWeekdayDate } = useFormatters();
  const [draft, setDraft] = useState(() => parseSolarDate(initialDate));
  const dayCount = getSolarMonthDayCount(draft.year, draft.month);
  const solarDate = { ...draft, day: Math.min(draft.day, dayCount) };
  const date = formatSolarDate(solarDate);
  return (
    <PickerSheet title={title} subtitle={formatWeekdayDate(date)} onConfirm={() => onSelect(date)} onClose={onClose}>
      <DateColumns value={solarDate} dayCount={dayCount} onChange={setDraft} />
    </PickerSheet>
  );
}

interface DateFieldProps extends FieldProps {
  value: string | null;
  onChange: (date: string) => void;
}

export function DateField({ value, onChange, ...fieldProps }: DateFieldProps): ReactNode {
  const { t } = useTranslation();
  const { formatDate } = useFormatters();
  const [isOpen, setIsOpen] = useState(false);
  return (
    <View>
      <ButtonField
        {...fieldProps}
        icon="calendar-outline"
        text={value && formatDate(value)}
        placeholder={t("choose")}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <DateSheet
          title={fieldProps.label}
          initialDate={value ?? DEFAULT_DATE}
          onSelect={onChange}
          onClose={() => setIsOpen(false)}
        />
      )}
    </View>
  );
}
