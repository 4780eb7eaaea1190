import type { DreamEntry } from "./dreamEntries";
import { createPhrase, removeStopWords, type SearchPhrase, splitWords } from "./searchPhrase";

/** In UTF-16 code units. The cost of a search grows with the length of the query. */
export const MAX_QUERY_LENGTH = 200;

/** The longest term that is looked for inside a sentence, in words. */
const MAX_EMBEDDED_TERM_WORD_COUNT = 3;

interface IndexedEntry {
  entry: DreamEntry;
  /** Every term of the entry between bars, such as "| rắn | snake | 蛇 |", so that each test is a substring search. */
  terms: SearchPhrase;
}

export type DreamIndex = IndexedEntry[];

type Matcher = (terms: SearchPhrase) => boolean;

export function buildDreamIndex(entries: DreamEntry[]): DreamIndex {
  return entries.map((entry) => {
    const terms = [entry.north, entry.south, entry.en, entry.zh, ...entry.synonyms];
    return { entry, terms: createPhrase(`| ${terms.join(" | ")} |`) };
  });
}

/** Returns the entries that match `query` in either region or any language, best first. Ties keep the index order. */
export function searchDreams(index: DreamIndex, query: string): DreamEntry[] {
  const words = splitWords(query);
  const subjectWords = removeStopWords(words);
  const matchers = [
    ...createPhraseMatchers(words),
    ...createPhraseMatchers(subjectWords),
    ...createSentenceMatchers(subjectWords),
  ];

  const candidates = findCandidates(index, words);
  const matches = matchers.flatMap((isMatch) => candidates.filter(({ terms }) => isMatch(terms)));
  return [...new Set(matches)].map(({ entry }) => entry);
}

/** Every matcher needs a word of the entry to start with a word of the query, so one pass discards most entries. */
function findCandidates(index: DreamIndex, words: string[]): IndexedEntry[] {
  const prefixes = words.map((word) => ` ${createPhrase(word).folded}`);
  return index.filter(({ terms }) => prefixes.some((prefix) => terms.folded.includes(prefix)));
}

/** Typed diacritics tell "chó" (dog) from "chợ" (market); "cho" may mean either. */
function getTypedForm({ accented, folded }: SearchPhrase): keyof SearchPhrase {
  return accented === folded ? "folded" : "accented";
}

function createSubstringMatcher(form: keyof SearchPhrase, substring: string): Matcher {
  return (terms) => terms[form].includes(substring);
}

/** Best first: a whole term, whole words, the same with other diacritics, a prefix, then the words in any order. */
function createPhraseMatchers(words: string[]): Matcher[] {
  if (words.length === 0) return [];
  const phrase = createPhrase(words.join(" "));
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

/** Matches the terms that occur inside a sentence, longest first: "rắn bò dưới sông" contains "rắn" and "sông". */
function createSentenceMatchers(words: string[]): Matcher[] {
  const typedForm = getTypedForm(createPhrase(words.join(" ")));
  const matchers: Matcher[] = [];
  for (let wordCount = Math.min(words.length - 1, MAX_EMBEDDED_TERM_WORD_COUNT); wordCount > 0; wordCount--) {
    const wordRuns = words.slice(wordCount - 1).map((_, startIndex) => words.slice(startIndex, startIndex + wordCount));
    const embeddedTerms = new Set(wordRuns.map((wordRun) => ` ${wordRun.join(" ")} `));
    matchers.push((terms) => terms[typedForm].split("|").some((term) => embeddedTerms.has(term)));
  }
  return matchers;
}
