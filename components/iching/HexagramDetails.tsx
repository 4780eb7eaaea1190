import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { Card } from "@/components/ui/Card";
import { Chip, ChipGroup } from "@/components/ui/Chip";
import { Disclaimer } from "@/components/ui/Disclaimer";
import { Section } from "@/components/ui/Section";
import { Text } from "@/components/ui/Text";
import type { Hexagram } from "@/lib/iching/hexagram";
import { findSpecialPassage } from "@/lib/iching/interpretation";
import { TRIGRAM_IDS } from "@/lib/iching/trigrams";

import { HexagramFigure } from "./HexagramFigure";
import { PassageCard } from "./PassageCard";

const FIGURE_WIDTH = 108;

export function HexagramDetails({ hexagram }: { hexagram: Hexagram }): ReactNode {
  const { t } = useTranslation(["iching", "common"]);
  const specialPassage = findSpecialPassage(hexagram);

  function getTrigramText(trigramIndex: number): { name: string; image: string } {
    const trigramId = TRIGRAM_IDS[trigramIndex];
    return { name: t(`common:trigrams.${trigramId}`), image: t(`common:trigramImages.${trigramId}`) };
  }

  return (
    <>
      <Card className="items-center gap-3">
        <View className="pt-2">
          <HexagramFigure lines={hexagram.lines} width={FIGURE_WIDTH} />
        </View>
        <View>
          <Text role="heading" variant="heading" className="text-center">
            {t(`hexagrams.${hexagram.id}.name`)}
          </Text>
          <Text color="secondary" className="text-center">
            {t(`hexagrams.${hexagram.id}.theme`)}
          </Text>
        </View>
        <ChipGroup className="justify-center">
          <Chip color="iching" label={t("upperTrigram", getTrigramText(hexagram.upperTrigramIndex))} />
          <Chip color="iching" label={t("lowerTrigram", getTrigramText(hexagram.lowerTrigramIndex))} />
        </ChipGroup>
      </Card>
      <PassageCard passage={{ kind: "judgment", hexagram }} />
      <Section title={t("sections.lines")} color="iching">
        {hexagram.lines.map((_, lineIndex) => (
          <PassageCard key={lineIndex} passage={{ kind: "line", hexagram, lineIndex }} />
        ))}
        {specialPassage && <PassageCard passage={specialPassage} />}
      </Section>
      <Disclaimer />
    </>
  );
}
