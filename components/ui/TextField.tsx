import { type ReactNode, type Ref, useState } from "react";
import { useTranslation } from "react-i18next";
import { TextInput, type TextInputProps, View } from "react-native";

import { COLORS } from "@/constants/colors";
import { useFontFamily } from "@/hooks/useFontFamily";

import { Field, type FieldProps } from "./Field";
import { Icon } from "./Icon";
import { IconButton } from "./IconButton";

interface InputBoxProps extends TextInputProps {
  hasError?: boolean;
  leading?: ReactNode;
  trailing?: ReactNode;
}

function InputBox({ hasError, leading, trailing, ...inputProps }: InputBoxProps): ReactNode {
  const [isFocused, setIsFocused] = useState(false);
  const fontFamily = useFontFamily("sans");
  const focusClass = isFocused ? "border-action" : "border-outline";
  return (
    <View className={`flex-row items-center rounded-control border bg-sheet ${hasError ? "border-bad" : focusClass}`}>
      {leading}
      <TextInput
        keyboardAppearance="dark"
        maxFontSizeMultiplier={2}
        placeholderTextColor={COLORS.tertiary}
        cursorColor={COLORS.action}
        textAlignVertical={inputProps.multiline ? "top" : "center"}
        onFocus={() => setIsFocused(true)}
        onBlur={() => setIsFocused(false)}
        className={`min-w-0 flex-1 rounded-control p-3 text-[15px] text-primary ${inputProps.multiline ? "max-h-48 min-h-24" : "min-h-[46px]"}`}
        style={{ fontFamily }}
        {...inputProps}
      />
      {trailing}
    </View>
  );
}

interface TextFieldProps extends FieldProps, TextInputProps {
  ref?: Ref<TextInput>;
  /** Draws the error border for a field whose message is shown elsewhere. */
  hasError?: boolean;
}

export function TextField({ label, hint, error, ...inputProps }: TextFieldProps): ReactNode {
  return (
    <Field label={label} hint={hint} error={error}>
      <InputBox aria-label={label} hasError={error !== undefined} {...inputProps} />
    </Field>
  );
}

interface SearchFieldProps {
  /** Also the placeholder. */
  label: string;
  value: string;
  onChangeText: (text: string) => void;
  autoFocus?: boolean;
}

export function SearchField({ label, ...inputProps }: SearchFieldProps): ReactNode {
  const { t } = useTranslation();
  const clearText = (): void => inputProps.onChangeText("");
  return (
    <InputBox
      aria-label={label}
      placeholder={label}
      autoCapitalize="none"
      autoCorrect={false}
      returnKeyType="search"
      leading={
        <View className="pl-3">
          <Icon name="search" size={18} color="tertiary" />
        </View>
      }
      trailing={
        inputProps.value !== "" && (
          <IconButton icon="close-circle" color="tertiary" label={t("actions.clear")} onPress={clearText} />
        )
      }
      {...inputProps}
    />
  );
}
