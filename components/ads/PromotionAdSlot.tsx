import { router } from "expo-router";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { Card } from "@/components/ui/Card";
import { Icon } from "@/components/ui/Icon";
import { RowChevron, RowText } from "@/components/ui/ListRow";
import type { AdSlotProps } from "@/services/adSlot";

const PROMOTIONS = {
  today: { id: "dayFinder", icon: "search-outline", color: "dayFinder", href: "/day-finder" },
  charts: { id: "iching", icon: "book-outline", color: "iching", href: "/iching" },
  lookups: { id: "events", icon: "calendar-outline", color: "lunar", href: "/events" },
  profiles: { id: "premium", icon: "sparkles-outline", color: "gold", href: "/premium" },
} as const;

/** The production `AdSlot`: a bundled promotion for one of the app's own features, so it cannot fail to load. */
export function PromotionAdSlot({ placement }: AdSlotProps): ReactNode {
  const { t } = useTranslation("ads");
  const { id, icon, color, href } = PROMOTIONS[placement];
  return (
    <Card compact tint={color} onPress={() => router.navigate(href)} className="flex-row items-center gap-3">
      <Icon name={icon} size={28} color={color} />
      <RowText title={t(`promotions.${id}.title`)} subtitle={t(`promotions.${id}.body`)} />
      <RowChevron />
    </Card>
  );
}
