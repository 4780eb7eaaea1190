import { createWordSearch, type Search } from "@/lib/text/wordSearch";

import { type Hexagram, HEXAGRAMS } from "./hexagram";

/** Returns a search by King Wen number, or by the words of `getText(hexagram)`. */
export function createHexagramSearch(getText: (hexagram: Hexagram) => string): Search<Hexagram> {
  return createWordSearch(HEXAGRAMS, {
    getText,
    stopWords: ["que", "hexagram", "卦"],
    matchesDigits: ({ kingWenNumber }, digits) => kingWenNumber === Number(digits),
  });
}
