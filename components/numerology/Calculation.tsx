import { type ReactNode, useState } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { Icon } from "@/components/ui/Icon";
import { Text } from "@/components/ui/Text";
import { Touchable } from "@/components/ui/Touchable";
import type { Reduction } from "@/lib/numerology/reduction";

import { formatEquations } from "./formatting";

interface CalculationStep {
  label: string;
  reduction: Reduction;
}

export interface CalculationProps {
  /** The name of the number. */
  name: string;
  /** The rule, in words. */
  method: string;
  /** The reductions that `total` adds up, such as one for each word of a name. */
  steps?: CalculationStep[];
  total: Reduction;
}

function StepRow({ label, reduction }: CalculationStep): ReactNode {
  return (
    <View className="rounded-control bg-subtle px-3 py-2">
      <Text variant="labelStrong" color="numerology">
        {label}
      </Text>
      {formatEquations(reduction).map((equation) => (
        <Text key={equation}>{equation}</Text>
      ))}
    </View>
  );
}

/** The last row of a card, which expands to the rule and the sums behind its number. */
export function Calculation({ name, method, steps = [], total }: CalculationProps): ReactNode {
  const { t } = useTranslation("numerology");
  const [isExpanded, setIsExpanded] = useState(false);
  return (
    <View className="-mb-3 mt-1 border-t border-hairline">
      <Touchable
        aria-label={t("calculation.toggleLabel", { name })}
        aria-expanded={isExpanded}
        onPress={() => setIsExpanded(!isExpanded)}
        className="min-h-11 flex-row items-center justify-between gap-2"
      >
        <Text variant="labelStrong" color="numerology" className="shrink">
          {t("calculation.title")}
        </Text>
        <Icon name={isExpanded ? "chevron-up" : "chevron-down"} size={16} color="numerology" />
      </Touchable>
      {isExpanded && (
        <View className="gap-2 pb-3">
          <Text variant="label" color="secondary">
            {method}
          </Text>
          {steps.map((step, index) => (
            <StepRow key={index} {...step} />
          ))}
          <StepRow label={t("calculation.total")} reduction={total} />
        </View>
      )}
    </View>
  );
}
