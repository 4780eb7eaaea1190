import { router, useLocalSearchParams } from "expo-router";
import type { ReactNode } from "react";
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
  // A route parameter is kept when the birth data of `profile` changes and this view mounts again.
  const { partnerId } = useLocalSearchParams();
  if (otherProfiles.length === 0) return <CreateProfilePrompt />;

  const partner = otherProfiles.find(({ id }) => id === partnerId) ?? otherProfiles[0];
  return (
    <>
      <ProfileField
        label={t("synastry.partner")}
        profileId={partner.id}
        excludedId={profile.id}
        onSelect={(id) => router.setParams({ partnerId: id })}
      />
      <SynastryReading profile={profile} partner={partner} />
    </>
  );
}
