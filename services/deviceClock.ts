import { requireNativeModule } from "expo";

import type { Clock } from "./clock";

const deviceZone = requireNativeModule<{ getUtcOffsetMinutes: () => number }>("DeviceZone");

/** Hermes caches the zone for the life of the process, so the offset comes from `modules/device-zone`, not `Date`. */
export const deviceClock: Clock = {
  getNowMillis: () => Date.now(),
  getUtcOffsetMinutes: () => deviceZone.getUtcOffsetMinutes(),
};
