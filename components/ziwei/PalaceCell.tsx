import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { Icon } from "@/components/ui/Icon";
import { Text } from "@/components/ui/Text";
import { Touchable } from "@/components/ui/Touchable";
import { COLORS } from "@/constants/colors";
import { useFormatters } from "@/hooks/useFormatters";
import { BRANCH_IDS } from "@/lib/calendar/stemBranch";
import type { Palace } from "@/lib/ziwei/palaceContents";

import { CellStar, StarColumns } from "./CellStars";
import type { Density, Marker } from "./gridOptions";

interface PalaceCellProps {
  palace: Palace;
  density: Density;
  markers: Marker[];
  isSelected: boolean;
  onPress: () => void;
}

export function PalaceCell({ palace, density, markers, isSelected, onPress }: PalaceCellProps): ReactNode {
  const { t } = useTranslation(["ziwei", "common"]);
  const { formatList, formatStemBranch } = useFormatters();
  const isFull = density === "full";
  const otherStars = palace.otherStars.filter((star) => isFull || star.category === "auxiliary");
  const lifeStage = otherStars.find((star) => star.category === "lifeStage");
  const columnStars = [...palace.transformations, ...otherStars];
  const name = t(`palaces.${palace.id}`);
  const title = palace.isBodyPalace ? t("cell.bodyPalace", { palace: name }) : name;
  const ageRange = `${palace.decade.startAge}–${palace.decade.endAge}`;

  const accessibleName = formatList([
    title,
    formatStemBranch(palace),
    ...[...palace.majorStars, ...columnStars].map((star) => t(`shortStars.${star.id}`)),
    ...palace.voids.map((voidId) => t(`concepts.${voidId}`)),
    ageRange,
    ...markers.map((marker) => t(`markers.${marker.id}`)),
  ]);

  return (
    <Touchable
      role="radio"
      aria-checked={isSelected}
      aria-label={accessibleName}
      onPress={onPress}
      className="grow rounded-control border border-hairline bg-card py-1"
      style={[...markers.map((marker) => marker.cellStyle), isSelected && { borderColor: COLORS.action }]}
    >
      <Text variant="cellStrong" color={palace.id === "life" ? "lunar" : "primary"} className="text-center">
        {title}
      </Text>
      <View className="my-0.5 min-h-8 justify-center bg-sheet">
        {palace.majorStars.length === 0 && (
          <Text variant="cell" color="tertiary" className="text-center">
            {t("concepts.emptyPalace")}
          </Text>
        )}
        {palace.majorStars.map((star) => (
          <CellStar key={star.id} star={star} color={star.element} className="text-center" />
        ))}
      </View>
      <StarColumns stars={columnStars} annualStars={isFull ? palace.annualStars : []} hasElementColors={isFull} />
      <View className="grow justify-end px-[3px] pt-0.5">
        <View className="flex-row items-center gap-px">
          <Text variant="cell" color={lifeStage?.element ?? "tertiary"} className="flex-1">
            {lifeStage
              ? t(`shortStars.${lifeStage.id}`)
              : t("cell.moreStars", { starCount: palace.otherStars.length - otherStars.length })}
          </Text>
          {markers.map((marker) => (
            <Icon key={marker.id} name={marker.icon} size={10} color={marker.color} />
          ))}
        </View>
        <View className="flex-row flex-wrap gap-x-0.5">
          <Text variant="cell" color="secondary">
            {isFull ? formatStemBranch(palace) : t(`common:branches.${BRANCH_IDS[palace.branch]}`)}
          </Text>
          <Text variant="cell" color="secondary" className="grow text-right">
            {ageRange}
          </Text>
        </View>
      </View>
    </Touchable>
  );
}
