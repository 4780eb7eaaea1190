import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { Linking } from "react-native";

import { Button } from "@/components/ui/Button";
import { Card } from "@/components/ui/Card";
import { Chip, ChipGroup } from "@/components/ui/Chip";
import { Notice } from "@/components/ui/Notice";
import { Text } from "@/components/ui/Text";
import { useAsyncAction } from "@/hooks/useAsyncAction";
import type { Plan } from "@/lib/premium/plans";
import { PLATFORM_STORE } from "@/services/platformStore";

import { PremiumBenefits } from "./PremiumBenefits";

export function ActivePlanCard({ plan }: { plan: Plan }): ReactNode {
  const { t } = useTranslation("premium");
  const { run: openSubscriptions, hasFailed } = useAsyncAction(() => Linking.openURL(PLATFORM_STORE.subscriptionsUrl));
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
      <Button variant="tinted" icon="open-outline" label={t("active.manage")} onPress={openSubscriptions} />
      {hasFailed && <Notice kind="error" message={t("active.manageFailed", { store })} />}
    </Card>
  );
}
