import { assertSupportedDate, parseSolarDate } from "@/lib/calendar/solarDate";

import { computeLifePath, computeRulingNumber, type RulingNumber } from "./dateNumbers";
import { computeNameNumbers } from "./nameNumbers";
import type { DigitOrMasterNumber } from "./reduction";

interface CoreNumbers {
  rulingNumber: RulingNumber;
  lifePath: DigitOrMasterNumber;
  /** Null when the name has no Latin letter. */
  expression: DigitOrMasterNumber | null;
  /** Null when the name has no vowel. */
  soulUrge: DigitOrMasterNumber | null;
  /** Null when the name has no consonant. */
  personality: DigitOrMasterNumber | null;
}

/**
 * Returns only the values. The functions of `dateNumbers` and `nameNumbers` return each with its calculation.
 * @param birthDate The Gregorian date, `YYYY-MM-DD`.
 * @throws RangeError when `birthDate` is malformed or outside 1900–2100.
 */
export function computeCoreNumbers(fullName: string, birthDate: string): CoreNumbers {
  assertSupportedDate(birthDate);
  const date = parseSolarDate(birthDate);
  const { expression, soulUrge, personality } = computeNameNumbers(fullName);
  return {
    rulingNumber: computeRulingNumber(date).value,
    lifePath: computeLifePath(date).value,
    expression: expression?.value ?? null,
    soulUrge: soulUrge?.value ?? null,
    personality: personality?.value ?? null,
  };
}
