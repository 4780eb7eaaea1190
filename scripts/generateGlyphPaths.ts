/** Extracts the astrological symbols from Noto Sans Symbols as SVG paths, because phones draw many of them as emoji. */
import { writeFileSync } from "node:fs";

import { type Font, openSync } from "fontkit";

import { GLYPH_BOX_SIZE, type GlyphId } from "@/components/western/glyphs";

const OUTPUT_PATH = "data/generated/glyphPaths.json";

/** The first font that has a character supplies it. */
const FONTS = [
  require.resolve("@expo-google-fonts/noto-sans-symbols/400Regular/NotoSansSymbols_400Regular.ttf"),
  require.resolve("@expo-google-fonts/noto-sans-symbols-2/400Regular/NotoSansSymbols2_400Regular.ttf"),
].map((fontPath) => openSync(fontPath) as Font);

// prettier-ignore
const CHARACTERS: Record<GlyphId, string> = {
  aries: "♈", taurus: "♉", gemini: "♊", cancer: "♋", leo: "♌", virgo: "♍",
  libra: "♎", scorpio: "♏", sagittarius: "♐", capricorn: "♑", aquarius: "♒", pisces: "♓",
  sun: "☉", moon: "☽", mercury: "☿", venus: "♀", mars: "♂",
  jupiter: "♃", saturn: "♄", uranus: "♅", neptune: "♆", pluto: "♇",
  conjunction: "☌", sextile: "⚹", square: "□", trine: "△", opposition: "☍",
};

/** Returns the outline centred on the origin, with y pointing down and its longer side `GLYPH_BOX_SIZE` long. */
function extractGlyphPath(character: string): string {
  const codePoint = character.charCodeAt(0);
  const font = FONTS.find((candidate) => candidate.hasGlyphForCodePoint(codePoint));
  if (!font) throw new Error(`No font in FONTS has a glyph for character "${character}"`);

  const { path } = font.glyphForCodePoint(codePoint);
  const { minX, minY, maxX, maxY } = path.bbox;
  const scale = GLYPH_BOX_SIZE / Math.max(maxX - minX, maxY - minY);
  return path
    .translate(-(minX + maxX) / 2, -(minY + maxY) / 2)
    .scale(scale, -scale)
    .toSVG();
}

const pathEntries = Object.entries(CHARACTERS).map(([glyphId, character]) => [glyphId, extractGlyphPath(character)]);
writeFileSync(OUTPUT_PATH, `${JSON.stringify(Object.fromEntries(pathEntries), null, 2)}\n`);
