import type { BirthData } from "@/lib/birth/birthData";
import { type ChartClock, computeChartClock } from "@/lib/birth/chartClock";
import { getCycleDirection } from "@/lib/birth/cycleDirection";
import { findSectionalTerms, type SolarTermId } from "@/lib/calendar/solarTerms";
import { getDayStemBranch, getHourStemBranch, getMonthStemBranch, getYearStemBranch } from "@/lib/calendar/stemBranch";

import { computeLuck, type Luck } from "./luckPillars";
import type { Pillars } from "./pillars";
import { findTermSplit, type TermSide } from "./termSplit";

export interface BaZiChart {
  clock: ChartClock;
  /** The Gregorian year of the latest Lập Xuân. Between Tết and Lập Xuân it differs from the lunar year. */
  solarYear: number;
  /** The sectional term that starts the birth month. */
  monthTerm: { id: SolarTermId; startUtcMillis: number };
  pillars: Pillars;
  luck: Luck;
}

/** The sectional term that starts each month, indexed by the month's branch. */
// prettier-ignore
const MONTH_TERM_IDS: readonly SolarTermId[] = [
  "daiTuyet", "tieuHan", "lapXuan", "kinhTrap", "thanhMinh", "lapHa",
  "mangChung", "tieuThu", "lapThu", "bachLo", "hanLo", "lapDong",
];

/**
 * The year and month pillars follow the solar terms at the UTC instant; the day and hour follow the chart clock.
 * An unknown time is read as noon, unless `findTermSplit` finds a term and `termSide` selects its other side.
 * @throws RangeError when `birthDate` is outside 1900–2100.
 */
export function computeBaZiChart(birthData: BirthData, termSide?: TermSide): BaZiChart {
  const clock = computeChartClock(birthData);
  const termSplit = findTermSplit(birthData);
  const utcMillis = termSplit && termSide ? termSplit.utcMillisBySide[termSide] : clock.utcMillis;
  const { previous: monthTerm, next: nextTerm } = findSectionalTerms(utcMillis);

  // Tiểu Hàn falls in January, so its month is the last of the previous year.
  const solarYear = monthTerm.id === "tieuHan" ? monthTerm.year - 1 : monthTerm.year;
  const year = getYearStemBranch(solarYear);
  const month = getMonthStemBranch(year.stem, MONTH_TERM_IDS.indexOf(monthTerm.id));
  const day = getDayStemBranch(clock.dayNumber);
  const hour = birthData.birthTime === null ? null : getHourStemBranch(day.stem, clock.hourBranch);

  const direction = getCycleDirection(year.stem, birthData.gender);
  const luckTerm = direction === 1 ? nextTerm : monthTerm;
  return {
    clock,
    solarYear,
    monthTerm: { id: monthTerm.id, startUtcMillis: monthTerm.startUtcMillis },
    pillars: { year, month, day, hour },
    luck: computeLuck(utcMillis, luckTerm.startUtcMillis, direction),
  };
}
