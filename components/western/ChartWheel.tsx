import { type ReactNode, useMemo, useState } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { SelectableChart } from "@/components/charts/ChartScrollView";
import { Text } from "@/components/ui/Text";
import { SCREEN_MARGIN } from "@/constants/layout";
import type { Aspect } from "@/lib/western/aspects";
import type { Placements } from "@/lib/western/placements";
import type { WesternChart } from "@/lib/western/westernChart";

import { Diagram } from "./Diagram";
import { SelectedPlanet } from "./SelectedPlanet";
import type { DescribeAspect } from "./useAspectText";
import type { DescribePlacement } from "./usePlacementText";
import { WheelAspects } from "./WheelAspects";
import { WheelHouses } from "./WheelHouses";
import { ASPECT_CIRCLE_RADIUS, computeWheelLayout, type RingId, type WheelMarker } from "./wheelLayout";
import { WheelMarkers } from "./WheelMarkers";
import { getAspectMarkerKeys, getMarkerKey, type MarkerKey } from "./wheelSelection";
import { WheelCircle, WheelZodiac } from "./WheelZodiac";

interface Biwheel {
  outerPlacements: Placements;
  ringNames: Record<RingId, string>;
}

interface ChartWheelProps<ChartAspect> {
  /** Supplies the inner ring and the houses. */
  chart: WesternChart;
  biwheel?: Biwheel;
  /** In a biwheel, each `firstPlanet` is on the outer ring. */
  aspects: ChartAspect[];
  describeAspect: DescribeAspect<ChartAspect>;
  describePlacement: DescribePlacement;
}

function RingCaption({ ring, name }: { ring: RingId; name: string }): ReactNode {
  const { t } = useTranslation("western");
  return (
    <View className="flex-1">
      <Text variant="label" color="tertiary" className="text-center">
        {t(`wheel.rings.${ring}`)}
      </Text>
      <Text variant="labelStrong" className="text-center">
        {name}
      </Text>
    </View>
  );
}

/** The wheel of every Western chart. Tapping a planet highlights its aspects and shows its text under the wheel. */
export function ChartWheel<ChartAspect extends Aspect>(props: ChartWheelProps<ChartAspect>): ReactNode {
  const { chart, biwheel, aspects, describeAspect, describePlacement } = props;
  const { t } = useTranslation("western");
  const [selectedKey, setSelectedKey] = useState<MarkerKey | null>(null);

  const outerPlacements = biwheel?.outerPlacements;
  const layout = useMemo(() => computeWheelLayout(chart, outerPlacements), [chart, outerPlacements]);
  const firstPlanetRing = biwheel ? "outer" : "inner";
  const selectedMarker = layout.markers.find((marker) => getMarkerKey(marker) === selectedKey);
  const selectedAspects = aspects.filter(
    (aspect) => selectedKey !== null && getAspectMarkerKeys(aspect, firstPlanetRing).includes(selectedKey),
  );
  const aspectedKeys = selectedAspects.flatMap((aspect) => getAspectMarkerKeys(aspect, firstPlanetRing));
  const lineProps = {
    layout,
    firstPlacements: outerPlacements ?? chart.placements,
    secondPlacements: chart.placements,
  };

  function handleTap(marker: WheelMarker | null): void {
    setSelectedKey(marker === null || marker === selectedMarker ? null : getMarkerKey(marker));
  }

  return (
    <>
      <SelectableChart readingTitle={selectedMarker ? t(`planets.${selectedMarker.planet}`) : null}>
        <Diagram
          label={biwheel ? t("wheel.biwheelLabel", biwheel.ringNames) : t("wheel.label")}
          windowMargin={SCREEN_MARGIN / 2}
          targets={layout.markers}
          onTap={handleTap}
        >
          <WheelZodiac layout={layout} houses={chart.houses} />
          {chart.houses && <WheelHouses layout={layout} houses={chart.houses} />}
          <WheelCircle radius={ASPECT_CIRCLE_RADIUS} />
          <WheelAspects {...lineProps} aspects={aspects} emphasis={selectedMarker ? "dimmed" : "normal"} />
          <WheelAspects {...lineProps} aspects={selectedAspects} emphasis="highlighted" />
          <WheelMarkers layout={layout} selectedKey={selectedKey} aspectedKeys={aspectedKeys} />
        </Diagram>
        <Text variant="label" color="tertiary" className="text-center">
          {t("wheel.hint")}
        </Text>
        {biwheel && (
          <View className="flex-row gap-3">
            <RingCaption ring="inner" name={biwheel.ringNames.inner} />
            <RingCaption ring="outer" name={biwheel.ringNames.outer} />
          </View>
        )}
      </SelectableChart>
      {selectedMarker && (
        <SelectedPlanet
          planet={selectedMarker.planet}
          ringName={biwheel?.ringNames[selectedMarker.ring]}
          description={describePlacement(selectedMarker)}
          aspects={selectedAspects}
          describeAspect={describeAspect}
          onClose={() => setSelectedKey(null)}
        />
      )}
    </>
  );
}
