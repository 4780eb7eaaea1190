import { foldText } from "@/lib/text/folding";

import { type Hexagram, HEXAGRAMS } from "./hexagram";

/**
 * Returns the hexagrams that match `query`, in King Wen order. A number in `query` selects that hexagram; otherwise
 * every word must occur in `getSearchText(hexagram)`, ignoring case and diacritics.
 */
export function searchHexagrams(query: string, getSearchText: (hexagram: Hexagram) => string): readonly Hexagram[] {
  const foldedQuery = foldText(query);
  if (foldedQuery === "") return HEXAGRAMS;

  const digits = foldedQuery.match(/\d+/);
  if (digits) return HEXAGRAMS.filter((hexagram) => hexagram.kingWenNumber === Number(digits[0]));

  const queryWords = foldedQuery.split(" ");
  return HEXAGRAMS.filter((hexagram) => {
    const searchText = foldText(getSearchText(hexagram));
    return queryWords.every((word) => searchText.includes(word));
  });
}
