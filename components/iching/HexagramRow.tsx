import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { ListRow } from "@/components/ui/ListRow";
import type { Hexagram } from "@/lib/iching/hexagram";

import { HexagramFigure } from "./HexagramFigure";
import { openHexagram } from "./openHexagram";

const FIGURE_WIDTH = 36;

export function HexagramRow({ hexagram }: { hexagram: Hexagram }): ReactNode {
  const { t } = useTranslation("iching");
  return (
    <ListRow
      title={t("numberedName", { number: hexagram.kingWenNumber, name: t(`hexagrams.${hexagram.id}.name`) })}
      subtitle={t(`hexagrams.${hexagram.id}.theme`)}
      leading={<HexagramFigure lines={hexagram.lines} width={FIGURE_WIDTH} />}
      onPress={() => openHexagram(hexagram)}
    />
  );
}
