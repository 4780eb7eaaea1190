import { type ReactNode, useState } from "react";
import { useTranslation } from "react-i18next";

import { Disclaimer } from "@/components/ui/Disclaimer";
import { Text } from "@/components/ui/Text";
import { useChart } from "@/hooks/useChart";
import { useCurrentTime } from "@/hooks/useCurrentTime";
import { useFormatters } from "@/hooks/useFormatters";
import { convertSolarToLunar } from "@/lib/calendar/lunarCalendar";
import { computeAnnualCycle, findDecadeCycle, getCycleYearRange } from "@/lib/ziwei/cycles";
import { listPalaces } from "@/lib/ziwei/palaceContents";
import { getRelatedBranches } from "@/lib/ziwei/palaces";
import { computeZiWeiChart } from "@/lib/ziwei/ziWeiChart";
import type { Profile } from "@/stores/profileStore";

import { ChartBoard } from "./ChartBoard";
import { ChartOverview } from "./ChartOverview";
import { CycleSelectors } from "./CycleSelectors";
import { PalaceIntroduction } from "./PalaceIntroduction";
import { PalaceStarNotes } from "./PalaceStarNotes";
import { RelatedPalaces } from "./RelatedPalaces";
import { ZiWeiBasis } from "./ZiWeiBasis";

/** The chart and reading of a profile whose birth time is known. It opens on the palace of the current decade. */
export function ZiWeiReading({ profile }: { profile: Profile }): ReactNode {
  const { t } = useTranslation("ziwei");
  const { formatYearName } = useFormatters();
  const chart = useChart("ziwei", profile, computeZiWeiChart);
  const currentLunarYear = convertSolarToLunar(useCurrentTime().date).year;
  const { firstYear, lastYear } = getCycleYearRange(chart);
  const [lunarYear, setLunarYear] = useState(Math.min(Math.max(currentLunarYear, firstYear), lastYear));
  const [pressedBranch, setPressedBranch] = useState<number | null>(null);

  const decade = findDecadeCycle(chart, lunarYear);
  const annualCycle = computeAnnualCycle(chart, lunarYear);
  const palaces = listPalaces(chart, annualCycle);
  const palace = palaces[pressedBranch ?? decade?.branch ?? chart.lifePalace];
  const { opposite, trines } = getRelatedBranches(palace.branch);
  const markedBranches = {
    decade: decade ? [decade.branch] : [],
    annual: [annualCycle.annualPalace],
    opposite: [opposite],
    trine: trines,
  };

  function selectLunarYear(year: number): void {
    setLunarYear(year);
    setPressedBranch(null);
  }

  return (
    <>
      <ChartBoard
        name={profile.name}
        chart={chart}
        palaces={palaces}
        markedBranches={markedBranches}
        selectedBranch={palace.branch}
        onSelectBranch={setPressedBranch}
      />
      <CycleSelectors chart={chart} lunarYear={lunarYear} onChange={selectLunarYear} />
      <Text variant="label" color="secondary">
        {t("cycles.summary", {
          yearName: formatYearName(lunarYear),
          lunarAge: annualCycle.lunarAge,
          palace: t(`palaces.${palaces[annualCycle.annualPalace].id}`),
        })}
      </Text>
      <PalaceIntroduction palace={palace} isActiveDecade={palace.branch === decade?.branch} />
      <PalaceStarNotes palace={palace} oppositePalace={palaces[opposite]} transformations={chart.transformations} />
      <RelatedPalaces opposite={palaces[opposite]} trines={trines.map((branch) => palaces[branch])} />
      <ChartOverview chart={chart} />
      <ZiWeiBasis chart={chart} birthData={profile} />
      <Disclaimer />
    </>
  );
}
