import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { Notice } from "@/components/ui/Notice";
import { Section } from "@/components/ui/Section";
import { Text } from "@/components/ui/Text";
import { checkHouseBuildingAge } from "@/lib/household/houseBuilding";

import { FindingList } from "../FindingCard";
import { describeHoangOc, describeKimLau, describeTamTai } from "../ruleFindings";
import { useHouseholdFormatters } from "../useHouseholdFormatters";
import { VerdictCard } from "../VerdictCard";
import type { YearCheckResultProps } from "../YearCheckScreen";
import { AgeLenders } from "./AgeLenders";
import { HouseDiagram } from "./HouseDiagram";
import { NextGoodYears } from "./NextGoodYears";
import { YearStrip } from "./YearStrip";

export function HouseBuildingResult(props: YearCheckResultProps): ReactNode {
  const { person, targetYear } = props;
  const { t } = useTranslation("household");
  const { formatBirthYear, formatAge } = useHouseholdFormatters();
  const { lunarAge, kimLau, hoangOc, tamTai, rating } = checkHouseBuildingAge(person.birthLunarYear, targetYear);
  const findings = [
    kimLau && describeKimLau(t, kimLau),
    hoangOc && describeHoangOc(t, hoangOc),
    describeTamTai(t, tamTai),
  ].filter((finding) => finding !== null);
  const needsLender = rating === "bad" || rating === "neutral";

  return (
    <>
      <VerdictCard
        title={rating ? t(`house.verdicts.${rating}`) : t("targetYear.tooYoung")}
        facts={[formatBirthYear(person.birthLunarYear), formatAge(lunarAge)]}
        terms={findings}
        color={rating === "good" ? "good" : "house"}
      >
        {rating ? <HouseDiagram findings={findings} /> : <Notice message={t("house.tooYoung")} />}
        {rating === "neutral" && <Text color="secondary">{t("house.tamTaiOnly")}</Text>}
        {person.gender === "female" && (
          <Text variant="label" color="tertiary">
            {t("house.femaleOwner")}
          </Text>
        )}
      </VerdictCard>
      <Section title={t("reasons")} color="house">
        <FindingList findings={findings} />
      </Section>
      <YearStrip {...props} />
      <NextGoodYears {...props} />
      {needsLender && <AgeLenders ownerBirthYear={person.birthLunarYear} targetYear={targetYear} />}
    </>
  );
}
