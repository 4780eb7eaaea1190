/**
 * Family records follow the lunar calendar in use where and when the person was born. In Vietnam that was China's
 * before 1968, and in the South until its clocks changed in June 1975. Charts use the Vietnamese UTC+7 calendar.
 */
import { VIETNAM_OFFSET_HOURS } from "@/lib/calendar/calendarEvents";
import {
  convertLunarToSolar,
  convertSolarToLunar,
  findLunarDateError,
  type LunarDate,
} from "@/lib/calendar/lunarCalendar";
import { SOUTH_VIETNAM_ZONE_ID } from "@/lib/timezone/vietnamZones";

const CALENDAR_VERSIONS = ["chinese", "vietnamese"] as const;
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
/** The zones where the Chinese calendar is still in use. */
const CHINESE_CALENDAR_ZONE_IDS = [
  "Asia/Shanghai",
  "Asia/Urumqi",
  "Asia/Hong_Kong",
  "Asia/Macau",
  "Asia/Taipei",
  "Asia/Singapore",
  "Asia/Kuala_Lumpur",
  "Asia/Kuching",
];

function getChineseOffsetHours(lunarYear: number): number {
  const { firstYear, lastYear, offsetHours } = BEIJING_MEAN_TIME;
  return lunarYear >= firstYear && lunarYear <= lastYear ? offsetHours : CHINA_OFFSET_HOURS;
}

/** Any other birthplace abroad follows the North's reform date, as for a Vietnamese family. */
function wasChineseCalendarInUse(date: string, zoneId: string | null): boolean {
  if (zoneId !== null && CHINESE_CALENDAR_ZONE_IDS.includes(zoneId)) return true;
  return date < (zoneId === SOUTH_VIETNAM_ZONE_ID ? SOUTH_REFORM_DATE : NORTH_REFORM_DATE);
}

/** Returns the Chinese lunar date of `date`, or null when that calendar was not in use or equals the Vietnamese one. */
export function findChineseLunarDate(date: string, zoneId: string | null): LunarDate | null {
  if (!wasChineseCalendarInUse(date, zoneId)) return null;
  const vietnamese = convertSolarToLunar(date);
  const chinese = convertSolarToLunar(date, getChineseOffsetHours(vietnamese.year));
  const isEqual =
    chinese.day === vietnamese.day && chinese.month === vietnamese.month && chinese.leap === vietnamese.leap;
  return isEqual ? null : chinese;
}

/** Returns the distinct solar dates that `lunarDate` can mean: none, one, or two with the Chinese one first. */
export function listSolarDateOptions(lunarDate: LunarDate, zoneId: string | null): SolarDateOption[] {
  const offsetHours = { chinese: getChineseOffsetHours(lunarDate.year), vietnamese: VIETNAM_OFFSET_HOURS };
  const options = CALENDAR_VERSIONS.filter((version) => findLunarDateError(lunarDate, offsetHours[version]) === null)
    .map((version) => ({ calendarVersion: version, date: convertLunarToSolar(lunarDate, offsetHours[version]) }))
    .filter((option) => option.calendarVersion === "vietnamese" || wasChineseCalendarInUse(option.date, zoneId));
  return options.filter((option, index) => option.date !== options[index + 1]?.date);
}
