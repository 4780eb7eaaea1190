export const MAX_QUESTION_LENGTH = 200;
export const MAX_NOTE_LENGTH = 1000;

/** Returns a question or note as it is stored: in NFC and trimmed, with its line breaks, or `null` when blank. */
export function normalizeReadingText(text: string): string | null {
  return text.normalize("NFC").trim() || null;
}

/** Counts the code points of the stored form, so a decomposed "ế" and a surrogate pair each count as one. */
export function countReadingCharacters(text: string): number {
  return [...(normalizeReadingText(text) ?? "")].length;
}
