import { useLocalSearchParams } from "expo-router";

import { clampDate } from "@/lib/calendar/dateRange";
import { findDateError } from "@/lib/calendar/solarDate";

import { useCurrentDate } from "./useCurrentTime";

/** Returns a date in 1900–2100 for a screen to start at: the route's `date` parameter if valid, or else today. */
export function useDateParameter(): string {
  const date = String(useLocalSearchParams().date);
  const currentDate = useCurrentDate();
  return findDateError(date) === null ? date : clampDate(currentDate);
}
