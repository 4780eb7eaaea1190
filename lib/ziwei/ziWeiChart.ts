import type { BirthData, Gender } from "@/lib/birth/birthData";
import { type ChartClock, computeChartClock } from "@/lib/birth/chartClock";
import { type CycleDirection, getCycleDirection } from "@/lib/birth/cycleDirection";
import type { Element } from "@/lib/calendar/elements";
import { convertDayNumberToLunar, type LunarDate } from "@/lib/calendar/lunarCalendar";
import {
  getDayStemBranch,
  getHourStemBranch,
  getMonthStemBranch,
  getYearStemBranch,
  STEM_IDS,
  type StemBranch,
} from "@/lib/calendar/stemBranch";

import { BRANCH, wrapBranch } from "./branches";
import { BUREAU_BY_ELEMENT, getBureauElement, locateBodyPalace, locateLifePalace } from "./palaces";
import { BODY_RULERS, LIFE_RULERS } from "./rulers";
import { placeStars } from "./starPlacement";
import type { StarId } from "./stars";
import { getTransformations, type Transformations } from "./transformations";
import { placeVoids, type VoidId } from "./voids";

/** A natal chart in the school of Tử Vi Đẩu Số Tân Biên. Palaces and star positions are branch indexes. */
export interface ZiWeiChart {
  clock: ChartClock;
  /** The date of `clock.dayNumber` in the Vietnamese (UTC+7) calendar, also for a birth abroad. */
  lunarDate: LunarDate;
  /** The lunar year, which changes at Tết. */
  year: StemBranch;
  gender: Gender;
  direction: CycleDirection;
  lifePalace: number;
  bodyPalace: number;
  /** 2..6. */
  bureau: number;
  bureauElement: Element;
  lifeRuler: StarId;
  bodyRuler: StarId;
  starBranches: Record<StarId, number>;
  transformations: Transformations;
  voids: Record<VoidId, number[]>;
}

/** The rules on which Vietnamese sources differ. */
const ZI_WEI_CONVENTIONS = ["leapMonth", "canhTransformations", "nhamTransformations"] as const;
type ZiWeiConvention = (typeof ZI_WEI_CONVENTIONS)[number];

const LEAP_MONTH_SPLIT_DAY = 15;

/** Days 1–15 of a leap month are cast in the month that it repeats, and later days in the next month. */
export function getCastMonth({ month, day, leap }: LunarDate): number {
  return leap && day > LEAP_MONTH_SPLIT_DAY ? (month % 12) + 1 : month;
}

/** @throws RangeError when `birthTime` is null or `birthDate` is outside 1900–2100. */
export function computeZiWeiChart(birthData: BirthData): ZiWeiChart {
  if (birthData.birthTime === null) throw new RangeError("birthTime must be HH:mm for a Zi Wei chart; received null");

  const clock = computeChartClock(birthData);
  const { hourBranch } = clock;
  const lunarDate = convertDayNumberToLunar(clock.dayNumber);
  const year = getYearStemBranch(lunarDate.year);
  const month = getCastMonth(lunarDate);
  const { day } = lunarDate;

  const direction = getCycleDirection(year.stem, birthData.gender);
  const lifePalace = locateLifePalace(month, hourBranch);
  const bodyPalace = locateBodyPalace(month, hourBranch);
  const bureauElement = getBureauElement(year.stem, lifePalace);
  return {
    clock,
    lunarDate,
    year,
    gender: birthData.gender,
    direction,
    lifePalace,
    bodyPalace,
    bureau: BUREAU_BY_ELEMENT[bureauElement],
    bureauElement,
    lifeRuler: LIFE_RULERS[year.branch],
    bodyRuler: BODY_RULERS[year.branch],
    starBranches: placeStars({ year, month, day, hourBranch, direction, lifePalace, bodyPalace, bureauElement }),
    transformations: getTransformations(year.stem),
    voids: placeVoids(year),
  };
}

/** The month is the lunar month that the chart is cast in, so it can differ from BaZi's month pillar. */
export function getBirthStemBranches({
  year,
  lunarDate,
  clock,
}: ZiWeiChart): Record<"month" | "day" | "hour", StemBranch> {
  const monthBranch = wrapBranch(BRANCH.tiger + (getCastMonth(lunarDate) - 1));
  const day = getDayStemBranch(clock.dayNumber);
  return {
    month: getMonthStemBranch(year.stem, monthBranch),
    day,
    hour: getHourStemBranch(day.stem, clock.hourBranch),
  };
}

/** Returns the disputed rules that affect `chart`, apart from those in `chart.clock`. */
export function listZiWeiConventions({ lunarDate, year }: ZiWeiChart): ZiWeiConvention[] {
  const applies: Record<ZiWeiConvention, boolean> = {
    leapMonth: lunarDate.leap,
    canhTransformations: STEM_IDS[year.stem] === "canh",
    nhamTransformations: STEM_IDS[year.stem] === "nham",
  };
  return ZI_WEI_CONVENTIONS.filter((convention) => applies[convention]);
}
