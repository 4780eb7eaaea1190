import { type ComponentType, type ReactNode, useState } from "react";
import { useTranslation } from "react-i18next";

import { useInstantText } from "@/components/charts/useInstantText";
import { Notice } from "@/components/ui/Notice";
import { SegmentedControl } from "@/components/ui/SegmentedControl";
import { useChart } from "@/hooks/useChart";
import { resolveBirthInstant } from "@/lib/timezone/birthInstant";
import { computeNatalChart, type NatalChart } from "@/lib/western/natalChart";
import type { Profile } from "@/stores/profileStore";

import { AspectReadings } from "./AspectReadings";
import { ChartWheel } from "./ChartWheel";
import { HouseNotice } from "./HouseNotice";
import { HouseReadings } from "./HouseReadings";
import { KeySignCards } from "./KeySignCards";
import { PlacementTable } from "./PlacementTable";
import { SignReadings } from "./SignReadings";
import { ChartFooter } from "./Terms";
import { useAspectText } from "./useAspectText";
import { type DescribePlacement, usePlacementText } from "./usePlacementText";

const READING_TABS = ["signs", "houses", "aspects"] as const;
type ReadingTab = (typeof READING_TABS)[number];

const READINGS: Record<ReadingTab, ComponentType<{ chart: NatalChart }>> = {
  signs: SignReadings,
  houses: HouseReadings,
  aspects: AspectReadings,
};

function NatalReadings({ chart }: { chart: NatalChart }): ReactNode {
  const { t } = useTranslation("western");
  const [readingTab, setReadingTab] = useState<ReadingTab>("signs");
  const options = READING_TABS.map((value) => ({ value, label: t(`natal.readingTabs.${value}`) }));
  const Readings = READINGS[readingTab];
  return (
    <>
      <SegmentedControl label={t("natal.readingLabel")} options={options} value={readingTab} onChange={setReadingTab} />
      <Readings chart={chart} />
    </>
  );
}

export function NatalView({ profile }: { profile: Profile }): ReactNode {
  const { t } = useTranslation("western");
  const chart = useChart("natal", profile, computeNatalChart);
  const birthInstantText = useInstantText(chart.utcMillis, resolveBirthInstant(profile).offsetMinutes);
  const { describeNatalAspect } = useAspectText();
  const { describeNatalPlacement, formatSignChange } = usePlacementText();
  const describePlacement: DescribePlacement = (placement) => describeNatalPlacement(placement, chart.signChanges);

  return (
    <>
      <ChartWheel
        chart={chart}
        aspects={chart.aspects}
        describeAspect={describeNatalAspect}
        describePlacement={describePlacement}
      />
      <KeySignCards chart={chart} describePlacement={describePlacement} />
      <HouseNotice houses={chart.houses} profileId={profile.id} missingTimeMessage={t("natal.missingTime")} />
      {chart.signChanges.map((signChange) => (
        <Notice key={signChange.planet} kind="warning" message={formatSignChange(signChange)} />
      ))}
      <NatalReadings chart={chart} />
      <PlacementTable
        title={t("positions")}
        caption={birthInstantText}
        placements={chart.placements}
        houses={chart.houses}
        describePlacement={describePlacement}
      />
      <ChartFooter houses={chart.houses} modeTerms={["natal"]} />
    </>
  );
}
