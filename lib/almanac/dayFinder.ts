import { DAY_CYCLE_ROWS } from "@/data/generated/almanacTables";
import { clampDate, compareDates, type DateRange, listDates } from "@/lib/calendar/dateRange";
import {
  addDays,
  countDaysBetween,
  findDateError,
  getWeekdayIndex,
  MAX_DATE,
  MIN_DATE,
} from "@/lib/calendar/solarDate";
import { getCycleIndex, getOppositeBranch, getYearStemBranch, type StemBranch } from "@/lib/calendar/stemBranch";

import { ACTIVITIES, type Activity, hasActivity } from "./activities";
import { buildDayAlmanac, type DayAlmanac } from "./dayAlmanac";
import { type DayStarId, getDayStarsById } from "./dayStars";
import { DEITIES } from "./deities";
import { type OfficerId, OFFICERS } from "./officers";
import { rateDay, resolveActivities } from "./ratedDay";

/** `endDate` is at most `MAX_RANGE_DAYS` after `startDate`. */
interface DayQuery extends DateRange {
  activity: Activity;
  /** Days that clash with any of these lunar birth years are excluded. */
  birthLunarYears?: readonly number[];
  weekendsOnly?: boolean;
}

export type DateRangeError = "invalidStartDate" | "invalidEndDate" | "reversed" | "tooLong";

/** What recommends a day for an activity. */
interface DayReasons {
  isDeityAuspicious: boolean;
  /** The day's officer, when it favours the activity. */
  officer: OfficerId | null;
  /** The stars that favour the activity, by descending weight. */
  stars: DayStarId[];
}

export const MAX_RANGE_DAYS = 366;
const SATURDAY_INDEX = 5;

/** Returns why a range cannot be searched, or null when it can. */
export function findDateRangeError(startDate: string, endDate: string): DateRangeError | null {
  if (findDateError(startDate) !== null) return "invalidStartDate";
  if (findDateError(endDate) !== null) return "invalidEndDate";
  const dayCount = countDaysBetween(startDate, endDate);
  if (dayCount < 0) return "reversed";
  return dayCount > MAX_RANGE_DAYS ? "tooLong" : null;
}

/**
 * Returns the days that favour the activity, by descending score and then by date.
 *
 * @throws RangeError when `findDateRangeError` rejects the range, or `activity` is unknown.
 */
export function findAuspiciousDays(query: DayQuery): DayAlmanac[] {
  assertValidQuery(query);
  const { startDate, endDate, activity, birthLunarYears = [], weekendsOnly = false } = query;
  const birthYears = birthLunarYears.map(getYearStemBranch);

  return listDates({ startDate, endDate })
    .filter((date) => !weekendsOnly || getWeekdayIndex(date) >= SATURDAY_INDEX)
    .map(rateDay)
    .filter((day) => hasActivity(resolveActivities(day).favoursMask, activity))
    .filter((day) => !birthYears.some((birthYear) => hasYearClash(day.stemBranch.day, birthYear)))
    .map(buildDayAlmanac)
    .sort((first, second) => second.score - first.score || compareDates(first.date, second.date));
}

/** Returns the longest valid range from `startDate`. Near the end of 2100 it starts earlier instead. */
export function getLongestDateRange(startDate: string): DateRange {
  const endDate = clampDate(addDays(startDate, MAX_RANGE_DAYS));
  return { startDate: addDays(endDate, -MAX_RANGE_DAYS), endDate };
}

export function findDayReasons(day: DayAlmanac, activity: Activity): DayReasons {
  const officer = OFFICERS[day.officer];
  return {
    isDeityAuspicious: DEITIES[day.deity].auspicious,
    officer: hasActivity(officer.favoursMask, activity) ? officer.id : null,
    stars: getDayStarsById(day.goodStars)
      .filter((star) => hasActivity(star.favoursMask, activity))
      .sort((first, second) => second.weight - first.weight)
      .map((star) => star.id),
  };
}

function assertValidQuery({ startDate, endDate, activity }: DayQuery): void {
  if (findDateRangeError(startDate, endDate) !== null) {
    throw new RangeError(
      `endDate must be 0..${MAX_RANGE_DAYS} days after startDate, both in ${MIN_DATE}..${MAX_DATE}; ` +
        `received startDate "${startDate}" and endDate "${endDate}"`,
    );
  }
  if (!ACTIVITIES.includes(activity)) {
    throw new RangeError(`activity must be one of ${ACTIVITIES.join(", ")}; received "${activity}"`);
  }
}

/** A birth year clashes when the traditional table lists it, or when its branch is opposite the day's (lục xung). */
function hasYearClash(day: StemBranch, birthYear: StemBranch): boolean {
  const { clashingYears } = DAY_CYCLE_ROWS[getCycleIndex(day)];
  return (
    birthYear.branch === getOppositeBranch(day.branch) ||
    clashingYears.some(({ stem, branch }) => stem === birthYear.stem && branch === birthYear.branch)
  );
}
