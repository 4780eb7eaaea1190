import { registerRootComponent } from "expo";

import { deviceClock } from "@/services/deviceClock";
import { NativePager } from "@/services/NativePager";
import { secureRandomSource } from "@/services/randomSource";
import type { Services } from "@/services/services";

import { AppRoot } from "./AppRoot";

const services: Services = {
  clock: deviceClock,
  randomSource: secureRandomSource,
  Pager: NativePager,
};

registerRootComponent(() => <AppRoot services={services} />);
