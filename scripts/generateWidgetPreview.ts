/** Draws the picture of the widget in Android's picker: AndroidWidgetLayout.tsx at 150 dp, for Tết 2027 in Vietnamese. */
import { type Font, openSync } from "fontkit";
import sharp from "sharp";

import { buildWidgetRows } from "@/lib/widget/widgetRows";
import { createI18n } from "@/locales/i18n";
import { createWidgetProps } from "@/widgets/widgetProps";

const OUTPUT_PATH = "assets/images/widget-preview.png";
const PREVIEW_DATE = "2027-02-06";
const SIDE_PIXELS = 450;
const SIDE_DP = 150;
const PADDING_DP = 13;
const CORNER_RADIUS_DP = 20;

const REGULAR_FONT = openFont("400Regular");
const MEDIUM_FONT = openFont("500Medium");

/** `fontSize` and `baseline` are in dp. */
interface TextLine {
  text: string;
  color: string;
  font: Font;
  fontSize: number;
  baseline: number;
}

function openFont(weightName: string): Font {
  return openSync(
    require.resolve(`@expo-google-fonts/be-vietnam-pro/${weightName}/BeVietnamPro_${weightName}.ttf`),
  ) as Font;
}

/** Draws the glyphs as outlines, so that the image does not depend on the installed fonts. */
function drawTextLine({ text, color, font, fontSize, baseline }: TextLine): string {
  let pathData = "";
  let offset = 0;
  for (const glyph of font.glyphsForString(text)) {
    pathData += glyph.path.translate(offset, 0).toSVG();
    offset += glyph.advanceWidth;
  }
  const scale = fontSize / font.unitsPerEm;
  const transform = `translate(${PADDING_DP} ${baseline}) scale(${scale} ${-scale})`;
  return `<path fill="${color}" transform="${transform}" d="${pathData}"/>`;
}

const [row] = buildWidgetRows([PREVIEW_DATE], createI18n("vi"));
const { colors } = createWidgetProps({ row });

const textLines: TextLine[] = [
  { text: row.solarText, color: colors.primary, font: REGULAR_FONT, fontSize: 13, baseline: 27 },
  { text: row.lunarLabel, color: colors.secondary, font: REGULAR_FONT, fontSize: 11, baseline: 47 },
  { text: row.lunarText, color: colors.lunar, font: MEDIUM_FONT, fontSize: 32, baseline: 82 },
  { text: row.stemBranchText, color: colors.primary, font: REGULAR_FONT, fontSize: 14, baseline: 107 },
  { text: row.scoreText, color: colors.rating, font: MEDIUM_FONT, fontSize: 14, baseline: 132 },
];

const svg = `
  <svg xmlns="http://www.w3.org/2000/svg" width="${SIDE_PIXELS}" height="${SIDE_PIXELS}" viewBox="0 0 ${SIDE_DP} ${SIDE_DP}">
    <linearGradient id="background" x1="1" y1="0" x2="0" y2="1">
      <stop offset="0" stop-color="${colors.backgroundStart}"/><stop offset="1" stop-color="${colors.backgroundEnd}"/>
    </linearGradient>
    <rect width="${SIDE_DP}" height="${SIDE_DP}" rx="${CORNER_RADIUS_DP}" fill="url(#background)"/>
    ${textLines.map(drawTextLine).join("")}
  </svg>`;

void sharp(Buffer.from(svg)).png({ compressionLevel: 9 }).toFile(OUTPUT_PATH);
