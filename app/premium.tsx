import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { ActivePlanCard } from "@/components/premium/ActivePlanCard";
import { LegalLinks } from "@/components/premium/LegalLinks";
import { PremiumBenefits } from "@/components/premium/PremiumBenefits";
import { RestoreButton } from "@/components/premium/RestoreButton";
import { StoreOffer } from "@/components/premium/StoreOffer";
import { Screen } from "@/components/ui/Screen";
import { Text } from "@/components/ui/Text";
import { useCanWriteProfile } from "@/hooks/useCanWriteProfile";
import { useEntitlement } from "@/hooks/useEntitlement";
import { FREE_PROFILE_LIMIT } from "@/lib/premium/profileLimit";

export default function PremiumRoute(): ReactNode {
  const { t } = useTranslation("premium");
  const { tier, plan } = useEntitlement();
  const canAddProfile = useCanWriteProfile();
  if (tier === "loading") return <Screen title={t("title")} />;
  return (
    <Screen title={t("title")}>
      {plan === null ? (
        <>
          <Text role="heading" variant="title">
            {t("headline")}
          </Text>
          {!canAddProfile && <Text color="secondary">{t("limitReached", { limit: FREE_PROFILE_LIMIT })}</Text>}
          <PremiumBenefits />
        </>
      ) : (
        <ActivePlanCard plan={plan} />
      )}
      {plan !== "lifetime" && <StoreOffer isSubscriber={plan !== null} />}
      {plan === null && (
        <Text variant="label" color="tertiary" className="text-center">
          {t("freeTier", { limit: FREE_PROFILE_LIMIT })}
        </Text>
      )}
      <RestoreButton />
      <LegalLinks />
    </Screen>
  );
}
