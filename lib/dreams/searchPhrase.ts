import { DREAM_STOP_WORDS } from "@/data/dreamStopWords";
import { foldText } from "@/lib/text/folding";

/** Lowercase words with one space between them. */
export interface SearchPhrase {
  accented: string;
  /** `accented` without diacritics. */
  folded: string;
}

/** Anything but a Latin letter, a digit, a Chinese character, a space or the bar that separates indexed terms. */
const PUNCTUATION = /[^a-z0-9\u00df-\u024f\u1e00-\u1eff\u4e00-\u9fff |]/g;
/** Chinese is written without spaces, so each character counts as a word. */
const CHINESE_CHARACTER = /[\u4e00-\u9fff]/g;
/** A single final "s" in a word of four or more letters. No Vietnamese word ends in "s". */
const PLURAL_SUFFIX = /s(?= |$)(?<=[a-z]{2}[a-rt-z]s)/g;
const REPEATED_SPACES = / {2,}/g;
/** "mơ" and "mo" are stop words, but "mộ" (grave) is not. */
const STOP_WORDS = new Set([...DREAM_STOP_WORDS, ...DREAM_STOP_WORDS.map(foldText)]);

export function createPhrase(text: string): SearchPhrase {
  const accented = text
    .normalize("NFKC")
    .toLowerCase()
    .replace(PUNCTUATION, " ")
    .replace(CHINESE_CHARACTER, " $& ")
    .replace(PLURAL_SUFFIX, "")
    .replace(REPEATED_SPACES, " ")
    .trim();
  return { accented, folded: foldText(accented) };
}

/** Returns the words of `query` in their accented form. */
export function splitWords(query: string): string[] {
  return createPhrase(query).accented.match(/[^ |]+/g) ?? [];
}

export function removeStopWords(words: string[]): string[] {
  return words.filter((word) => !STOP_WORDS.has(word));
}
