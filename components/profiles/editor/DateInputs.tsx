import { type ComponentProps, type ReactNode, useRef } from "react";
import { useTranslation } from "react-i18next";
import { type TextInput, View } from "react-native";

import { TextField } from "@/components/ui/TextField";

type DateText = Record<"day" | "month" | "year", string>;

interface DateInputsProps {
  value: DateText;
  hasError: boolean;
  onChange: (changes: Partial<DateText>) => void;
}

/** The day, month and year in one row. The keyboard's return key moves the focus to the next of them. */
export function DateInputs({ value, hasError, onChange }: DateInputsProps): ReactNode {
  const { t } = useTranslation();
  const monthRef = useRef<TextInput>(null);
  const yearRef = useRef<TextInput>(null);

  function getInputProps(unit: keyof DateText): ComponentProps<typeof TextField> {
    return {
      label: t(`units.${unit}`),
      value: value[unit],
      hasError,
      inputMode: "numeric",
      returnKeyType: unit === "year" ? "done" : "next",
      submitBehavior: unit === "year" ? "blurAndSubmit" : "submit",
      onChangeText: (text) => onChange({ [unit]: text }),
    };
  }

  return (
    <View className="flex-row gap-2 pt-1">
      <View className="flex-1">
        <TextField {...getInputProps("day")} onSubmitEditing={() => monthRef.current?.focus()} />
      </View>
      <View className="flex-1">
        <TextField {...getInputProps("month")} ref={monthRef} onSubmitEditing={() => yearRef.current?.focus()} />
      </View>
      <View style={{ flex: 1.4 }}>
        <TextField {...getInputProps("year")} ref={yearRef} />
      </View>
    </View>
  );
}
