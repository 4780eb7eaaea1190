import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { Icon } from "@/components/ui/Icon";
import { Text } from "@/components/ui/Text";
import type { GridDay } from "@/lib/events/monthGrid";

const MARKER_IDS = ["good", "bad", "festival", "event"] as const;

/** Each marker has its own shape, so that colour is not the only difference. */
const MARKERS: Record<(typeof MARKER_IDS)[number], ReactNode> = {
  good: <View className="h-1.5 w-1.5 rounded-full bg-good" />,
  bad: <View className="h-0.5 w-2 rounded-full bg-bad" />,
  festival: <Icon name="sparkles" size={10} color="action" />,
  event: <Icon name="bookmark" size={10} color="charts" />,
};

/** The markers for a day's rating and for the types of its occasions. */
export function DayMarkers({ day }: { day: GridDay }): ReactNode {
  const markerIds = MARKER_IDS.filter((id) => id === day.rating || day.occasions.some(({ type }) => id === type));
  return (
    <View className="h-3 flex-row items-center gap-0.5">
      {markerIds.map((markerId) => (
        <View key={markerId}>{MARKERS[markerId]}</View>
      ))}
    </View>
  );
}

export function MarkerLegend(): ReactNode {
  const { t } = useTranslation("calendar");
  return (
    <View className="mx-2 mt-1 flex-row flex-wrap justify-center gap-x-3 border-t border-hairline pt-2">
      {MARKER_IDS.map((markerId) => (
        <View key={markerId} className="flex-row items-center gap-1">
          {MARKERS[markerId]}
          <Text variant="caption" color="tertiary">
            {t(`markers.${markerId}`)}
          </Text>
        </View>
      ))}
    </View>
  );
}
