import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { Card } from "@/components/ui/Card";
import { Chip, ChipGroup } from "@/components/ui/Chip";
import { LinkButton } from "@/components/ui/LinkButton";
import { Text } from "@/components/ui/Text";
import type { Plan } from "@/lib/premium/plans";
import { PLATFORM_STORE } from "@/services/platformStore";

import { PremiumBenefits } from "./PremiumBenefits";

export function ActivePlanCard({ plan }: { plan: Plan }): ReactNode {
  const { t } = useTranslation("premium");
  const store = PLATFORM_STORE.name;
  return (
    <Card className="gap-3">
      <ChipGroup>
        <Chip color="gold" icon="sparkles" label={t(`plans.${plan}.name`)} />
      </ChipGroup>
      <Text role="heading" variant="heading">
        {t("active.title")}
      </Text>
      <PremiumBenefits />
      <Text color="secondary">{t(plan === "lifetime" ? "active.lifetime" : "active.subscription", { store })}</Text>
      <LinkButton
        label={t("active.manage")}
        url={PLATFORM_STORE.subscriptionsUrl}
        failureMessage={t("active.manageFailed", { store })}
      />
    </Card>
  );
}
