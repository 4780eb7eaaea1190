import { DarkTheme, Stack, ThemeProvider } from "expo-router";
import { StatusBar } from "expo-status-bar";
import type { ReactNode } from "react";
import { GestureHandlerRootView } from "react-native-gesture-handler";

import { ReminderHost } from "@/components/events/ReminderHost";
import { ExplanationHost } from "@/components/root/ExplanationHost";
import { COLORS } from "@/constants/colors";
import { useEntitlementRefresh } from "@/hooks/useEntitlementRefresh";
import { useNetworkMonitor } from "@/hooks/useNetworkMonitor";
import { useStartup } from "@/hooks/useStartup";
import { useWidgetSync } from "@/hooks/useWidgetSync";
import { LanguageProvider } from "@/providers/LanguageProvider";

export { CrashScreen as ErrorBoundary } from "@/components/root/CrashScreen";

/** Puts the tabs beneath a deep-linked screen, so that its back button always has a destination. */
export const unstable_settings = { anchor: "(tabs)" };

const NAVIGATION_THEME = { ...DarkTheme, colors: { ...DarkTheme.colors, background: COLORS.canvas } };

export default function RootLayout(): ReactNode {
  const isReady = useStartup();
  useNetworkMonitor();
  useEntitlementRefresh();
  useWidgetSync(isReady);
  if (!isReady) return null;
  return (
    <GestureHandlerRootView>
      <StatusBar style="light" />
      <LanguageProvider>
        <ThemeProvider value={NAVIGATION_THEME}>
          <ExplanationHost>
            <Stack screenOptions={{ headerShown: false }} />
            <ReminderHost />
          </ExplanationHost>
        </ThemeProvider>
      </LanguageProvider>
    </GestureHandlerRootView>
  );
}
