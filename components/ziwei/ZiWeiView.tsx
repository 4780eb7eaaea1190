import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { AdjustedTimeChip } from "@/components/charts/AdjustedTimeChip";
import { MissingTimeNotice } from "@/components/charts/MissingTimeNotice";
import { Disclaimer } from "@/components/ui/Disclaimer";
import { Icon } from "@/components/ui/Icon";
import { Text } from "@/components/ui/Text";
import { useChart } from "@/hooks/useChart";
import { BRANCH_IDS } from "@/lib/calendar/stemBranch";
import { computeZiWeiChart } from "@/lib/ziwei/ziWeiChart";
import type { Profile } from "@/stores/profileStore";

import { ChartOverview } from "./ChartOverview";
import { PalaceExplorer } from "./PalaceExplorer";
import { PalaceGrid } from "./PalaceGrid";
import { ZiWeiBasis } from "./ZiWeiBasis";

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

function DisabledChart({ profileId }: { profileId: string }): ReactNode {
  const { t } = useTranslation("ziwei");
  return (
    <>
      <MissingTimeNotice profileId={profileId} message={t("missingTime")} />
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

function EnabledChart({ profile }: { profile: Profile }): ReactNode {
  const chart = useChart("ziwei", profile, computeZiWeiChart);
  return (
    <>
      <AdjustedTimeChip clock={chart.clock} recordedTime={profile.birthTime} />
      <PalaceExplorer name={profile.name} chart={chart} />
      <ChartOverview chart={chart} />
      <ZiWeiBasis chart={chart} birthData={profile} />
      <Disclaimer />
    </>
  );
}

export function ZiWeiView({ profile }: { profile: Profile }): ReactNode {
  return profile.birthTime === null ? <DisabledChart profileId={profile.id} /> : <EnabledChart profile={profile} />;
}
