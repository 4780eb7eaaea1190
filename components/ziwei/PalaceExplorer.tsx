import { type ReactNode, useCallback, useMemo, useState } from "react";
import { useTranslation } from "react-i18next";

import { SelectableChart } from "@/components/charts/ChartScrollView";
import { Text } from "@/components/ui/Text";
import { useCurrentDate } from "@/hooks/useCurrentTime";
import { useFormatters } from "@/hooks/useFormatters";
import { clampDate } from "@/lib/calendar/dateRange";
import { convertSolarToLunar } from "@/lib/calendar/lunarCalendar";
import { clampNumber } from "@/lib/math/clamp";
import { computeAnnualCycle, findDecadeCycle, getCycleYearRange } from "@/lib/ziwei/cycles";
import { listPalaces } from "@/lib/ziwei/palaceContents";
import { getRelatedBranches } from "@/lib/ziwei/palaces";
import type { ZiWeiChart } from "@/lib/ziwei/ziWeiChart";

import { ChartBoard } from "./ChartBoard";
import { CycleSelectors } from "./CycleSelectors";
import { PalaceIntroduction } from "./PalaceIntroduction";
import { PalaceStarNotes } from "./PalaceStarNotes";
import { RelatedPalaces } from "./RelatedPalaces";

/** The grid for a chosen year, and the notes of the selected palace. It opens on the palace of the current decade. */
export function PalaceExplorer({ name, chart }: { name: string; chart: ZiWeiChart }): ReactNode {
  const { t } = useTranslation("ziwei");
  const { formatYearName } = useFormatters();
  const currentLunarYear = convertSolarToLunar(clampDate(useCurrentDate())).year;
  const { firstYear, lastYear } = getCycleYearRange(chart);
  const [chosenYear, setChosenYear] = useState<number | null>(null);
  const lunarYear = chosenYear ?? clampNumber(currentLunarYear, firstYear, lastYear);
  const [pressedBranch, setPressedBranch] = useState<number | null>(null);

  const annualCycle = useMemo(() => computeAnnualCycle(chart, lunarYear), [chart, lunarYear]);
  const palaces = useMemo(() => listPalaces(chart, annualCycle), [chart, annualCycle]);
  const decadeBranch = findDecadeCycle(chart, lunarYear)?.branch;
  const palace = palaces[pressedBranch ?? decadeBranch ?? chart.lifePalace];
  const { opposite, trines } = getRelatedBranches(palace.branch);

  const selectLunarYear = useCallback(
    (year: number): void => {
      setChosenYear(year);
      setPressedBranch(null);
    },
    [setChosenYear, setPressedBranch],
  );

  return (
    <>
      <SelectableChart readingTitle={pressedBranch === null ? null : t(`palaceTitles.${palace.id}`)}>
        <ChartBoard
          name={name}
          chart={chart}
          palaces={palaces}
          decadeBranch={decadeBranch}
          annualBranch={annualCycle.annualPalace}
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
      </SelectableChart>
      <PalaceIntroduction palace={palace} isActiveDecade={palace.branch === decadeBranch} />
      <PalaceStarNotes palace={palace} oppositePalace={palaces[opposite]} transformations={chart.transformations} />
      <RelatedPalaces opposite={palaces[opposite]} trines={trines.map((branch) => palaces[branch])} />
    </>
  );
}
