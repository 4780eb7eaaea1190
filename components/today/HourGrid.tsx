import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { Icon } from "@/components/ui/Icon";
import { Section } from "@/components/ui/Section";
import { Text } from "@/components/ui/Text";
import { Touchable } from "@/components/ui/Touchable";
import { COLORS, getTintStyle } from "@/constants/colors";
import { useClockHour, useCurrentDate } from "@/hooks/useCurrentTime";
import { useFormatters } from "@/hooks/useFormatters";
import { useNarrowLayout } from "@/hooks/useNarrowLayout";
import type { DayAlmanac } from "@/lib/almanac/dayAlmanac";
import { type AlmanacHour, findCurrentHour } from "@/lib/almanac/hours";
import { BRANCH_IDS } from "@/lib/calendar/stemBranch";
import { createRange } from "@/lib/math/range";

import { useAlmanacExplanations } from "./useAlmanacExplanations";
import { useAlmanacNames } from "./useAlmanacNames";

interface HourCellProps {
  hour: AlmanacHour;
  isCurrent: boolean;
  onPress: () => void;
}

function HourCell({ hour: { branch, auspicious }, isCurrent, onPress }: HourCellProps): ReactNode {
  const { t } = useTranslation(["almanac", "common"]);
  const { formatHourRange } = useFormatters();
  const { formatAuspiciousness } = useAlmanacNames();
  const name = t(`common:branches.${BRANCH_IDS[branch]}`);
  const range = formatHourRange(branch);
  return (
    <Touchable
      aria-label={[
        t(isCurrent ? "hours.current" : "hours.name", { name }),
        range,
        formatAuspiciousness(auspicious),
      ].join(", ")}
      onPress={onPress}
      className="min-h-12 flex-1 items-center justify-center rounded-compact border border-transparent bg-subtle py-1"
      style={[auspicious && getTintStyle("lunar"), isCurrent && { borderColor: COLORS.primary, borderWidth: 2 }]}
    >
      <View className="flex-row items-center gap-0.5">
        {auspicious && <Icon name="star" size={9} color="lunar" />}
        <Text variant="labelStrong" color={auspicious ? "lunar" : "secondary"}>
          {name}
        </Text>
      </View>
      <Text variant="label" color={auspicious ? "lunar" : "tertiary"}>
        {range}
      </Text>
    </Touchable>
  );
}

export function HourGrid({ almanac }: { almanac: DayAlmanac }): ReactNode {
  const { t } = useTranslation("almanac");
  const { formatStemBranch } = useFormatters();
  const { formatAuspiciousness } = useAlmanacNames();
  const { explainHour } = useAlmanacExplanations();
  const currentDate = useCurrentDate();
  const currentHour = findCurrentHour(currentDate, useClockHour());
  const hasCurrentHour = almanac.date === currentHour.date;

  const columnCount = useNarrowLayout() ? 4 : 6;
  const rows = createRange(0, almanac.hours.length / columnCount - 1).map((rowIndex) =>
    almanac.hours.slice(rowIndex * columnCount, (rowIndex + 1) * columnCount),
  );

  return (
    <Section title={t("sections.hours")}>
      <View className="gap-1.5">
        {rows.map((hours) => (
          <View key={hours[0].branch} className="flex-row gap-1.5">
            {hours.map((hour) => (
              <HourCell
                key={hour.branch}
                hour={hour}
                isCurrent={hasCurrentHour && hour.branch === currentHour.branch}
                onPress={() => explainHour(hour, almanac.stemBranch.day.stem)}
              />
            ))}
          </View>
        ))}
      </View>
      {(hasCurrentHour || almanac.date === currentDate) && (
        <Text variant="label" color={currentHour.auspicious ? "lunar" : "secondary"}>
          {t(hasCurrentHour ? "hours.current" : "hours.currentOfNextDay", { name: formatStemBranch(currentHour) })}
          {` · ${formatAuspiciousness(currentHour.auspicious)}`}
        </Text>
      )}
    </Section>
  );
}
