import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { Text } from "@/components/ui/Text";
import { Touchable } from "@/components/ui/Touchable";
import type { ColorName } from "@/constants/colors";
import { LUMINARY_IDS, type LuminaryId } from "@/lib/astronomy/planets";
import type { NatalChart } from "@/lib/western/natalChart";
import { getSign } from "@/lib/western/signs";
import { type Explanation, useExplanation } from "@/providers/ExplanationContext";

import { joinParagraphs } from "./textJoining";
import type { DescribePlacement } from "./usePlacementText";

interface KeySignCardProps {
  label: string;
  color: ColorName;
  signName: string;
  explanation: Explanation;
}

function KeySignCard({ label, color, signName, explanation }: KeySignCardProps): ReactNode {
  const showExplanation = useExplanation();
  return (
    <Touchable
      aria-label={`${label}: ${signName}`}
      onPress={() => showExplanation(explanation)}
      className="min-w-[30%] grow items-center rounded-compact border border-hairline bg-card px-1 py-2.5"
    >
      <Text variant="label" color={color}>
        {label}
      </Text>
      <Text variant="subheading" className="text-center">
        {signName}
      </Text>
    </Touchable>
  );
}

interface KeySignCardsProps {
  chart: NatalChart;
  describePlacement: DescribePlacement;
}

/** The Sun, Moon and rising signs. */
export function KeySignCards({ chart, describePlacement }: KeySignCardsProps): ReactNode {
  const { t } = useTranslation(["western", "westernReadings"]);
  const risingSign = chart.houses && getSign(chart.houses.ascendant);

  function formatLuminarySign(planet: LuminaryId): string {
    const signChange = chart.signChanges.find((change) => change.planet === planet);
    if (!signChange) return t(`signs.${chart.placements[planet].sign}`);
    return t("natal.eitherSign", {
      fromSign: t(`signs.${signChange.fromSign}`),
      toSign: t(`signs.${signChange.toSign}`),
    });
  }

  return (
    <View className="flex-row flex-wrap gap-2">
      {LUMINARY_IDS.map((planet) => (
        <KeySignCard
          key={planet}
          label={t(`planets.${planet}`)}
          color={planet}
          signName={formatLuminarySign(planet)}
          explanation={describePlacement(chart.placements[planet])}
        />
      ))}
      <KeySignCard
        label={t("terms.ascendant")}
        color="charts"
        signName={risingSign ? t(`signs.${risingSign}`) : t("natal.unknownSign")}
        explanation={{
          title: risingSign ? t("risingSign", { sign: t(`signs.${risingSign}`) }) : t("terms.ascendant"),
          body: joinParagraphs([
            risingSign && t(`westernReadings:ascendants.${risingSign}`),
            t("westernReadings:concepts.ascendant"),
          ]),
        }}
      />
    </View>
  );
}
