import { useNavigation } from "expo-router";
import { type NavigationAction, StackActions, usePreventRemove, useRoute } from "expo-router/react-navigation";
import { type ReactNode, useEffect, useState } from "react";
import { useTranslation } from "react-i18next";

import { ConfirmSheet } from "./ConfirmSheet";

/** Asks before the screen is left by the header button, the back gesture or Android's back button. */
export function UnsavedChangesGuard({ hasChanges }: { hasChanges: boolean }): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const route = useRoute();
  const [blockedAction, setBlockedAction] = useState<NavigationAction | null>(null);
  const [confirmedAction, setConfirmedAction] = useState<NavigationAction | null>(null);

  usePreventRemove(hasChanges && confirmedAction === null, ({ data }) => {
    // A tap on the widget also removes covered screens, and iOS presents no sheet from a covered screen.
    if (!navigation.isFocused()) navigation.dispatch(StackActions.popTo(route.name, route.params));
    setBlockedAction(data.action);
  });

  // The action waits until this guard is off, so that the guard of a covered screen can remove this screen.
  useEffect(() => {
    if (confirmedAction) navigation.dispatch(confirmedAction);
  }, [confirmedAction, navigation]);

  if (blockedAction === null) return null;
  return (
    <ConfirmSheet
      title={t("unsavedChanges.title")}
      message={t("unsavedChanges.message")}
      confirmLabel={t("unsavedChanges.discard")}
      onConfirm={() => setConfirmedAction(blockedAction)}
      onClose={() => setBlockedAction(null)}
    />
  );
}
