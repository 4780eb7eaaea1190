import { type ReactNode, useRef } from "react";
import { useTranslation } from "react-i18next";
import { type TextInput, View } from "react-native";

import { TextField } from "@/components/ui/TextField";
import { type DateUnit, useDateUnits } from "@/hooks/useDateUnits";

type DateText = Record<DateUnit, string>;

interface DateInputsProps {
  value: DateText;
  hasError: boolean;
  onChange: (changes: Partial<DateText>) => void;
}

/** The day, month and year in one row. The keyboard's return key moves the focus to the next of them. */
export function DateInputs({ value, hasError, onChange }: DateInputsProps): ReactNode {
  const { t } = useTranslation();
  const units = useDateUnits();
  const inputsRef = useRef<(TextInput | null)[]>([]);
  const lastIndex = units.length - 1;
  return (
    <View className="flex-row gap-2 pt-1">
      {units.map((unit, index) => (
        <View key={unit} style={{ flex: unit === "year" ? 1.4 : 1 }}>
          <TextField
            ref={(input) => {
              inputsRef.current[index] = input;
            }}
            label={t(`units.${unit}`)}
            value={value[unit]}
            hasError={hasError}
            inputMode="numeric"
            returnKeyType={index === lastIndex ? "done" : "next"}
            inputAccessoryViewButtonLabel={t(index === lastIndex ? "actions.done" : "actions.next")}
            submitBehavior={index === lastIndex ? "blurAndSubmit" : "submit"}
            onChangeText={(text) => onChange({ [unit]: text })}
            onSubmitEditing={() => inputsRef.current[index + 1]?.focus()}
          />
        </View>
      ))}
    </View>
  );
}
