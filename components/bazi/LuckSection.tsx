import { type ReactNode, useState } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { ExplainedSection } from "@/components/charts/ExplainedSection";
import { Chip } from "@/components/ui/Chip";
import { ReadingCard } from "@/components/ui/ReadingCard";
import { Text } from "@/components/ui/Text";
import { Touchable } from "@/components/ui/Touchable";
import { getTintStyle } from "@/constants/colors";
import { useCurrentDate } from "@/hooks/useCurrentTime";
import { useFormatters } from "@/hooks/useFormatters";
import type { BaZiChart } from "@/lib/bazi/baZiChart";
import { findLuckPillar, listLuckPillars, type LuckPillar } from "@/lib/bazi/luckPillars";
import { getTenGod } from "@/lib/bazi/tenGods";
import { parseSolarDate } from "@/lib/calendar/solarDate";

import { StemBranchStack } from "./StemBranchStack";

interface LuckPillarProps {
  pillar: LuckPillar;
  isCurrent: boolean;
}

function LuckPillarCell(props: LuckPillarProps & { isSelected: boolean; onPress: () => void }): ReactNode {
  const { pillar, isCurrent, isSelected, onPress } = props;
  const { t } = useTranslation("bazi");
  return (
    <Touchable
      role="radio"
      aria-checked={isSelected}
      onPress={onPress}
      className="grow basis-1/6 items-center rounded-compact border border-hairline bg-card py-1.5"
      style={isSelected && getTintStyle("action")}
    >
      <Text variant="cell" color="secondary">
        {t("luck.age", { age: pillar.startAgeYears })}
      </Text>
      <StemBranchStack stem={pillar.stem} branch={pillar.branch} variant="labelStrong" />
      <Text variant="cell" color={isCurrent ? "good" : "tertiary"}>
        {isCurrent ? t("luck.current") : parseSolarDate(pillar.startDate).year}
      </Text>
    </Touchable>
  );
}

function LuckPillarReading({ pillar, isCurrent, dayMaster }: LuckPillarProps & { dayMaster: number }): ReactNode {
  const { t } = useTranslation(["bazi", "baziReadings"]);
  const { formatStemBranch } = useFormatters();
  const tenGod = getTenGod(dayMaster, pillar.stem);
  return (
    <ReadingCard
      title={`${formatStemBranch(pillar)} · ${t(`tenGods.${tenGod}`)}`}
      subtitle={`${parseSolarDate(pillar.startDate).year}–${parseSolarDate(pillar.endDate).year}`}
      badge={isCurrent && <Chip label={t("luck.current")} color="good" />}
      body={t(`baziReadings:luckPillars.${tenGod}`)}
    />
  );
}

/** The luck pillars, and the reading of the selected one. It starts at the current pillar. */
export function LuckSection({ chart }: { chart: BaZiChart }): ReactNode {
  const { t } = useTranslation(["bazi", "baziReadings"]);
  const [pressedIndex, setPressedIndex] = useState<number | null>(null);
  const luckPillars = listLuckPillars(chart);
  const currentPillar = findLuckPillar(luckPillars, useCurrentDate());
  const selectedPillar = pressedIndex === null ? (currentPillar ?? luckPillars[0]) : luckPillars[pressedIndex];
  const direction = t(chart.luck.direction === 1 ? "luck.forward" : "luck.backward");

  return (
    <ExplainedSection title={t("concepts.luckPillar")} explanation={t("baziReadings:concepts.luckPillar")}>
      <View role="radiogroup" aria-label={t("concepts.luckPillar")} className="flex-row flex-wrap gap-1">
        {luckPillars.map((pillar, index) => (
          <LuckPillarCell
            key={pillar.startDate}
            pillar={pillar}
            isCurrent={pillar === currentPillar}
            isSelected={pillar === selectedPillar}
            onPress={() => setPressedIndex(index)}
          />
        ))}
      </View>
      <Text variant="label" color="secondary">
        {t("luck.start", { ...chart.luck.startAge, direction })}
      </Text>
      {chart.pillars.hour === null && (
        <Text variant="label" color="lunar">
          {t("luck.uncertainStart")}
        </Text>
      )}
      <LuckPillarReading
        pillar={selectedPillar}
        isCurrent={selectedPillar === currentPillar}
        dayMaster={chart.pillars.day.stem}
      />
    </ExplainedSection>
  );
}
