import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { Icon } from "@/components/ui/Icon";
import { Section } from "@/components/ui/Section";
import { Text } from "@/components/ui/Text";
import { Touchable } from "@/components/ui/Touchable";
import { getTintStyle } from "@/constants/colors";
import { type Rating, RATINGS } from "@/lib/almanac/rating";
import { MAX_YEAR } from "@/lib/calendar/solarDate";
import { checkHouseBuildingAge } from "@/lib/household/houseBuilding";
import { createRange } from "@/lib/math/range";

import { RATING_ICONS } from "../finding";
import { useHouseholdFormatters } from "../useHouseholdFormatters";
import type { YearCheckResultProps } from "../YearCheckScreen";

const STRIP_YEAR_COUNT = 12;

/** Null when the person is too young for the rules. */
type YearRating = Rating | null;

function useVerdictText(rating: YearRating): string {
  const { t } = useTranslation("household");
  return rating ? t(`house.ratings.${rating}`) : t("targetYear.tooYoung");
}

function RatingIcon({ rating, size }: { rating: YearRating; size: number }): ReactNode {
  return <Icon name={rating ? RATING_ICONS[rating] : "hourglass-outline"} size={size} color={rating ?? "tertiary"} />;
}

function YearCell({ year, rating, onPress }: { year: number; rating: YearRating; onPress: () => void }): ReactNode {
  const { formatLabeledValue } = useHouseholdFormatters();
  const verdict = useVerdictText(rating);
  return (
    <View className="min-w-[16.6%] p-0.5">
      <Touchable
        aria-label={formatLabeledValue(String(year), verdict)}
        onPress={onPress}
        className="min-h-14 items-center justify-center rounded-control border"
        style={getTintStyle(rating ?? "neutral")}
      >
        <Text variant="labelStrong" color={rating ?? "tertiary"}>
          {year}
        </Text>
        <RatingIcon rating={rating} size={18} />
      </Touchable>
    </View>
  );
}

function LegendEntry({ rating }: { rating: YearRating }): ReactNode {
  const verdict = useVerdictText(rating);
  return (
    <View className="flex-row items-center gap-1">
      <RatingIcon rating={rating} size={14} />
      <Text variant="label" color="tertiary">
        {verdict}
      </Text>
    </View>
  );
}

/** Rates the twelve years after `targetYear`, as far as `MAX_YEAR`. */
export function YearStrip({ person, targetYear, onSelectYear }: YearCheckResultProps): ReactNode {
  const { t } = useTranslation("household");
  const years = createRange(targetYear + 1, Math.min(targetYear + STRIP_YEAR_COUNT, MAX_YEAR));
  const ratings = years.map((year) => checkHouseBuildingAge(person.birthLunarYear, year).rating);
  if (years.length === 0) return null;
  return (
    <Section title={t("house.yearStrip")} color="house">
      <View className="-m-0.5 flex-row flex-wrap">
        {years.map((year, index) => (
          <YearCell key={year} year={year} rating={ratings[index]} onPress={() => onSelectYear(year)} />
        ))}
      </View>
      <View aria-hidden className="flex-row flex-wrap gap-x-3">
        {RATINGS.map((rating) => (
          <LegendEntry key={rating} rating={rating} />
        ))}
        {ratings.includes(null) && <LegendEntry rating={null} />}
      </View>
    </Section>
  );
}
