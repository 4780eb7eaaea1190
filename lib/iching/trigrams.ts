/** In Later Heaven order, so a trigram's index is also the index of its direction, clockwise from north. */
export const TRIGRAM_IDS = ["water", "mountain", "thunder", "wind", "fire", "earth", "lake", "heaven"] as const;

/** The lines of each trigram, bottom first; "1" is yang. */
export const TRIGRAM_PATTERNS: readonly string[] = ["010", "001", "100", "011", "101", "000", "110", "111"];
