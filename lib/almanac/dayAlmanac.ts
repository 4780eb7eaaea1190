import { DAY_CYCLE_ROWS } from "@/data/generated/almanacTables";
import type { Direction } from "@/lib/calendar/directions";
import { assertSupportedDate } from "@/lib/calendar/solarDate";
import type { SolarTermId } from "@/lib/calendar/solarTerms";
import {
  getCycleIndex,
  getDayStemBranch,
  getMonthStemBranch,
  getYearStemBranch,
  type StemBranch,
} from "@/lib/calendar/stemBranch";

import { listActivities, MAJOR_ACTIVITIES_MASK, type Activity, type ActivityEffect } from "./activities";
import { createCalendarDay, type CalendarDay } from "./calendarDay";
import { computeDayScore, type ScoreBreakdown } from "./dayScore";
import { findDayStars, type DayStarId } from "./dayStars";
import { DEITIES, getDeityIndex } from "./deities";
import { findFestivals, type FestivalId } from "./festivals";
import { getDayHours, type AlmanacHour } from "./hours";
import { getLunarMansionIndex } from "./lunarMansions";
import { getOfficerIndex, OFFICERS } from "./officers";
import { getScoreRating, type Rating } from "./rating";
import { findTabooDays, type TabooDayId } from "./tabooDays";

export interface DayAlmanac {
  date: string;
  lunarYear: number;
  lunarMonth: number;
  lunarDay: number;
  leap: boolean;
  /** The year changes at Tết and the month on lunar day 1. A leap month repeats the pair of its base month. */
  stemBranch: { year: StemBranch; month: StemBranch; day: StemBranch };
  /** The term that starts on this day, if any. */
  solarTerm: SolarTermId | null;
  /** The term in effect on this day. */
  currentSolarTerm: SolarTermId;
  /** Index into `OFFICERS`. */
  officer: number;
  /** Index into `DEITIES`. */
  deity: number;
  /** Index into `LUNAR_MANSION_IDS`. */
  lunarMansion: number;
  goodStars: DayStarId[];
  badStars: DayStarId[];
  tabooDays: TabooDayId[];
  rating: Rating;
  /** An integer in 0..100. */
  score: number;
  scoreBreakdown: ScoreBreakdown;
  hours: readonly AlmanacHour[];
  /** Never shares an activity with `avoids`. */
  favours: Activity[];
  avoids: Activity[];
  /** The lunar birth years that clash with the day (tuổi xung). */
  clashingYears: readonly StemBranch[];
  /** Hỷ Thần and Tài Thần are good. Hạc Thần is avoided, and has no direction on 16 of the 60 days. */
  departureDirections: { readonly hyThan: Direction; readonly taiThan: Direction; readonly hacThan: Direction | null };
  festivals: FestivalId[];
}

export type DepartureSpiritId = keyof DayAlmanac["departureDirections"];

interface RatedDay extends Pick<DayAlmanac, "stemBranch" | "officer" | "deity" | "score" | "rating"> {
  stars: ReturnType<typeof findDayStars>;
  tabooDays: ReturnType<typeof findTabooDays>;
  breakdown: ScoreBreakdown;
}

/** Computes only the score and the facts behind it, for a caller that needs no activities, hours or festivals. */
export function rateDay(calendarDay: CalendarDay): RatedDay {
  const { lunarDate, solarTerm } = calendarDay;
  const stemBranch = getStemBranches(calendarDay);

  const officer = getOfficerIndex(stemBranch.day.branch, solarTerm.index);
  const deity = getDeityIndex(stemBranch.day.branch, stemBranch.month.branch);
  const stars = findDayStars(lunarDate.month, getCycleIndex(stemBranch.day));
  const tabooDays = findTabooDays(calendarDay);

  const { score, breakdown } = computeDayScore({
    isDeityAuspicious: DEITIES[deity].auspicious,
    officerRating: OFFICERS[officer].rating,
    stars,
    isTabooDay: tabooDays.length > 0,
  });
  return { stemBranch, officer, deity, stars, tabooDays, score, breakdown, rating: getScoreRating(score) };
}

/** @throws RangeError when `date` is not a `YYYY-MM-DD` date in 1900–2100. */
export function computeDayAlmanac(date: string): DayAlmanac {
  assertSupportedDate(date);
  const calendarDay = createCalendarDay(date);
  const { dayNumber, lunarDate, solarTerm } = calendarDay;
  const { stemBranch, officer, deity, stars, tabooDays, score, breakdown, rating } = rateDay(calendarDay);
  const dayCycleIndex = getCycleIndex(stemBranch.day);
  const { favours, avoids } = resolveActivities([OFFICERS[officer], ...stars, ...tabooDays], rating);

  return {
    date,
    lunarYear: lunarDate.year,
    lunarMonth: lunarDate.month,
    lunarDay: lunarDate.day,
    leap: lunarDate.leap,
    stemBranch,
    solarTerm: calendarDay.termStartingToday,
    currentSolarTerm: solarTerm.id,
    officer,
    deity,
    lunarMansion: getLunarMansionIndex(dayNumber),
    goodStars: stars.filter((star) => star.polarity === "good").map((star) => star.id),
    badStars: stars.filter((star) => star.polarity === "bad").map((star) => star.id),
    tabooDays: tabooDays.map((tabooDay) => tabooDay.id),
    rating,
    score,
    scoreBreakdown: breakdown,
    hours: getDayHours(stemBranch.day.branch),
    favours,
    avoids,
    clashingYears: DAY_CYCLE_ROWS[dayCycleIndex].clashingYears,
    departureDirections: DAY_CYCLE_ROWS[dayCycleIndex].departureDirections,
    festivals: findFestivals(calendarDay),
  };
}

function getStemBranches({ dayNumber, lunarDate }: CalendarDay): DayAlmanac["stemBranch"] {
  const year = getYearStemBranch(lunarDate.year);
  const monthBranch = (lunarDate.month + 1) % 12;
  return { year, month: getMonthStemBranch(year.stem, monthBranch), day: getDayStemBranch(dayNumber) };
}

/** A warning overrides a recommendation, and a day rated bad favours no major activity. */
function resolveActivities(effects: readonly ActivityEffect[], rating: Rating): Pick<DayAlmanac, "favours" | "avoids"> {
  let favoursMask = 0;
  let avoidsMask = 0;
  for (const effect of effects) {
    favoursMask |= effect.favoursMask;
    avoidsMask |= effect.avoidsMask;
  }
  const excludedMask = rating === "bad" ? avoidsMask | MAJOR_ACTIVITIES_MASK : avoidsMask;
  return { favours: listActivities(favoursMask & ~excludedMask), avoids: listActivities(avoidsMask) };
}
