import { foldText } from "@/lib/text/folding";

/** Surrounds each key in a key list, so that one `includes` call tests every key for an exact or a prefix match. */
export const KEY_DELIMITER = "|";

/** Matches everything except Latin letters, digits and Chinese characters. */
const WORD_SEPARATOR = /[^a-z0-9\u3400-\u9fff]+/;

/** Returns the folded words of `text`. Joined without spaces they form its search key: "TP. HCM" gives "tphcm". */
export function splitSearchWords(text: string): string[] {
  return foldText(text)
    .split(WORD_SEPARATOR)
    .filter((word) => word !== "");
}
