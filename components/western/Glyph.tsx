import type { ReactNode } from "react";
import { View } from "react-native";
import Svg, { Path } from "react-native-svg";

import { type ColorName, COLORS, getTintStyle } from "@/constants/colors";
import type { Aspect } from "@/lib/western/aspects";

import type { Point } from "./diagramGeometry";
import { getAspectColor, getGlyphPath, GLYPH_BOX_SIZE, type GlyphId } from "./glyphs";

/** Thickens the font's outlines, which are too thin at chart sizes. */
const OUTLINE_WIDTH = 0.7;

interface GlyphProps {
  glyphId: GlyphId;
  color: ColorName;
  size: number;
}

/** A symbol inside an `Svg`, centred on `x` and `y`. */
export function GlyphPath({ glyphId, color, size, x, y }: GlyphProps & Point): ReactNode {
  return (
    <Path
      d={getGlyphPath(glyphId)}
      transform={`translate(${x} ${y}) scale(${size / GLYPH_BOX_SIZE})`}
      fill={COLORS[color]}
      stroke={COLORS[color]}
      strokeWidth={OUTLINE_WIDTH}
    />
  );
}

/** A symbol beside text that names it. */
export function Glyph(props: GlyphProps): ReactNode {
  const paddedSize = props.size + 2;
  return (
    <Svg aria-hidden width={paddedSize} height={paddedSize}>
      <GlyphPath {...props} x={paddedSize / 2} y={paddedSize / 2} />
    </Svg>
  );
}

export function GlyphBadge({ glyphId, color }: Omit<GlyphProps, "size">): ReactNode {
  return (
    <View className="h-10 w-10 items-center justify-center rounded-full border" style={getTintStyle(color)}>
      <Glyph glyphId={glyphId} color={color} size={20} />
    </View>
  );
}

/** The two planets of an aspect with its symbol between them. */
export function AspectGlyphs({ aspect: { firstPlanet, type, secondPlanet } }: { aspect: Aspect }): ReactNode {
  return (
    <Svg aria-hidden width={58} height={20}>
      <GlyphPath glyphId={firstPlanet} color={firstPlanet} size={17} x={9} y={10} />
      <GlyphPath glyphId={type} color={getAspectColor(type)} size={11} x={29} y={10} />
      <GlyphPath glyphId={secondPlanet} color={secondPlanet} size={17} x={49} y={10} />
    </Svg>
  );
}
