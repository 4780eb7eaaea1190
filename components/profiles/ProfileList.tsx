import { type ReactNode, useState } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { AdBanner } from "@/components/ads/AdBanner";
import { ProfileLimitNotice } from "@/components/premium/ProfileLimitNotice";
import { useAddProfile } from "@/components/premium/useAddProfile";
import { Button } from "@/components/ui/Button";
import { ConfirmSheet } from "@/components/ui/ConfirmSheet";
import { ScreenList } from "@/components/ui/List";
import { StorageNotice } from "@/components/ui/StorageNotice";
import { Text } from "@/components/ui/Text";
import { SearchField } from "@/components/ui/TextField";
import { deleteProfile, type Profile, selectProfile, useProfileStore } from "@/stores/profileStore";

import { NoMatchingProfile } from "./NoMatchingProfile";
import { ProfileCard } from "./ProfileCard";
import { useProfileSearch } from "./useProfileSearch";

export function ProfileList(): ReactNode {
  const { t } = useTranslation(["profiles", "common"]);
  const profileState = useProfileStore();
  const addProfile = useAddProfile(selectProfile);
  const { isSearchable, matches, fieldProps } = useProfileSearch(profileState.items);
  const [profileToDelete, setProfileToDelete] = useState<Profile | null>(null);
  return (
    <>
      <ScreenList
        data={matches}
        keyExtractor={(profile) => profile.id}
        renderItem={({ item }) => <ProfileCard profile={item} onDelete={setProfileToDelete} />}
        ListHeaderComponent={
          <View className="gap-3 pb-3">
            <StorageNotice state={profileState} />
            <ProfileLimitNotice />
            <Button variant="tinted" icon="add" label={t("add")} onPress={addProfile} />
            {isSearchable && <SearchField {...fieldProps} />}
          </View>
        }
        ListEmptyComponent={NoMatchingProfile}
        ListFooterComponent={
          <View className="gap-3 pt-4">
            <Text variant="label" color="tertiary" className="text-center">
              {t("list.storedLocally")}
            </Text>
            <AdBanner placement="profiles" />
          </View>
        }
      />
      {profileToDelete && (
        <ConfirmSheet
          title={t("delete.title")}
          message={t("delete.message", { name: profileToDelete.name })}
          confirmLabel={t("common:actions.delete")}
          onConfirm={() => deleteProfile(profileToDelete.id)}
          onClose={() => setProfileToDelete(null)}
        />
      )}
    </>
  );
}
