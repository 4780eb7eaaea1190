import type { ReactNode } from "react";
import { View } from "react-native";

import { getTintStyle } from "@/constants/colors";

import type { ChoiceProps } from "./choice";
import { Text } from "./Text";
import { Touchable } from "./Touchable";

/** `label` is read by screen readers only; wrap the control in a `Field` to show it. */
export function SegmentedControl<Value extends string | number>(props: ChoiceProps<Value>): ReactNode {
  const { label, options, value, onChange } = props;
  return (
    <View role="radiogroup" aria-label={label} className="flex-row gap-1.5">
      {options.map((option) => {
        const isSelected = option.value === value;
        return (
          <Touchable
            key={option.value}
            role="radio"
            aria-checked={isSelected}
            accessibilityLanguage={option.language}
            onPress={() => onChange(option.value)}
            className="min-h-11 min-w-11 shrink grow items-center justify-center rounded-control border border-outline px-2 py-1"
            style={isSelected && getTintStyle("action")}
          >
            <Text
              variant="labelStrong"
              color={isSelected ? "action" : "secondary"}
              language={option.language}
              className="text-center"
            >
              {option.label}
            </Text>
          </Touchable>
        );
      })}
    </View>
  );
}
