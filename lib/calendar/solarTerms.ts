import { wrapIndex } from "@/lib/math/wrapIndex";

import {
  findLatestEventIndex,
  findLatestEventIndexByDay,
  FIRST_EVENT_YEAR,
  getEventDayNumber,
  getEventMillis,
  getFirstTermEventIndex,
  LAST_EVENT_YEAR,
  SOLAR_TERMS,
  TERMS_PER_YEAR,
  VIETNAM_OFFSET_HOURS,
} from "./calendarEvents";

/** The term at index n starts when the Sun's apparent longitude reaches n × 15°. */
export const SOLAR_TERM_IDS = [
  "xuanPhan",
  "thanhMinh",
  "cocVu",
  "lapHa",
  "tieuMan",
  "mangChung",
  "haChi",
  "tieuThu",
  "daiThu",
  "lapThu",
  "xuThu",
  "bachLo",
  "thuPhan",
  "hanLo",
  "suongGiang",
  "lapDong",
  "tieuTuyet",
  "daiTuyet",
  "dongChi",
  "tieuHan",
  "daiHan",
  "lapXuan",
  "vuThuy",
  "kinhTrap",
] as const;
export type SolarTermId = (typeof SOLAR_TERM_IDS)[number];

/** One occurrence of a solar term (tiết khí). */
export interface SolarTerm {
  id: SolarTermId;
  /** The index of `id` in `SOLAR_TERM_IDS`. */
  index: number;
  /** The Gregorian year in which the term starts. */
  year: number;
  startUtcMillis: number;
  /** The Julian day number of the UTC+7 civil day that contains `startUtcMillis`. */
  startDayNumber: number;
}

const FIRST_TERM_OF_YEAR_INDEX = SOLAR_TERM_IDS.indexOf("tieuHan");

function createSolarTerm(eventIndex: number): SolarTerm {
  const index = (eventIndex + FIRST_TERM_OF_YEAR_INDEX) % TERMS_PER_YEAR;
  return {
    id: SOLAR_TERM_IDS[index],
    index,
    year: FIRST_EVENT_YEAR + Math.floor(eventIndex / TERMS_PER_YEAR),
    startUtcMillis: getEventMillis(SOLAR_TERMS, eventIndex),
    startDayNumber: getEventDayNumber(SOLAR_TERMS, eventIndex, VIETNAM_OFFSET_HOURS),
  };
}

/** Returns the term in force on a UTC+7 civil day. A term applies to the whole day that contains its instant. */
export function getSolarTermOnDay(dayNumber: number): SolarTerm {
  return createSolarTerm(findLatestEventIndexByDay(SOLAR_TERMS, dayNumber, VIETNAM_OFFSET_HOURS));
}

/**
 * Returns the occurrence of a term that starts in the Gregorian `year`.
 * @throws RangeError when `year` is outside 1897–2103.
 */
export function getSolarTerm(year: number, id: SolarTermId): SolarTerm {
  if (!Number.isInteger(year) || year < FIRST_EVENT_YEAR || year > LAST_EVENT_YEAR) {
    throw new RangeError(`year must be in ${FIRST_EVENT_YEAR}..${LAST_EVENT_YEAR}; received ${year}`);
  }
  const indexInYear = wrapIndex(SOLAR_TERM_IDS.indexOf(id) - FIRST_TERM_OF_YEAR_INDEX, TERMS_PER_YEAR);
  return createSolarTerm(getFirstTermEventIndex(year) + indexInYear);
}

/**
 * Returns the sectional terms (tiết, at odd multiples of 15°) that bound the BaZi month of an instant:
 * `previous.startUtcMillis` ≤ `utcMillis` < `next.startUtcMillis`.
 */
export function findSectionalTerms(utcMillis: number): { previous: SolarTerm; next: SolarTerm } {
  const latestIndex = findLatestEventIndex(SOLAR_TERMS, utcMillis);
  const sectionalIndex = latestIndex - (latestIndex % 2);
  return { previous: createSolarTerm(sectionalIndex), next: createSolarTerm(sectionalIndex + 2) };
}
