import { Picker } from "@react-native-picker/picker";
import type { ReactNode } from "react";
import { Platform, StyleSheet, View } from "react-native";

import { COLORS } from "@/constants/colors";

import type { ChoiceProps } from "./choice";
import { FieldValue } from "./Field";

/** The picker is a tall wheel on iOS. On Android it is a row that opens its own dialog. */
export const IS_WHEEL_PICKER = Platform.OS === "ios";

const ROW_STYLE = [StyleSheet.absoluteFill, { color: COLORS.primary, backgroundColor: COLORS.sheet, borderWidth: 0 }];

export interface OptionPickerProps<Value> extends ChoiceProps<Value> {
  /** The value of the option that stands for no choice. Its label is shown as a placeholder. */
  emptyValue?: Value;
  error?: string;
}

/** Returns the `FieldValue` props that show the selected option. */
export function getSelectionText<Value>(props: OptionPickerProps<Value>): { text: string | null; placeholder: string } {
  const label = props.options.find((option) => option.value === props.value)?.label ?? "";
  return { text: props.value === props.emptyValue ? null : label, placeholder: label };
}

/**
 * The Android row takes no font and truncates narrow text, so the app's own box covers it and lets touches through.
 * Hiding the row with `opacity: 0` would also hide it from TalkBack.
 */
export function OptionPicker<Value extends string | number>(props: OptionPickerProps<Value>): ReactNode {
  const { label, options, value, error, onChange } = props;

  /** The native side can report a number as a string, so the value is looked up by index, which is −1 for none. */
  function selectIndex(index: number): void {
    if (index in options) onChange(options[index].value);
  }

  return (
    <View className="overflow-hidden rounded-control">
      <Picker
        accessibilityLabel={label}
        prompt={label}
        selectedValue={value}
        onValueChange={(_, index) => selectIndex(index)}
        style={!IS_WHEEL_PICKER && ROW_STYLE}
        itemStyle={{ color: COLORS.primary, fontSize: 18 }}
      >
        {options.map((option) => (
          <Picker.Item key={option.value} label={option.label} value={option.value} />
        ))}
      </Picker>
      {!IS_WHEEL_PICKER && (
        <View aria-hidden className="pointer-events-none">
          <FieldValue {...getSelectionText(props)} error={error} />
        </View>
      )}
    </View>
  );
}
