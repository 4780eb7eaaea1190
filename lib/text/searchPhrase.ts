import { foldText } from "./folding";

/** Lowercase words with one space between them. */
export interface SearchPhrase {
  accented: string;
  /** `accented` without diacritics. */
  folded: string;
}

/** A run of Latin letters and digits, or one Chinese character, because Chinese is written without spaces. */
const WORD_PATTERN = /[a-z0-9\u00df-\u024f\u1e00-\u1eff]+|[\u3400-\u9fff]/g;
/** A single final "s" in a word of four or more letters. No Vietnamese word ends in "s". */
const PLURAL_PATTERN = /([a-z]{2}[a-rt-z])s\b/g;

/** Returns the lowercase words of `text` with their diacritics, and without punctuation or English plural endings. */
export function splitWords(text: string): string[] {
  return text.normalize("NFKC").toLowerCase().replace(PLURAL_PATTERN, "$1").match(WORD_PATTERN) ?? [];
}

export function createPhrase(words: string[]): SearchPhrase {
  const accented = words.join(" ");
  return { accented, folded: foldText(accented) };
}

/** Returns the form in which to match `query`: its diacritics tell "chó" from "chợ", while "cho" may mean either. */
export function getTypedForm(query: SearchPhrase): keyof SearchPhrase {
  return query.accented === query.folded ? "folded" : "accented";
}
