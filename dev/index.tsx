import { createDeviceReminderScheduler } from "@/services/deviceReminderScheduler";
import { NativePager } from "@/services/NativePager";

import { dateClock } from "./fakes/dateClock";
import { registerDevApp } from "./registerDevApp";

registerDevApp({ reminderScheduler: createDeviceReminderScheduler(dateClock), Pager: NativePager });
