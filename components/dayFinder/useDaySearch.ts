import { useMemo, useState } from "react";

import { useCurrentDate } from "@/hooks/useCurrentTime";
import { useProfiles } from "@/hooks/useProfiles";
import type { Activity } from "@/lib/almanac/activities";
import type { DayAlmanac } from "@/lib/almanac/dayAlmanac";
import { type DateRangeError, findAuspiciousDays, findDateRangeError } from "@/lib/almanac/dayFinder";
import { clampDate, type DateRange } from "@/lib/calendar/dateRange";
import { convertSolarToLunar } from "@/lib/calendar/lunarCalendar";
import { addDays } from "@/lib/calendar/solarDate";
import type { Profile } from "@/stores/profileStore";

const DEFAULT_RANGE_DAYS = 90;

interface SearchCriteria extends DateRange {
  activity: Activity;
  /** The bride, for a wedding. */
  firstProfileId: string | null;
  secondProfileId: string | null;
  weekendsOnly: boolean;
}

interface SearchResult {
  rangeError: DateRangeError | null;
  /** Empty while there is a `rangeError`. */
  days: DayAlmanac[];
  /** The distinct lunar birth years of the chosen profiles. */
  birthLunarYears: number[];
  brideLunarYear: number | null;
}

export interface DaySearch extends SearchResult {
  criteria: SearchCriteria;
  updateCriteria: (changes: Partial<SearchCriteria>) => void;
}

function findBirthLunarYear(profiles: Profile[], profileId: string | null): number | null {
  const profile = profiles.find(({ id }) => id === profileId);
  return profile ? convertSolarToLunar(profile.birthDate).year : null;
}

function runSearch(criteria: SearchCriteria, profiles: Profile[]): SearchResult {
  const firstYear = findBirthLunarYear(profiles, criteria.firstProfileId);
  const secondYear = findBirthLunarYear(profiles, criteria.secondProfileId);
  const birthLunarYears = [...new Set([firstYear, secondYear])].filter((year) => year !== null);
  const rangeError = findDateRangeError(criteria.startDate, criteria.endDate);
  return {
    rangeError,
    days: rangeError === null ? findAuspiciousDays({ ...criteria, birthLunarYears }) : [],
    birthLunarYears,
    brideLunarYear: criteria.activity === "wedding" ? firstYear : null,
  };
}

/** Holds the form's criteria and searches again on every change. */
export function useDaySearch(): DaySearch {
  const initialDate = clampDate(useCurrentDate());
  const profiles = useProfiles();
  const [criteria, setCriteria] = useState<SearchCriteria>(() => ({
    activity: "wedding",
    startDate: initialDate,
    endDate: clampDate(addDays(initialDate, DEFAULT_RANGE_DAYS)),
    firstProfileId: null,
    secondProfileId: null,
    weekendsOnly: false,
  }));
  const result = useMemo(() => runSearch(criteria, profiles), [criteria, profiles]);
  return { ...result, criteria, updateCriteria: (changes) => setCriteria((previous) => ({ ...previous, ...changes })) };
}
