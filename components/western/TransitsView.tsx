import { type ReactNode, useState } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { useInstantText } from "@/components/charts/useInstantText";
import { Button } from "@/components/ui/Button";
import { DateField } from "@/components/ui/DateField";
import { Notice } from "@/components/ui/Notice";
import { useChart } from "@/hooks/useChart";
import { useNowMillis } from "@/hooks/useCurrentTime";
import { convertUtcToLocalTime } from "@/lib/timezone/utcOffset";
import { computeNatalChart } from "@/lib/western/natalChart";
import { resolveTransitInstant } from "@/lib/western/transitInstant";
import { computeTransits, type Transit } from "@/lib/western/transits";
import { useServices } from "@/providers/ServicesContext";
import type { Profile } from "@/stores/profileStore";

import { AspectCard } from "./AspectCard";
import { AspectRows } from "./AspectRows";
import { ChartWheel } from "./ChartWheel";
import { HouseNotice } from "./HouseNotice";
import { PlacementTable } from "./PlacementTable";
import { ChartFooter, TermChip, TermSection } from "./Terms";
import { useAspectText } from "./useAspectText";
import { usePlacementText } from "./usePlacementText";

/** The most significant transit in full, above compact rows for the others. */
function TransitList({ transits }: { transits: Transit[] }): ReactNode {
  const { t } = useTranslation("western");
  const { describeTransit } = useAspectText();
  if (transits.length === 0) return <Notice message={t("transits.none")} />;

  const [leadingTransit, ...otherTransits] = transits;
  return (
    <>
      <AspectCard aspect={leadingTransit} description={describeTransit(leadingTransit)}>
        {!leadingTransit.uncertain && <TermChip term={leadingTransit.phase} color="charts" />}
      </AspectCard>
      <AspectRows aspects={otherTransits} describeAspect={describeTransit} />
    </>
  );
}

/** Follows the clock until a date is chosen. */
export function TransitsView({ profile }: { profile: Profile }): ReactNode {
  const { t } = useTranslation("western");
  const natalChart = useChart("natal", profile, computeNatalChart);
  const { describeTransit } = useAspectText();
  const { describePlacement } = usePlacementText();
  const offsetMinutes = useServices().clock.getUtcOffsetMinutes();
  const nowMillis = useNowMillis();
  const [chosenDate, setChosenDate] = useState<string | null>(null);

  const utcMillis = resolveTransitInstant(chosenDate, nowMillis, offsetMinutes);
  const { date } = convertUtcToLocalTime(utcMillis, offsetMinutes);
  const instantText = useInstantText(utcMillis, offsetMinutes);
  const { placements, aspects } = computeTransits(natalChart, utcMillis);

  return (
    <>
      <View className="flex-row items-end gap-2">
        <View className="flex-1">
          <DateField label={t("transits.date")} value={date} onChange={setChosenDate} />
        </View>
        {chosenDate !== null && (
          <Button variant="tinted" label={t("transits.now")} onPress={() => setChosenDate(null)} />
        )}
      </View>
      <ChartWheel
        chart={natalChart}
        biwheel={{
          outerPlacements: placements,
          ringNames: { inner: t("terms.natal"), outer: t("transits.sky", { instant: instantText }) },
        }}
        aspects={aspects}
        describeAspect={describeTransit}
        describePlacement={describePlacement}
      />
      <HouseNotice houses={natalChart.houses} profileId={profile.id} missingTimeMessage={t("transits.missingTime")} />
      <TermSection title={t("transits.ranked")} term="transit">
        <TransitList transits={aspects} />
      </TermSection>
      <PlacementTable
        title={t("transits.positions")}
        caption={natalChart.houses ? t("overlayNote", { name: profile.name }) : undefined}
        placements={placements}
        describePlacement={describePlacement}
      />
      <ChartFooter houses={natalChart.houses} modeTerms={["transit", "applying", "separating"]} />
    </>
  );
}
