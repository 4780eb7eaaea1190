import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { Text, type TextProps } from "@/components/ui/Text";
import { getBranchElement, getStemElement } from "@/lib/calendar/elements";
import { BRANCH_IDS, STEM_IDS, type StemBranch } from "@/lib/calendar/stemBranch";

/** A pillar's column has a fixed width, and a name must not break inside it. */
export const MAX_TEXT_SCALE = 1.2;

/** A stem above its branch, each in the colour of its element. */
export function StemBranchStack({ stem, branch, variant }: StemBranch & Pick<TextProps, "variant">): ReactNode {
  const { t } = useTranslation();
  return (
    <View className="items-center">
      <Text variant={variant} color={getStemElement(stem)} maxFontSizeMultiplier={MAX_TEXT_SCALE}>
        {t(`stems.${STEM_IDS[stem]}`)}
      </Text>
      <Text variant={variant} color={getBranchElement(branch)} maxFontSizeMultiplier={MAX_TEXT_SCALE}>
        {t(`branches.${BRANCH_IDS[branch]}`)}
      </Text>
    </View>
  );
}
