import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { CheckScreen } from "@/components/household/CheckScreen";
import { EightMansionsResult } from "@/components/household/eightMansions/EightMansionsResult";
import { PersonInput } from "@/components/household/PersonInput";
import { usePersonInput } from "@/components/household/usePersonInput";
import { useSelectedProfile } from "@/hooks/useProfiles";
import { selectProfile } from "@/stores/profileStore";

export default function EightMansionsRoute(): ReactNode {
  const { t } = useTranslation(["household", "lookups"]);
  const input = usePersonInput({ profile: useSelectedProfile(), onSelectProfile: selectProfile });
  const { person } = input;
  return (
    <CheckScreen title={t("lookups:rows.directions.title")} result={person && <EightMansionsResult person={person} />}>
      <PersonInput title={t("house.owner")} color="directions" input={input} />
    </CheckScreen>
  );
}
