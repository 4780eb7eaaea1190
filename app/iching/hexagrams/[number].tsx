import { router, useLocalSearchParams } from "expo-router";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { HexagramDetails } from "@/components/iching/HexagramDetails";
import { NoMatchingHexagram } from "@/components/iching/NoMatchingHexagram";
import { Screen } from "@/components/ui/Screen";
import { Text } from "@/components/ui/Text";
import { HEXAGRAMS } from "@/lib/iching/hexagram";

export default function HexagramRoute(): ReactNode {
  const { t } = useTranslation("iching");
  const { number } = useLocalSearchParams();
  const hexagram = HEXAGRAMS.find(({ kingWenNumber }) => String(kingWenNumber) === number);

  if (hexagram === undefined) {
    return (
      <Screen title={t("title")}>
        <NoMatchingHexagram onShowAll={() => router.dismissTo("/iching/hexagrams")} />
      </Screen>
    );
  }
  return (
    <Screen
      title={
        <Text role="heading" variant="figure">
          {t("hexagramNumber", { number: hexagram.kingWenNumber })}
        </Text>
      }
    >
      <HexagramDetails hexagram={hexagram} />
    </Screen>
  );
}
