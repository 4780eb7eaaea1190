import { type ReactNode, useState } from "react";
import { useTranslation } from "react-i18next";

import { CreateProfilePrompt } from "@/components/profiles/CreateProfilePrompt";
import { ProfileField } from "@/components/profiles/ProfileField";
import { useProfiles } from "@/hooks/useProfiles";
import type { Profile } from "@/stores/profileStore";

import { SynastryReading } from "./SynastryReading";

/** Compares `profile` with a chosen partner, who is at first the oldest other profile. */
export function SynastryView({ profile }: { profile: Profile }): ReactNode {
  const { t } = useTranslation("western");
  const otherProfiles = useProfiles().filter(({ id }) => id !== profile.id);
  const [partnerId, setPartnerId] = useState<string | null>(null);
  if (otherProfiles.length === 0) return <CreateProfilePrompt />;

  const partner = otherProfiles.find(({ id }) => id === partnerId) ?? otherProfiles[0];
  return (
    <>
      <ProfileField
        label={t("synastry.partner")}
        profileId={partner.id}
        excludedId={profile.id}
        onSelect={setPartnerId}
      />
      <SynastryReading profile={profile} partner={partner} />
    </>
  );
}
