import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { ExplainedSection } from "@/components/charts/ExplainedSection";
import { Chip } from "@/components/ui/Chip";
import { ReadingCard } from "@/components/ui/ReadingCard";
import { Text } from "@/components/ui/Text";
import type { Pillars } from "@/lib/bazi/pillars";
import type { DayMasterStrength } from "@/lib/bazi/strength";
import { STEM_IDS } from "@/lib/calendar/stemBranch";
import { useExplanation } from "@/providers/ExplanationContext";

import { useStemFormatters } from "./useStemFormatters";

interface DayMasterSectionProps {
  pillars: Pillars;
  strength: DayMasterStrength;
}

function StrengthSum({ pillars, strength }: DayMasterSectionProps): ReactNode {
  const { t } = useTranslation(["bazi", "common"]);
  const { elementPoints, dayMasterElement, resourceElement, supportPoints, totalPoints } = strength;
  return (
    <View className="rounded-control bg-subtle px-3 py-2">
      <Text variant="labelStrong">
        {t("strength.sum", {
          ownElement: t(`common:elements.${dayMasterElement}`),
          ownPoints: elementPoints[dayMasterElement],
          resourceElement: t(`common:elements.${resourceElement}`),
          resourcePoints: elementPoints[resourceElement],
          supportPoints,
          totalPoints,
        })}
      </Text>
      <Text variant="label" color="secondary">
        {t("strength.threshold", { points: strength.strongThreshold })}
      </Text>
      {strength.isNearBalance && (
        <Text variant="label" color="good">
          {t("strength.nearBalance")}
        </Text>
      )}
      {pillars.hour === null && (
        <Text variant="label" color="lunar">
          {t("strength.provisional")}
        </Text>
      )}
    </View>
  );
}

export function DayMasterSection({ pillars, strength }: DayMasterSectionProps): ReactNode {
  const { t } = useTranslation(["bazi", "baziReadings", "common"]);
  const { formatStem, formatStemNature } = useStemFormatters();
  const showExplanation = useExplanation();
  const dayMaster = pillars.day.stem;
  const element = t(`common:elements.${strength.dayMasterElement}`);

  function explainStrength(): void {
    showExplanation({ title: t("concepts.strength"), body: t("baziReadings:concepts.strength") });
  }

  return (
    <ExplainedSection title={t("concepts.dayMaster")} explanation={t("baziReadings:concepts.dayMaster")}>
      <ReadingCard
        title={t("dayMasterTitle", { stem: formatStem(dayMaster), element })}
        subtitle={formatStemNature(dayMaster)}
        badge={<Chip label={t(`strength.${strength.level}`)} color="charts" onPress={explainStrength} />}
        body={t(`baziReadings:dayMasters.${STEM_IDS[dayMaster]}.${strength.level}`)}
      >
        <StrengthSum pillars={pillars} strength={strength} />
      </ReadingCard>
    </ExplainedSection>
  );
}
