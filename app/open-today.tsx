import { router, useFocusEffect, useNavigation } from "expo-router";
import { type ReactNode, useCallback } from "react";

/** The target of a tap on the widget. It closes any stacked screens and shows Today at the current date. */
export default function OpenTodayRoute(): ReactNode {
  const navigation = useNavigation();
  useFocusEffect(
    useCallback(() => {
      // A form with unsaved changes blocks dismissTo. Going back first makes that form and its question visible.
      const previousRouteName = navigation.getState()?.routes.at(-2)?.name;
      if (previousRouteName !== "(tabs)") router.back();
      router.dismissTo({ pathname: "/", params: { date: "today" } });
    }, [navigation]),
  );
  return null;
}
