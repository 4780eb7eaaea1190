import { type ReactNode, useState } from "react";
import { View } from "react-native";

import { ButtonField, Field, type FieldProps } from "./Field";
import { getSelectionText, IS_WHEEL_PICKER, OptionPicker, type OptionPickerProps } from "./OptionPicker";
import { PickerSheet } from "./PickerSheet";

/** A single choice through the platform's picker. The iOS wheel is too tall for a form, so it opens in a sheet. */
export function SelectField<Value extends string | number>(props: FieldProps & OptionPickerProps<Value>): ReactNode {
  const { options, value, emptyValue, onChange, ...fieldProps } = props;
  const [draft, setDraft] = useState<Value | null>(null);

  if (!IS_WHEEL_PICKER) {
    return (
      <Field {...fieldProps}>
        <OptionPicker {...props} />
      </Field>
    );
  }
  return (
    <View>
      <ButtonField {...fieldProps} {...getSelectionText(props)} onPress={() => setDraft(value)} />
      {draft !== null && (
        <PickerSheet title={props.label} onConfirm={() => onChange(draft)} onClose={() => setDraft(null)}>
          <View className="flex-1">
            <OptionPicker<Value> label={props.label} options={options} value={draft} onChange={setDraft} />
          </View>
        </PickerSheet>
      )}
    </View>
  );
}
