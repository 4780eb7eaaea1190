import { readdirSync } from "node:fs";

import { openSync } from "fontkit";

import { LANGUAGES } from "@/lib/text/languages";
import { collectChineseScreenCharacters } from "@/scripts/support/displayText";

import { NAMESPACE_LOADERS } from "./namespaces";

const NAMESPACES = Object.keys(NAMESPACE_LOADERS);
/** Shorter strings are names and labels, which may repeat. */
const MIN_READING_LENGTHS = { vi: 60, en: 60, zh: 20 };

function flattenEntries(value, key) {
  if (typeof value === "string") return [[key, value]];
  return Object.entries(value).flatMap(([childKey, child]) => flattenEntries(child, `${key}.${childKey}`));
}

function readEntries(language) {
  return NAMESPACES.flatMap((namespace) => flattenEntries(NAMESPACE_LOADERS[namespace][language](), namespace));
}

function readVariablesByKey(language) {
  return Object.fromEntries(readEntries(language).map(([key, text]) => [key, new Set(text.match(/{{.*?}}/g))]));
}

function findMissingGlyphs(fontPath, characters) {
  const font = openSync(fontPath);
  return [...new Set(characters)].filter(
    (character) => character !== "\n" && !font.hasGlyphForCodePoint(character.codePointAt(0)),
  );
}

describe.each(LANGUAGES)("%s", (language) => {
  test("has one file for each registered namespace", () => {
    expect(readdirSync(`locales/${language}`).sort()).toEqual(NAMESPACES.map((name) => `${name}.json`).sort());
  });

  test("has no empty string", () => {
    expect(readEntries(language).filter(([, text]) => text === "")).toEqual([]);
  });

  test("is in NFC", () => {
    expect(readEntries(language).filter(([, text]) => text !== text.normalize("NFC"))).toEqual([]);
  });

  test("repeats no reading", () => {
    const readings = readEntries(language)
      .map(([, text]) => text)
      .filter((text) => text.replace(/{{.*?}}/g, "").length >= MIN_READING_LENGTHS[language])
      .sort();
    expect(readings.filter((text, index) => text === readings[index - 1])).toEqual([]);
  });
});

test.each(["en", "zh"])("%s has the keys and interpolation variables of vi", (language) => {
  expect(readVariablesByKey(language)).toEqual(readVariablesByKey("vi"));
});

describe.each([
  "be-vietnam-pro/400Regular/BeVietnamPro_400Regular.ttf",
  "playfair-display/400Regular/PlayfairDisplay_400Regular.ttf",
])("%s", (fontFile) => {
  test.each(["vi", "en"])("has a glyph for every character of %s", (language) => {
    const characters = readEntries(language).flatMap(([, text]) => [...text]);
    expect(findMissingGlyphs(`node_modules/@expo-google-fonts/${fontFile}`, characters)).toEqual([]);
  });
});

test("the Chinese font subset has a glyph for every character of zh and of the bundled data", () => {
  expect(findMissingGlyphs("assets/fonts/NotoSansSC-Subset.ttf", collectChineseScreenCharacters())).toEqual([]);
});
