import { memo, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { Circle, Path } from "react-native-svg";

import { applyOpacity, COLORS } from "@/constants/colors";
import { createRange } from "@/lib/math/range";
import { spreadGlyphs } from "@/lib/western/glyphSpreading";
import { CHART_ANGLE_IDS, type Houses } from "@/lib/western/houses";
import { DEGREES_PER_SIGN, getSignStartLongitude, SIGN_IDS } from "@/lib/western/signs";

import { DiagramLabel } from "./Diagram";
import { GlyphPath } from "./Glyph";
import { getSignColor } from "./glyphs";
import { formatRadialLines, RIM_RADIUS, WHEEL_CENTER, type WheelLayout } from "./wheelLayout";

const SIGN_GLYPH_SIZE = 12;
const SIGN_MIDPOINTS = SIGN_IDS.map((sign) => getSignStartLongitude(sign) + DEGREES_PER_SIGN / 2);
const SYMBOL_SPACING_DEGREES = 8.5;
const TICK_LENGTH = 3;
const TICK_STEP_DEGREES = 5;
const TICK_LONGITUDES = createRange(1, 360 / TICK_STEP_DEGREES).map((step) => step * TICK_STEP_DEGREES);

export function WheelCircle({ radius, fill = "none" }: { radius: number; fill?: string }): ReactNode {
  return (
    <Circle cx={WHEEL_CENTER} cy={WHEEL_CENTER} r={radius} fill={fill} stroke={COLORS.outline} strokeWidth={0.8} />
  );
}

interface WheelZodiacProps {
  layout: WheelLayout;
  houses: Houses | null;
}

/** The signs and the labels of the ascendant and midheaven, moved apart where they would overlap. */
function ZodiacSymbols({ layout, houses }: WheelZodiacProps): ReactNode {
  const { t } = useTranslation("western");
  const radius = (layout.zodiacInnerRadius + layout.zodiacOuterRadius) / 2;
  const angleLongitudes = houses ? CHART_ANGLE_IDS.map((angle) => houses[angle]) : [];
  const longitudes = spreadGlyphs([...SIGN_MIDPOINTS, ...angleLongitudes], SYMBOL_SPACING_DEGREES);
  const points = longitudes.map((longitude) => layout.getPoint(longitude, radius));
  const anglePoints = points.slice(SIGN_IDS.length);
  return (
    <>
      {SIGN_IDS.map((sign, index) => (
        <GlyphPath key={sign} glyphId={sign} color={getSignColor(sign)} size={SIGN_GLYPH_SIZE} {...points[index]} />
      ))}
      {houses &&
        CHART_ANGLE_IDS.map((angle, index) => (
          <DiagramLabel key={angle} text={t(`marks.${angle}`)} color="primary" {...anglePoints[index]} />
        ))}
    </>
  );
}

/** The background of the wheel and its ring of signs. */
export const WheelZodiac = memo(function WheelZodiac({ layout, houses }: WheelZodiacProps): ReactNode {
  const { zodiacInnerRadius, zodiacOuterRadius } = layout;
  const boundaries = formatRadialLines(layout, SIGN_IDS.map(getSignStartLongitude), [
    zodiacInnerRadius,
    zodiacOuterRadius,
  ]);
  const ticks = formatRadialLines(layout, TICK_LONGITUDES, [zodiacInnerRadius - TICK_LENGTH, zodiacInnerRadius]);
  return (
    <>
      <WheelCircle radius={RIM_RADIUS} fill={COLORS.sheet} />
      <WheelCircle radius={zodiacOuterRadius} fill={applyOpacity(COLORS.card, 1)} />
      <WheelCircle radius={zodiacInnerRadius} fill={COLORS.sheet} />
      <Path d={boundaries + ticks} stroke={COLORS.outline} strokeWidth={0.8} />
      <ZodiacSymbols layout={layout} houses={houses} />
    </>
  );
});
