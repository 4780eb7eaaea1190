import { parseSolarDate } from "@/lib/calendar/solarDate";

import type { CalendarDay } from "./calendarDay";

/** Keyed by lunar `day/month`. They are never held in a leap month. */
const LUNAR_FESTIVAL_ENTRIES = [
  ["1/1", "tetFirstDay"],
  ["2/1", "tetSecondDay"],
  ["3/1", "tetThirdDay"],
  ["10/1", "viaThanTai"],
  ["15/1", "nguyenTieu"],
  ["3/3", "hanThuc"],
  ["10/3", "hungKings"],
  ["15/4", "vesak"],
  ["5/5", "doanNgo"],
  ["7/7", "thatTich"],
  ["15/7", "vuLan"],
  ["15/8", "midAutumn"],
  ["9/9", "trungCuu"],
  ["15/10", "haNguyen"],
  ["23/12", "kitchenGods"],
] as const;

/** Keyed by solar `day/month`. */
const SOLAR_FESTIVAL_ENTRIES = [
  ["1/1", "newYearsDay"],
  ["3/2", "partyFoundingDay"],
  ["14/2", "valentinesDay"],
  ["27/2", "doctorsDay"],
  ["8/3", "internationalWomensDay"],
  ["30/4", "reunificationDay"],
  ["1/5", "labourDay"],
  ["19/5", "hoChiMinhBirthday"],
  ["1/6", "childrensDay"],
  ["27/7", "martyrsDay"],
  ["2/9", "nationalDay"],
  ["20/10", "vietnameseWomensDay"],
  ["20/11", "teachersDay"],
  ["24/11", "cultureDay"],
  ["22/12", "armyDay"],
  ["24/12", "christmasEve"],
  ["25/12", "christmasDay"],
] as const;

export type FestivalId =
  (typeof LUNAR_FESTIVAL_ENTRIES)[number][1] | (typeof SOLAR_FESTIVAL_ENTRIES)[number][1] | "tetEve" | "thanhMinh";

const LUNAR_FESTIVALS = new Map<string, FestivalId>(LUNAR_FESTIVAL_ENTRIES);
const SOLAR_FESTIVALS = new Map<string, FestivalId>(SOLAR_FESTIVAL_ENTRIES);

/** The solar year of the event or first observance, for the days that do not span the whole supported range. */
const FIRST_YEARS: Partial<Record<FestivalId, number>> = {
  internationalWomensDay: 1914,
  partyFoundingDay: 1930,
  vietnameseWomensDay: 1930,
  armyDay: 1944,
  nationalDay: 1945,
  hoChiMinhBirthday: 1946,
  martyrsDay: 1947,
  childrensDay: 1950,
  reunificationDay: 1975,
  teachersDay: 1982,
  doctorsDay: 1985,
  cultureDay: 2026,
};

/** Returns the festivals and observances of a day, traditional ones first. */
export function findFestivals({
  date,
  lunarDate,
  isLastDayOfLunarMonth,
  termStartingToday,
}: CalendarDay): FestivalId[] {
  const festivals: FestivalId[] = [];

  const lunarFestival = LUNAR_FESTIVALS.get(`${lunarDate.day}/${lunarDate.month}`);
  if (lunarFestival && !lunarDate.leap) festivals.push(lunarFestival);
  if (lunarDate.month === 12 && isLastDayOfLunarMonth) festivals.push("tetEve");
  if (termStartingToday === "thanhMinh") festivals.push("thanhMinh");

  const { year, month, day } = parseSolarDate(date);
  const solarFestival = SOLAR_FESTIVALS.get(`${day}/${month}`);
  if (solarFestival && year >= (FIRST_YEARS[solarFestival] ?? 0)) festivals.push(solarFestival);

  return festivals;
}
