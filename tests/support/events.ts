import type { LunarEvent } from "@/lib/events/lunarEvent";
import { createRange } from "@/lib/math/range";

/** Defaults to a death anniversary on lunar 12/12 (2027-01-19) without a reminder. `id` derives from `title`. */
export function buildEvent({ title = "Giỗ ông nội", ...overrides }: Partial<LunarEvent> = {}): LunarEvent {
  return {
    id: `id-${title}`,
    title,
    kind: "deathAnniversary",
    month: 12,
    day: 12,
    reminderLeadDays: null,
    ...overrides,
  };
}

/** Returns 200 events titled `day/month`: days 1 to 20 of the lunar months 1 to 10, each with a same-day reminder. */
export function buildTwoHundredEvents(): LunarEvent[] {
  return createRange(1, 20).flatMap((day) =>
    createRange(1, 10).map((month) => buildEvent({ title: `${day}/${month}`, month, day, reminderLeadDays: 0 })),
  );
}

/** Returns version 1 data by storage key. */
export function buildEventRecords(events: LunarEvent[]): Record<string, LunarEvent> {
  return Object.fromEntries(events.map((event) => [`lunarEvent:${event.id}`, event]));
}
