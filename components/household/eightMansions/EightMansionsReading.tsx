import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import type { Gender } from "@/lib/birth/birthData";
import { computeEightMansions } from "@/lib/household/eightMansions";
import { TRIGRAM_IDS } from "@/lib/iching/trigrams";

import { useHouseholdFormatters } from "../useHouseholdFormatters";
import { VerdictCard } from "../VerdictCard";
import { CompassRose } from "./CompassRose";
import { HomePlacements } from "./HomePlacements";
import { MansionSection } from "./MansionSection";

export function EightMansionsReading({ birthYear, gender }: { birthYear: number; gender: Gender }): ReactNode {
  const { t } = useTranslation(["household", "common"]);
  const { formatBirthYear } = useHouseholdFormatters();
  const { trigramIndex, kuaNumber, group } = computeEightMansions(birthYear, gender);
  return (
    <>
      <VerdictCard
        title={t("directions.title", { trigram: t(`common:trigrams.${TRIGRAM_IDS[trigramIndex]}`) })}
        facts={[formatBirthYear(birthYear), t(`common:genders.${gender}`)]}
        terms={[
          { title: t(`directions.groups.${group}.name`), body: t(`directions.groups.${group}.meaning`) },
          { title: t("directions.kua.name", { kuaNumber }), body: t("directions.kua.meaning") },
        ]}
        color="directions"
      >
        <CompassRose trigramIndex={trigramIndex} />
      </VerdictCard>
      <HomePlacements trigramIndex={trigramIndex} />
      <MansionSection trigramIndex={trigramIndex} rating="good" />
      <MansionSection trigramIndex={trigramIndex} rating="bad" />
    </>
  );
}
