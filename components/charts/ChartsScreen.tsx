import type { ComponentType, ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { AdBanner } from "@/components/ads/AdBanner";
import { BaZiView } from "@/components/bazi/BaZiView";
import { CreateProfilePrompt } from "@/components/profiles/CreateProfilePrompt";
import { ProfileChip } from "@/components/profiles/ProfileChip";
import { Screen, ScreenFrame } from "@/components/ui/Screen";
import { SegmentedControl } from "@/components/ui/SegmentedControl";
import { WesternView } from "@/components/western/WesternView";
import { ZiWeiView } from "@/components/ziwei/ZiWeiView";
import { useSelectedProfile } from "@/hooks/useProfiles";
import { computeInputHash } from "@/stores/chartCacheStore";
import type { Profile } from "@/stores/profileStore";

import { ChartScrollView } from "./ChartScrollView";

export const CHART_TYPES = ["ziwei", "bazi", "western"] as const;
type ChartType = (typeof CHART_TYPES)[number];

const CHART_VIEWS: Record<ChartType, ComponentType<{ profile: Profile }>> = {
  ziwei: ZiWeiView,
  bazi: BaZiView,
  western: WesternView,
};

interface ChartsScreenProps {
  type: ChartType;
  onTypeChange: (type: ChartType) => void;
}

export function ChartsScreen({ type, onTypeChange }: ChartsScreenProps): ReactNode {
  const { t } = useTranslation(["charts", "common"]);
  const profile = useSelectedProfile();
  if (profile === null) {
    return (
      <Screen title={t("common:tabs.charts")}>
        <CreateProfilePrompt />
        <AdBanner placement="charts" />
      </Screen>
    );
  }

  const ChartView = CHART_VIEWS[type];
  const options = CHART_TYPES.map((value) => ({ value, label: t(`types.${value}`) }));
  return (
    <ScreenFrame title={t("common:tabs.charts")} actions={<ProfileChip />}>
      <ChartScrollView>
        <SegmentedControl label={t("typeLabel")} options={options} value={type} onChange={onTypeChange} />
        {/* The key resets the view's selections, such as the year, which are valid for one birth only. */}
        <ChartView key={computeInputHash(profile)} profile={profile} />
        <AdBanner placement="charts" />
      </ChartScrollView>
    </ScreenFrame>
  );
}
