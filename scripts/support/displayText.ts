import { readdirSync, readFileSync } from "node:fs";
import path from "node:path";

function readDirectoryText(directory: string): string {
  return readdirSync(directory, { recursive: true, withFileTypes: true })
    .filter((entry) => /\.(json|ts)$/.test(entry.name))
    .map((entry) => readFileSync(path.join(entry.parentPath, entry.name), "utf8"))
    .join("");
}

/**
 * Returns the distinct characters, sorted, that a screen in Chinese can show. That includes Vietnamese, for names and
 * dream wordings, and excludes the Latin spellings of cities, which are only searched.
 */
export function collectChineseScreenCharacters(): string[] {
  const dataText = readDirectoryText("data").replace(/\p{Script=Latin}/gu, "");
  return [...new Set(readDirectoryText("locales/zh") + readDirectoryText("locales/vi") + dataText)].sort();
}
