import { registerRootComponent, requireNativeModule } from "expo";

import { PromotionAdSlot } from "@/components/ads/PromotionAdSlot";
import { deviceClock } from "@/services/deviceClock";
import { createDeviceReminderScheduler } from "@/services/deviceReminderScheduler";
import { NativePager } from "@/services/NativePager";
import { deviceNetworkMonitor } from "@/services/networkMonitor";
import { secureRandomSource } from "@/services/randomSource";
import type { Services } from "@/services/services";
import { createStoreBilling } from "@/services/storeBilling";
import { registerWidget } from "@/widgets/registerWidget";

import { AppRoot } from "./AppRoot";

const services: Services = {
  clock: deviceClock,
  randomSource: secureRandomSource,
  networkMonitor: deviceNetworkMonitor,
  billing: createStoreBilling(requireNativeModule("StoreBilling")),
  reminderScheduler: createDeviceReminderScheduler(deviceClock),
  widgetPublisher: registerWidget(deviceClock),
  AdSlot: PromotionAdSlot,
  Pager: NativePager,
};

registerRootComponent(() => <AppRoot services={services} />);
