const COMBINING_MARKS = /[\u0300-\u036f]/g;

/** Lowercase letters that NFD does not decompose. "ð" is a common mistyping of "đ". */
const BASE_LETTERS: Record<string, string> = { đ: "d", ð: "d", ø: "o", ł: "l", ı: "i", æ: "ae", œ: "oe", ß: "ss" };
const UNDECOMPOSED_LETTERS = new RegExp(`[${Object.keys(BASE_LETTERS).join("")}]`, "g");

/** Returns `text` in NFC, trimmed, with each run of white space replaced by one space. */
export function normalizeText(text: string): string {
  return text.normalize("NFC").trim().replace(/\s+/g, " ");
}

/** Returns the form used for matching: normalized, lowercase, and without diacritics or full-width forms. */
export function foldText(text: string): string {
  return normalizeText(text)
    .normalize("NFKD")
    .toLowerCase()
    .replace(COMBINING_MARKS, "")
    .replace(UNDECOMPOSED_LETTERS, (letter) => BASE_LETTERS[letter]);
}
