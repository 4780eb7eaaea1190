import { DAY_CYCLE_ROWS } from "@/data/generated/almanacTables";
import type { Direction } from "@/lib/calendar/directions";
import { assertSupportedDate } from "@/lib/calendar/solarDate";
import type { SolarTermId } from "@/lib/calendar/solarTerms";
import { getCycleIndex, type StemBranch } from "@/lib/calendar/stemBranch";

import { type Activity, listActivities } from "./activities";
import type { DayStarId } from "./dayStars";
import { type FestivalId, findFestivals } from "./festivals";
import { type AlmanacHour, getDayHours } from "./hours";
import { getLunarMansionIndex } from "./lunarMansions";
import { rateDay, type RatedDay, resolveActivities } from "./ratedDay";
import type { TabooDayId } from "./tabooDays";

export interface DayAlmanac extends Pick<
  RatedDay,
  "stemBranch" | "officer" | "deity" | "score" | "scoreBreakdown" | "rating"
> {
  date: string;
  lunarYear: number;
  lunarMonth: number;
  lunarDay: number;
  leap: boolean;
  /** The term that starts on this day, if any. */
  solarTerm: SolarTermId | null;
  /** The term in effect on this day. */
  currentSolarTerm: SolarTermId;
  /** Index into `LUNAR_MANSION_IDS`. */
  lunarMansion: number;
  goodStars: DayStarId[];
  badStars: DayStarId[];
  tabooDays: TabooDayId[];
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

export function buildDayAlmanac(ratedDay: RatedDay): DayAlmanac {
  const { calendarDay, stemBranch, officer, deity, stars, tabooDays, score, scoreBreakdown, rating } = ratedDay;
  const { date, dayNumber, lunarDate, solarTerm } = calendarDay;
  const { clashingYears, departureDirections } = DAY_CYCLE_ROWS[getCycleIndex(stemBranch.day)];
  const { favoursMask, avoidsMask } = resolveActivities(ratedDay);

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
    scoreBreakdown,
    hours: getDayHours(stemBranch.day.branch),
    favours: listActivities(favoursMask),
    avoids: listActivities(avoidsMask),
    clashingYears,
    departureDirections,
    festivals: findFestivals(calendarDay),
  };
}

/** @throws RangeError when `date` is not a `YYYY-MM-DD` date in 1900–2100. */
export function computeDayAlmanac(date: string): DayAlmanac {
  assertSupportedDate(date);
  return buildDayAlmanac(rateDay(date));
}
