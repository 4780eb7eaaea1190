import type { SolarDate } from "@/lib/calendar/solarDate";

import { computeRulingNumber, type DateFieldReduction, reduceDateFields } from "./dateNumbers";
import { type Digit, type Reduction, reduceTerms } from "./reduction";

/** The first peak comes at this age minus the ruling number. */
const FIRST_PEAK_BASE_AGE = 36;
const YEARS_BETWEEN_PEAKS = 9;
/** Only the third and fourth pinnacles keep these. */
const LATE_STOP_VALUES = [10, 11] as const;

interface Pinnacle extends Reduction<Digit | (typeof LATE_STOP_VALUES)[number]> {
  /** The reductions whose values are `terms`. Empty for the third pinnacle, which adds the first two. */
  fields: DateFieldReduction[];
  /** Completed years of age, not the lunar age. */
  age: number;
  calendarYear: number;
}

export interface Pinnacles {
  /** The base of the pyramid: the day, the month and the year, each reduced to one digit. */
  base: Record<keyof SolarDate, DateFieldReduction>;
  /** Four pinnacles, earliest first. */
  peaks: Pinnacle[];
}

export function computePinnacles(birthDate: SolarDate): Pinnacles {
  const [day, month, year] = reduceDateFields(birthDate);
  const first = { fields: [month, day], ...reduceTerms([month.value, day.value]) };
  const second = { fields: [day, year], ...reduceTerms([day.value, year.value]) };
  const third = { fields: [], ...reduceTerms([first.value, second.value], LATE_STOP_VALUES) };
  const fourth = { fields: [month, year], ...reduceTerms([month.value, year.value], LATE_STOP_VALUES) };

  const firstPeakAge = computeFirstPeakAge(birthDate);
  const peaks = [first, second, third, fourth].map((reduction, index) => {
    const age = firstPeakAge + index * YEARS_BETWEEN_PEAKS;
    return { ...reduction, age, calendarYear: birthDate.year + age };
  });
  return { base: { day, month, year }, peaks };
}

/** The ruling number 22, written 22/4, counts as 4 here. */
function computeFirstPeakAge(birthDate: SolarDate): number {
  const rulingNumber = computeRulingNumber(birthDate).value;
  return FIRST_PEAK_BASE_AGE - (rulingNumber === 22 ? 4 : rulingNumber);
}
