import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { Rect } from "react-native-svg";

import { Text } from "@/components/ui/Text";
import { Touchable } from "@/components/ui/Touchable";
import { COLORS, getTintStyle } from "@/constants/colors";
import { SCREEN_MARGIN } from "@/constants/layout";
import { type Aspect, ASPECT_TYPES } from "@/lib/western/aspects";

import type { AspectGridLayout } from "./aspectGridLayout";
import { Diagram, TranslucentGroup } from "./Diagram";
import type { Point } from "./diagramGeometry";
import { Glyph, GlyphPath } from "./Glyph";
import { getAspectColor } from "./glyphs";
import { useAspectExplanation } from "./useAspectExplanation";
import type { DescribeAspect } from "./useAspectText";
import { useTermExplanation } from "./useTermExplanation";

const CELL_GAP = 2;
const CELL_RADIUS = 5;
const PLANET_GLYPH_SIZE = 16;
const ASPECT_GLYPH_SIZE = 12;
const UNCERTAIN_OPACITY = 0.5;

function GridCell({ aspect, x, y, size }: Point & { aspect: Aspect | undefined; size: number }): ReactNode {
  const frame = { x: x - size / 2, y: y - size / 2, width: size, height: size, rx: CELL_RADIUS };
  if (!aspect) return <Rect {...frame} fill={COLORS.subtle} />;

  const color = getAspectColor(aspect.type);
  const { backgroundColor, borderColor } = getTintStyle(color);
  return (
    <TranslucentGroup opacity={aspect.uncertain ? UNCERTAIN_OPACITY : 1}>
      <Rect {...frame} fill={backgroundColor} stroke={borderColor} strokeWidth={0.8} />
      <GlyphPath glyphId={aspect.type} color={color} size={ASPECT_GLYPH_SIZE} x={x} y={y} />
    </TranslucentGroup>
  );
}

function AspectLegend(): ReactNode {
  const { t } = useTranslation("western");
  const explainTerm = useTermExplanation();
  return (
    <View className="flex-row flex-wrap justify-center">
      {ASPECT_TYPES.map((type) => (
        <Touchable
          key={type}
          onPress={() => explainTerm(type)}
          className="min-h-11 min-w-[30%] flex-row items-center justify-center gap-1.5 px-2"
        >
          <Glyph glyphId={type} color={getAspectColor(type)} size={ASPECT_GLYPH_SIZE} />
          <Text variant="label" color="secondary">
            {t(`terms.${type}`)}
          </Text>
        </Touchable>
      ))}
    </View>
  );
}

interface AspectGridProps {
  label: string;
  layout: AspectGridLayout;
  describeAspect: DescribeAspect<Aspect>;
}

/** A table of aspects by planet. Tapping a filled cell opens its reading. */
export function AspectGrid({
  label,
  layout: { cellSize, headers, cells },
  describeAspect,
}: AspectGridProps): ReactNode {
  const explainAspect = useAspectExplanation(describeAspect);
  return (
    <>
      <Diagram
        label={label}
        windowMargin={SCREEN_MARGIN}
        targets={cells.filter((cell) => cell.aspect)}
        onTap={(cell) => cell?.aspect && explainAspect(cell.aspect)}
      >
        {headers.map(({ planet, x, y }) => (
          <GlyphPath key={`${x},${y}`} glyphId={planet} color={planet} size={PLANET_GLYPH_SIZE} x={x} y={y} />
        ))}
        {cells.map((cell) => (
          <GridCell key={`${cell.x},${cell.y}`} {...cell} size={cellSize - CELL_GAP} />
        ))}
      </Diagram>
      <AspectLegend />
    </>
  );
}
