import { useCallback, useSyncExternalStore } from "react";
import { AppState } from "react-native";

import {
  convertDayNumberToDate,
  convertMillisToDayNumber,
  MILLIS_PER_HOUR,
  MILLIS_PER_MINUTE,
} from "@/lib/calendar/solarDate";
import { useServices } from "@/providers/ServicesContext";
import { type Clock, getLocalMillis } from "@/services/clock";

/** Calls `onTick` at the start of each minute, and on return to the foreground because timers stop in the background. */
function subscribeToClock(clock: Clock, onTick: () => void): () => void {
  let timer: ReturnType<typeof setTimeout> | undefined;
  function scheduleTick(): void {
    clearTimeout(timer);
    timer = setTimeout(handleTick, MILLIS_PER_MINUTE - (clock.getNowMillis() % MILLIS_PER_MINUTE));
  }
  function handleTick(): void {
    scheduleTick();
    onTick();
  }
  scheduleTick();
  const subscription = AppState.addEventListener("change", handleTick);
  return () => {
    clearTimeout(timer);
    subscription.remove();
  };
}

/** Returns `readMillis` rounded down to `resolutionMillis`, and renders again only when that value changes. */
function useClockMillis(readMillis: (clock: Clock) => number, resolutionMillis: number): number {
  const { clock } = useServices();
  const subscribe = useCallback((onTick: () => void) => subscribeToClock(clock, onTick), [clock]);
  return useSyncExternalStore(subscribe, () => Math.floor(readMillis(clock) / resolutionMillis) * resolutionMillis);
}

/** Returns the device's date and hour (0..23) in its current zone. */
export function useCurrentTime(): { date: string; hour: number } {
  const localMillis = useClockMillis(getLocalMillis, MILLIS_PER_HOUR);
  return {
    date: convertDayNumberToDate(convertMillisToDayNumber(localMillis)),
    hour: new Date(localMillis).getUTCHours(),
  };
}

/** Returns the current UTC instant, to the minute. */
export function useNowMillis(): number {
  return useClockMillis((clock) => clock.getNowMillis(), MILLIS_PER_MINUTE);
}
