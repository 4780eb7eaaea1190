import { router } from "expo-router";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { DivinationScreen } from "@/components/divination/DivinationScreen";
import { CastView } from "@/components/iching/CastView";
import { CoinsIllustration } from "@/components/iching/CoinsIllustration";
import { HubRow } from "@/components/ui/HubRow";
import { Icon } from "@/components/ui/Icon";
import { LOOKUP_GRADIENTS } from "@/constants/colors";
import { castLines } from "@/lib/iching/casting";

export default function IChingRoute(): ReactNode {
  const { t } = useTranslation("iching");
  return (
    <DivinationScreen
      title={t("title")}
      introduction={t("introduction")}
      illustration={<CoinsIllustration />}
      drawLabel={t("cast")}
      restartLabel={t("restart")}
      drawResult={(getRandomBytes) => ({ kind: "iching" as const, payload: { lines: castLines(getRandomBytes) } })}
      renderResult={({ payload }) => <CastView lines={payload.lines} />}
    >
      <HubRow
        title={t("browser.title")}
        subtitle={t("browser.subtitle")}
        gradient={LOOKUP_GRADIENTS.iching}
        emblem={<Icon name="book-outline" size={28} />}
        onPress={() => router.navigate("/iching/hexagrams")}
      />
    </DivinationScreen>
  );
}
