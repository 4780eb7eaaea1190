import { addDays, convertDateToDayNumber } from "@/lib/calendar/solarDate";
import { getBranchStartHour, getDayStemBranch, getHourBranch, getHourStemBranch } from "@/lib/calendar/stemBranch";
import { createRange } from "@/lib/math/range";

import { DEITIES, getDeityIndex } from "./deities";

/** One two-hour period. */
export interface AlmanacHour {
  readonly branch: number;
  /** Index into `DEITIES`. */
  readonly deity: number;
  readonly auspicious: boolean;
}

interface CurrentHour extends AlmanacHour {
  /** The day that the period belongs to. */
  readonly date: string;
  readonly stem: number;
}

const BRANCHES = createRange(0, 11);

const HOURS_BY_DAY_BRANCH = BRANCHES.map((dayBranch) =>
  BRANCHES.map((branch): AlmanacHour => {
    const deity = getDeityIndex(branch, dayBranch);
    return { branch, deity, auspicious: DEITIES[deity].auspicious };
  }),
);

/** Returns the twelve periods of a day, from Tý to Hợi. */
export function getDayHours(dayBranch: number): readonly AlmanacHour[] {
  return HOURS_BY_DAY_BRANCH[dayBranch];
}

/** Returns the period that contains `clockHour` (0..23) of `localDate`. From 23:00 it is the next day's Tý. */
export function findCurrentHour(localDate: string, clockHour: number): CurrentHour {
  const date = clockHour >= getBranchStartHour(0) ? addDays(localDate, 1) : localDate;
  const day = getDayStemBranch(convertDateToDayNumber(date));
  const { stem, branch } = getHourStemBranch(day.stem, getHourBranch(clockHour));
  return { ...getDayHours(day.branch)[branch], date, stem };
}
