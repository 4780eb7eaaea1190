import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { Icon } from "@/components/ui/Icon";
import { Text } from "@/components/ui/Text";

const BENEFIT_IDS = ["profiles", "ads", "offline"] as const;

export function PremiumBenefits(): ReactNode {
  const { t } = useTranslation("premium");
  return (
    <View className="gap-2 pb-1">
      {BENEFIT_IDS.map((id) => (
        <View key={id} className="flex-row items-center gap-3">
          <Icon name="checkmark-circle" color="gold" />
          <Text className="flex-1">{t(`benefits.${id}`)}</Text>
        </View>
      ))}
    </View>
  );
}
