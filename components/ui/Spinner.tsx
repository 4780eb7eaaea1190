import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { ActivityIndicator, View } from "react-native";

import { COLORS } from "@/constants/colors";

export function Spinner(): ReactNode {
  const { t } = useTranslation();
  return (
    <View className="py-10">
      <ActivityIndicator accessible accessibilityLabel={t("loading")} size="large" color={COLORS.action} />
    </View>
  );
}
