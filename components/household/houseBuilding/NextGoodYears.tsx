import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { Icon } from "@/components/ui/Icon";
import { ListRow } from "@/components/ui/ListRow";
import { Section } from "@/components/ui/Section";
import { Text } from "@/components/ui/Text";
import { findNextGoodYears } from "@/lib/household/houseBuilding";
import { computeLunarAge } from "@/lib/household/lunarAge";

import { useHouseholdFormatters } from "../useHouseholdFormatters";
import type { YearCheckResultProps } from "../YearCheckScreen";

export function NextGoodYears({ person, targetYear, onSelectYear }: YearCheckResultProps): ReactNode {
  const { t } = useTranslation("household");
  const { formatYear, formatAge } = useHouseholdFormatters();
  const goodYears = findNextGoodYears(person.birthLunarYear, targetYear);
  return (
    <Section title={t("house.goodYears")} color="good">
      {goodYears.map((year) => (
        <ListRow
          key={year}
          title={formatYear(year)}
          subtitle={formatAge(computeLunarAge(person.birthLunarYear, year))}
          leading={<Icon name="home-outline" color="good" />}
          onPress={() => onSelectYear(year)}
        />
      ))}
      {goodYears.length === 0 && <Text color="secondary">{t("house.noGoodYear")}</Text>}
    </Section>
  );
}
