import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { BottomSheet } from "./BottomSheet";
import { Button } from "./Button";
import type { ChoiceProps } from "./choice";
import { Field } from "./Field";
import { OptionPicker } from "./OptionPicker";

/** One of the labelled pickers that stand side by side in a `PickerSheet`. `flex` is its share of the width. */
export function PickerColumn({ flex = 1, ...pickerProps }: ChoiceProps<number> & { flex?: number }): ReactNode {
  return (
    <View style={{ flex }}>
      <Field label={pickerProps.label}>
        <OptionPicker {...pickerProps} />
      </Field>
    </View>
  );
}

interface PickerSheetProps {
  title: string;
  /** Describes the draft value. */
  subtitle?: string;
  /** Applies the draft value; the sheet then closes. */
  onConfirm: () => void;
  onClose: () => void;
  children: ReactNode;
}

export function PickerSheet({ onConfirm, children, ...sheetProps }: PickerSheetProps): ReactNode {
  const { t } = useTranslation();

  function confirmDraft(): void {
    onConfirm();
    sheetProps.onClose();
  }

  return (
    <BottomSheet {...sheetProps}>
      <View className="flex-row gap-2 pb-2">{children}</View>
      <Button label={t("actions.done")} onPress={confirmDraft} />
    </BottomSheet>
  );
}
