import { memo, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { Text } from "@/components/ui/Text";
import type { ColorName } from "@/constants/colors";
import type { Palace, PlacedStar } from "@/lib/ziwei/palaceContents";

import type { Density } from "./gridOptions";

interface CellStarProps {
  star: PlacedStar;
  color: ColorName;
  className: string;
}

interface CellStarsProps {
  palace: Palace;
  density: Density;
}

const COLUMNS = [
  { nature: "benefic", alignClass: "text-left" },
  { nature: "malefic", alignClass: "text-right" },
] as const;

/** Returns those of `palace.otherStars` that a cell shows. */
export function listVisibleOtherStars(palace: Palace, density: Density): PlacedStar[] {
  return palace.otherStars.filter((star) => density === "full" || star.category === "auxiliary");
}

/** A star's name followed by its brightness mark. */
function CellStar({ star, color, className }: CellStarProps): ReactNode {
  const { t } = useTranslation("ziwei");
  const name = t(`shortStars.${star.id}`);
  const isEmphasized = star.category === "major" || star.category === "transformation";
  return (
    <Text variant={isEmphasized ? "cellStrong" : "cell"} color={color} className={className}>
      {star.brightness ? `${name} ${t(`shortBrightness.${star.brightness}`)}` : name}
    </Text>
  );
}

/**
 * Benefic stars on the left and malefic stars on the right. The right column wraps below when both do not fit.
 * A compact cell colours only the transformations, so that the major stars stand out.
 */
function StarColumns({ palace, density }: CellStarsProps): ReactNode {
  const { t } = useTranslation("ziwei");
  const isFull = density === "full";
  const natalStars = [...palace.transformations, ...listVisibleOtherStars(palace, density)];
  const annualStars = isFull ? palace.annualStars : [];
  return (
    <View className="flex-row flex-wrap gap-x-0.5 px-[3px]">
      {COLUMNS.map(({ nature, alignClass }) => (
        <View key={nature} className="max-w-full grow">
          {natalStars
            .filter((star) => star.nature === nature)
            .map((star) => (
              <CellStar
                key={star.id}
                star={star}
                color={isFull || star.category === "transformation" ? star.element : "secondary"}
                className={alignClass}
              />
            ))}
          {annualStars
            .filter((star) => star.nature === nature)
            .map((star) => (
              <Text key={star.id} variant="cell" color="tertiary" className={alignClass}>
                {t("cell.annualStar", { star: t(`shortStars.${star.id}`) })}
              </Text>
            ))}
        </View>
      ))}
    </View>
  );
}

/** Memoized, because a selection changes a cell's border and markers but none of its stars. */
export const CellStars = memo(function CellStars({ palace, density }: CellStarsProps): ReactNode {
  const { t } = useTranslation("ziwei");
  return (
    <>
      <View className="mb-0.5 min-h-8 justify-center bg-sheet">
        {palace.majorStars.length === 0 && (
          <Text variant="cell" color="tertiary" className="text-center">
            {t("concepts.emptyPalace")}
          </Text>
        )}
        {palace.majorStars.map((star) => (
          <CellStar key={star.id} star={star} color={star.element} className="text-center" />
        ))}
      </View>
      <StarColumns palace={palace} density={density} />
    </>
  );
});
