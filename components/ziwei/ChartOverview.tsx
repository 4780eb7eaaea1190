import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { Card } from "@/components/ui/Card";
import { Icon } from "@/components/ui/Icon";
import { Section } from "@/components/ui/Section";
import { Text } from "@/components/ui/Text";
import type { ZiWeiChart } from "@/lib/ziwei/ziWeiChart";
import { useExplanation } from "@/providers/ExplanationContext";

import { useChartFacts } from "./useChartFacts";

/** One summary card per fact. Each opens its explanation. */
export function ChartOverview({ chart }: { chart: ZiWeiChart }): ReactNode {
  const { t } = useTranslation("ziwei");
  const showExplanation = useExplanation();
  const facts = useChartFacts(chart);
  return (
    <Section title={t("overview")} color="charts">
      <View className="flex-row flex-wrap gap-2">
        {Object.values(facts).map(({ label, value, color, explanation }) => (
          <Card
            key={label}
            compact
            className="grow basis-2/5"
            onPress={() => showExplanation({ title: value, subtitle: label, body: explanation.join("\n\n") })}
          >
            <View className="flex-row items-center">
              <Text variant="label" color="tertiary" className="flex-1">
                {label}
              </Text>
              <Icon name="help-circle-outline" size={16} color="tertiary" />
            </View>
            <Text variant="subheading" color={color}>
              {value}
            </Text>
          </Card>
        ))}
      </View>
    </Section>
  );
}
