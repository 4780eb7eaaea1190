// Subsets Noto Sans SC to the app's Chinese text, plus the Latin and Vietnamese letters of names that users type.
import { readFileSync, writeFileSync } from "node:fs";

import subsetFont from "subset-font";

import { createRange } from "@/lib/math/range";

import { collectChineseScreenCharacters } from "./support/displayText";

const SOURCE_FONT_PATH = require.resolve("@expo-google-fonts/noto-sans-sc/400Regular/NotoSansSC_400Regular.ttf");
const LATIN_CODE_POINTS = [...createRange(0x20, 0x1b0), ...createRange(0x1ea0, 0x1ef9)];
const CURRENCY_SIGNS = "₫€￥";

async function generateSubsetFont(): Promise<void> {
  const text = String.fromCodePoint(...LATIN_CODE_POINTS) + CURRENCY_SIGNS + collectChineseScreenCharacters().join("");
  const font = await subsetFont(readFileSync(SOURCE_FONT_PATH), text, { targetFormat: "truetype" });
  writeFileSync("assets/fonts/NotoSansSC-Subset.ttf", font);
}

void generateSubsetFont();
