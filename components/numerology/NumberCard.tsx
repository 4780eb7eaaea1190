import type { ReactNode } from "react";
import { View } from "react-native";

import { ReadingCard } from "@/components/ui/ReadingCard";
import { Text } from "@/components/ui/Text";
import { getTintStyle } from "@/constants/colors";

import { Calculation, type CalculationProps } from "./Calculation";

interface NumberCardProps extends CalculationProps {
  /** What this number describes, whatever its value. */
  subtitle: string;
  meaning: string;
}

/** One number with the meaning of its value and its calculation. */
export function NumberCard({ subtitle, meaning, ...calculationProps }: NumberCardProps): ReactNode {
  const { name, total } = calculationProps;
  const figure = (
    <View
      accessible
      role="img"
      aria-label={`${name}: ${total.value}`}
      className="h-12 w-12 items-center justify-center rounded-full border"
      style={getTintStyle("numerology")}
    >
      <Text variant="figure" color="numerology">
        {total.value}
      </Text>
    </View>
  );
  return (
    <ReadingCard title={name} subtitle={subtitle} body={meaning} leading={figure}>
      <Calculation {...calculationProps} />
    </ReadingCard>
  );
}
