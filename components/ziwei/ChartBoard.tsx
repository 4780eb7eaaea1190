import { memo, type ReactNode, useState } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { Icon } from "@/components/ui/Icon";
import { SegmentedControl } from "@/components/ui/SegmentedControl";
import { Text } from "@/components/ui/Text";
import { Touchable } from "@/components/ui/Touchable";
import type { Palace } from "@/lib/ziwei/palaceContents";
import { getRelatedBranches } from "@/lib/ziwei/palaces";
import type { ZiWeiChart } from "@/lib/ziwei/ziWeiChart";
import { useExplanation } from "@/providers/ExplanationContext";

import { ChartCenter } from "./ChartCenter";
import { DENSITIES, type Density, MARKERS } from "./gridOptions";
import { PalaceCell, type PalaceRelation } from "./PalaceCell";
import { PalaceGrid } from "./PalaceGrid";

interface ChartBoardProps {
  name: string;
  chart: ZiWeiChart;
  palaces: Palace[];
  /** Undefined before the first decade cycle. */
  decadeBranch: number | undefined;
  annualBranch: number;
  selectedBranch: number;
  onSelectBranch: (branch: number) => void;
}

function findRelation(branch: number, selectedBranch: number): PalaceRelation | null {
  const { opposite, trines } = getRelatedBranches(selectedBranch);
  if (branch === selectedBranch) return "selected";
  if (branch === opposite) return "opposite";
  return trines.includes(branch) ? "trine" : null;
}

const MarkerLegend = memo(function MarkerLegend(): ReactNode {
  const { t } = useTranslation(["ziwei", "ziweiReadings"]);
  const showExplanation = useExplanation();
  return (
    <View className="flex-row flex-wrap">
      {MARKERS.map(({ id, icon, color, concept }) => (
        <Touchable
          key={id}
          className="min-h-11 min-w-11 grow flex-row items-center justify-center gap-0.5"
          onPress={() =>
            showExplanation({ title: t(`concepts.${concept}`), body: t(`ziweiReadings:concepts.${concept}`) })
          }
        >
          <Icon name={icon} size={11} color={color} />
          <Text variant="caption" color="secondary">
            {t(`markers.${id}`)}
          </Text>
        </Touchable>
      ))}
    </View>
  );
});

/** The twelve palaces with the density switch in their centre, and the legend. */
export function ChartBoard(props: ChartBoardProps): ReactNode {
  const { name, chart, palaces, decadeBranch, annualBranch, selectedBranch, onSelectBranch } = props;
  const { t } = useTranslation("ziwei");
  const [density, setDensity] = useState<Density>("compact");
  const densityOptions = DENSITIES.map((value) => ({ value, label: t(`densities.${value}`) }));

  function renderCell(branch: number): ReactNode {
    return (
      <PalaceCell
        palace={palaces[branch]}
        density={density}
        isDecadePalace={branch === decadeBranch}
        isAnnualPalace={branch === annualBranch}
        relation={findRelation(branch, selectedBranch)}
        onSelectBranch={onSelectBranch}
      />
    );
  }

  return (
    <View>
      <PalaceGrid voids={chart.voids} renderCell={renderCell}>
        <ChartCenter name={name} chart={chart} density={density} />
        <SegmentedControl label={t("densityLabel")} options={densityOptions} value={density} onChange={setDensity} />
      </PalaceGrid>
      <MarkerLegend />
      <Text variant="label" color="tertiary" className="text-center">
        {t("gridHint")}
      </Text>
    </View>
  );
}
