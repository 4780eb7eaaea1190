import { router } from "expo-router";

/** A purchase returns to the current screen. */
export function openPremium(): void {
  router.navigate("/premium");
}
