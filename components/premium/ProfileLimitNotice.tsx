import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { Notice } from "@/components/ui/Notice";
import { useEntitlement } from "@/hooks/useEntitlement";
import { useProfiles } from "@/hooks/useProfiles";
import { FREE_PROFILE_LIMIT } from "@/lib/premium/profileLimit";

import { openPremium } from "./openPremium";

/** Explains the view-only profiles that remain after Premium has ended. Renders nothing when there are none. */
export function ProfileLimitNotice(): ReactNode {
  const { t } = useTranslation("premium");
  const { tier } = useEntitlement();
  const profileCount = useProfiles().length;
  if (tier !== "free" || profileCount <= FREE_PROFILE_LIMIT) return null;
  return (
    <Notice
      message={t("profileLimit.message", { limit: FREE_PROFILE_LIMIT })}
      action={{ label: t("profileLimit.action"), onPress: openPremium }}
    />
  );
}
