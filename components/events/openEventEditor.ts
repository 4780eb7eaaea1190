import { router } from "expo-router";

/** Opens the editor for the event `id`, or for a new event on the lunar day and month of `date`. */
export function openEventEditor(params: { id: string } | { date: string }): void {
  router.navigate({ pathname: "/event-editor", params });
}
