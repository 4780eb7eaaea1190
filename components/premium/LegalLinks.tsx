import { router } from "expo-router";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { TextLink } from "@/components/ui/TextLink";

export function LegalLinks(): ReactNode {
  const { t } = useTranslation(["premium", "settings"]);
  return (
    <View className="flex-row flex-wrap justify-center gap-x-6">
      <TextLink label={t("terms.title")} onPress={() => router.navigate("/settings/terms")} />
      <TextLink label={t("settings:privacy.title")} onPress={() => router.navigate("/settings/privacy")} />
    </View>
  );
}
