import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { Card } from "@/components/ui/Card";
import { Section } from "@/components/ui/Section";
import { Text } from "@/components/ui/Text";
import { type AgeLender, findAgeLenders } from "@/lib/household/houseBuilding";

import { useHouseholdFormatters } from "../useHouseholdFormatters";

const CLASH_FLAGS = ["clashesWithOwner", "clashesWithYear"] as const;

function LenderRow({ lender }: { lender: AgeLender }): ReactNode {
  const { t } = useTranslation("household");
  const { formatYear, formatAge } = useHouseholdFormatters();
  const clashes = CLASH_FLAGS.filter((flag) => lender[flag]).map((flag) => t(`house.lenders.${flag}`));
  return (
    <View accessible>
      <View className="flex-row flex-wrap items-center justify-between gap-x-3">
        <Text variant="bodyStrong">{formatYear(lender.birthLunarYear)}</Text>
        <Text variant="label" color="tertiary">
          {formatAge(lender.lunarAge)}
        </Text>
      </View>
      {clashes.length > 0 && (
        <Text variant="labelStrong" color="bad">
          {clashes.join(" · ")}
        </Text>
      )}
    </View>
  );
}

function LenderGroup({ title, lenders }: { title: string; lenders: AgeLender[] }): ReactNode {
  if (lenders.length === 0) return null;
  return (
    <View className="gap-2 border-t border-hairline pt-3">
      <Text role="heading" variant="subheading" color="house">
        {title}
      </Text>
      {lenders.map((lender) => (
        <LenderRow key={lender.birthLunarYear} lender={lender} />
      ))}
    </View>
  );
}

export function AgeLenders({ ownerBirthYear, targetYear }: { ownerBirthYear: number; targetYear: number }): ReactNode {
  const { t } = useTranslation("household");
  const lenders = findAgeLenders(ownerBirthYear, targetYear);
  return (
    <Section title={t("house.lenders.title", { year: targetYear })} color="house">
      <Card className="gap-3">
        <Text color="secondary">{t("house.lenders.explanation")}</Text>
        <LenderGroup
          title={t("house.lenders.groups.older")}
          lenders={lenders.filter(({ birthLunarYear }) => birthLunarYear < ownerBirthYear)}
        />
        <LenderGroup
          title={t("house.lenders.groups.younger")}
          lenders={lenders.filter(({ birthLunarYear }) => birthLunarYear > ownerBirthYear)}
        />
      </Card>
    </Section>
  );
}
