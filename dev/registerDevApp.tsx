import { registerRootComponent } from "expo";

import { AppRoot } from "@/AppRoot";
import { secureRandomSource } from "@/services/randomSource";
import type { Services } from "@/services/services";

/** Starts the app with stand-ins for the native modules that Expo Go and the browser lack. */
export function registerDevApp(platformServices: Pick<Services, "Pager">): void {
  const services: Services = {
    clock: { getNowMillis: () => Date.now(), getUtcOffsetMinutes: () => -new Date().getTimezoneOffset() },
    randomSource: secureRandomSource,
    ...platformServices,
  };
  registerRootComponent(() => <AppRoot services={services} />);
}
