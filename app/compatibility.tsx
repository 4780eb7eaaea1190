import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { CheckScreen } from "@/components/household/CheckScreen";
import { CompatibilityResult } from "@/components/household/compatibility/CompatibilityResult";
import { useCoupleInputs } from "@/components/household/compatibility/useCoupleInputs";
import { PersonInput } from "@/components/household/PersonInput";

export default function CompatibilityRoute(): ReactNode {
  const { t } = useTranslation(["household", "lookups"]);
  const [firstInput, secondInput] = useCoupleInputs();
  const first = firstInput.person;
  const second = secondInput.person;
  const isSameProfile = Boolean(first?.profile) && first?.profile === second?.profile;

  return (
    <CheckScreen
      title={t("lookups:rows.couple.title")}
      personCount={2}
      error={isSameProfile ? t("couple.sameProfile") : undefined}
      result={first && second && <CompatibilityResult first={first} second={second} />}
    >
      <PersonInput
        title={t("couple.first")}
        color="couple"
        input={firstInput}
        excludedProfileId={second?.profile?.id}
      />
      <PersonInput
        title={t("couple.second")}
        color="couple"
        input={secondInput}
        excludedProfileId={first?.profile?.id}
      />
    </CheckScreen>
  );
}
