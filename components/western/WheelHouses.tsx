import { memo, type ReactNode } from "react";
import { Path } from "react-native-svg";

import { COLORS } from "@/constants/colors";
import { normalizeDegrees } from "@/lib/astronomy/angles";
import { spreadGlyphs } from "@/lib/western/glyphSpreading";
import { HOUSE_NUMBERS, type Houses } from "@/lib/western/houses";

import { DiagramLabel } from "./Diagram";
import { ASPECT_CIRCLE_RADIUS, formatRadialLines, HOUSE_RING_RADIUS, type WheelLayout } from "./wheelLayout";
import { WheelCircle } from "./WheelZodiac";

const NUMBER_RADIUS = (ASPECT_CIRCLE_RADIUS + HOUSE_RING_RADIUS) / 2;
/** At high latitudes a house can be narrower than its number. */
const NUMBER_SPACING_DEGREES = 12;

function computeHouseMidpoints(cusps: number[]): number[] {
  return cusps.map((cusp, index) => {
    const houseDegrees = normalizeDegrees(cusps[(index + 1) % cusps.length] - cusp);
    return normalizeDegrees(cusp + houseDegrees / 2);
  });
}

/** The cusps and house numbers, with the horizon and meridian emphasized. */
export const WheelHouses = memo(function WheelHouses({
  layout,
  houses,
}: {
  layout: WheelLayout;
  houses: Houses;
}): ReactNode {
  const { cusps, ascendant, midheaven } = houses;
  const cuspRadii: [number, number] = [ASPECT_CIRCLE_RADIUS, layout.zodiacInnerRadius];
  const axisLongitudes = [ascendant, ascendant + 180, midheaven, midheaven + 180];
  const numberLongitudes = spreadGlyphs(computeHouseMidpoints(cusps), NUMBER_SPACING_DEGREES);
  return (
    <>
      <WheelCircle radius={HOUSE_RING_RADIUS} />
      <Path d={formatRadialLines(layout, cusps, cuspRadii)} stroke={COLORS.outline} strokeWidth={0.8} />
      <Path d={formatRadialLines(layout, axisLongitudes, cuspRadii)} stroke={COLORS.tertiary} />
      {HOUSE_NUMBERS.map((house, index) => (
        <DiagramLabel
          key={house}
          text={String(house)}
          color="tertiary"
          {...layout.getPoint(numberLongitudes[index], NUMBER_RADIUS)}
        />
      ))}
    </>
  );
});
