import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { Icon } from "@/components/ui/Icon";
import { Text } from "@/components/ui/Text";
import { useFormatters } from "@/hooks/useFormatters";
import { BRANCH_IDS } from "@/lib/calendar/stemBranch";
import type { Palace } from "@/lib/ziwei/palaceContents";

import { listVisibleOtherStars } from "./CellStars";
import type { Marker } from "./gridOptions";

interface CellFooterProps {
  palace: Palace;
  markers: Marker[];
}

export function formatAgeRange({ decade }: Palace): string {
  return `${decade.startAge}–${decade.endAge}`;
}

function MarkerIcons({ markers }: { markers: Marker[] }): ReactNode {
  return markers.map((marker) => <Icon key={marker.id} name={marker.icon} size={10} color={marker.color} />);
}

function AgeRange({ palace }: { palace: Palace }): ReactNode {
  return (
    <Text variant="cell" color="secondary" className="grow text-right">
      {formatAgeRange(palace)}
    </Text>
  );
}

export function CompactFooter({ palace, markers }: CellFooterProps): ReactNode {
  const { t } = useTranslation(["ziwei", "common"]);
  const hiddenStarCount = palace.otherStars.length - listVisibleOtherStars(palace, "compact").length;
  return (
    <>
      <View className="flex-row items-center gap-px">
        <Text variant="cell" color="tertiary" className="flex-1">
          {t("cell.moreStars", { starCount: hiddenStarCount })}
        </Text>
        <MarkerIcons markers={markers} />
      </View>
      <View className="flex-row flex-wrap gap-x-0.5">
        <Text variant="cell" color="secondary">
          {t(`common:branches.${BRANCH_IDS[palace.branch]}`)}
        </Text>
        <AgeRange palace={palace} />
      </View>
    </>
  );
}

export function FullFooter({ palace, markers }: CellFooterProps): ReactNode {
  const { t } = useTranslation(["ziwei", "common"]);
  const { formatStemBranch } = useFormatters();
  const lifeStage = palace.otherStars.find((star) => star.category === "lifeStage");
  return (
    <View className="border-t border-hairline pt-0.5">
      {lifeStage && (
        <Text variant="cell" color={lifeStage.element} className="text-center">
          {t(`shortStars.${lifeStage.id}`)}
        </Text>
      )}
      <Text variant="cell" color="secondary">
        {formatStemBranch(palace)}
      </Text>
      <Text variant="cell" color="tertiary">
        {t("cell.annualYear", { branch: t(`common:branches.${BRANCH_IDS[palace.annualYearBranch]}`) })}
      </Text>
      <View className="flex-row items-center gap-px">
        <MarkerIcons markers={markers} />
        <AgeRange palace={palace} />
      </View>
    </View>
  );
}
