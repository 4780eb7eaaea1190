import { router } from "expo-router";

/** Opens the editor for `profileId`, or for a new profile without one. Saving returns to the current screen. */
export function openProfileEditor(profileId?: string): void {
  // Unlike `push`, `navigate` opens one editor on a double tap.
  router.navigate({ pathname: "/profile-editor", params: { id: profileId } });
}
