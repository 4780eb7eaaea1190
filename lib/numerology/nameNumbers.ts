import { foldText, normalizeText } from "@/lib/text/folding";

import { type DigitOrMasterNumber, MASTER_NUMBERS, type Reduction, reduceTerms } from "./reduction";

export const MAX_FULL_NAME_LENGTH = 100;

export type NameNumberId = "expression" | "soulUrge" | "personality";

interface WordReduction extends Reduction {
  /** Uppercase A–Z. */
  word: string;
  /** The letters of `word` that this number counts; `terms` holds their values. */
  letters: string[];
}

export interface NameNumber extends Reduction<DigitOrMasterNumber> {
  /** The reductions whose values are `terms`. A word with no counted letter is omitted. */
  words: WordReduction[];
}

/** A number is null when the name has none of its letters: "Ng" has no vowel, and "王明" no Latin letter. */
type NameNumbers = Record<NameNumberId, NameNumber | null>;

type LetterPredicate = (word: string, index: number) => boolean;

const ALPHABET = "ABCDEFGHIJKLMNOPQRSTUVWXYZ";
const VOWELS = new Set("AEIOU");
/** Apostrophes (O'Brien, H'Hen) and invisible characters of pasted text. Any other non-letter ends a word. */
const IGNORED_CHARACTERS = /['`‘’ʼ\u00ad\u200b-\u200d]/g;

/** Extra white space and decomposed diacritics do not count toward the limit. */
export function isFullNameTooLong(fullName: string): boolean {
  return normalizeText(fullName).length > MAX_FULL_NAME_LENGTH;
}

/** Computes sứ mệnh from all letters, linh hồn from the vowels and nhân cách from the consonants. */
export function computeNameNumbers(fullName: string): NameNumbers {
  const words = splitLatinWords(fullName);
  return {
    expression: reduceWords(words, () => true),
    soulUrge: reduceWords(words, isVowel),
    personality: reduceWords(words, (word, index) => !isVowel(word, index)),
  };
}

function splitLatinWords(fullName: string): string[] {
  const uppercaseName = foldText(fullName).replace(IGNORED_CHARACTERS, "").toUpperCase();
  return uppercaseName.match(/[A-Z]+/g) ?? [];
}

/** Y is a vowel only when no vowel is next to it: a vowel in VY, a consonant in THUY and YEN. */
function isVowel(word: string, index: number): boolean {
  if (word[index] !== "Y") return VOWELS.has(word[index]);
  return !VOWELS.has(word[index - 1]) && !VOWELS.has(word[index + 1]);
}

/** The Pythagorean table: A–I are 1–9, and the count restarts at J and at S. */
function getLetterValue(letter: string): number {
  return (ALPHABET.indexOf(letter) % 9) + 1;
}

function reduceWords(allWords: string[], isCounted: LetterPredicate): NameNumber | null {
  const words = allWords
    .map((word) => ({ word, letters: word.split("").filter((_, index) => isCounted(word, index)) }))
    .filter(({ letters }) => letters.length > 0)
    .map(({ word, letters }) => ({ word, letters, ...reduceTerms(letters.map(getLetterValue), MASTER_NUMBERS) }));
  if (words.length === 0) return null;

  const wordValues = words.map(({ value }) => value);
  return { words, ...reduceTerms(wordValues, MASTER_NUMBERS) };
}
