import type { Anniversary } from "@/lib/calendar/anniversary";
import { convertSolarToLunar } from "@/lib/calendar/lunarCalendar";
import { normalizeText } from "@/lib/text/folding";

export const EVENT_KINDS = ["deathAnniversary", "lunarBirthday", "other"] as const;
export type EventKind = (typeof EVENT_KINDS)[number];

/** A user's event that recurs on one lunar day and month. */
export interface LunarEvent extends Anniversary {
  id: string;
  title: string;
  kind: EventKind;
  /** The number of days by which the reminder precedes the event, or null for no reminder. */
  reminderLeadDays: number | null;
}

export const MAX_TITLE_LENGTH = 60;

/** The length counts the code points of the normalized title, so a decomposed "ỗ" counts once. */
export function findTitleError(title: string): "required" | "tooLong" | null {
  const normalizedTitle = normalizeText(title);
  if (normalizedTitle === "") return "required";
  return [...normalizedTitle].length > MAX_TITLE_LENGTH ? "tooLong" : null;
}

export function hasReminder({ reminderLeadDays }: LunarEvent): boolean {
  return reminderLeadDays !== null;
}

/** Returns an untitled event on the lunar day and month of `date`. Reminders are opt-in, so it has none. */
export function createBlankEvent(id: string, date: string): LunarEvent {
  const { month, day } = convertSolarToLunar(date);
  return { id, title: "", kind: "deathAnniversary", month, day, reminderLeadDays: null };
}
