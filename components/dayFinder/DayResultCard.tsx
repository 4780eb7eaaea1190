import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { openDay } from "@/components/today/openDay";
import { ScoreRing } from "@/components/today/ScoreRing";
import { useAlmanacNames } from "@/components/today/useAlmanacNames";
import { Card } from "@/components/ui/Card";
import { Chip, ChipGroup } from "@/components/ui/Chip";
import { RowChevron, RowText } from "@/components/ui/ListRow";
import { Text } from "@/components/ui/Text";
import { useFormatters } from "@/hooks/useFormatters";
import type { Activity } from "@/lib/almanac/activities";
import type { DayAlmanac } from "@/lib/almanac/dayAlmanac";
import { findDayReasons } from "@/lib/almanac/dayFinder";

export function DayResultCard({ day, activity }: { day: DayAlmanac; activity: Activity }): ReactNode {
  const { t } = useTranslation(["dayFinder", "almanac"]);
  const { formatWeekdayDate, formatLunarDayMonth, formatStemBranch, formatHourRange, formatList } = useFormatters();
  const { formatOfficer } = useAlmanacNames();
  const reasons = findDayReasons(day, activity);
  const goodHourRanges = day.hours.filter((hour) => hour.auspicious).map((hour) => formatHourRange(hour.branch));
  return (
    <Card testID="day-result" onPress={() => openDay(day.date)} className="gap-3">
      <View className="flex-row items-center gap-3">
        <ScoreRing score={day.score} size="small" />
        <RowText
          title={formatWeekdayDate(day.date)}
          subtitle={t("lunarDate", {
            dayMonth: formatLunarDayMonth({ month: day.lunarMonth, day: day.lunarDay, leap: day.leap }),
            dayName: formatStemBranch(day.stemBranch.day),
          })}
        />
        <RowChevron />
      </View>
      <ChipGroup>
        <Chip label={t(`almanac:ratings.${day.rating}`)} color={day.rating} />
        {reasons.isDeityAuspicious && <Chip label={t("almanac:auspicious")} color="lunar" />}
        {reasons.officer && <Chip label={formatOfficer(reasons.officer)} color="good" />}
        {day.festivals.map((festivalId) => (
          <Chip key={festivalId} label={t(`almanac:festivals.${festivalId}`)} color="action" icon="sparkles" />
        ))}
        {day.tabooDays.map((tabooDayId) => (
          <Chip
            key={tabooDayId}
            label={t(`almanac:tabooDays.${tabooDayId}`)}
            color="fire"
            icon="alert-circle-outline"
          />
        ))}
      </ChipGroup>
      <View className="gap-1">
        {reasons.stars.length > 0 && (
          <Text variant="label" color="secondary">
            {t("favourableStars", { names: formatList(reasons.stars.map((starId) => t(`almanac:stars.${starId}`))) })}
          </Text>
        )}
        {/* In a single text, a line can break after the dash of a range. */}
        <View className="flex-row flex-wrap gap-x-2.5">
          {[t("goodHours"), ...goodHourRanges].map((text) => (
            <Text key={text} variant="label" color="lunar">
              {text}
            </Text>
          ))}
        </View>
      </View>
    </Card>
  );
}
