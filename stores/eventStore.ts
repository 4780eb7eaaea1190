import { z } from "zod/v3";

import { MAX_LUNAR_DAY } from "@/lib/calendar/lunarCalendar";
import { MONTHS_PER_COMMON_YEAR } from "@/lib/calendar/lunarMonths";
import { EVENT_KINDS, findTitleError, type LunarEvent } from "@/lib/events/lunarEvent";
import { MAX_LEAD_DAYS } from "@/lib/events/reminderPlan";

import { createCollectionStore } from "./storage/collectionStore";

export const leadDaysSchema = z.number().int().min(0).max(MAX_LEAD_DAYS);

const eventSchema = z.object({
  id: z.string().min(1),
  title: z.string().refine((title) => findTitleError(title) === null),
  kind: z.enum(EVENT_KINDS),
  month: z.number().int().min(1).max(MONTHS_PER_COMMON_YEAR),
  day: z.number().int().min(1).max(MAX_LUNAR_DAY),
  reminderLeadDays: leadDaysSchema.nullable(),
});

/** Screens order events by date. The order by id keeps the events of one date in the same order on every launch. */
export const useEventStore = createCollectionStore<LunarEvent>(
  { name: "lunarEvent", version: 1, schema: eventSchema },
  (first, second) => (first.id < second.id ? -1 : 1),
);
