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

interface YearCellProps {
  year: number;
  /** Null when the person is too young for the rules. */
  rating: Rating | null;
  onPress: () => void;
}

function YearCell({ year, rating, onPress }: YearCellProps): ReactNode {
  const { t } = useTranslation("household");
  const { formatLabeledValue } = useHouseholdFormatters();
  const verdict = rating ? t(`house.ratings.${rating}`) : t("targetYear.tooYoung");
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
        {rating && <Icon name={RATING_ICONS[rating]} size={18} color={rating} />}
      </Touchable>
    </View>
  );
}

/** Rates the twelve years after `targetYear`, as far as `MAX_YEAR`. */
export function YearStrip({ person, targetYear, onSelectYear }: YearCheckResultProps): ReactNode {
  const { t } = useTranslation("household");
  const years = createRange(targetYear + 1, Math.min(targetYear + STRIP_YEAR_COUNT, MAX_YEAR));
  if (years.length === 0) return null;
  return (
    <Section title={t("house.yearStrip")} color="house">
      <View className="-m-0.5 flex-row flex-wrap">
        {years.map((year) => (
          <YearCell
            key={year}
            year={year}
            rating={checkHouseBuildingAge(person.birthLunarYear, year).rating}
            onPress={() => onSelectYear(year)}
          />
        ))}
      </View>
      <View aria-hidden className="flex-row flex-wrap gap-x-3">
        {RATINGS.map((rating) => (
          <View key={rating} className="flex-row items-center gap-1">
            <Icon name={RATING_ICONS[rating]} size={14} color={rating} />
            <Text variant="label" color="tertiary">
              {t(`house.ratings.${rating}`)}
            </Text>
          </View>
        ))}
      </View>
    </Section>
  );
}
