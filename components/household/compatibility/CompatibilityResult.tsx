import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { Notice } from "@/components/ui/Notice";
import { Section } from "@/components/ui/Section";
import { Text } from "@/components/ui/Text";
import { useFormatters } from "@/hooks/useFormatters";
import { BRANCH_RELATIONS } from "@/lib/household/branchRelations";
import { computeCompatibility, type Partner } from "@/lib/household/compatibility";

import { ElementCycle } from "../diagram/ElementCycle";
import { FindingCard, FindingList } from "../FindingCard";
import { useHouseholdFormatters } from "../useHouseholdFormatters";
import { VerdictCard } from "../VerdictCard";
import { describeBranches, describeElements, describeStems, describeTrigrams } from "./coupleFindings";
import { ZodiacWheel } from "./ZodiacWheel";

export function CompatibilityResult({ first, second }: { first: Partner; second: Partner }): ReactNode {
  const { t } = useTranslation(["household", "common", "naYin"]);
  const { formatList } = useFormatters();
  const { formatYear } = useHouseholdFormatters();
  const couple = computeCompatibility(first, second);
  const branchFindings = describeBranches(t, couple);
  const stemFinding = describeStems(t, couple);
  const elementFinding = describeElements(t, couple);
  const trigramFinding = describeTrigrams(t, couple);
  const presentRelations = couple.branches.map(({ relation }) => relation);
  const absentRelations = BRANCH_RELATIONS.filter((relation) => !presentRelations.includes(relation));
  const absentRelationNames = absentRelations.map((relation) => t(`couple.branches.${relation}.name`));

  return (
    <>
      <VerdictCard
        title={t(`couple.summaries.${couple.summary}`)}
        facts={[formatYear(first.birthLunarYear), formatYear(second.birthLunarYear)]}
        terms={[...branchFindings, stemFinding, elementFinding, trigramFinding]}
        color="couple"
      >
        <ZodiacWheel firstBranch={couple.first.branch} secondBranch={couple.second.branch} />
        <Text variant="label" color="tertiary" className="text-center">
          {t("couple.wheel.legend")}
        </Text>
      </VerdictCard>
      <Section title={t("couple.sections.branches")} color="couple">
        <FindingList findings={branchFindings} />
        <Text variant="label" color="tertiary">
          {t("couple.absentRelations", { relations: formatList(absentRelationNames) })}
        </Text>
      </Section>
      <Section title={t("couple.sections.stems")} color="couple">
        <FindingCard finding={stemFinding} />
      </Section>
      <Section title={t("couple.sections.elements")} color="couple">
        <FindingCard finding={elementFinding}>
          <ElementCycle highlightedElements={[couple.first.element, couple.second.element]} />
        </FindingCard>
      </Section>
      <Section title={t("couple.sections.trigrams")} color="couple">
        <FindingCard finding={trigramFinding} />
      </Section>
      <Notice message={t("couple.note")} />
    </>
  );
}
