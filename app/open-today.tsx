import { router, useFocusEffect } from "expo-router";
import type { ReactNode } from "react";

function returnToToday(): void {
  // Leaving this route first keeps the user on a form whose unsaved changes block the second step.
  router.back();
  router.dismissTo({ pathname: "/", params: { date: "today" } });
}

/** The target of a tap on the widget. It closes any stacked screens and shows Today at the current date. */
export default function OpenTodayRoute(): ReactNode {
  useFocusEffect(returnToToday);
  return null;
}
