import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { Card } from "@/components/ui/Card";
import { Icon } from "@/components/ui/Icon";
import { Text } from "@/components/ui/Text";
import { useFormatters } from "@/hooks/useFormatters";
import { useNarrowLayout } from "@/hooks/useNarrowLayout";
import { abbreviateActivities, type ActivityList } from "@/lib/almanac/activities";
import type { DayAlmanac } from "@/lib/almanac/dayAlmanac";
import { capitalizeFirstLetter } from "@/lib/text/capitalize";

/** A longer list needs the full width. */
const MAX_HALF_WIDTH_ACTIVITY_COUNT = 6;

const KINDS = {
  favours: { icon: "checkmark-circle-outline", color: "good" },
  avoids: { icon: "close-circle-outline", color: "bad" },
} as const;

interface ActivityCardProps {
  kind: keyof typeof KINDS;
  activities: ActivityList;
  isHalfWidth: boolean;
}

function ActivityCard({ kind, activities, isHalfWidth }: ActivityCardProps): ReactNode {
  const { t } = useTranslation("almanac");
  const { formatList } = useFormatters();
  const { icon, color } = KINDS[kind];
  const names = activities.map((activity) => t(`activities.${activity}`));
  return (
    <Card accessible className="gap-1" style={isHalfWidth && { flex: 1 }}>
      <View className="flex-row items-center gap-2">
        <Icon name={icon} size={18} color={color} />
        <Text variant="bodyStrong" color={color} className="shrink">
          {t(`sections.${kind}`)}
        </Text>
      </View>
      <Text color="secondary">{names.length > 0 ? capitalizeFirstLetter(formatList(names)) : t("noActivities")}</Text>
      {kind === "avoids" && activities.includes("medical") && (
        <Text variant="label" color="tertiary">
          {t("medicalCaveat")}
        </Text>
      )}
    </Card>
  );
}

export function ActivityCards({ almanac }: { almanac: DayAlmanac }): ReactNode {
  const favours = abbreviateActivities(almanac.favours);
  const avoids = abbreviateActivities(almanac.avoids);
  const isNarrow = useNarrowLayout();
  const isHalfWidth = !isNarrow && Math.max(favours.length, avoids.length) <= MAX_HALF_WIDTH_ACTIVITY_COUNT;
  return (
    <View className={`gap-2 ${isHalfWidth ? "flex-row" : "flex-col"}`}>
      <ActivityCard kind="favours" activities={favours} isHalfWidth={isHalfWidth} />
      <ActivityCard kind="avoids" activities={avoids} isHalfWidth={isHalfWidth} />
    </View>
  );
}
