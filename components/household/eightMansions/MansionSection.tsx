import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { Section } from "@/components/ui/Section";
import { getMansionDirection, getMansionRating, MANSION_IDS, type MansionId } from "@/lib/household/eightMansions";

import type { Finding } from "../finding";
import { FindingList } from "../FindingCard";
import { useHouseholdFormatters } from "../useHouseholdFormatters";

/** Explains the four directions that have `rating` for the trigram. */
export function MansionSection({ trigramIndex, rating }: { trigramIndex: number; rating: "good" | "bad" }): ReactNode {
  const { t } = useTranslation(["household", "common"]);
  const { formatLabeledValue } = useHouseholdFormatters();
  const mansions = MANSION_IDS.filter((mansion) => getMansionRating(mansion) === rating);

  function describeMansion(mansion: MansionId): Finding {
    const direction = getMansionDirection(trigramIndex, mansion);
    return {
      title: formatLabeledValue(t(`common:directions.${direction}`), t(`mansions.${mansion}.name`)),
      subtitle: t(`mansions.${mansion}.gloss`),
      body: t(`mansions.${mansion}.meaning`),
      rating,
      verdict: t(`ratings.${rating}`),
    };
  }

  return (
    <Section title={t(`directions.sections.${rating}`)} color={rating}>
      <FindingList findings={mansions.map(describeMansion)} />
    </Section>
  );
}
