import type { PropsWithChildren, ReactNode } from "react";
import { View } from "react-native";

import { AlertText } from "./AlertText";
import { Icon, type IconName } from "./Icon";
import { Text } from "./Text";
import { Touchable } from "./Touchable";

export interface FieldProps {
  label: string;
  /** Shown below the control unless there is an `error`. */
  hint?: string;
  error?: string;
}

/** A labelled control with its hint or error beneath it. */
export function Field({ label, hint, error, children }: PropsWithChildren<FieldProps>): ReactNode {
  return (
    <View className="gap-1">
      <Text variant="label" color="secondary">
        {label}
      </Text>
      {children}
      {error !== undefined && (
        <AlertText variant="labelStrong" color="bad">
          {error}
        </AlertText>
      )}
      {error === undefined && hint !== undefined && (
        <Text variant="label" color="tertiary">
          {hint}
        </Text>
      )}
    </View>
  );
}

interface FieldValueProps {
  /** Null shows `placeholder`. */
  text: string | null;
  placeholder?: string;
  icon?: IconName;
  error?: string;
}

/** The box that shows the value of a field that is not typed. */
export function FieldValue({ text, placeholder, icon = "chevron-down", error }: FieldValueProps): ReactNode {
  const borderClass = error === undefined ? "border-outline" : "border-bad";
  // At a large system text size, a date or a year shrinks instead of wrapping between two digits.
  const isNumeric = /^[\d/:]+$/.test(text ?? "");
  return (
    <View className={`min-h-12 flex-row items-center gap-2 rounded-control border bg-sheet px-3 py-2 ${borderClass}`}>
      <Text
        color={text === null ? "tertiary" : "primary"}
        numberOfLines={isNumeric ? 1 : undefined}
        adjustsFontSizeToFit={isNumeric}
        className="flex-1"
      >
        {text ?? placeholder}
      </Text>
      <Icon name={icon} size={16} color="tertiary" />
    </View>
  );
}

/** A field that opens a sheet. */
export function ButtonField(props: FieldProps & FieldValueProps & { onPress: () => void }): ReactNode {
  const { label, hint, onPress, ...valueProps } = props;
  return (
    <Field label={label} hint={hint} error={props.error}>
      <Touchable aria-label={`${label}: ${props.text ?? props.placeholder}`} onPress={() => onPress()}>
        <FieldValue {...valueProps} />
      </Touchable>
    </Field>
  );
}
