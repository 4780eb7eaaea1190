import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { MissingTimeNotice } from "@/components/charts/MissingTimeNotice";
import { Icon } from "@/components/ui/Icon";
import { Text } from "@/components/ui/Text";
import { BRANCH_IDS } from "@/lib/calendar/stemBranch";
import type { Profile } from "@/stores/profileStore";

import { PalaceGrid } from "./PalaceGrid";
import { ZiWeiReading } from "./ZiWeiReading";

function EmptyCell({ branch }: { branch: number }): ReactNode {
  const { t } = useTranslation();
  return (
    <View aria-hidden className="grow items-center justify-center rounded-control border border-hairline">
      <Text variant="cell" color="tertiary">
        {t(`branches.${BRANCH_IDS[branch]}`)}
      </Text>
    </View>
  );
}

export function ZiWeiView({ profile }: { profile: Profile }): ReactNode {
  const { t } = useTranslation("ziwei");
  if (profile.birthTime !== null) return <ZiWeiReading profile={profile} />;

  return (
    <>
      <MissingTimeNotice profileId={profile.id} message={t("missingTime")} />
      <PalaceGrid renderCell={(branch) => <EmptyCell branch={branch} />}>
        <View className="items-center gap-2">
          <Icon name="time-outline" size={34} color="tertiary" />
          <Text variant="subheading" color="secondary" className="text-center">
            {t("disabledChart")}
          </Text>
        </View>
      </PalaceGrid>
    </>
  );
}
