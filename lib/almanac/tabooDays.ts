import type { SolarTermId } from "@/lib/calendar/solarTerms";

import { createActivityEffect, type ActivityEffect } from "./activities";
import type { CalendarDay } from "./calendarDay";

export type TabooDayId = "tamNuong" | "nguyetKy" | "nguyetTan" | "duongCong" | "tuLy" | "tuTuyet";

export interface TabooDay extends ActivityEffect {
  id: TabooDayId;
  matchesDay: (day: CalendarDay) => boolean;
}

const TAM_NUONG_LUNAR_DAYS = [3, 7, 13, 18, 22, 27];
const NGUYET_KY_LUNAR_DAYS = [5, 14, 23];
/** Indexed by lunar month − 1. The 13 days start on 13/1 and fall two days earlier in each month. */
const DUONG_CONG_LUNAR_DAYS = [[13], [11], [9], [7], [5], [3], [1, 29], [27], [25], [23], [21], [19]];
const EQUINOXES_AND_SOLSTICES: readonly SolarTermId[] = ["xuanPhan", "haChi", "thuPhan", "dongChi"];
const SEASON_STARTS: readonly SolarTermId[] = ["lapXuan", "lapHa", "lapThu", "lapDong"];

function isEveOfTerm({ termStartingTomorrow }: CalendarDay, termIds: readonly SolarTermId[]): boolean {
  return termStartingTomorrow !== null && termIds.includes(termStartingTomorrow);
}

/** The taboo days (ngày kỵ). They apply in leap months too. */
const TABOO_DAYS: readonly TabooDay[] = [
  {
    id: "tamNuong",
    matchesDay: ({ lunarDate }) => TAM_NUONG_LUNAR_DAYS.includes(lunarDate.day),
    ...createActivityEffect({ avoids: ["wedding", "opening", "travel", "groundbreaking", "construction"] }),
  },
  {
    id: "nguyetKy",
    matchesDay: ({ lunarDate }) => NGUYET_KY_LUNAR_DAYS.includes(lunarDate.day),
    ...createActivityEffect({ avoids: ["all"] }),
  },
  {
    id: "nguyetTan",
    matchesDay: (day) => day.isLastDayOfLunarMonth,
    ...createActivityEffect({ avoids: ["wedding", "opening"] }),
  },
  {
    id: "duongCong",
    matchesDay: ({ lunarDate }) => DUONG_CONG_LUNAR_DAYS[lunarDate.month - 1].includes(lunarDate.day),
    ...createActivityEffect({ avoids: ["all"] }),
  },
  {
    id: "tuLy",
    matchesDay: (day) => isEveOfTerm(day, EQUINOXES_AND_SOLSTICES),
    ...createActivityEffect({ avoids: ["travel", "wedding"] }),
  },
  {
    id: "tuTuyet",
    matchesDay: (day) => isEveOfTerm(day, SEASON_STARTS),
    ...createActivityEffect({ avoids: ["travel", "wedding", "opening", "movingIn", "contract", "takingOffice"] }),
  },
];

export function findTabooDays(day: CalendarDay): TabooDay[] {
  return TABOO_DAYS.filter((tabooDay) => tabooDay.matchesDay(day));
}
