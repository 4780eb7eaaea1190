import type { AdSlot } from "./adSlot";
import type { Billing } from "./billing";
import type { Clock } from "./clock";
import type { NetworkMonitor } from "./networkMonitor";
import type { PagerComponent } from "./pager";
import type { RandomSource } from "./randomSource";
import type { ReminderScheduler } from "./reminderScheduler";
import type { WidgetPublisher } from "./widgetPublisher";

/** Everything that differs between the production app, the dev entries and the tests. */
export interface Services {
  clock: Clock;
  randomSource: RandomSource;
  networkMonitor: NetworkMonitor;
  billing: Billing;
  reminderScheduler: ReminderScheduler;
  widgetPublisher: WidgetPublisher;
  AdSlot: AdSlot;
  Pager: PagerComponent;
}
