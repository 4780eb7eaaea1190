import { z } from "zod/v3";

import { TIME_PATTERN } from "@/lib/birth/birthTime";
import type { ReminderSettings } from "@/lib/events/reminderPlan";

import { leadDaysSchema } from "./eventStore";
import { createSingleRecordStore } from "./storage/singleRecordStore";

const reminderSettingsSchema = z.object({
  newMoon: z.boolean(),
  fullMoon: z.boolean(),
  moonDayLeadDays: leadDaysSchema,
  time: z.string().regex(TIME_PATTERN),
});

export const useReminderSettingsStore = createSingleRecordStore<ReminderSettings>(
  { name: "reminderSettings", version: 1, schema: reminderSettingsSchema },
  { newMoon: false, fullMoon: false, moonDayLeadDays: 1, time: "07:00" },
);
