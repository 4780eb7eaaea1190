import { createDeviceReminderScheduler } from "@/services/deviceReminderScheduler";
import { NativePager } from "@/services/NativePager";

import { registerDevApp } from "./registerDevApp";

registerDevApp({ reminderScheduler: createDeviceReminderScheduler(), Pager: NativePager });
