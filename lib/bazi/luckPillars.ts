import type { ChartClock } from "@/lib/birth/chartClock";
import type { CycleDirection } from "@/lib/birth/cycleDirection";
import {
  addDays,
  formatSolarDate,
  getSolarMonthDayCount,
  MILLIS_PER_MINUTE,
  parseSolarDate,
} from "@/lib/calendar/solarDate";
import { getCycleIndex, getCycleStemBranch, type StemBranch } from "@/lib/calendar/stemBranch";
import { createRange } from "@/lib/math/range";
import { convertUtcToLocalTime } from "@/lib/timezone/utcOffset";

import type { Pillars } from "./pillars";

interface Age {
  years: number;
  months: number;
  days: number;
}

export interface Luck {
  direction: CycleDirection;
  /** The next sectional term when `direction` is forward, otherwise the previous one. */
  termUtcMillis: number;
  /** The age at which the first luck pillar starts. */
  startAge: Age;
}

/** A ten-year period (đại vận). */
export interface LuckPillar extends StemBranch {
  /** In completed years, not lunar age. */
  startAgeYears: number;
  /** Engines round this date differently by weeks, so only its year is displayed. */
  startDate: string;
  /** Exclusive. */
  endDate: string;
}

/** Three days between the birth and the term stand for a year of 360 days. */
const TERM_MINUTES_PER_AGE_DAY = 12;
const AGE_DAYS_PER_MONTH = 30;
const MONTHS_PER_YEAR = 12;
const YEARS_PER_PILLAR = 10;
const LUCK_PILLAR_COUNT = 10;

export function computeLuck(birthUtcMillis: number, termUtcMillis: number, direction: CycleDirection): Luck {
  const termMinutes = Math.abs(termUtcMillis - birthUtcMillis) / MILLIS_PER_MINUTE;
  const dayCount = Math.floor(termMinutes / TERM_MINUTES_PER_AGE_DAY);
  const monthCount = Math.floor(dayCount / AGE_DAYS_PER_MONTH);
  const startAge = {
    years: Math.floor(monthCount / MONTHS_PER_YEAR),
    months: monthCount % MONTHS_PER_YEAR,
    days: dayCount % AGE_DAYS_PER_MONTH,
  };
  return { direction, termUtcMillis, startAge };
}

/** Adds the years and months, clamps to the month's last day, then adds the days. */
function getDateAtAge(birthDate: string, age: Age): string {
  const birth = parseSolarDate(birthDate);
  const monthIndex = birth.month - 1 + age.months;
  const year = birth.year + age.years + Math.floor(monthIndex / MONTHS_PER_YEAR);
  const month = (monthIndex % MONTHS_PER_YEAR) + 1;
  const day = Math.min(birth.day, getSolarMonthDayCount(year, month));
  return addDays(formatSolarDate({ year, month, day }), age.days);
}

/** Returns the first ten luck pillars, which step through the 60-pair cycle from the month pillar. */
export function listLuckPillars(chart: { clock: ChartClock; pillars: Pillars; luck: Luck }): LuckPillar[] {
  const { direction, startAge } = chart.luck;
  const birthDate = convertUtcToLocalTime(chart.clock.utcMillis, chart.clock.offsetMinutes).date;
  return createRange(1, LUCK_PILLAR_COUNT).map((ordinal) => {
    const startAgeYears = startAge.years + YEARS_PER_PILLAR * (ordinal - 1);
    return {
      ...getCycleStemBranch(getCycleIndex(chart.pillars.month) + direction * ordinal),
      startAgeYears,
      startDate: getDateAtAge(birthDate, { ...startAge, years: startAgeYears }),
      endDate: getDateAtAge(birthDate, { ...startAge, years: startAgeYears + YEARS_PER_PILLAR }),
    };
  });
}

/** Returns the pillar that contains `date`, or null before the first and after the last. */
export function findLuckPillar(luckPillars: LuckPillar[], date: string): LuckPillar | null {
  return luckPillars.find((pillar) => pillar.startDate <= date && date < pillar.endDate) ?? null;
}
