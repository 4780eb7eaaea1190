import type { ColorName } from "@/constants/colors";
import type { PlanetId } from "@/lib/astronomy/planets";
import { ASPECT_DEFINITIONS, type AspectClass, type AspectType } from "@/lib/western/aspects";
import { getSignElement, type SignElement, type SignId } from "@/lib/western/signs";

export type GlyphId = PlanetId | SignId | AspectType;

/** Each path is centred on the origin and fits a square of this size. */
export const GLYPH_BOX_SIZE = 20;

/** Western charts colour earth green and air yellow, which are the tokens of the Eastern wood and earth. */
const SIGN_ELEMENT_COLORS: Record<SignElement, ColorName> = {
  fire: "fire",
  earth: "wood",
  air: "earth",
  water: "water",
};

const ASPECT_CLASS_COLORS: Record<AspectClass, ColorName> = { conjunction: "lunar", harmonious: "good", tense: "bad" };

export function getGlyphPath(glyphId: GlyphId): string {
  const glyphPaths: Record<GlyphId, string> = require("@/data/generated/glyphPaths.json");
  return glyphPaths[glyphId];
}

export function getSignColor(sign: SignId): ColorName {
  return SIGN_ELEMENT_COLORS[getSignElement(sign)];
}

export function getAspectColor(type: AspectType): ColorName {
  return ASPECT_CLASS_COLORS[ASPECT_DEFINITIONS[type].aspectClass];
}
