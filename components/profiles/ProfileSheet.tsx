import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { useAddProfile } from "@/components/premium/useAddProfile";
import { BottomSheet } from "@/components/ui/BottomSheet";
import { Button } from "@/components/ui/Button";
import { List } from "@/components/ui/List";
import { SearchField } from "@/components/ui/TextField";
import { useProfiles } from "@/hooks/useProfiles";
import type { Profile } from "@/stores/profileStore";

import { NoMatchingProfile } from "./NoMatchingProfile";
import { RadioRow } from "./RadioRow";
import { useProfileSearch } from "./useProfileSearch";
import { useProfileSummary } from "./useProfileSummary";

export interface ProfileChoiceProps {
  profileId: string | null;
  onSelect: (profileId: string) => void;
  /** Adds a "no one" option. */
  onSelectNone?: () => void;
  /** A profile to leave out, such as the other person of a pair. */
  excludedId?: string;
}

interface ProfileOptionProps {
  profile: Profile;
  selected: boolean;
  onPress: () => void;
}

function ProfileOption({ profile, ...rowProps }: ProfileOptionProps): ReactNode {
  return <RadioRow title={profile.name} subtitle={useProfileSummary(profile)} {...rowProps} />;
}

export function ProfileSheet(props: ProfileChoiceProps & { title: string; onClose: () => void }): ReactNode {
  const { title, profileId, excludedId, onSelect, onSelectNone, onClose } = props;
  const { t } = useTranslation("profiles");
  const addProfile = useAddProfile(onSelect);
  const { isSearchable, matches, fieldProps } = useProfileSearch(useProfiles());
  const profiles = matches.filter((profile) => profile.id !== excludedId);

  function closeAndRun(action: () => void): void {
    onClose();
    action();
  }

  function getOptionProps(profile: Profile): ProfileOptionProps {
    return { profile, selected: profile.id === profileId, onPress: () => closeAndRun(() => onSelect(profile.id)) };
  }

  return (
    <BottomSheet title={title} fullHeight={isSearchable} onClose={onClose}>
      {isSearchable && <SearchField {...fieldProps} />}
      {onSelectNone && (
        <RadioRow title={t("selector.none")} selected={profileId === null} onPress={() => closeAndRun(onSelectNone)} />
      )}
      {isSearchable ? (
        <List
          filterKey={fieldProps.value}
          data={profiles}
          keyExtractor={(profile) => profile.id}
          renderItem={({ item }) => <ProfileOption {...getOptionProps(item)} />}
          ListEmptyComponent={NoMatchingProfile}
        />
      ) : (
        profiles.map((profile) => <ProfileOption key={profile.id} {...getOptionProps(profile)} />)
      )}
      <Button variant="tinted" icon="add" label={t("add")} onPress={() => closeAndRun(addProfile)} />
    </BottomSheet>
  );
}
