import { DREAM_STOP_WORDS } from "@/data/dreamStopWords";
import { foldText } from "@/lib/text/folding";
import { createPhrase, getTypedForm, type SearchPhrase, splitWords } from "@/lib/text/searchPhrase";

import type { DreamEntry } from "./dreamEntries";

/** In UTF-16 code units. The cost of a search grows with the length of the query. */
export const MAX_QUERY_LENGTH = 100;

/** "mơ" and "mo" are stop words, but "mộ" (grave) is not. */
const STOP_WORDS = new Set([...DREAM_STOP_WORDS, ...DREAM_STOP_WORDS.map(foldText)]);

type Matcher = (terms: SearchPhrase) => boolean;

/** Returns the entries that match `query` in either region or any language, best first. Ties keep their order. */
export function searchDreams(entries: DreamEntry[], query: string): DreamEntry[] {
  const words = removeIntroduction(splitWords(query));
  const subjectWords = words.filter((word) => !STOP_WORDS.has(word));
  const matchers = [
    ...createPhraseMatchers(words),
    ...createPhraseMatchers(subjectWords),
    ...createSentenceMatchers(subjectWords),
  ];

  const candidates = findCandidates(entries, words);
  const matches = matchers.flatMap((isMatch) => candidates.filter(({ terms }) => isMatch(terms)));
  return [...new Set(matches)];
}

/** True for a query such as "mơ thấy" or "I dreamed of", whose subject has not been typed yet. */
export function hasOnlyStopWords(query: string): boolean {
  const words = splitWords(query);
  return words.length > 0 && words.every((word) => STOP_WORDS.has(word));
}

/** Removes a leading "mơ thấy", so that a subject which folds to a stop word is kept, as in "mo thay bao" (storm). */
function removeIntroduction(words: string[]): string[] {
  const verbIndex = words.map(foldText).indexOf("thay");
  const hasIntroduction = verbIndex > 0 && words.slice(0, verbIndex + 1).every((word) => STOP_WORDS.has(word));
  return hasIntroduction ? words.slice(verbIndex + 1) : words;
}

/** Every matcher needs a word of the entry to start with a word of the query, so one pass discards most entries. */
function findCandidates(entries: DreamEntry[], words: string[]): DreamEntry[] {
  const prefixes = words.map((word) => ` ${foldText(word)}`);
  return entries.filter(({ terms }) => prefixes.some((prefix) => terms.folded.includes(prefix)));
}

function createSubstringMatcher(form: keyof SearchPhrase, substring: string): Matcher {
  return (terms) => terms[form].includes(substring);
}

/** Best first: a whole term, whole words, the same with other diacritics, a prefix, then the words in any order. */
function createPhraseMatchers(words: string[]): Matcher[] {
  if (words.length === 0) return [];
  const phrase = createPhrase(words);
  const typedForm = getTypedForm(phrase);
  return [
    createSubstringMatcher("accented", `| ${phrase.accented} |`),
    createSubstringMatcher(typedForm, `| ${phrase.accented} |`),
    createSubstringMatcher(typedForm, ` ${phrase.accented} `),
    createSubstringMatcher("folded", `| ${phrase.folded} |`),
    createSubstringMatcher("folded", ` ${phrase.folded} `),
    createSubstringMatcher("folded", ` ${phrase.folded}`),
    (terms) => words.every((word) => terms[typedForm].includes(` ${word} `)),
  ];
}

/** Returns each run of `wordCount` consecutive words, with a space at both ends. */
function listWordRuns(words: string[], wordCount: number): string[] {
  return words.slice(wordCount - 1).map((_, index) => ` ${words.slice(index, index + wordCount).join(" ")} `);
}

/** Finds the subjects inside a sentence, longest first: "rắn cắn vào chân" gives "bị rắn cắn", then "rắn". */
function createSentenceMatchers(words: string[]): Matcher[] {
  if (words.length < 2) return [];
  const typedForm = getTypedForm(createPhrase(words));
  const wordPairs = listWordRuns(words, 2);

  function createWholeTermMatcher(wordCount: number): Matcher {
    const wordRuns = new Set(listWordRuns(words, wordCount));
    return (terms) => terms[typedForm].split("|").some((term) => wordRuns.has(term));
  }

  return [
    createWholeTermMatcher(3),
    createWholeTermMatcher(2),
    (terms) => wordPairs.some((wordPair) => terms[typedForm].includes(wordPair)),
    createWholeTermMatcher(1),
  ];
}
