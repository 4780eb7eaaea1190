import { useTranslation } from "react-i18next";

import type { Passage } from "@/lib/iching/interpretation";
import { isYangLine, LINE_POSITION_IDS } from "@/lib/iching/lines";

interface PassageText {
  name: string;
  body: string;
  /** Only a judgment has advice. */
  advice?: string;
}

export function usePassageText(passage: Passage): PassageText {
  const { t } = useTranslation("iching");
  const { id, lines } = passage.hexagram;
  switch (passage.kind) {
    case "judgment":
      return { name: t("judgment"), body: t(`hexagrams.${id}.judgment`), advice: t(`hexagrams.${id}.advice`) };
    case "line": {
      const positionId = LINE_POSITION_IDS[passage.lineIndex];
      const polarity = isYangLine(lines[passage.lineIndex]) ? "yang" : "yin";
      return { name: t(`lineNames.${polarity}.${positionId}`), body: t(`hexagrams.${id}.lines.${positionId}`) };
    }
    case "special":
      return {
        name: t(`specialTexts.${passage.specialTextId}.name`),
        body: t(`specialTexts.${passage.specialTextId}.body`),
      };
  }
}
