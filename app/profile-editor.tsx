import { router, useLocalSearchParams } from "expo-router";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { ProfileLimitGuard } from "@/components/premium/ProfileLimitGuard";
import { ProfileForm } from "@/components/profiles/editor/ProfileForm";
import { ProfileLoadBoundary } from "@/components/profiles/ProfileLoadBoundary";
import { EmptyState } from "@/components/ui/EmptyState";
import { Screen } from "@/components/ui/Screen";
import { useCanWriteProfile } from "@/hooks/useCanWriteProfile";
import { useProfiles } from "@/hooks/useProfiles";

export default function ProfileEditorRoute(): ReactNode {
  const { t } = useTranslation(["profiles", "common"]);
  const { id } = useLocalSearchParams<{ id?: string }>();
  const profile = useProfiles().find((candidate) => candidate.id === id) ?? null;
  const isNew = id === undefined;
  const isViewOnly = !useCanWriteProfile(id) && profile !== null;
  const storedProfileTitle = t(isViewOnly ? "editor.viewTitle" : "editor.editTitle");
  return (
    <Screen title={isNew ? t("editor.createTitle") : storedProfileTitle}>
      {isNew || profile ? (
        <ProfileLimitGuard key={id} profile={profile}>
          <ProfileForm profile={profile} />
        </ProfileLimitGuard>
      ) : (
        <ProfileLoadBoundary>
          <EmptyState
            icon="person-outline"
            color="profiles"
            title={t("editor.notFound.title")}
            message={t("editor.notFound.message")}
            action={{ label: t("common:actions.close"), onPress: router.back }}
          />
        </ProfileLoadBoundary>
      )}
    </Screen>
  );
}
