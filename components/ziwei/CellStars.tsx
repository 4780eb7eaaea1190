import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { Text } from "@/components/ui/Text";
import type { ColorName } from "@/constants/colors";
import type { PlacedStar } from "@/lib/ziwei/palaceContents";

interface CellStarProps {
  star: PlacedStar;
  color: ColorName;
  className: string;
}

interface StarColumnsProps {
  stars: PlacedStar[];
  annualStars: PlacedStar[];
  /** When false, only the transformations are coloured, so that the major stars stand out. */
  hasElementColors: boolean;
}

const COLUMNS = [
  { nature: "benefic", alignClass: "text-left" },
  { nature: "malefic", alignClass: "text-right" },
] as const;

/** A star's name followed by its brightness mark. */
export function CellStar({ star, color, className }: CellStarProps): ReactNode {
  const { t } = useTranslation("ziwei");
  const name = t(`shortStars.${star.id}`);
  const isEmphasized = star.category === "major" || star.category === "transformation";
  return (
    <Text variant={isEmphasized ? "cellStrong" : "cell"} color={color} className={className}>
      {star.brightness ? `${name} ${t(`shortBrightness.${star.brightness}`)}` : name}
    </Text>
  );
}

/** Benefic stars on the left and malefic stars on the right. The right column wraps below when both do not fit. */
export function StarColumns({ stars, annualStars, hasElementColors }: StarColumnsProps): ReactNode {
  const { t } = useTranslation("ziwei");
  return (
    <View className="flex-row flex-wrap gap-x-0.5 px-[3px]">
      {COLUMNS.map(({ nature, alignClass }) => (
        <View key={nature} className="max-w-full grow">
          {stars
            .filter((star) => star.nature === nature)
            .map((star) => (
              <CellStar
                key={star.id}
                star={star}
                color={hasElementColors || star.category === "transformation" ? star.element : "secondary"}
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
