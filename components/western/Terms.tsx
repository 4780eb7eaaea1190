import type { PropsWithChildren, ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { ExplainedSection } from "@/components/charts/ExplainedSection";
import { Chip, ChipGroup } from "@/components/ui/Chip";
import { Disclaimer } from "@/components/ui/Disclaimer";
import { Section } from "@/components/ui/Section";
import type { ColorName } from "@/constants/colors";
import { ASPECT_TYPES } from "@/lib/western/aspects";
import type { Houses } from "@/lib/western/houses";

import { getAspectColor } from "./glyphs";
import { type TermId, useTermExplanation } from "./useTermExplanation";

export function TermChip({ term, color }: { term: TermId; color?: ColorName }): ReactNode {
  const { t } = useTranslation("western");
  const explainTerm = useTermExplanation();
  return <Chip label={t(`terms.${term}`)} color={color} onPress={() => explainTerm(term)} />;
}

/** A section with a button that explains `term`. */
export function TermSection({ title, term, children }: PropsWithChildren<{ title: string; term: TermId }>): ReactNode {
  const { t } = useTranslation("westernReadings");
  return (
    <ExplainedSection title={title} explanation={t(`concepts.${term}`)}>
      {children}
    </ExplainedSection>
  );
}

/** The end of every chart: a glossary, which also names the house system, and the disclaimer. */
export function ChartFooter({ houses, modeTerms }: { houses: Houses | null; modeTerms: TermId[] }): ReactNode {
  const { t } = useTranslation("western");
  const houseTerms: TermId[] = houses ? ["houses", houses.system] : ["houses"];
  const terms: TermId[] = [...modeTerms, "zodiac", ...houseTerms, "retrograde", "aspect", "orb"];
  return (
    <>
      <Section title={t("glossary")} color="charts">
        <ChipGroup>
          {terms.map((term) => (
            <TermChip key={term} term={term} />
          ))}
          {ASPECT_TYPES.map((type) => (
            <TermChip key={type} term={type} color={getAspectColor(type)} />
          ))}
        </ChipGroup>
      </Section>
      <Disclaimer />
    </>
  );
}
