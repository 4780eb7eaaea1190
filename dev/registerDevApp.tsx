import { registerRootComponent } from "expo";

import { AppRoot } from "@/AppRoot";
import { deviceNetworkMonitor } from "@/services/networkMonitor";
import { secureRandomSource } from "@/services/randomSource";
import type { Services } from "@/services/services";
import { useProfileStore } from "@/stores/profileStore";

import { dateClock } from "./fakes/dateClock";
import { fakeWidgetPublisher } from "./fakes/fakeWidgetPublisher";
import { createPremiumServices } from "./fakes/premiumServices";
import { SAMPLE_PROFILES } from "./sampleProfiles";

/** Starts the app with stand-ins for the native modules that Expo Go and the browser lack. */
export function registerDevApp(
  platformServices: Pick<Services, "reminderScheduler" | "Pager">,
  fakeModes?: Record<string, string>,
): void {
  const services: Services = {
    clock: dateClock,
    randomSource: secureRandomSource,
    networkMonitor: deviceNetworkMonitor,
    widgetPublisher: fakeWidgetPublisher,
    ...createPremiumServices(fakeModes),
    ...platformServices,
  };
  if (process.env.EXPO_PUBLIC_SAMPLE_PROFILES === "1") {
    for (const profile of SAMPLE_PROFILES) void useProfileStore.getState().save(profile);
  }
  registerRootComponent(() => <AppRoot services={services} />);
}
