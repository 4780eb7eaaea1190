import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { Card } from "@/components/ui/Card";
import { Chip, ChipGroup } from "@/components/ui/Chip";
import { Section } from "@/components/ui/Section";
import { Text } from "@/components/ui/Text";
import type { ColorName } from "@/constants/colors";
import { useFormatters } from "@/hooks/useFormatters";
import type { DayAlmanac } from "@/lib/almanac/dayAlmanac";
import { DEITIES } from "@/lib/almanac/deities";
import { getLunarMansionRating, LUNAR_MANSION_IDS } from "@/lib/almanac/lunarMansions";

import { useAlmanacExplanations } from "./useAlmanacExplanations";
import { useAlmanacNames } from "./useAlmanacNames";

const DEPARTURE_SPIRITS = [
  { id: "hyThan", rating: "good" },
  { id: "taiThan", rating: "good" },
  { id: "hacThan", rating: "bad" },
] as const;

interface DetailCardProps {
  label: string;
  value: string;
  verdict: string;
  verdictColor: ColorName;
  onPress: () => void;
}

function DetailCard({ label, value, verdict, verdictColor, onPress }: DetailCardProps): ReactNode {
  return (
    <Card compact onPress={onPress} className="min-w-[30%] grow">
      <Text variant="label" color="tertiary">
        {label}
      </Text>
      <Text variant="subheading">{value}</Text>
      <Text variant="labelStrong" color={verdictColor}>
        {verdict}
      </Text>
    </Card>
  );
}

export function DeityAndMansionSection({ almanac }: { almanac: DayAlmanac }): ReactNode {
  const { t } = useTranslation("almanac");
  const { formatLunarMansion, formatAuspiciousness } = useAlmanacNames();
  const { explainDeity, explainLunarMansion } = useAlmanacExplanations();
  const deity = DEITIES[almanac.deity];
  const mansionId = LUNAR_MANSION_IDS[almanac.lunarMansion];
  const mansionRating = getLunarMansionRating(mansionId);
  return (
    <Section title={t("sections.rulers")} color="charts">
      <View className="flex-row flex-wrap gap-2">
        <DetailCard
          label={t("deity")}
          value={t(`deities.${deity.id}`)}
          verdict={formatAuspiciousness(deity.auspicious)}
          verdictColor={deity.auspicious ? "lunar" : "neutral"}
          onPress={() => explainDeity(almanac.deity)}
        />
        <DetailCard
          label={t("lunarMansion")}
          value={formatLunarMansion(mansionId)}
          verdict={t(`qualities.${mansionRating}`)}
          verdictColor={mansionRating}
          onPress={() => explainLunarMansion(mansionId)}
        />
      </View>
    </Section>
  );
}

export function DepartureSection({ almanac }: { almanac: DayAlmanac }): ReactNode {
  const { t } = useTranslation(["almanac", "common"]);
  const { explainDepartureSpirit } = useAlmanacExplanations();
  return (
    <Section title={t("sections.departureDirections")} color="directions">
      <View className="flex-row flex-wrap gap-2">
        {DEPARTURE_SPIRITS.map((spirit) => {
          const direction = almanac.departureDirections[spirit.id];
          const rating = direction ? spirit.rating : "neutral";
          return (
            <DetailCard
              key={spirit.id}
              label={t(`departureSpirits.${spirit.id}`)}
              value={direction ? t(`common:directions.${direction}`) : t("noDirection")}
              verdict={t(`departureAdvice.${rating}`)}
              verdictColor={rating}
              onPress={() => explainDepartureSpirit(spirit.id)}
            />
          );
        })}
      </View>
    </Section>
  );
}

export function ClashSection({ almanac }: { almanac: DayAlmanac }): ReactNode {
  const { t } = useTranslation("almanac");
  const { formatStemBranch } = useFormatters();
  const { explainClashingYears } = useAlmanacExplanations();
  return (
    <Section title={t("sections.clashingYears")} color="neutral">
      <ChipGroup>
        {almanac.clashingYears.map(formatStemBranch).map((yearName) => (
          <Chip key={yearName} label={yearName} onPress={explainClashingYears} />
        ))}
      </ChipGroup>
    </Section>
  );
}
