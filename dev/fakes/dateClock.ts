import type { Clock } from "@/services/clock";

/** Reads the zone from `Date`, because Expo Go and the browser lack `modules/device-zone`. */
export const dateClock: Clock = {
  getNowMillis: () => Date.now(),
  getUtcOffsetMinutes: () => -new Date().getTimezoneOffset(),
};
