import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { Text } from "@/components/ui/Text";
import { Touchable } from "@/components/ui/Touchable";
import { useNarrowLayout } from "@/hooks/useNarrowLayout";
import { getHiddenStems } from "@/lib/bazi/hiddenStems";
import { getLifeStage } from "@/lib/bazi/lifeStage";
import type { Pillar } from "@/lib/bazi/pillars";
import { getTenGod } from "@/lib/bazi/tenGods";
import { getBranchElement, getStemElement } from "@/lib/calendar/elements";
import { STEM_IDS } from "@/lib/calendar/stemBranch";

import { MAX_TEXT_SCALE, StemBranchStack } from "./StemBranchStack";

interface PillarCardProps {
  pillar: Pillar;
  dayMaster: number;
  onPress: () => void;
}

const NARROW_VARIANTS = { regular: "cell", strong: "cellStrong" } as const;
const WIDE_VARIANTS = { regular: "label", strong: "labelStrong" } as const;

/** From the top: the ten god, the stem and branch with their elements, the hidden stems and the life stage. */
export function PillarCard({ pillar: { id, stem, branch }, dayMaster, onPress }: PillarCardProps): ReactNode {
  const { t } = useTranslation(["bazi", "common"]);
  const variants = useNarrowLayout() ? NARROW_VARIANTS : WIDE_VARIANTS;
  const isDayPillar = id === "day";
  const borderClass = isDayPillar ? "border-action" : "border-hairline";
  return (
    <Touchable onPress={onPress} className={`flex-1 items-center rounded-compact border bg-card py-2 ${borderClass}`}>
      <Text variant="label" color="secondary" maxFontSizeMultiplier={MAX_TEXT_SCALE}>
        {t(`common:units.${id}`)}
      </Text>
      <View className="min-h-10 justify-center">
        <Text variant={variants.strong} color={isDayPillar ? "action" : "primary"} className="text-center">
          {isDayPillar ? t("concepts.dayMaster") : t(`tenGods.${getTenGod(dayMaster, stem)}`)}
        </Text>
      </View>
      <StemBranchStack stem={stem} branch={branch} variant="heading" />
      <Text variant="cell" color="tertiary" className="text-center">
        {t(`common:elements.${getStemElement(stem)}`)} · {t(`common:elements.${getBranchElement(branch)}`)}
      </Text>
      <View className="my-2 grow items-center gap-0.5 self-stretch border-y border-hairline py-2">
        {getHiddenStems(branch).map((hidden) => (
          <Text key={hidden.stem} variant={variants.regular} color="secondary" className="text-center">
            <Text variant={variants.strong} color={getStemElement(hidden.stem)}>
              {t(`common:stems.${STEM_IDS[hidden.stem]}`)}
            </Text>{" "}
            {t(`shortTenGods.${getTenGod(dayMaster, hidden.stem)}`)}
          </Text>
        ))}
      </View>
      <Text variant={variants.regular} color="secondary">
        {t(`lifeStages.${getLifeStage(dayMaster, branch)}`)}
      </Text>
    </Touchable>
  );
}
