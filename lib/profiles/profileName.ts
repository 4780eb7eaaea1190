import { foldText, normalizeText } from "@/lib/text/folding";

export type NameError = "required" | "tooLong";

export const MAX_NAME_LENGTH = 40;

/** Counts the code points of the normalized name, so decomposed diacritics and rare Chinese characters count once. */
export function findNameError(name: string): NameError | null {
  const characterCount = Array.from(normalizeText(name)).length;
  if (characterCount === 0) return "required";
  return characterCount > MAX_NAME_LENGTH ? "tooLong" : null;
}

/** Returns the first character of the last word, which is the given name in Vietnamese: "Nguyễn Thị Lan" gives "L". */
export function getNameInitial(name: string): string {
  const words = normalizeText(name).split(" ");
  const startsWithLetter = (word: string): boolean => word[0].toLowerCase() !== word[0].toUpperCase();
  const [initial] = Array.from(words.findLast(startsWithLetter) ?? words[0]);
  return initial.toUpperCase();
}

/** Folds the names once, and returns a substring search over them that ignores case and diacritics. */
export function createNameSearch<Item extends { name: string }>(items: Item[]): (query: string) => Item[] {
  const foldedNames = items.map((item) => foldText(item.name));
  return (query) => {
    const foldedQuery = foldText(query);
    return items.filter((_, index) => foldedNames[index].includes(foldedQuery));
  };
}
