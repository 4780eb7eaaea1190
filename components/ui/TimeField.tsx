import { type ReactNode, useState } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { formatTwoDigits } from "@/lib/calendar/solarDate";

import { createNumberOptions } from "./choice";
import { ButtonField, type FieldProps } from "./Field";
import { PickerColumn, PickerSheet } from "./PickerSheet";

/** Where the pickers start when the field is empty. */
const DEFAULT_TIME = "12:00";

const COLUMNS = [
  { unit: "hour", options: createNumberOptions(0, 23, formatTwoDigits) },
  { unit: "minute", options: createNumberOptions(0, 59, formatTwoDigits) },
] as const;

interface TimeFieldProps extends FieldProps {
  /** `HH:mm` on the 24-hour clock. */
  value: string | null;
  onChange: (time: string) => void;
}

export function TimeField({ value, onChange, ...fieldProps }: TimeFieldProps): ReactNode {
  const { t } = useTranslation();
  const [draft, setDraft] = useState<{ hour: number; minute: number } | null>(null);

  function openSheet(): void {
    const [hour, minute] = (value ?? DEFAULT_TIME).split(":").map(Number);
    setDraft({ hour, minute });
  }

  return (
    <View>
      <ButtonField {...fieldProps} icon="time-outline" text={value} placeholder={t("choose")} onPress={openSheet} />
      {draft !== null && (
        <PickerSheet
          title={fieldProps.label}
          onConfirm={() => onChange(`${formatTwoDigits(draft.hour)}:${formatTwoDigits(draft.minute)}`)}
          onClose={() => setDraft(null)}
        >
          {COLUMNS.map(({ unit, options }) => (
            <PickerColumn
              key={unit}
              label={t(`units.${unit}`)}
              options={options}
              value={draft[unit]}
              onChange={(unitValue) => setDraft({ ...draft, [unit]: unitValue })}
            />
          ))}
        </PickerSheet>
      )}
    </View>
  );
}
