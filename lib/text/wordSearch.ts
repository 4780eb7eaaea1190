import { foldText } from "./folding";
import { createPhrase, getTypedForm, type SearchPhrase, splitWords } from "./searchPhrase";

export type Search<Item> = (query: string) => readonly Item[];

interface WordSearchOptions<Item> {
  getText: (item: Item) => string;
  /** Folded words that people add to a name, such as "que" in "quẻ Càn". */
  stopWords: string[];
  /** Replaces the text match for a query that contains one number, such as "sinh năm 1990" or "第6卦". */
  matchesDigits: (item: Item, digits: string) => boolean;
}

const SINGLE_NUMBER_PATTERN = /^\D*(\d+)\D*$/;

/** Strictest first: the whole words as typed, the same with any diacritics, then word prefixes in any order. */
function createMatchers(query: SearchPhrase): ((text: SearchPhrase) => boolean)[] {
  const typedForm = getTypedForm(query);
  const prefixes = query.folded.split(" ");
  return [
    (text) => ` ${text[typedForm]} `.includes(` ${query[typedForm]} `),
    (text) => ` ${text.folded} `.includes(` ${query.folded} `),
    (text) => prefixes.every((prefix) => ` ${text.folded}`.includes(` ${prefix}`)),
  ];
}

/**
 * Indexes a short list once. The search returns the items that pass the strictest matcher that any item passes, in
 * their original order, and every item for a blank query.
 */
export function createWordSearch<Item>(items: readonly Item[], options: WordSearchOptions<Item>): Search<Item> {
  const texts = items.map((item) => createPhrase(splitWords(options.getText(item))));
  return (query) => {
    const words = splitWords(query);
    if (words.length === 0) return query.trim() === "" ? items : [];

    const digits = SINGLE_NUMBER_PATTERN.exec(foldText(query))?.[1];
    if (digits !== undefined) return items.filter((item) => options.matchesDigits(item, digits));

    const nameWords = words.filter((word) => !options.stopWords.includes(foldText(word)));
    if (nameWords.length === 0) return items;

    const isMatch = createMatchers(createPhrase(nameWords)).find((matcher) => texts.some(matcher));
    return isMatch ? items.filter((_, index) => isMatch(texts[index])) : [];
  };
}
