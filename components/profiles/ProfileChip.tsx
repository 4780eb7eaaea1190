import { type ReactNode, useState } from "react";
import { useTranslation } from "react-i18next";

import { Icon } from "@/components/ui/Icon";
import { Text } from "@/components/ui/Text";
import { Touchable } from "@/components/ui/Touchable";
import { useSelectedProfile } from "@/hooks/useProfiles";
import { selectProfile } from "@/stores/profileStore";

import { ProfileSheet } from "./ProfileSheet";

/** Shows and changes the selected profile from a screen's header. Renders nothing without a profile. */
export function ProfileChip(): ReactNode {
  const { t } = useTranslation("profiles");
  const profile = useSelectedProfile();
  const [isOpen, setIsOpen] = useState(false);

  if (profile === null) return null;
  return (
    <>
      <Touchable
        aria-label={t("selector.chipLabel", { name: profile.name })}
        onPress={() => setIsOpen(true)}
        className="mx-2 min-h-11 max-w-[55%] flex-row items-center gap-2 rounded-full bg-hairline px-3"
      >
        <Icon name="person-circle-outline" />
        {/* Relatives share the start of a Vietnamese name and differ at its end. */}
        <Text variant="bodyStrong" numberOfLines={1} ellipsizeMode="middle" className="shrink">
          {profile.name}
        </Text>
        <Icon name="chevron-down" size={16} />
      </Touchable>
      {isOpen && (
        <ProfileSheet
          title={t("selector.label")}
          profileId={profile.id}
          onSelect={selectProfile}
          onClose={() => setIsOpen(false)}
        />
      )}
    </>
  );
}
