import type { ErrorBoundaryProps } from "expo-router";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { Background } from "@/components/ui/Background";
import { EmptyState } from "@/components/ui/EmptyState";
import { LanguageProvider } from "@/providers/LanguageProvider";

function CrashMessage({ onRetry }: { onRetry: () => void }): ReactNode {
  const { t } = useTranslation();
  return (
    <EmptyState
      icon="cloudy-night-outline"
      title={t("crash.title")}
      message={t("crash.message")}
      action={{ label: t("actions.retry"), onPress: onRetry }}
    />
  );
}

/** Replaces the root layout after a render error, so it needs its own `LanguageProvider`. */
export function CrashScreen({ retry }: ErrorBoundaryProps): ReactNode {
  return (
    <LanguageProvider>
      <View className="flex-1 justify-center px-4">
        <Background />
        <CrashMessage onRetry={retry} />
      </View>
    </LanguageProvider>
  );
}
