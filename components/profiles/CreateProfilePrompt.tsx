import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { EmptyState } from "@/components/ui/EmptyState";
import { useProfiles } from "@/hooks/useProfiles";

import { openProfileEditor } from "./openProfileEditor";
import { ProfileLoadBoundary } from "./ProfileLoadBoundary";

/** Replaces a chart or lookup that has too few profiles. It asks for the first profile, or for a second person. */
export function CreateProfilePrompt(): ReactNode {
  const { t } = useTranslation("profiles");
  const missingProfile = useProfiles().length === 0 ? "first" : "second";
  return (
    <ProfileLoadBoundary>
      <EmptyState
        icon="person-add-outline"
        color="profiles"
        title={t(`prompt.${missingProfile}.title`)}
        message={t(`prompt.${missingProfile}.message`)}
        action={{ label: t("prompt.action"), onPress: openProfileEditor }}
      />
    </ProfileLoadBoundary>
  );
}
