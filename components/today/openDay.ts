import { router } from "expo-router";

/** Shows the almanac for `date` above the current screen, which keeps its state. */
export function openDay(date: string): void {
  router.navigate({ pathname: "/day", params: { date } });
}
