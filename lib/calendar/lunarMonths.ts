/**
 * Derives lunar months from new moons and solar terms. The rules compare civil days, never instants:
 * 1. A month starts on the day that contains a new moon, and month 11 contains the winter solstice.
 * 2. When 13 months run from one month 11 to the next, the first of them without a major term (trung khí) is a leap
 *    month, and repeats the number of the month before it.
 */
import { createRange } from "@/lib/math/range";

import {
  findLatestEventIndexByDay,
  FIRST_EVENT_YEAR,
  getEventDayNumber,
  getFirstTermEventIndex,
  LAST_EVENT_YEAR,
  NEW_MOONS,
  SOLAR_TERMS,
} from "./calendarEvents";

export interface LunarMonth {
  readonly year: number;
  /** 1..12. */
  readonly month: number;
  readonly leap: boolean;
  /** The Julian day number of day 1. */
  readonly firstDayNumber: number;
  /** 29 or 30. */
  readonly dayCount: number;
}

export const MONTHS_PER_COMMON_YEAR = 12;
const SOLSTICE_MONTH = 11;
const FIRST_LUNAR_YEAR = FIRST_EVENT_YEAR + 1;
const LAST_LUNAR_YEAR = LAST_EVENT_YEAR - 1;

const monthsByOffsetAndYear = new Map<number, Map<number, readonly LunarMonth[]>>();

/** Returns the days of the 13 major terms from the winter solstice of `solsticeYear` to the next, both included. */
function listMajorTermDays(solsticeYear: number, offsetHours: number): number[] {
  const solsticeIndex = getFirstTermEventIndex(solsticeYear + 1) - 1;
  return createRange(0, MONTHS_PER_COMMON_YEAR).map((termCount) =>
    getEventDayNumber(SOLAR_TERMS, solsticeIndex + 2 * termCount, offsetHours),
  );
}

/** Returns the 12 or 13 months from month 11 of `solsticeYear` up to, but excluding, the next month 11. */
function computeSolsticeCycle(solsticeYear: number, offsetHours: number): LunarMonth[] {
  const majorTermDays = listMajorTermDays(solsticeYear, offsetHours);
  const newMoonDays = createRange(
    findLatestEventIndexByDay(NEW_MOONS, majorTermDays[0], offsetHours),
    findLatestEventIndexByDay(NEW_MOONS, majorTermDays[MONTHS_PER_COMMON_YEAR], offsetHours),
  ).map((eventIndex) => getEventDayNumber(NEW_MOONS, eventIndex, offsetHours));
  const firstDays = newMoonDays.slice(0, -1);

  const lacksMajorTerm = (firstDay: number, index: number): boolean =>
    !majorTermDays.some((termDay) => termDay >= firstDay && termDay < newMoonDays[index + 1]);
  const leapIndex = firstDays.length > MONTHS_PER_COMMON_YEAR ? firstDays.findIndex(lacksMajorTerm) : Infinity;

  return firstDays.map((firstDayNumber, index) => {
    const monthOrdinal = SOLSTICE_MONTH + (index < leapIndex ? index : index - 1);
    const isAfterNewYear = monthOrdinal > MONTHS_PER_COMMON_YEAR;
    return {
      year: isAfterNewYear ? solsticeYear + 1 : solsticeYear,
      month: isAfterNewYear ? monthOrdinal - MONTHS_PER_COMMON_YEAR : monthOrdinal,
      leap: index === leapIndex,
      firstDayNumber,
      dayCount: newMoonDays[index + 1] - firstDayNumber,
    };
  });
}

function computeLunarMonths(lunarYear: number, offsetHours: number): LunarMonth[] {
  if (!Number.isInteger(lunarYear) || lunarYear < FIRST_LUNAR_YEAR || lunarYear > LAST_LUNAR_YEAR) {
    throw new RangeError(`lunarYear must be in ${FIRST_LUNAR_YEAR}..${LAST_LUNAR_YEAR}; received ${lunarYear}`);
  }
  return [lunarYear - 1, lunarYear]
    .flatMap((solsticeYear) => computeSolsticeCycle(solsticeYear, offsetHours))
    .filter((month) => month.year === lunarYear);
}

/**
 * Returns the 12 or 13 months of a lunar year in order. A year is derived on its first use and then memoized.
 * @throws RangeError when `lunarYear` is outside 1898–2102.
 */
export function getLunarMonths(lunarYear: number, offsetHours: number): readonly LunarMonth[] {
  const memoizedMonths = monthsByOffsetAndYear.get(offsetHours)?.get(lunarYear);
  if (memoizedMonths) return memoizedMonths;

  const months = computeLunarMonths(lunarYear, offsetHours);
  const monthsByYear = monthsByOffsetAndYear.get(offsetHours) ?? new Map<number, readonly LunarMonth[]>();
  monthsByOffsetAndYear.set(offsetHours, monthsByYear.set(lunarYear, months));
  return months;
}
