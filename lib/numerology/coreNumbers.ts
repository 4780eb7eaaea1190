import { assertSupportedDate, parseSolarDate } from "@/lib/calendar/solarDate";

import { computeLifePath, computeRulingNumber, type LifePath, type RulingNumber } from "./dateNumbers";
import { computeNameNumbers, type NameNumbers } from "./nameNumbers";
import type { DigitOrMasterNumber, Reduction } from "./reduction";

export interface CoreNumbers {
  rulingNumber: RulingNumber;
  lifePath: DigitOrMasterNumber;
  /** Null when the name has no Latin letter. */
  expression: DigitOrMasterNumber | null;
  /** Null when the name has no vowel. */
  soulUrge: DigitOrMasterNumber | null;
  /** Null when the name has no consonant. */
  personality: DigitOrMasterNumber | null;
  /** The sums that lead to each number. */
  working: NameNumbers & { rulingNumber: Reduction<RulingNumber>; lifePath: LifePath };
}

/**
 * @param birthDate The Gregorian date, `YYYY-MM-DD`.
 * @throws RangeError when `birthDate` is malformed or outside 1900–2100.
 */
export function computeCoreNumbers(fullName: string, birthDate: string): CoreNumbers {
  assertSupportedDate(birthDate);
  const date = parseSolarDate(birthDate);
  const working = {
    rulingNumber: computeRulingNumber(date),
    lifePath: computeLifePath(date),
    ...computeNameNumbers(fullName),
  };
  return {
    rulingNumber: working.rulingNumber.value,
    lifePath: working.lifePath.value,
    expression: working.expression?.value ?? null,
    soulUrge: working.soulUrge?.value ?? null,
    personality: working.personality?.value ?? null,
    working,
  };
}
