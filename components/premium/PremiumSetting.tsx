import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { SettingsGroup, SettingsRow } from "@/components/settings/SettingsGroup";
import { Section } from "@/components/ui/Section";
import { useEntitlement } from "@/hooks/useEntitlement";

import { openPremium } from "./openPremium";
import { RestoreButton } from "./RestoreButton";

export function PremiumSetting(): ReactNode {
  const { t } = useTranslation("premium");
  const { tier, plan } = useEntitlement();
  const planName = plan === null ? t("settings.free") : t(`plans.${plan}.name`);
  return (
    <Section title={t("title")} color="profiles">
      <SettingsGroup>
        <SettingsRow
          icon="sparkles-outline"
          title={t("settings.currentPlan")}
          value={tier === "loading" ? undefined : planName}
          onPress={openPremium}
        />
      </SettingsGroup>
      <RestoreButton />
    </Section>
  );
}
