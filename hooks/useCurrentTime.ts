import { useCallback, useSyncExternalStore } from "react";
import { AppState } from "react-native";

import { MILLIS_PER_MINUTE } from "@/lib/calendar/solarDate";
import { useServices } from "@/providers/ServicesContext";
import { type Clock, readLocalTime } from "@/services/clock";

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

/** Returns the result of `readValue`, and renders again only when it changes. */
function useClockValue<Value extends string | number>(readValue: (clock: Clock) => Value): Value {
  const { clock } = useServices();
  const subscribe = useCallback((onTick: () => void) => subscribeToClock(clock, onTick), [clock]);
  return useSyncExternalStore(subscribe, () => readValue(clock));
}

/** Returns the device's date in its current zone. A wrongly set clock can put it outside 1900–2100. */
export function useCurrentDate(): string {
  return useClockValue((clock) => readLocalTime(clock).date);
}

/** Returns the device's hour, 0..23, in its current zone. */
export function useClockHour(): number {
  return useClockValue((clock) => Number(readLocalTime(clock).time.split(":")[0]));
}

/** Returns the current UTC instant, to the minute. */
export function useNowMillis(): number {
  return useClockValue((clock) => Math.floor(clock.getNowMillis() / MILLIS_PER_MINUTE) * MILLIS_PER_MINUTE);
}
