import { convertSolarToLunar, findLunarDateError } from "@/lib/calendar/lunarCalendar";
import {
  type DateError,
  findDateError,
  formatSolarDate,
  parseSolarDate,
  type SolarDate,
} from "@/lib/calendar/solarDate";
import { foldText } from "@/lib/text/folding";

import {
  type CalendarVersion,
  findChineseLunarDate,
  listSolarDateOptions,
  type SolarDateOption,
} from "./chineseCalendar";

export const CALENDARS = ["solar", "lunar"] as const;
export type Calendar = (typeof CALENDARS)[number];

/** A birth date as typed. */
export interface BirthDateEntry {
  calendar: Calendar;
  day: string;
  month: string;
  year: string;
  /** Ignored unless the entry is a lunar month that its year repeats. */
  leap: boolean;
  /** Ignored unless the entry is a lunar date with two possible solar dates. */
  calendarVersion: CalendarVersion;
}

export type BirthDateError = DateError | "incomplete" | "nonexistentDay";

export interface BirthDateResolution {
  /** Null exactly when `error` is set. */
  date: string | null;
  error: BirthDateError | null;
  /** The solar dates that a lunar entry can mean. Empty for a solar entry. */
  solarDateOptions: SolarDateOption[];
}

export const EMPTY_BIRTH_DATE_ENTRY: BirthDateEntry = {
  calendar: "solar",
  day: "",
  month: "",
  year: "",
  leap: false,
  calendarVersion: "chinese",
};

const YEAR_DIGIT_COUNT = 4;

/** Accepts surrounding spaces and full-width digits. Returns NaN for any other text. */
function parseDigits(text: string): number {
  const digits = foldText(text);
  return /^\d+$/.test(digits) ? Number(digits) : NaN;
}

function parseEntry(entry: BirthDateEntry): SolarDate {
  return { year: parseDigits(entry.year), month: parseDigits(entry.month), day: parseDigits(entry.day) };
}

function rejectEntry(error: BirthDateError): BirthDateResolution {
  return { date: null, error, solarDateOptions: [] };
}

/** Returns true when `entry` names a lunar month that its year repeats. The day may still be empty. */
export function isRepeatedMonth(entry: BirthDateEntry, zoneId: string | null): boolean {
  if (entry.calendar === "solar") return false;
  return listSolarDateOptions({ ...parseEntry(entry), day: 1, leap: true }, zoneId).length > 0;
}

function resolveSolarEntry(entry: BirthDateEntry): BirthDateResolution {
  const date = formatSolarDate(parseEntry(entry));
  const error = findDateError(date);
  return error === null ? { date, error, solarDateOptions: [] } : rejectEntry(error);
}

function resolveLunarEntry(entry: BirthDateEntry, zoneId: string | null): BirthDateResolution {
  const lunarDate = { ...parseEntry(entry), leap: entry.leap && isRepeatedMonth(entry, zoneId) };
  const solarDateOptions = listSolarDateOptions(lunarDate, zoneId);
  if (solarDateOptions.length === 0) {
    // `leap` is set only in a month that one of the calendars repeats, so any other error concerns the day.
    const error = findLunarDateError(lunarDate);
    return rejectEntry(error === "malformed" || error === "outOfRange" ? error : "nonexistentDay");
  }

  const chosenOption = solarDateOptions.find((option) => option.calendarVersion === entry.calendarVersion);
  return { date: (chosenOption ?? solarDateOptions[0]).date, error: null, solarDateOptions };
}

/** `zoneId` is the birthplace's zone, or null before one is chosen. */
export function resolveBirthDateEntry(entry: BirthDateEntry, zoneId: string | null): BirthDateResolution {
  const isIncomplete =
    entry.day.trim() === "" || entry.month.trim() === "" || entry.year.trim().length < YEAR_DIGIT_COUNT;
  if (isIncomplete) return rejectEntry("incomplete");
  return entry.calendar === "solar" ? resolveSolarEntry(entry) : resolveLunarEntry(entry, zoneId);
}

/** Returns the entry that resolves to `date`. A lunar entry uses the calendar then in use. */
export function createBirthDateEntry(date: string, calendar: Calendar, zoneId: string | null): BirthDateEntry {
  const { year, month, day, leap } =
    calendar === "solar"
      ? { ...parseSolarDate(date), leap: false }
      : (findChineseLunarDate(date, zoneId) ?? convertSolarToLunar(date));
  return { ...EMPTY_BIRTH_DATE_ENTRY, calendar, day: String(day), month: String(month), year: String(year), leap };
}

/** Converts a valid entry, so that the birth date stays the same. Any other entry keeps its text. */
export function switchEntryCalendar(entry: BirthDateEntry, calendar: Calendar, zoneId: string | null): BirthDateEntry {
  const { date } = resolveBirthDateEntry(entry, zoneId);
  return date === null || calendar === entry.calendar
    ? { ...entry, calendar }
    : createBirthDateEntry(date, calendar, zoneId);
}
