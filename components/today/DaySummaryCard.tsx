import { type PropsWithChildren, type ReactNode, useState } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { Card } from "@/components/ui/Card";
import { Chip, ChipGroup } from "@/components/ui/Chip";
import { Icon } from "@/components/ui/Icon";
import { Text } from "@/components/ui/Text";
import { Touchable } from "@/components/ui/Touchable";
import { useDateUnits } from "@/hooks/useDateUnits";
import { useFormatters } from "@/hooks/useFormatters";
import { useNarrowLayout } from "@/hooks/useNarrowLayout";
import type { DayAlmanac } from "@/lib/almanac/dayAlmanac";
import { DEITIES } from "@/lib/almanac/deities";
import { OFFICERS } from "@/lib/almanac/officers";
import { parseSolarDate } from "@/lib/calendar/solarDate";
import { useLanguage } from "@/providers/LanguageProvider";

import { ScoreRing } from "./ScoreRing";
import { ScoreSheet } from "./ScoreSheet";
import { useAlmanacExplanations } from "./useAlmanacExplanations";
import { useAlmanacNames } from "./useAlmanacNames";

function SolarDateColumn({ date }: { date: string }): ReactNode {
  const { formatWeekday, formatWeekdayDate } = useFormatters();
  return (
    <View accessible role="heading" aria-label={formatWeekdayDate(date)} className="min-w-[72px]">
      <Text color="secondary" maxFontSizeMultiplier={1.2}>
        {formatWeekday(date)}
      </Text>
      <Text variant="display">{parseSolarDate(date).day}</Text>
    </View>
  );
}

/** The term in effect, highlighted on its first day. */
function SolarTermButton({ almanac, variant }: { almanac: DayAlmanac; variant: "text" | "chip" }): ReactNode {
  const { t } = useTranslation("almanac");
  const { formatSolarTerm } = useAlmanacNames();
  const { explainSolarTerm } = useAlmanacExplanations();
  const { solarTerm, currentSolarTerm } = almanac;
  const label = solarTerm
    ? t("solarTermStart", { name: t(`solarTerms.${solarTerm}`) })
    : formatSolarTerm(currentSolarTerm);
  const openExplanation = (): void => explainSolarTerm(currentSolarTerm);

  if (variant === "chip")
    return <Chip label={label} color={solarTerm ? "lunar" : "neutral"} onPress={openExplanation} />;
  return (
    <Touchable onPress={openExplanation} className="-my-3 min-h-11 min-w-11 max-w-full py-3">
      <Text variant="label" color={solarTerm ? "lunar" : "tertiary"}>
        {label}
      </Text>
    </Touchable>
  );
}

function LunarDateColumn({ almanac, children }: PropsWithChildren<{ almanac: DayAlmanac }>): ReactNode {
  const { t } = useTranslation();
  const { formatLunarDayMonth } = useFormatters();
  const { lunarMonth, lunarDay, leap } = almanac;
  const isNarrow = useNarrowLayout();
  const isDateInWords = useLanguage() === "zh" || leap;
  const regularVariant = isDateInWords ? "figure" : "figureLarge";
  const narrowVariant = leap ? "bodyStrong" : "figure";
  return (
    <View className="flex-1 items-start pt-2">
      <Text variant="label" color="tertiary">
        {t("calendars.lunar")}
      </Text>
      <Text variant={isNarrow ? narrowVariant : regularVariant} color="lunar">
        {formatLunarDayMonth({ month: lunarMonth, day: lunarDay, leap })}
      </Text>
      {children}
    </View>
  );
}

function StemBranchRow({ stemBranch }: Pick<DayAlmanac, "stemBranch">): ReactNode {
  const { t } = useTranslation();
  const { formatStemBranch } = useFormatters();
  const { explainStemBranch } = useAlmanacExplanations();
  const units = useDateUnits();
  return (
    <Touchable onPress={explainStemBranch} className="flex-row gap-1 border-t border-hairline pt-3">
      {units.map((unit) => (
        <View key={unit} className="flex-1">
          <Text variant="label" color="tertiary">
            {t(`units.${unit}`)}
          </Text>
          <Text variant="subheading">{formatStemBranch(stemBranch[unit])}</Text>
        </View>
      ))}
    </Touchable>
  );
}

export function DaySummaryCard({ almanac }: { almanac: DayAlmanac }): ReactNode {
  const { t } = useTranslation("almanac");
  const { formatOfficer, formatAuspiciousness } = useAlmanacNames();
  const { explainDeity, explainOfficer } = useAlmanacExplanations();
  const isNarrow = useNarrowLayout();
  const [isScoreSheetOpen, setIsScoreSheetOpen] = useState(false);
  const { auspicious } = DEITIES[almanac.deity];
  const officer = OFFICERS[almanac.officer];
  return (
    <Card className="gap-2">
      <View className="flex-row items-center gap-3">
        <SolarDateColumn date={almanac.date} />
        <LunarDateColumn almanac={almanac}>
          {!isNarrow && <SolarTermButton almanac={almanac} variant="text" />}
        </LunarDateColumn>
        <Touchable
          aria-label={t("scoreLabel", { score: almanac.score })}
          onPress={() => setIsScoreSheetOpen(true)}
          className="-ml-3"
        >
          <ScoreRing score={almanac.score} size="large" />
        </Touchable>
      </View>
      {almanac.festivals.map((festivalId) => (
        <View key={festivalId} className="flex-row items-center gap-2">
          <Icon name="sparkles" size={16} color="action" />
          <Text variant="subheading" color="action" className="shrink">
            {t(`festivals.${festivalId}`)}
          </Text>
        </View>
      ))}
      <ChipGroup>
        <Chip label={t(`ratings.${almanac.rating}`)} color={almanac.rating} onPress={() => setIsScoreSheetOpen(true)} />
        <Chip
          label={formatAuspiciousness(auspicious)}
          color={auspicious ? "lunar" : "neutral"}
          onPress={() => explainDeity(almanac.deity)}
        />
        <Chip label={formatOfficer(officer.id)} onPress={() => explainOfficer(officer)} />
        {isNarrow && <SolarTermButton almanac={almanac} variant="chip" />}
      </ChipGroup>
      <StemBranchRow stemBranch={almanac.stemBranch} />
      {isScoreSheetOpen && <ScoreSheet almanac={almanac} onClose={() => setIsScoreSheetOpen(false)} />}
    </Card>
  );
}
