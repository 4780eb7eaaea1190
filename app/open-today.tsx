import { router, useFocusEffect } from "expo-router";
import { type ReactNode, useCallback } from "react";

/** The target of a tap on the widget. It closes any stacked screens and shows Today at the current date. */
export default function OpenTodayRoute(): ReactNode {
  useFocusEffect(useCallback(() => router.dismissTo({ pathname: "/", params: { date: "today" } }), []));
  return null;
}
