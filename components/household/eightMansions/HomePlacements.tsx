import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { Chip, ChipGroup } from "@/components/ui/Chip";
import { Icon, type IconName } from "@/components/ui/Icon";
import { ReadingCard } from "@/components/ui/ReadingCard";
import { Section } from "@/components/ui/Section";
import { getMansionDirection, HOME_PLACEMENTS, type MansionId } from "@/lib/household/eightMansions";

import { useHouseholdFormatters } from "../useHouseholdFormatters";

const PLACEMENT_ICONS: Record<(typeof HOME_PLACEMENTS)[number]["id"], IconName> = {
  door: "enter-outline",
  bed: "bed-outline",
  stove: "flame-outline",
  desk: "desktop-outline",
};

export function HomePlacements({ trigramIndex }: { trigramIndex: number }): ReactNode {
  const { t } = useTranslation(["household", "common"]);
  const { formatAnnotatedValue } = useHouseholdFormatters();

  function formatDirection(mansion: MansionId): string {
    const direction = getMansionDirection(trigramIndex, mansion);
    return formatAnnotatedValue(t(`common:directions.${direction}`), t(`mansions.${mansion}.name`));
  }

  return (
    <Section title={t("directions.sections.placements")} color="directions">
      {HOME_PLACEMENTS.map(({ id, mansions }) => (
        <ReadingCard
          key={id}
          title={t(`directions.placements.${id}.name`)}
          body={t(`directions.placements.${id}.meaning`)}
          leading={<Icon name={PLACEMENT_ICONS[id]} color="directions" />}
        >
          <ChipGroup>
            {mansions.map((mansion) => (
              <Chip key={mansion} label={formatDirection(mansion)} color="good" icon="compass-outline" />
            ))}
          </ChipGroup>
        </ReadingCard>
      ))}
    </Section>
  );
}
