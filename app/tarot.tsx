import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { DivinationScreen } from "@/components/divination/DivinationScreen";
import { DeckIllustration } from "@/components/tarot/DeckIllustration";
import { SpreadView } from "@/components/tarot/SpreadView";
import { dealCelticCross } from "@/lib/tarot/celticCross";

export default function TarotRoute(): ReactNode {
  const { t } = useTranslation("tarot");
  return (
    <DivinationScreen
      title={t("title")}
      introduction={t("introduction")}
      illustration={<DeckIllustration />}
      drawLabel={t("shuffle")}
      restartLabel={t("restart")}
      drawResult={(getRandomBytes) => ({ kind: "tarot" as const, payload: { cards: dealCelticCross(getRandomBytes) } })}
      renderResult={({ payload }) => <SpreadView cards={payload.cards} />}
    />
  );
}
