import { memo, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { Text } from "@/components/ui/Text";
import { Touchable } from "@/components/ui/Touchable";
import { COLORS } from "@/constants/colors";
import { useFormatters } from "@/hooks/useFormatters";
import type { Palace } from "@/lib/ziwei/palaceContents";

import { CompactFooter, formatAgeRange, FullFooter } from "./CellFooters";
import { CellStars, listVisibleOtherStars } from "./CellStars";
import { type Density, type Marker, MARKERS } from "./gridOptions";

/** The relation of a palace to the selected one. */
export type PalaceRelation = "selected" | "opposite" | "trine";

interface PalaceCellProps {
  palace: Palace;
  density: Density;
  isDecadePalace: boolean;
  isAnnualPalace: boolean;
  relation: PalaceRelation | null;
  onSelectBranch: (branch: number) => void;
}

export const PalaceCell = memo(function PalaceCell(props: PalaceCellProps): ReactNode {
  const { palace, density, isDecadePalace, isAnnualPalace, relation, onSelectBranch } = props;
  const { t } = useTranslation("ziwei");
  const { formatList, formatStemBranch } = useFormatters();
  const isSelected = relation === "selected";
  const isMarked: Record<Marker["id"], boolean> = {
    decade: isDecadePalace,
    annual: isAnnualPalace,
    opposite: relation === "opposite",
    trine: relation === "trine",
  };
  const markers = MARKERS.filter((marker) => isMarked[marker.id]);
  const name = t(`palaces.${palace.id}`);
  const title = palace.isBodyPalace ? t("cell.bodyPalace", { palace: name }) : name;
  const titleColor = palace.id === "life" ? "lunar" : "primary";
  const Footer = density === "full" ? FullFooter : CompactFooter;

  const stars = [...palace.majorStars, ...palace.transformations, ...listVisibleOtherStars(palace, density)];
  const accessibleName = formatList([
    title,
    formatStemBranch(palace),
    ...stars.map((star) => t(`shortStars.${star.id}`)),
    ...palace.voids.map((voidId) => t(`concepts.${voidId}`)),
    formatAgeRange(palace),
    ...markers.map((marker) => t(`markers.${marker.id}`)),
  ]);

  return (
    <Touchable
      role="radio"
      aria-checked={isSelected}
      aria-label={accessibleName}
      onPress={() => onSelectBranch(palace.branch)}
      className="grow overflow-hidden rounded-control border border-hairline bg-card"
      style={[...markers.map((marker) => marker.cellStyle), isSelected && { borderColor: COLORS.action }]}
    >
      <Text
        variant="cellStrong"
        color={isSelected ? "canvas" : titleColor}
        className="pb-0.5 pt-1 text-center"
        style={isSelected && { backgroundColor: COLORS.action }}
      >
        {title}
      </Text>
      <CellStars palace={palace} density={density} />
      <View className="grow justify-end px-[3px] pb-1 pt-0.5">
        <Footer palace={palace} markers={markers} />
      </View>
    </Touchable>
  );
});
