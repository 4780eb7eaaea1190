import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { Chip, ChipGroup } from "@/components/ui/Chip";
import { ReadingCard } from "@/components/ui/ReadingCard";
import { useFormatters } from "@/hooks/useFormatters";
import { useProfiles } from "@/hooks/useProfiles";
import { convertSolarToLunar } from "@/lib/calendar/lunarCalendar";
import { getNaYinElement, getYearNaYinIndex, NA_YIN_IDS } from "@/lib/calendar/naYin";
import type { NaYinEntry } from "@/lib/household/naYinSearch";

import { useHouseholdFormatters } from "../useHouseholdFormatters";

export function NaYinCard({ entry: { naYinIndex, years } }: { entry: NaYinEntry }): ReactNode {
  const { t } = useTranslation(["naYin", "common"]);
  const { formatList, formatYearName } = useFormatters();
  const { formatLabeledValue } = useHouseholdFormatters();
  const id = NA_YIN_IDS[naYinIndex];
  const element = getNaYinElement(naYinIndex);
  const yangYears = years.filter((year) => year % 2 === 0);
  const yinYears = years.filter((year) => year % 2 === 1);
  const yearLines = [yangYears, yinYears].map((sameNameYears) =>
    formatLabeledValue(formatYearName(sameNameYears[0]), formatList(sameNameYears.map(String))),
  );
  const matchingProfiles = useProfiles().filter(
    ({ birthDate }) => getYearNaYinIndex(convertSolarToLunar(birthDate).year) === naYinIndex,
  );

  return (
    <ReadingCard
      title={t(`${id}.name`)}
      subtitle={yearLines.join("\n")}
      body={t(`${id}.meaning`)}
      badge={<Chip label={t(`common:elements.${element}`)} color={element} />}
    >
      {matchingProfiles.length > 0 && (
        <ChipGroup>
          {matchingProfiles.map((profile) => (
            <Chip key={profile.id} label={profile.name} color="profiles" icon="person" />
          ))}
        </ChipGroup>
      )}
    </ReadingCard>
  );
}
