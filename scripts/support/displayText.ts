import { readdirSync, readFileSync } from "node:fs";
import path from "node:path";

/** Returns the distinct characters, sorted, of every file that can supply text to a screen in Chinese. */
export function collectChineseScreenCharacters(): string[] {
  const text = ["locales/zh", "data"]
    .flatMap((directory) => readdirSync(directory, { recursive: true, withFileTypes: true }))
    .filter((entry) => /\.(json|ts)$/.test(entry.name))
    .map((entry) => readFileSync(path.join(entry.parentPath, entry.name), "utf8"))
    .join("");
  return [...new Set(text)].sort();
}
