import type { SearchPhrase } from "@/lib/text/searchPhrase";

/** In display order: the subjects that people look up most come first. */
export const DREAM_CATEGORIES = [
  "snakes",
  "body",
  "spirits",
  "nature",
  "love",
  "people",
  "situations",
  "work",
  "animals",
  "plants",
  "food",
  "home",
  "belongings",
  "travel",
] as const;
type DreamCategory = (typeof DREAM_CATEGORIES)[number];

export const DREAM_REGIONS = ["north", "south"] as const;
export type DreamRegion = (typeof DREAM_REGIONS)[number];

/**
 * The headwords of one subject. `north` and `south` are whole Vietnamese phrases and cannot be derived from each other
 * word by word: "ốm" means ill in the North and thin in the South.
 */
export interface DreamEntry {
  /** The key of the meaning in the `dreams` namespace. */
  key: string;
  category: DreamCategory;
  north: string;
  south: string;
  en: string;
  zh: string;
  /** The headwords and synonyms between bars, such as "| rắn | snake | 蛇 |", so matching is a substring search. */
  terms: SearchPhrase;
}

/** Returns the dictionary, ordered by category. The table loads on the first call. */
export function getDreamEntries(): DreamEntry[] {
  return require("@/data/generated/dreams.json");
}
