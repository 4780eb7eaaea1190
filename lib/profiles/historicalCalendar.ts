/**
 * Family records follow the lunar calendar in use at the time. That was China's, the `historical` one, before 1968,
 * and in the South until its clocks changed in June 1975. The app's charts use the `current` UTC+7 calendar.
 */
import { VIETNAM_OFFSET_HOURS } from "@/lib/calendar/calendarEvents";
import {
  convertLunarToSolar,
  convertSolarToLunar,
  findLunarDateError,
  type LunarDate,
} from "@/lib/calendar/lunarCalendar";
import { SOUTH_VIETNAM_ZONE_ID } from "@/lib/timezone/vietnamZones";

const CALENDAR_VERSIONS = ["historical", "current"] as const;
export type CalendarVersion = (typeof CALENDAR_VERSIONS)[number];

export interface SolarDateOption {
  calendarVersion: CalendarVersion;
  date: string;
}

const CHINA_OFFSET_HOURS = 8;
/** The years in which China computed its calendar for Beijing's local mean time, UTC+7:45:40. */
const BEIJING_MEAN_TIME = { firstYear: 1914, lastYear: 1928, offsetHours: 7 + 45 / 60 + 40 / 3600 };
const NORTH_REFORM_DATE = "1968-01-01";
const SOUTH_REFORM_DATE = "1975-06-13";

function getHistoricalOffsetHours(lunarYear: number): number {
  const { firstYear, lastYear, offsetHours } = BEIJING_MEAN_TIME;
  return lunarYear >= firstYear && lunarYear <= lastYear ? offsetHours : CHINA_OFFSET_HOURS;
}

function wasHistoricalCalendarInUse(date: string, zoneId: string | null): boolean {
  return date < (zoneId === SOUTH_VIETNAM_ZONE_ID ? SOUTH_REFORM_DATE : NORTH_REFORM_DATE);
}

/** Returns the lunar date of `date` in the calendar then in use, or null when it equals the current calendar's. */
export function findHistoricalLunarDate(date: string, zoneId: string | null): LunarDate | null {
  if (!wasHistoricalCalendarInUse(date, zoneId)) return null;
  const current = convertSolarToLunar(date);
  const historical = convertSolarToLunar(date, getHistoricalOffsetHours(current.year));
  const isEqual =
    historical.day === current.day && historical.month === current.month && historical.leap === current.leap;
  return isEqual ? null : historical;
}

/** Returns the distinct solar dates that `lunarDate` can mean: none, one, or two with the historical one first. */
export function listSolarDateOptions(lunarDate: LunarDate, zoneId: string | null): SolarDateOption[] {
  const offsetHours = { historical: getHistoricalOffsetHours(lunarDate.year), current: VIETNAM_OFFSET_HOURS };
  const options = CALENDAR_VERSIONS.filter((version) => findLunarDateError(lunarDate, offsetHours[version]) === null)
    .map((version) => ({ calendarVersion: version, date: convertLunarToSolar(lunarDate, offsetHours[version]) }))
    .filter((option) => option.calendarVersion === "current" || wasHistoricalCalendarInUse(option.date, zoneId));
  return options.filter((option, index) => option.date !== options[index + 1]?.date);
}
