import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { Card } from "@/components/ui/Card";
import { Chip } from "@/components/ui/Chip";
import { Icon } from "@/components/ui/Icon";
import { Text } from "@/components/ui/Text";
import type { Product } from "@/lib/premium/plans";

interface PlanCardProps {
  product: Product;
  savingPercent: number | null;
  selected: boolean;
  onPress: () => void;
}

export function PlanCard({ product, savingPercent, selected, onPress }: PlanCardProps): ReactNode {
  const { t } = useTranslation("premium");
  return (
    <Card
      compact
      role="radio"
      aria-checked={selected}
      tint={selected ? "action" : undefined}
      onPress={onPress}
      className="flex-row items-center gap-3"
    >
      <View className="flex-1 pl-1">
        <View className="flex-row flex-wrap items-center gap-x-2">
          <Text variant="bodyStrong" color="secondary">
            {t(`plans.${product.plan}.name`)}
          </Text>
          {savingPercent !== null && <Chip color="good" label={t("saving", { percent: savingPercent })} />}
        </View>
        <View className="flex-row flex-wrap items-baseline gap-x-2">
          <Text variant="figure">{product.displayPrice}</Text>
          <Text variant="label" color="secondary">
            {t(`plans.${product.plan}.period`)}
          </Text>
        </View>
      </View>
      <Icon
        name={selected ? "checkmark-circle" : "ellipse-outline"}
        size={26}
        color={selected ? "action" : "tertiary"}
      />
    </Card>
  );
}
