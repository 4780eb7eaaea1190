import { randomUUID } from "node:crypto";

import { PlaceholderAdSlot } from "@/dev/fakes/FakeAdSlot";
import { createFakeNetworkMonitor } from "@/dev/fakes/fakeNetworkMonitor";
import { createFakeReminderScheduler } from "@/dev/fakes/fakeReminderScheduler";
import { createFakeStoreModule } from "@/dev/fakes/fakeStoreModule";
import { fakeWidgetPublisher } from "@/dev/fakes/fakeWidgetPublisher";
import { PreviewPager } from "@/dev/preview/PreviewPager";
import { createStoreBilling } from "@/services/storeBilling";

import { createSeededRandomBytes } from "./randomBytes";

/** The default `Services` of a screen test: Jest's fake clock in UTC+7, seeded randomness and no network. */
export function createTestServices() {
  return {
    clock: { getNowMillis: () => Date.now(), getUtcOffsetMinutes: () => 420 },
    randomSource: { getRandomBytes: createSeededRandomBytes(1), createUuid: randomUUID },
    networkMonitor: createFakeNetworkMonitor({ isOnline: false }),
    billing: createStoreBilling(createFakeStoreModule()),
    reminderScheduler: createFakeReminderScheduler(),
    widgetPublisher: fakeWidgetPublisher,
    AdSlot: PlaceholderAdSlot,
    // Today is mounted on every route, and this pager mounts only its selected page. To swipe, pass `NativePager`.
    Pager: PreviewPager,
  };
}
