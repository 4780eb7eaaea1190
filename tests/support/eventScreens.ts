import { buildEvent, buildEventRecords } from "./events";
import { renderApp } from "./renderApp";
import { seedRecord } from "./storage";

/** Occurs on 2027-01-19, 2028-01-08 and 2029-01-26. */
export const STORED_EVENT = buildEvent({ id: "grandfather", reminderLeadDays: 3 });

/** Like `renderApp`, with `events` in storage. */
export async function renderWithEvents(url, events = [STORED_EVENT], options) {
  for (const [key, event] of Object.entries(buildEventRecords(events))) await seedRecord(key, event);
  return renderApp(url, options);
}
