import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { ExplainedSection } from "@/components/charts/ExplainedSection";
import { TermEntry } from "@/components/charts/TermEntry";
import { Card } from "@/components/ui/Card";
import { Text } from "@/components/ui/Text";
import { COLORS } from "@/constants/colors";
import { findProminentElements } from "@/lib/bazi/prominence";
import type { ElementPoints } from "@/lib/bazi/strength";
import { type Element, ELEMENTS } from "@/lib/calendar/elements";

function ElementBar({ elementPoints }: { elementPoints: ElementPoints }): ReactNode {
  const { t } = useTranslation();
  return (
    <View className="gap-2">
      <View aria-hidden className="h-3 flex-row gap-0.5 overflow-hidden rounded-full">
        {ELEMENTS.filter((element) => elementPoints[element] > 0).map((element) => (
          <View key={element} style={{ flex: elementPoints[element], backgroundColor: COLORS[element] }} />
        ))}
      </View>
      <View className="flex-row flex-wrap justify-around gap-x-2">
        {ELEMENTS.map((element) => (
          <View key={element} accessible className="items-center">
            <Text variant="labelStrong" color={element}>
              {t(`elements.${element}`)}
            </Text>
            <Text variant="figure">{elementPoints[element]}</Text>
          </View>
        ))}
      </View>
    </View>
  );
}

export function ElementSection({ elementPoints }: { elementPoints: ElementPoints }): ReactNode {
  const { t } = useTranslation(["bazi", "baziReadings", "common"]);
  const { dominant, lacking } = findProminentElements(elementPoints);

  function renderEntry(element: Element, prominence: "dominant" | "lacking"): ReactNode {
    return (
      <TermEntry
        key={element}
        term={t(`elements.${prominence}`, { element: t(`common:elements.${element}`) })}
        color={element}
        detail={t("points", { points: elementPoints[element] })}
        meaning={t(`baziReadings:elements.${element}.${prominence}`)}
      />
    );
  }

  return (
    <ExplainedSection title={t("elements.title")} explanation={t("elements.method")}>
      <Card className="gap-4">
        <ElementBar elementPoints={elementPoints} />
        {dominant.map((element) => renderEntry(element, "dominant"))}
        {lacking.map((element) => renderEntry(element, "lacking"))}
      </Card>
    </ExplainedSection>
  );
}
