import type { TFunction } from "i18next";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { Notice } from "@/components/ui/Notice";
import { ReadingCard } from "@/components/ui/ReadingCard";
import { Section } from "@/components/ui/Section";
import { computeLunarAge } from "@/lib/household/lunarAge";
import { checkTamTai } from "@/lib/household/tamTai";
import { AFFLICTION_IDS, computeYearlyStar, listStarCycle, YEARLY_STARS } from "@/lib/household/yearlyStar";
import type { Explanation } from "@/providers/ExplanationContext";

import type { Finding } from "../finding";
import { FindingCard } from "../FindingCard";
import { describeTamTai } from "../ruleFindings";
import { useHouseholdFormatters } from "../useHouseholdFormatters";
import { VerdictCard } from "../VerdictCard";
import type { YearCheckResultProps } from "../YearCheckScreen";
import { StarOrbit } from "./StarOrbit";

function describeStar(t: TFunction<"household">, starIndex: number): Finding {
  const { id, rating } = YEARLY_STARS[starIndex];
  return {
    title: t("yearlyStar.star", { name: t(`yearlyStar.stars.${id}.name`) }),
    subtitle: t(`yearlyStar.stars.${id}.gloss`),
    body: t(`yearlyStar.stars.${id}.meaning`),
    rating,
    verdict: t(`ratings.${rating}`),
  };
}

function describeAffliction(t: TFunction<"household">, afflictionIndex: number): Explanation {
  const id = AFFLICTION_IDS[afflictionIndex];
  return {
    title: t("yearlyStar.affliction", { name: t(`yearlyStar.afflictions.${id}.name`) }),
    subtitle: t(`yearlyStar.afflictions.${id}.gloss`),
    body: t(`yearlyStar.afflictions.${id}.meaning`),
  };
}

export function YearlyStarResult({ person: { birthLunarYear, gender }, targetYear }: YearCheckResultProps): ReactNode {
  const { t } = useTranslation("household");
  const { formatBirthYear, formatAge } = useHouseholdFormatters();
  const facts = [formatBirthYear(birthLunarYear), formatAge(computeLunarAge(birthLunarYear, targetYear))];
  const tamTai = describeTamTai(t, checkTamTai(birthLunarYear, targetYear));
  const yearlyStar = computeYearlyStar(birthLunarYear, targetYear, gender);

  if (yearlyStar === null) {
    return (
      <>
        <VerdictCard title={t("targetYear.tooYoung")} facts={facts} terms={[tamTai]} color="yearlyStar">
          <Notice message={t("yearlyStar.tooYoung")} />
        </VerdictCard>
        <FindingCard finding={tamTai} />
      </>
    );
  }

  const star = describeStar(t, yearlyStar.starIndex);
  const affliction = describeAffliction(t, yearlyStar.afflictionIndex);
  return (
    <>
      <VerdictCard
        title={t("yearlyStar.title", { star: star.title })}
        facts={facts}
        terms={[star, affliction, tamTai]}
        color="yearlyStar"
      >
        <StarOrbit firstYear={targetYear} starIndexes={listStarCycle(yearlyStar.starIndex, gender)} />
      </VerdictCard>
      <Section title={t("reasons")} color="yearlyStar">
        <FindingCard finding={star} />
        <ReadingCard {...affliction} />
        <FindingCard finding={tamTai} />
      </Section>
    </>
  );
}
