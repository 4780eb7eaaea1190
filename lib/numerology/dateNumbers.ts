import type { SolarDate } from "@/lib/calendar/solarDate";

import {
  type Digit,
  type DigitOrMasterNumber,
  MASTER_NUMBERS,
  type Reduction,
  reduceTerms,
  splitDigits,
} from "./reduction";

/** The order in which the calculation lists a date. */
const DATE_FIELDS = ["day", "month", "year"] as const;
const RULING_STOP_VALUES = [10, 11, 22] as const;

/** Never 1: the digits of a date sum to at least 4, and a reduction to 1 stops at 10 first. */
export type RulingNumber = Exclude<Digit, 1> | (typeof RULING_STOP_VALUES)[number];

export interface DateFieldReduction extends Reduction {
  field: keyof SolarDate;
}

interface LifePath extends Reduction<DigitOrMasterNumber> {
  /** The reductions whose values are `terms`. */
  fields: DateFieldReduction[];
}

/** Returns the digits of the day, month and year, without leading zeros. */
export function listDateDigits(date: SolarDate): number[] {
  return DATE_FIELDS.flatMap((field) => splitDigits(date[field]));
}

/** Reduces the day, the month and the year separately, and returns them in that order. */
export function reduceDateFields(date: SolarDate, stopValues: readonly number[] = []): DateFieldReduction[] {
  return DATE_FIELDS.map((field) => ({ field, ...reduceTerms([date[field]], stopValues) }));
}

/** Số chủ đạo by David Phillips's method: one sum over all digits. 33 is not kept and gives 6. */
export function computeRulingNumber(birthDate: SolarDate): Reduction<RulingNumber> {
  return reduceTerms(listDateDigits(birthDate), RULING_STOP_VALUES) as Reduction<RulingNumber>;
}

/** Số đường đời: the sum of the separately reduced day, month and year. Every step keeps master numbers. */
export function computeLifePath(birthDate: SolarDate): LifePath {
  const fields = reduceDateFields(birthDate, MASTER_NUMBERS);
  const fieldValues = fields.map(({ value }) => value);
  return { fields, ...reduceTerms(fieldValues, MASTER_NUMBERS) };
}

/** Năm cá nhân. It changes on 1 January, not on the birthday. */
export function computePersonalYear({ day, month }: Omit<SolarDate, "year">, calendarYear: number): Reduction<Digit> {
  return reduceTerms(listDateDigits({ day, month, year: calendarYear }));
}
