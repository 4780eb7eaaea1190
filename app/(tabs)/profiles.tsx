import { router } from "expo-router";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { AdBanner } from "@/components/ads/AdBanner";
import { CreateProfilePrompt } from "@/components/profiles/CreateProfilePrompt";
import { ProfileList } from "@/components/profiles/ProfileList";
import { IconButton } from "@/components/ui/IconButton";
import { ScreenFrame, ScreenScrollView } from "@/components/ui/Screen";
import { useProfiles } from "@/hooks/useProfiles";

export default function ProfilesRoute(): ReactNode {
  const { t } = useTranslation(["common", "settings"]);
  const hasProfiles = useProfiles().length > 0;
  return (
    <ScreenFrame
      title={t("tabs.profiles")}
      actions={
        <IconButton icon="settings-outline" label={t("settings:title")} onPress={() => router.navigate("/settings")} />
      }
    >
      {hasProfiles ? (
        <ProfileList />
      ) : (
        <ScreenScrollView>
          <CreateProfilePrompt />
          <AdBanner placement="profiles" />
        </ScreenScrollView>
      )}
    </ScreenFrame>
  );
}
