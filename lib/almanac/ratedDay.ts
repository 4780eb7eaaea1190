import {
  getCycleIndex,
  getDayStemBranch,
  getMonthStemBranch,
  getYearStemBranch,
  type StemBranch,
} from "@/lib/calendar/stemBranch";

import { type ActivityEffect, MAJOR_ACTIVITIES_MASK } from "./activities";
import { type CalendarDay, createCalendarDay } from "./calendarDay";
import { computeDayScore, type ScoreBreakdown } from "./dayScore";
import { type DayStar, findDayStars } from "./dayStars";
import { DEITIES, getDeityIndex } from "./deities";
import { getOfficerIndex, OFFICERS } from "./officers";
import { getScoreRating, type Rating } from "./rating";
import { findTabooDays, type TabooDay } from "./tabooDays";

/** A day's score and the facts behind it: all that a search, a month grid or the widget needs for most days. */
export interface RatedDay {
  calendarDay: CalendarDay;
  /** The year changes at Tết and the month on lunar day 1. A leap month repeats the pair of its base month. */
  stemBranch: { year: StemBranch; month: StemBranch; day: StemBranch };
  /** Index into `OFFICERS`. */
  officer: number;
  /** Index into `DEITIES`. */
  deity: number;
  stars: DayStar[];
  tabooDays: TabooDay[];
  /** An integer in 0..100. */
  score: number;
  scoreBreakdown: ScoreBreakdown;
  rating: Rating;
}

function getStemBranches({ dayNumber, lunarDate }: CalendarDay): RatedDay["stemBranch"] {
  const year = getYearStemBranch(lunarDate.year);
  const monthBranch = (lunarDate.month + 1) % 12;
  return { year, month: getMonthStemBranch(year.stem, monthBranch), day: getDayStemBranch(dayNumber) };
}

/** `date` must be a well-formed date in 1900–2100. */
export function rateDay(date: string): RatedDay {
  const calendarDay = createCalendarDay(date);
  const stemBranch = getStemBranches(calendarDay);
  const officer = getOfficerIndex(stemBranch.day.branch, calendarDay.solarTerm.index);
  const deity = getDeityIndex(stemBranch.day.branch, stemBranch.month.branch);
  const stars = findDayStars(calendarDay.lunarDate.month, getCycleIndex(stemBranch.day));
  const tabooDays = findTabooDays(calendarDay);

  const { score, breakdown } = computeDayScore({
    isDeityAuspicious: DEITIES[deity].auspicious,
    officerRating: OFFICERS[officer].rating,
    stars,
    isTabooDay: tabooDays.length > 0,
  });
  const rating = getScoreRating(score);
  return { calendarDay, stemBranch, officer, deity, stars, tabooDays, score, scoreBreakdown: breakdown, rating };
}

/** A warning overrides a recommendation, and a day rated bad favours no major activity. */
export function resolveActivities({ officer, stars, tabooDays, rating }: RatedDay): ActivityEffect {
  let { favoursMask, avoidsMask } = OFFICERS[officer];
  for (const star of stars) {
    favoursMask |= star.favoursMask;
    avoidsMask |= star.avoidsMask;
  }
  for (const tabooDay of tabooDays) avoidsMask |= tabooDay.avoidsMask;

  const excludedMask = rating === "bad" ? avoidsMask | MAJOR_ACTIVITIES_MASK : avoidsMask;
  return { favoursMask: favoursMask & ~excludedMask, avoidsMask };
}
